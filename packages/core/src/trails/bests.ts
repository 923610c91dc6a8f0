import type { TrailEffort } from '../api';

/** Sorts the fastest effort first. The earlier effort wins a tie. */
export const compareEfforts = (a: TrailEffort, b: TrailEffort): number =>
  a.elapsedSec - b.elapsedSec || (a.startAt + a.id < b.startAt + b.id ? -1 : 1);

/** Returns the best effort by trail id. `countedEfforts` must exclude the efforts of possible duplicates. */
export function findPersonalBests(countedEfforts: readonly TrailEffort[]): Map<string, TrailEffort> {
  const bests = new Map<string, TrailEffort>();
  for (const effort of countedEfforts) {
    const best = bests.get(effort.trailId);
    if (!best || compareEfforts(effort, best) < 0) bests.set(effort.trailId, effort);
  }
  return bests;
}

import { createSelector } from '@reduxjs/toolkit';
import { isCounted } from '@bikeskilog/core/activity';
import type { Activity, Trail, TrailEffort } from '@bikeskilog/core/api';
import { findPersonalBests } from '@bikeskilog/core/trails';
import { selectAll, selectTable } from './selectors';

/** An effort's start and duration are rounded to whole seconds. */
const ROUNDING_MS = 1000;

export interface EffortDetails extends TrailEffort {
  trail: Trail;
  activity: Activity;
}

function isInsideTrim({ startAt, elapsedSec }: TrailEffort, { trim }: Activity): boolean {
  if (!trim) return true;
  const startMs = Date.parse(startAt);
  const endMs = startMs + elapsedSec * 1000;
  return startMs >= Date.parse(trim.startAt) - ROUNDING_MS && endMs <= Date.parse(trim.endAt) + ROUNDING_MS;
}

/** All efforts, except those that an unsent delete or trim is about to remove. */
export const selectEfforts = createSelector(
  [selectAll.trailEfforts, selectTable.trails, selectTable.activities],
  (efforts, trails, activities): EffortDetails[] =>
    efforts.flatMap((effort) => {
      const trail = trails[effort.trailId];
      const activity = activities[effort.activityId];
      return trail && activity && isInsideTrim(effort, activity) ? { ...effort, trail, activity } : [];
    }),
);

/** The best effort by trail id. */
export const selectPersonalBests = createSelector([selectEfforts], (efforts) =>
  findPersonalBests(efforts.filter((effort) => isCounted(effort.activity))),
);

/** The private trails, and the shared trails that have an effort, by name. */
export const selectTrailSummaries = createSelector(
  [selectAll.trails, selectEfforts, selectPersonalBests],
  (trails, efforts, bests) => {
    const effortCounts = new Map<string, number>();
    for (const { trailId } of efforts) effortCounts.set(trailId, (effortCounts.get(trailId) ?? 0) + 1);
    return trails
      .map((trail) => ({ trail, effortCount: effortCounts.get(trail.id) ?? 0, best: bests.get(trail.id) }))
      .filter(({ trail, effortCount }) => !trail.shared || effortCount > 0)
      .sort((a, b) => a.trail.name.localeCompare(b.trail.name));
  },
);

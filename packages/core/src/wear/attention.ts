import type { Gear, PartStatus } from '../api';
import { compareWorstFirst, type GearWear, type PartWear } from './wear';

export interface GearPartWear extends PartWear {
  gear: Gear;
}

export const listEnabledParts = (wear: GearWear): PartWear[] => wear.parts.filter(({ part }) => part.enabled);

export const countByStatus = (parts: readonly PartWear[], status: PartStatus): number =>
  parts.filter((wear) => wear.status === status).length;

/** Every enabled part of active gear whose status is soon or due, worst first. */
export function listPartsNeedingService(allWear: Iterable<GearWear>): GearPartWear[] {
  return [...allWear]
    .filter(({ gear }) => !gear.retired)
    .flatMap((wear) => listEnabledParts(wear).map((partWear) => ({ ...partWear, gear: wear.gear })))
    .filter(({ status }) => status !== 'ok')
    .sort(compareWorstFirst);
}

const SEVERITY: Record<PartStatus, number> = { ok: 0, soon: 1, due: 2 };

/** The parts of `current` whose status is worse than in `previous`, where an absent part counts as ok. */
export function listWorsenedParts<W extends PartWear>(previous: readonly PartWear[], current: readonly W[]): W[] {
  const previousStatus = new Map(previous.map(({ part, status }) => [part.id, status]));
  return current.filter(({ part, status }) => SEVERITY[status] > SEVERITY[previousStatus.get(part.id) ?? 'ok']);
}

import { isCounted } from '../activity';
import type { Activity, Conditions, Gear, Part, PartStatus, ServiceRecord } from '../api';
import { isFitted } from './parts';

/** Wear is summed in ticks, seconds × factor in tenths, because in floating point 9.6 / 12 falls short of 80%. */
export const TICKS_PER_HOUR = 36_000;

export const FACTOR_TENTHS: Record<Conditions, number> = {
  dry: 10,
  hero: 9,
  wet: 13,
  mud: 16,
  powder: 7,
  packed: 10,
  ice: 15,
};

export type WearActivity = Pick<
  Activity,
  'id' | 'sport' | 'startAt' | 'movingSec' | 'pedaledSec' | 'conditions' | 'confirmed' | 'duplicateOf'
>;
export type WearService = Pick<ServiceRecord, 'partIds' | 'servicedAt' | 'kind'>;

export interface PartWear {
  part: Part;
  ticks: number;
  wearHours: number;
  /** Of the interval, rounded down. */
  percent: number;
  status: PartStatus;
  lastServiceAt: string | null;
}

export interface GearWear {
  gear: Gear;
  /** Unweighted. */
  totalHours: number;
  /** Every fitted part, worst first, with those switched off last. */
  parts: PartWear[];
}

export const toTicks = (hours: number): number => Math.round(hours * TICKS_PER_HOUR);

/** Trail conditions weight every bike part. Snow weights only the edges. */
export function factorTenths(part: Pick<Part, 'kind'>, activity: Pick<Activity, 'sport' | 'conditions'>): number {
  const weighted = activity.sport === 'ride' || part.kind === 'edges';
  return weighted && activity.conditions ? FACTOR_TENTHS[activity.conditions] : 10;
}

export const wearingSec = (part: Pick<Part, 'wearsOn'>, activity: WearActivity): number =>
  part.wearsOn === 'pedaling' && activity.sport === 'ride' ? activity.pedaledSec : activity.movingSec;

export const ticksFrom = (part: Part, activity: WearActivity): number =>
  wearingSec(part, activity) * factorTenths(part, activity);

function latestServiceAt(part: Part, services: readonly WearService[]): string | null {
  let latest = '';
  for (const { kind, partIds, servicedAt } of services) {
    if (kind === 'service' && servicedAt > latest && partIds.includes(part.id)) latest = servicedAt;
  }
  return latest || null;
}

function partWear(part: Part, counted: readonly WearActivity[], services: readonly WearService[]): PartWear {
  const lastServiceAt = latestServiceAt(part, services);
  const from = [lastServiceAt ?? '', part.fittedAt ?? ''].sort()[1];
  let ticks = lastServiceAt ? 0 : toTicks(part.startingHours);
  for (const activity of counted) if (activity.startAt >= from) ticks += ticksFrom(part, activity);

  const percent = Math.floor((ticks * 100) / toTicks(part.intervalHours));
  const status = percent >= 100 ? 'due' : percent >= 80 ? 'soon' : 'ok';
  return { part, ticks, wearHours: ticks / TICKS_PER_HOUR, percent, status, lastServiceAt };
}

export const worstFirst = (a: PartWear, b: PartWear): number =>
  Number(b.part.enabled) - Number(a.part.enabled) ||
  b.ticks / b.part.intervalHours - a.ticks / a.part.intervalHours ||
  a.part.intervalHours - b.part.intervalHours ||
  (a.part.id < b.part.id ? -1 : 1);

/** Derives one item's wear from its own parts, activities and services, given in any order. */
export function gearWear(
  gear: Gear,
  parts: readonly Part[],
  activities: readonly WearActivity[],
  services: readonly WearService[],
): GearWear {
  const counted = activities.filter(isCounted);
  const movingSec = counted.reduce((sum, activity) => sum + activity.movingSec, 0);
  return {
    gear,
    totalHours: gear.startingHours + movingSec / 3600,
    parts: parts
      .filter((part) => isFitted(part, gear))
      .map((part) => partWear(part, counted, services))
      .sort(worstFirst),
  };
}

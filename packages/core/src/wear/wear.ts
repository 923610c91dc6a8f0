import { isCounted } from '../activity';
import type { Gear, Part, PartStatus, ServiceRecord } from '../api';
import { sumTicks, toHours, toTicks, type WearActivity } from './factors';
import { isFitted } from './parts';

export const SOON_PERCENT = 80;
export const DUE_PERCENT = 100;

/** The forecast averages at most this many of the gear's latest activities. */
const FORECAST_SAMPLE_SIZE = 10;
/** With fewer activities, one unusual day would decide the forecast. */
const FORECAST_MIN_SAMPLE_SIZE = 3;

export type WearService = Pick<ServiceRecord, 'partIds' | 'servicedAt' | 'kind'>;

export interface PartWear {
  part: Part;
  ticks: number;
  wearHours: number;
  /** Negative once the interval is exceeded. */
  remainingHours: number;
  /** Of the interval, rounded down. */
  percent: number;
  status: PartStatus;
  lastServiceAt: string | null;
  /** The number of activities included in `ticks`. */
  activityCount: number;
  /** Forecast number of activities until the part is due. Null when it is due or the history is too short. */
  remainingActivityCount: number | null;
}

export interface GearWear {
  gear: Gear;
  /** Unweighted. */
  totalHours: number;
  activityCount: number;
  /** Every fitted part, worst first, with disabled parts last. */
  parts: PartWear[];
}

export const compareNewestFirst = (a: WearActivity, b: WearActivity): number =>
  (a.startAt === b.startAt ? a.id < b.id : a.startAt < b.startAt) ? 1 : -1;

export const compareWorstFirst = (a: PartWear, b: PartWear): number =>
  Number(b.part.enabled) - Number(a.part.enabled) ||
  b.ticks / b.part.intervalHours - a.ticks / a.part.intervalHours ||
  a.part.intervalHours - b.part.intervalHours ||
  (a.part.id < b.part.id ? -1 : 1);

export const resetsPart = (service: WearService, part: Part): boolean =>
  service.kind === 'service' && service.partIds.includes(part.id);

export function findLastService<S extends WearService>(part: Part, services: readonly S[]): S | undefined {
  let latest: S | undefined;
  for (const service of services) {
    if (resetsPart(service, part) && (!latest || service.servicedAt > latest.servicedAt)) latest = service;
  }
  return latest;
}

/** The activities that started at or after both `lastServiceAt` and the part's `fittedAt`. */
export function filterSinceService<A extends WearActivity>(
  part: Part,
  lastServiceAt: string | null,
  activities: readonly A[],
): A[] {
  const fittedAt = part.fittedAt ?? '';
  const countsFrom = lastServiceAt && lastServiceAt > fittedAt ? lastServiceAt : fittedAt;
  return activities.filter((activity) => activity.startAt >= countsFrom);
}

/** `startingHours` counts only until the part's first service. */
export const getStartingTicks = (part: Part, lastServiceAt: string | null): number =>
  lastServiceAt ? 0 : toTicks(part.startingHours);

function getStatus(percent: number): PartStatus {
  if (percent >= DUE_PERCENT) return 'due';
  return percent >= SOON_PERCENT ? 'soon' : 'ok';
}

function forecastActivityCount(part: Part, remainingTicks: number, newestFirst: readonly WearActivity[]) {
  const sample = newestFirst.slice(0, FORECAST_SAMPLE_SIZE);
  const sampleTicks = sumTicks(part, sample);
  if (remainingTicks <= 0 || sample.length < FORECAST_MIN_SAMPLE_SIZE || sampleTicks === 0) return null;
  return Math.max(1, Math.round((remainingTicks * sample.length) / sampleTicks));
}

function computePartWear(part: Part, newestFirst: readonly WearActivity[], services: readonly WearService[]): PartWear {
  const lastServiceAt = findLastService(part, services)?.servicedAt ?? null;
  const sinceService = filterSinceService(part, lastServiceAt, newestFirst);
  const ticks = getStartingTicks(part, lastServiceAt) + sumTicks(part, sinceService);
  const intervalTicks = toTicks(part.intervalHours);
  const percent = Math.floor((ticks * 100) / intervalTicks);
  return {
    part,
    ticks,
    wearHours: toHours(ticks),
    remainingHours: toHours(intervalTicks - ticks),
    percent,
    status: getStatus(percent),
    lastServiceAt,
    activityCount: sinceService.length,
    remainingActivityCount: forecastActivityCount(part, intervalTicks - ticks, newestFirst),
  };
}

/** Derives one item's wear from its own parts, activities and services, given in any order. */
export function computeGearWear(
  gear: Gear,
  parts: readonly Part[],
  activities: readonly WearActivity[],
  services: readonly WearService[],
): GearWear {
  const counted = activities.filter(isCounted).sort(compareNewestFirst);
  const movingSec = counted.reduce((sum, activity) => sum + activity.movingSec, 0);
  return {
    gear,
    totalHours: gear.startingHours + movingSec / 3600,
    activityCount: counted.length,
    parts: parts
      .filter((part) => isFitted(part, gear))
      .map((part) => computePartWear(part, counted, services))
      .sort(compareWorstFirst),
  };
}

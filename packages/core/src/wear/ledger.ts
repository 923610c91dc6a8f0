import { isCounted } from '../activity';
import type { Activity, Part, ServiceRecord } from '../api';
import { computeTicks, getFactorTenths, getWearSeconds, sumTicks, toTicks } from './factors';
import { compareNewestFirst, filterSinceService, findLastService, getStartingTicks, resetsPart } from './wear';

export interface LedgerLine {
  activity: Activity;
  /** The time that wears this part. */
  seconds: number;
  /** Moving time on lifts and shuttles that is excluded from `seconds`. */
  excludedSeconds: number;
  factorTenths: number;
  ticks: number;
}

/** `startingTicks` plus the ticks of all `lines` is the part's wear. */
export interface Ledger {
  startingTicks: number;
  /** Newest first. */
  lines: LedgerLine[];
}

export function buildLedgerLine(part: Part, activity: Activity): LedgerLine {
  const seconds = getWearSeconds(part, activity);
  return {
    activity,
    seconds,
    excludedSeconds: activity.movingSec - seconds,
    factorTenths: getFactorTenths(part, activity),
    ticks: computeTicks(part, activity),
  };
}

export function buildLedger(part: Part, activities: readonly Activity[], services: readonly ServiceRecord[]): Ledger {
  const lastServiceAt = findLastService(part, services)?.servicedAt ?? null;
  const sinceService = filterSinceService(part, lastServiceAt, activities.filter(isCounted));
  return {
    startingTicks: getStartingTicks(part, lastServiceAt),
    lines: sinceService.sort(compareNewestFirst).map((activity) => buildLedgerLine(part, activity)),
  };
}

export const sortServicesNewestFirst = (services: readonly ServiceRecord[]): ServiceRecord[] =>
  [...services].sort((a, b) => (a.servicedAt + a.id < b.servicedAt + b.id ? 1 : -1));

/** The time from one service of a part to its next. */
export interface ServicePeriod {
  service: ServiceRecord;
  /** The wear that accrued in the period. */
  ticks: number;
  activityCount: number;
}

/** Newest first. The first period is still open. */
export function listServicePeriods(
  part: Part,
  activities: readonly Activity[],
  services: readonly ServiceRecord[],
): ServicePeriod[] {
  const oldestFirst = filterSinceService(part, null, activities.filter(isCounted)).sort(compareNewestFirst).reverse();
  return sortServicesNewestFirst(services.filter((service) => resetsPart(service, part))).map((service) => {
    let firstIndex = oldestFirst.length;
    while (firstIndex > 0 && oldestFirst[firstIndex - 1].startAt >= service.servicedAt) firstIndex--;
    const inPeriod = oldestFirst.splice(firstIndex);
    return { service, ticks: sumTicks(part, inPeriod), activityCount: inPeriod.length };
  });
}

const roundToHundredthHour = (ticks: number) => Math.round(ticks / toTicks(0.01)) * toTicks(0.01);

/** The correction that makes `amounts`, each displayed to 0.01 h, add up to their displayed total. */
export function computeRoundingTicks(amounts: readonly number[]): number {
  const exactTotal = amounts.reduce((sum, ticks) => sum + ticks, 0);
  const displayedTotal = amounts.reduce((sum, ticks) => sum + roundToHundredthHour(ticks), 0);
  return roundToHundredthHour(exactTotal) - displayedTotal;
}

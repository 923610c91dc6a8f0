import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { Activity } from '../api';
import { deviceDay, localDay } from '../format';

/** Whether a back-dated service happened before or after the activities of its day. */
export type ServiceOrder = 'before' | 'after';

export interface ServiceTiming {
  /** A local day such as "2026-09-12". */
  date: string;
  order: ServiceOrder;
  nowMs: number;
  /** All of the gear's activities, counted or not. */
  activities: readonly Pick<Activity, 'startAt' | 'utcOffsetMin'>[];
}

/**
 * Returns `servicedAt`. A service dated today is at `nowMs`, and after the start of every known activity. A back-dated
 * one is at the start or end of `date` in the device's zone, moved as far as needed to agree with each activity's own
 * local day, which may be in another zone.
 */
export function resolveServiceInstant({ date, order, nowMs, activities }: ServiceTiming): string {
  const isBackdated = date < deviceDay(nowMs);
  let earliestMs = 0;
  let latestMs = Infinity;
  for (const activity of activities) {
    const day = localDay(activity);
    const startMs = Date.parse(activity.startAt);
    const precedesService = !isBackdated || day < date || (day === date && order === 'after');
    if (precedesService) earliestMs = Math.max(earliestMs, startMs + 1);
    else latestMs = Math.min(latestMs, startMs);
  }

  const dayStart = parseISO(date);
  const dayBoundary = order === 'before' ? dayStart : endOfDay(dayStart);
  const preferredMs = isBackdated ? dayBoundary.getTime() : nowMs;
  return new Date(Math.max(earliestMs, Math.min(preferredMs, latestMs))).toISOString();
}

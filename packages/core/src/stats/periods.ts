import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

export type PeriodKind = 'week' | 'month' | 'year';

/** One bar of a chart: a day of a week or month, or a month of a year. */
export interface Bucket {
  /** "2026-09-12" or "2026-09". */
  key: string;
  /** "Sat", "12" or "S". */
  axisLabel: string;
  /** "Saturday 12 September" or "September". */
  name: string;
}

/** A calendar week from Monday, a month or a year. Days are written as "2026-09-12". */
export interface Period {
  firstDay: string;
  lastDay: string;
  title: string;
  buckets: Bucket[];
}

const DAY_PATTERN = 'yyyy-MM-dd';
const DAY_BUCKETS = { listBuckets: eachDayOfInterval, keyPattern: DAY_PATTERN, namePattern: 'EEEE d MMMM' };
const MONTH_BUCKETS = { listBuckets: eachMonthOfInterval, keyPattern: 'yyyy-MM', namePattern: 'MMMM' };

const CALENDARS = {
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek, add: addWeeks, axisPattern: 'EEE', ...DAY_BUCKETS },
  month: { getStart: startOfMonth, getEnd: endOfMonth, add: addMonths, axisPattern: 'd', ...DAY_BUCKETS },
  year: { getStart: startOfYear, getEnd: endOfYear, add: addYears, axisPattern: 'MMMMM', ...MONTH_BUCKETS },
};

function formatTitle(kind: PeriodKind, start: Date, end: Date): string {
  if (kind === 'year') return format(start, 'yyyy');
  if (kind === 'month') return format(start, 'MMMM yyyy');
  const startPattern = start.getFullYear() === end.getFullYear() ? 'd MMM' : 'd MMM yyyy';
  return `${format(start, startPattern)} – ${format(end, 'd MMM yyyy')}`;
}

/** Returns the period that contains `day`. */
export function getPeriod(kind: PeriodKind, day: string): Period {
  const { getStart, getEnd, listBuckets, keyPattern, axisPattern, namePattern } = CALENDARS[kind];
  const start: Date = getStart(parseISO(day));
  const end: Date = getEnd(start);
  return {
    firstDay: format(start, DAY_PATTERN),
    lastDay: format(end, DAY_PATTERN),
    title: formatTitle(kind, start, end),
    buckets: listBuckets({ start, end }).map((date) => ({
      key: format(date, keyPattern),
      axisLabel: format(date, axisPattern),
      name: format(date, namePattern),
    })),
  };
}

/** Returns the day `periodCount` periods after `day`, or before it if `periodCount` is negative. */
export const addPeriods = (kind: PeriodKind, day: string, periodCount: number): string =>
  format(CALENDARS[kind].add(parseISO(day), periodCount), DAY_PATTERN);

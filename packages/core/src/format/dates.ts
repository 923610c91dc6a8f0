import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

interface Outing {
  startAt: string;
  utcOffsetMin: number;
}

const wallClock = ({ startAt, utcOffsetMin }: Outing) =>
  new Date(Date.parse(startAt) + utcOffsetMin * 60_000).toISOString();

/** The day where the outing took place, as "2026-09-12", whatever zone the phone is in now. */
export const localDay = (outing: Outing): string => wallClock(outing).slice(0, 10);

/** The time on a clock where the outing began, as "08:30". */
export const localTime = (outing: Outing): string => wallClock(outing).slice(11, 16);

/** The day that an instant falls on in this device's zone. */
export const deviceDay = (instant: number | string): string => format(new Date(instant), 'yyyy-MM-dd');

export const deviceUtcOffsetMin = (instantMs: number): number => 0 - new Date(instantMs).getTimezoneOffset();

const DAY_PATTERNS = { short: 'd MMM', medium: 'EEE d MMM', long: 'EEEE d MMMM' };

/** "12 Sep", "Sat 12 Sep" or "Saturday 12 September". A day that is most of a year away also names its year. */
export function formatDay(day: string, length: keyof typeof DAY_PATTERNS, nowMs: number): string {
  const date = parseISO(day);
  const distant = Math.abs(nowMs - date.getTime()) > 300 * 86_400_000;
  return format(date, distant ? `${DAY_PATTERNS[length]} yyyy` : DAY_PATTERNS[length]);
}

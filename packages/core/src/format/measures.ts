import type { Units } from '../api';

export interface Measure {
  value: string;
  unit: string;
  /** Value and unit together: "14.2 km". */
  text: string;
}

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export const UNIT_SYSTEMS = {
  metric: { long: 'km', longM: 1000, short: 'm', shortM: 1, speed: 'km/h' },
  imperial: { long: 'mi', longM: METERS_PER_MILE, short: 'ft', shortM: METERS_PER_FOOT, speed: 'mph' },
} as const;

/** Thousands are grouped, and a negative number has a true minus sign. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && Number(digits) > 0 ? `−${grouped}` : grouped;
}

const measure = (value: string, unit: string): Measure => ({ value, unit, text: `${value} ${unit}` });

/** The one formatter for metric and imperial. Everything else in the project is in meters and seconds. */
export function createFormatter(units: Units) {
  const system = UNIT_SYSTEMS[units];
  return {
    units,
    system,
    distance(meters: number): Measure {
      const long = meters / system.longM;
      return measure(formatNumber(long, long < 999.95 ? 1 : 0), system.long);
    },
    /** Climb, elevation and short lengths. */
    height: (meters: number): Measure => measure(formatNumber(meters / system.shortM), system.short),
    speed: (metersPerSec: number, decimals = 0): Measure =>
      measure(formatNumber((metersPerSec * 3600) / system.longM, decimals), system.speed),
  };
}
export type Formatter = ReturnType<typeof createFormatter>;

/** At most two decimals, without trailing zeros: "1.6 h", "1.17 h". */
export function formatHours(hours: number, maxDecimals = 2): Measure {
  const digits = formatNumber(hours + 1e-9, maxDecimals);
  return measure(digits.includes('.') ? digits.replace(/\.?0+$/, '') : digits, 'h');
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "1:04:09" */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 3600)}:${twoDigits(Math.floor(whole / 60) % 60)}:${twoDigits(whole % 60)}`;
}

/** Hours and minutes: "1:04". */
export const formatHoursMinutes = (seconds: number): string => formatClock(seconds + 30).slice(0, -3);

/** Minutes and seconds, with hours only when there are some: "8:05". */
export const formatStopwatch = (seconds: number): string => formatClock(Math.round(seconds)).replace(/^0:0?/, '');

/** "1 ride", "4 rides" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** Reads a typed number, with a point or a comma before the decimals. Blank is null and anything else is NaN. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  // A comma before exactly three digits could as well group thousands, so it is refused rather than guessed at.
  if (/^-?[1-9]\d*,\d{3}$/.test(typed)) return NaN;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}

import type { Gear, Part } from '@bikeskilog/core/api';
import {
  CONDITIONS_LABELS,
  countOf,
  deviceDay,
  formatHours,
  formatHoursMinutes,
  formatNumber,
  partLabel,
} from '@bikeskilog/core/format';
import {
  countByStatus,
  isWeighted,
  toHours,
  usesPedaledTime,
  type GearPartWear,
  type LedgerLine,
  type PartWear,
} from '@bikeskilog/core/wear';

/** The smallest amount that `formatHours` does not round to zero. */
const MIN_SHOWN_HOURS = 0.01;

export const getActivityNoun = (gear: Pick<Gear, 'type'>): string => (gear.type === 'bike' ? 'ride' : 'snow day');

/** Also covers a mix of rides and snow days. */
export const formatActivityCount = (count: number): string => countOf(count, 'activity', 'activities');

/** "+1.6 h" */
export const formatAddedTicks = (ticks: number): string =>
  `${ticks < 0 ? '−' : '+'}${formatHours(toHours(Math.abs(ticks))).text}`;

/** "51.4 of 60 h · 85%" */
export const formatUsage = ({ wearHours, part, percent }: PartWear): string =>
  `${formatHours(wearHours).value} of ${formatHours(part.intervalHours).text} · ${formatNumber(percent)}%`;

/** "39.1 → 40.7 h" */
export const formatWearChange = (before: PartWear, after: PartWear): string =>
  `${formatHours(before.wearHours).value} → ${formatHours(after.wearHours).text}`;

/** "8.6 h left" or "3.2 h over" */
export function formatRemainingHours({ remainingHours }: PartWear): string {
  if (remainingHours === 0) return 'Due now';
  const { text } = formatHours(Math.max(Math.abs(remainingHours), MIN_SHOWN_HOURS));
  return remainingHours > 0 ? `${text} left` : `${text} over`;
}

/** "About 4 rides left", or undefined without a forecast. */
export function formatForecast({ remainingActivityCount }: PartWear, gear: Gear): string | undefined {
  if (remainingActivityCount === null) return undefined;
  return `About ${countOf(remainingActivityCount, gear.type === 'bike' ? 'ride' : 'day')} left`;
}

/** "1:10 h pedaled × 1.0 dry", with "0:20 h shuttle left out" on a second line. */
export function formatCalculation(
  part: Part,
  { activity, seconds, excludedSeconds, factorTenths }: LedgerLine,
): string {
  const time = `${formatHoursMinutes(seconds)} h ${usesPedaledTime(part, activity) ? 'pedaled' : 'moving'}`;
  const conditions = activity.conditions ? CONDITIONS_LABELS[activity.conditions].toLowerCase() : 'not set';
  const product = `${time} × ${(factorTenths / 10).toFixed(1)} ${isWeighted(part, activity) ? conditions : 'any snow'}`;
  if (excludedSeconds === 0) return product;
  return `${product}\n${formatHoursMinutes(excludedSeconds)} h ${activity.uplift ?? 'lift'} left out`;
}

/** The part's fitting day if wear counts from it, or undefined if it has none or was serviced since. */
export const findEffectiveFittingDay = ({ part: { fittedAt }, lastServiceAt }: PartWear): string | undefined =>
  fittedAt && fittedAt > (lastServiceAt ?? '') ? deviceDay(fittedAt) : undefined;

/** "Chain on Enduro" */
export const formatPartOnGear = ({ part, gear }: GearPartWear): string => `${partLabel(part)} on ${gear.name}`;

/** For each part kind, the instruction to service it and the word for a completed service. */
export const SERVICE_WORDS: Record<Part['kind'], { instruction: string; completed: string }> = {
  chain: { instruction: 'Replace the chain', completed: 'Replaced' },
  cassette: { instruction: 'Replace the cassette', completed: 'Replaced' },
  brakePads: { instruction: 'Replace the pads', completed: 'Replaced' },
  tires: { instruction: 'Replace the tires', completed: 'Replaced' },
  forkLowerService: { instruction: 'Service the fork lowers', completed: 'Serviced' },
  shockAirCan: { instruction: 'Service the shock air can', completed: 'Serviced' },
  wax: { instruction: 'Put fresh wax', completed: 'Waxed' },
  edges: { instruction: 'Tune the edges', completed: 'Tuned' },
  custom: { instruction: 'Service', completed: 'Serviced' },
};

function formatAdvice({ part, gear }: GearPartWear): string {
  const instruction = [SERVICE_WORDS[part.kind].instruction, part.name].filter(Boolean).join(' ');
  return `${instruction} on ${gear.name} before your next ${getActivityNoun(gear)}.`;
}

/** `parts` are those that are soon or due, worst first. `uncountedCount` is the number of unresolved activities. */
export function formatVerdict(parts: readonly GearPartWear[], uncountedCount: number) {
  const dueCount = countByStatus(parts, 'due');
  const soonCount = countByStatus(parts, 'soon');
  if (dueCount > 0) {
    const due = `${countOf(dueCount, 'part is', 'parts are')} due`;
    return { title: soonCount > 0 ? `${due}, ${soonCount} soon` : due, detail: formatAdvice(parts[0]) };
  }

  const soonSuffix = soonCount > 0 ? `, ${countOf(soonCount, 'part')} soon` : '';
  if (uncountedCount > 0) {
    const detail = `${countOf(uncountedCount, 'activity is', 'activities are')} not counted yet.`;
    return { title: `Nothing due so far${soonSuffix}`, detail };
  }
  const detail =
    soonCount > 0 ? `${formatPartOnGear(parts[0])}: ${formatRemainingHours(parts[0])}.` : 'No service is due or close.';
  return { title: `Good to go${soonSuffix}`, detail };
}

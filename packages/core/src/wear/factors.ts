import type { Activity, Conditions, Part } from '../api';

/** Wear is summed in ticks, seconds × factor in tenths, because in floating point 9.6 / 12 falls short of 80%. */
export const TICKS_PER_HOUR = 36_000;

const NEUTRAL_FACTOR_TENTHS = 10;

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

export const toTicks = (hours: number): number => Math.round(hours * TICKS_PER_HOUR);
export const toHours = (ticks: number): number => ticks / TICKS_PER_HOUR;

/** Trail conditions weight every bike part. Snow conditions weight only the edges. */
export const isWeighted = (part: Pick<Part, 'kind'>, activity: Pick<Activity, 'sport'>): boolean =>
  activity.sport === 'ride' || part.kind === 'edges';

export const usesPedaledTime = (part: Pick<Part, 'wearsOn'>, activity: Pick<Activity, 'sport'>): boolean =>
  part.wearsOn === 'pedaling' && activity.sport === 'ride';

export const getFactorTenths = (part: Part, activity: WearActivity): number =>
  activity.conditions && isWeighted(part, activity) ? FACTOR_TENTHS[activity.conditions] : NEUTRAL_FACTOR_TENTHS;

export const getWearSeconds = (part: Part, activity: WearActivity): number =>
  usesPedaledTime(part, activity) ? activity.pedaledSec : activity.movingSec;

export const computeTicks = (part: Part, activity: WearActivity): number =>
  getWearSeconds(part, activity) * getFactorTenths(part, activity);

export const sumTicks = (part: Part, activities: readonly WearActivity[]): number =>
  activities.reduce((sum, activity) => sum + computeTicks(part, activity), 0);

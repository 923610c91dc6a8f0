import { isCounted } from '../activity';
import type { Activity } from '../api';
import { localDay } from '../format';
import type { Bucket, Period } from './periods';

export type StatsActivity = Pick<
  Activity,
  | 'sport'
  | 'startAt'
  | 'utcOffsetMin'
  | 'movingSec'
  | 'distanceM'
  | 'climbM'
  | 'pedaledClimbM'
  | 'confirmed'
  | 'duplicateOf'
>;

export interface Totals {
  activityCount: number;
  movingSec: number;
  distanceM: number;
  /** Climb outside lifts and shuttles. On snow, this is skinning or hiking. */
  pedaledClimbM: number;
  liftedClimbM: number;
}

/** `snow` covers ski and snowboard days. */
export interface TotalsBySport {
  ride: Totals;
  snow: Totals;
}

export interface StatsIndex {
  /** The counted activities under their local day and under their local month: the two forms of `Bucket.key`. */
  activitiesByBucket: ReadonlyMap<string, readonly StatsActivity[]>;
  /** The earliest and latest local days with a counted activity. Null if there is none. */
  dayRange: { firstDay: string; lastDay: string } | null;
}

export interface PeriodStats extends TotalsBySport {
  buckets: (Bucket & TotalsBySport)[];
}

export function buildStatsIndex(activities: readonly StatsActivity[]): StatsIndex {
  const activitiesByBucket = new Map<string, StatsActivity[]>();
  let dayRange: StatsIndex['dayRange'] = null;
  for (const activity of activities.filter(isCounted)) {
    const day = localDay(activity);
    const month = day.slice(0, 'yyyy-MM'.length);
    for (const key of [day, month]) {
      const bucket = activitiesByBucket.get(key);
      if (bucket) bucket.push(activity);
      else activitiesByBucket.set(key, [activity]);
    }
    dayRange ??= { firstDay: day, lastDay: day };
    if (day < dayRange.firstDay) dayRange.firstDay = day;
    if (day > dayRange.lastDay) dayRange.lastDay = day;
  }
  return { activitiesByBucket, dayRange };
}

function sumBySport(activities: readonly StatsActivity[]): TotalsBySport {
  const empty: Totals = { activityCount: 0, movingSec: 0, distanceM: 0, pedaledClimbM: 0, liftedClimbM: 0 };
  const sums = { ride: { ...empty }, snow: { ...empty } };
  for (const { sport, movingSec, distanceM, climbM, pedaledClimbM } of activities) {
    const totals = sport === 'ride' ? sums.ride : sums.snow;
    totals.activityCount += 1;
    totals.movingSec += movingSec;
    totals.distanceM += distanceM;
    totals.pedaledClimbM += pedaledClimbM;
    totals.liftedClimbM += climbM - pedaledClimbM;
  }
  return sums;
}

export function summarizePeriod({ activitiesByBucket }: StatsIndex, { buckets }: Period): PeriodStats {
  const getActivities = ({ key }: Bucket) => activitiesByBucket.get(key) ?? [];
  return {
    ...sumBySport(buckets.flatMap(getActivities)),
    buckets: buckets.map((bucket) => ({ ...bucket, ...sumBySport(getActivities(bucket)) })),
  };
}

import type { Activity } from '../api';
import { localDay } from '../format';

export type GearChoice = Pick<Activity, 'gearId' | 'notMyGear'>;

/** Indoor rides are separate, so that a date range never puts trainer hours on a trail bike by accident. */
export type ActivityCategory = 'ride' | 'indoor' | 'snow';

/** Local days, both inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

export interface GearAssignment extends Partial<DayRange> {
  category: ActivityCategory;
  choice: GearChoice;
}

export function getActivityCategory({ sport, setting }: Pick<Activity, 'sport' | 'setting'>): ActivityCategory {
  if (sport !== 'ride') return 'snow';
  return setting === 'outdoor' ? 'ride' : 'indoor';
}

/** The first and last local day of `activities`, or undefined when there are none. */
export function findDayRange(activities: readonly Activity[]): DayRange | undefined {
  const days = activities.map(localDay).sort();
  return days.length === 0 ? undefined : { from: days[0], to: days[days.length - 1] };
}

/** An omitted `from` or `to` leaves that end of the range open. */
export function matchesAssignment(activity: Activity, { category, from, to }: GearAssignment): boolean {
  if (getActivityCategory(activity) !== category) return false;
  const day = localDay(activity);
  return (!from || day >= from) && (!to || day <= to);
}

/** Returns the activities of each assignment, by index. Where ranges overlap, the later assignment wins. */
export function distributeActivities(
  activities: readonly Activity[],
  assignments: readonly GearAssignment[],
): Activity[][] {
  const groups = assignments.map((): Activity[] => []);
  for (const activity of activities) {
    const index = assignments.map((assignment) => matchesAssignment(activity, assignment)).lastIndexOf(true);
    if (index >= 0) groups[index].push(activity);
  }
  return groups;
}

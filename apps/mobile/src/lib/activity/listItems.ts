import { isCounted } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import { localDay } from '@bikeskilog/core/format';

export interface MonthItem {
  type: 'month';
  /** The month as "2026-09". */
  key: string;
  /** Totals over the month's counted activities, so that they agree with Stats. */
  movingSec: number;
  distanceM: number;
}

export interface ActivityItem {
  type: 'activity';
  key: string;
  activity: Activity;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = MonthItem | ActivityItem;

function groupByLocalMonth(activities: readonly Activity[]): Map<string, Activity[]> {
  const groups = new Map<string, Activity[]>();
  for (const activity of activities) {
    const month = localDay(activity).slice(0, 7);
    const group = groups.get(month);
    if (group) group.push(activity);
    else groups.set(month, [activity]);
  }
  return groups;
}

/** Flattens `activities`, sorted newest first, into rows under one heading for each local month. */
export function buildListItems(activities: readonly Activity[]): ListItem[] {
  const items: ListItem[] = [];
  for (const [month, group] of groupByLocalMonth(activities)) {
    const counted = group.filter(isCounted);
    items.push({
      type: 'month',
      key: month,
      movingSec: counted.reduce((sum, activity) => sum + activity.movingSec, 0),
      distanceM: counted.reduce((sum, activity) => sum + activity.distanceM, 0),
    });
    group.forEach((activity, index) => {
      const isLast = index === group.length - 1;
      items.push({ type: 'activity', key: activity.id, activity, isFirst: index === 0, isLast });
    });
  }
  return items;
}

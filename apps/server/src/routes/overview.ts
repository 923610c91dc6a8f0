import { desc, isNotNull } from 'drizzle-orm';
import type { RoutesOverview, RouteSummary } from '@bikeskilog/core/api';
import type { Account } from '../account/account';
import { activities } from '../activities/tables';
import { routes } from './tables';

async function findStartPolyline(account: Account, latestRoute: RouteSummary | undefined): Promise<string | null> {
  const [activity] = await account.db
    .select({ startAt: activities.startAt, thumbnail: activities.thumbnail })
    .from(activities)
    .where(account.owns(activities, isNotNull(activities.thumbnail)))
    .orderBy(desc(activities.startAt))
    .limit(1);
  if (latestRoute && (!activity || latestRoute.updatedAt > activity.startAt)) {
    return (await account.find(routes, latestRoute.id))?.polyline ?? null;
  }
  return activity?.thumbnail ?? null;
}

export async function readRoutesOverview(account: Account): Promise<RoutesOverview> {
  const { id, name, distanceM, climbM, updatedAt } = routes;
  const summaries = await account.db
    .select({ id, name, distanceM, climbM, updatedAt })
    .from(routes)
    .where(account.owns(routes))
    .orderBy(desc(updatedAt));
  const [startPolyline, { units }] = await Promise.all([findStartPolyline(account, summaries[0]), account.profile()]);
  return { routes: summaries, startPolyline, units };
}

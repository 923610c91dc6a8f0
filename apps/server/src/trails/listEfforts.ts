import { desc, eq } from 'drizzle-orm';
import { isCounted } from '@bikeskilog/core/activity';
import type { TrailEffortQuery, TrailEffortReply } from '@bikeskilog/core/api';
import { findPersonalBests } from '@bikeskilog/core/trails';
import { oneOf, type Account } from '../account/account';
import type { Row } from '../account/collections';
import { getActivity } from '../activities/edit';
import { activities } from '../activities/tables';
import { trailEfforts } from './tables';
import { getTrail } from './trails';

async function flagPersonalBests(account: Account, efforts: Row<'trailEfforts'>[]): Promise<TrailEffortReply[]> {
  const trailIds = [...new Set(efforts.map((effort) => effort.trailId))];
  const rows = await account.db
    .select({ effort: trailEfforts, confirmed: activities.confirmed, duplicateOf: activities.duplicateOf })
    .from(trailEfforts)
    .innerJoin(activities, eq(activities.id, trailEfforts.activityId))
    .where(account.owns(trailEfforts, oneOf(trailEfforts.trailId, trailIds)));
  const bests = findPersonalBests(rows.filter(isCounted).map((row) => row.effort));
  return efforts.map((effort) => ({ ...effort, isPB: bests.get(effort.trailId)?.id === effort.id }));
}

/** Lists the efforts of `account`, newest first. */
export async function listEfforts(account: Account, query: TrailEffortQuery): Promise<TrailEffortReply[]> {
  const trail = query.trailId ? await getTrail(account, query.trailId, 'trailId') : undefined;
  const activity = query.activityId ? await getActivity(account, query.activityId, 'activityId') : undefined;
  const filters = [trail && eq(trailEfforts.trailId, trail.id), activity && eq(trailEfforts.activityId, activity.id)];
  const efforts = await account.db
    .select()
    .from(trailEfforts)
    .where(account.owns(trailEfforts, ...filters))
    .orderBy(desc(trailEfforts.startAt), trailEfforts.id);
  return flagPersonalBests(account, efforts);
}

export async function getEffort(account: Account, id: string): Promise<TrailEffortReply> {
  const [effort] = await flagPersonalBests(account, [await account.get(trailEfforts, id)]);
  return effort;
}

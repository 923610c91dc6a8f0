import { applyChoices, RuleError } from '@bikeskilog/core/activity';
import type { ActivityPatch, GearType, Trim } from '@bikeskilog/core/api';
import { oneOf, type Account } from '../account/account';
import type { Row } from '../account/collections';
import { Deleted, type AccountWrite } from '../account/write';
import { chosenGearType } from '../gear/lookup';
import { notFound } from '../http/errors';
import { endOf } from './overlap';
import { rebuildActivity } from './rebuild';
import { activities, activityCopies } from './tables';

type ActivityRow = Row<'activities'>;

/** The activity with this id, or the one that it was merged into. Null if the rider deleted it. */
export async function resolveActivity(account: Account, id: string, field?: string): Promise<ActivityRow | null> {
  const activity = await account.find(activities, id);
  if (activity) return activity;
  const { activityId } = await account.get(activityCopies, id, field);
  return activityId ? account.get(activities, activityId) : null;
}

export async function getActivity(account: Account, id: string, field?: string): Promise<ActivityRow> {
  const activity = await resolveActivity(account, id, field);
  if (!activity) throw notFound(field);
  return activity;
}

/** An activity that went with its provider leaves no copy behind, so the feed is asked first. */
const resolveForWrite = async (account: AccountWrite, id: string, field?: string) =>
  (await account.wasDeleted('activities', id)) ? null : resolveActivity(account, id, field);

function patchedColumns(activity: ActivityRow, patch: ActivityPatch, gearType: GearType | undefined) {
  return {
    ...patch,
    ...applyChoices(activity, patch, gearType),
    gearChosen: activity.gearChosen || 'gearId' in patch || 'notMyGear' in patch || patch.confirmed === true,
    conditionsChosen: activity.conditionsChosen || 'conditions' in patch || patch.confirmed === true,
  };
}

/** The analysis ignores a trim that would leave no track, which shows as an activity that runs past the trim. */
const keptWithin = (activity: ActivityRow, trim: Trim) =>
  activity.startAt >= trim.startAt && endOf(activity) <= trim.endAt;

export async function editActivity(account: AccountWrite, id: string, patch: ActivityPatch): Promise<ActivityRow> {
  const before = await resolveForWrite(account, id);
  if (!before) throw new Deleted(id, account.revision);
  const columns = patchedColumns(before, patch, await chosenGearType(account, patch.gearId));
  const [edited] = await account.update('activities', before.id, columns);
  if (patch.flips === undefined && patch.trim === undefined) return edited;

  if (!edited.trackRef) throw new RuleError(patch.flips ? 'flips' : 'trim', 'This activity has no track');
  const rebuilt = await rebuildActivity(account, edited);
  if (patch.trim && !keptWithin(rebuilt, patch.trim))
    throw new RuleError('trim', 'The trim must keep some of the track');
  return rebuilt;
}

/** Makes the same change to many activities, or to none if one refuses it. Deleted ones are passed over. */
export async function editActivities(account: AccountWrite, ids: string[], patch: ActivityPatch): Promise<number> {
  const gearType = await chosenGearType(account, patch.gearId, 'changes.gearId');
  const found = new Map((await account.list(activities, oneOf(activities.id, ids))).map((row) => [row.id, row]));
  for (const id of ids.filter((id) => !found.has(id))) {
    const survivor = await resolveForWrite(account, id, 'ids');
    if (survivor) found.set(survivor.id, survivor);
  }

  const groups = new Map<string, { columns: ReturnType<typeof patchedColumns>; ids: string[] }>();
  for (const activity of found.values()) {
    const columns = patchedColumns(activity, patch, gearType);
    const key = JSON.stringify(columns);
    if (!groups.has(key)) groups.set(key, { columns, ids: [] });
    groups.get(key)!.ids.push(activity.id);
  }
  for (const group of groups.values())
    await account.update('activities', oneOf(activities.id, group.ids), group.columns);
  return found.size;
}

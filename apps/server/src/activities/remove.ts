import { eq, isNotNull } from 'drizzle-orm';
import type { Source } from '@bikeskilog/core/api';
import { oneOf } from '../account/account';
import type { AccountWrite } from '../account/write';
import { trailEfforts } from '../trails/tables';
import { rebuildActivity } from './rebuild';
import { activities, activityCopies, tracks } from './tables';

/** Each copy stays as a bare marker, so that neither a sync nor a repeated upload brings the activity back. */
export async function deleteActivities(account: AccountWrite, ids: string[]): Promise<void> {
  const markers = await account.db
    .update(activityCopies)
    .set({ activityId: null, startAt: null, endAt: null, facts: null })
    .where(account.owns(activityCopies, oneOf(activityCopies.activityId, ids)))
    .returning({ id: activityCopies.id });
  const trackIds = markers.map((marker) => marker.id);
  await account.db.delete(tracks).where(account.owns(tracks, oneOf(tracks.id, trackIds)));
  await account.remove('trailEfforts', oneOf(trailEfforts.activityId, ids));
  await account.remove('activities', oneOf(activities.id, ids));
  await releaseDuplicatesOf(account, ids);
}

/** The longest possible duplicate of a deleted activity takes its place, and any others now wait on that one. */
async function releaseDuplicatesOf(account: AccountWrite, ids: string[]): Promise<void> {
  const waiting = await account.list(activities, oneOf(activities.duplicateOf, ids));
  const heirs = new Map<string | null, string>();
  for (const { id, duplicateOf } of waiting.sort((a, b) => b.elapsedSec - a.elapsedSec)) {
    await account.update('activities', id, { duplicateOf: heirs.get(duplicateOf) ?? null });
    if (!heirs.has(duplicateOf)) heirs.set(duplicateOf, id);
  }
}

/** Removes what one provider brought. An activity that another source also told carries on from that copy. */
export async function removeSource(account: AccountWrite, source: Source): Promise<void> {
  const removed = await account.db
    .delete(activityCopies)
    .where(account.owns(activityCopies, eq(activityCopies.source, source), isNotNull(activityCopies.activityId)))
    .returning({ activityId: activityCopies.activityId });
  const affected = removed.map((copy) => copy.activityId!);
  const otherCopies = await account.list(activityCopies, oneOf(activityCopies.activityId, affected));
  const surviving = new Set(otherCopies.map((copy) => copy.activityId!));

  await deleteActivities(
    account,
    affected.filter((id) => !surviving.has(id)),
  );
  for (const activity of await account.list(activities, oneOf(activities.id, [...surviving]))) {
    await rebuildActivity(account, activity);
  }
}

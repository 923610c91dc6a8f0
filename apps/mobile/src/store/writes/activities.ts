import { applyChoices, firstChoices } from '@bikeskilog/core/activity';
import {
  completeTotals,
  MAX_BULK_IDS,
  type Activity,
  type ActivityInput,
  type ActivityPatch,
} from '@bikeskilog/core/api';
import { countOf, formatDay, localDay, SPORT_LABELS } from '@bikeskilog/core/format';
import { encodeTrack, trackThumbnail, type Track } from '@bikeskilog/core/track';
import { getAnalysis, type AnalysisInputs } from '../../lib/activity/analysisCache';
import type { Account } from '../account';
import { changedFields, merge, put, remove } from '../queue/write';
import { selectActivity, selectRecord } from '../selectors';

export type NewActivity = Pick<Activity, 'id' | 'sport' | 'startAt' | 'movingSec' | 'utcOffsetMin'> &
  Partial<Omit<ActivityInput, 'track'>>;

const nameOf = (account: Account, activity: Activity) =>
  `${SPORT_LABELS[activity.sport].toLowerCase()} of ${formatDay(localDay(activity), 'short', account.clock.now())}`;

const gearTypeOf = (account: Account, gearId: string | null | undefined) =>
  selectRecord(account.store.getState(), 'gear', gearId)?.type;

const needsOf = ({ gearId }: { gearId?: string | null }) => (gearId ? [gearId] : []);

function getTrackFields(track: Track, activity: AnalysisInputs & Pick<Activity, 'setting'>) {
  const analysis = getAnalysis(track, activity);
  return { ...analysis.totals, thumbnail: activity.setting === 'outdoor' ? trackThumbnail(track, analysis) : null };
}

/**
 * Stores the track's blob and then the queue entry. With a track, the totals are worked out from it. An id that the
 * account already has changes nothing, so a save that a crash cut short can simply be run again.
 */
export async function addActivity(account: Account, given: NewActivity, track: Track | null): Promise<Activity> {
  const earlier = selectActivity(account.store.getState(), given.id);
  if (earlier) return earlier;

  const { id, sport, utcOffsetMin, source = 'recorded', setting = 'outdoor', gearId = null, conditions = null } = given;
  const { externalId = null, deviceName = null, notMyGear = false, inReview = false } = given;
  const edits = { flips: [], trim: null };
  const activity: Activity = {
    ...{ id, source, setting, utcOffsetMin, externalId, deviceName, inReview, duplicateOf: null, mergedIds: [] },
    ...edits,
    ...firstChoices({ sport, source, gearId, notMyGear, conditions }, gearTypeOf(account, gearId)),
    ...(track ? getTrackFields(track, { sport, setting, ...edits }) : { ...completeTotals(given), thumbnail: null }),
    trackRef: track ? id : null,
  };
  if (track) await account.tracks.keep(id, encodeTrack(track));
  await account.write({
    title: `Save ${nameOf(account, activity)}`,
    method: 'POST',
    path: '/activities',
    body: given,
    trackRef: activity.trackRef ?? undefined,
    effects: [put('activities', activity)],
    needs: needsOf(given),
  });
  return activity;
}

/** What the screens show for a patch: the patch itself, and the sport and confirmation that follow from it. */
const shownFields = (account: Account, activity: Activity, patch: ActivityPatch) =>
  changedFields(activity, { ...patch, ...applyChoices(activity, patch, gearTypeOf(account, patch.gearId)) });

/** A flip or a trim works the totals out again from the track, so that wear follows at once. */
export async function editActivity(account: Account, activity: Activity, patch: ActivityPatch): Promise<void> {
  const body = changedFields(activity, patch);
  if (Object.keys(body).length === 0) return;
  const fields = shownFields(account, activity, body);
  const track =
    activity.trackRef && ('flips' in body || 'trim' in body) && (await account.tracks.load(activity.trackRef));
  await account.write({
    title: `Edit ${nameOf(account, activity)}`,
    method: 'PATCH',
    path: `/activities/${activity.id}`,
    body,
    effects: [
      merge(
        'activities',
        [activity.id],
        track ? { ...fields, ...getTrackFields(track, { ...activity, ...fields }) } : fields,
      ),
    ],
    needs: needsOf(body),
  });
}

export async function editActivities(
  account: Account,
  activities: readonly Activity[],
  changes: Omit<ActivityPatch, 'flips' | 'trim'>,
): Promise<void> {
  for (let from = 0; from < activities.length; from += MAX_BULK_IDS) {
    const batch = activities.slice(from, from + MAX_BULK_IDS);
    const ids = batch.map((activity) => activity.id);
    const followOn = batch.flatMap((activity) => {
      const fields = changedFields({ ...activity, ...changes }, shownFields(account, activity, changes));
      return Object.keys(fields).length > 0 ? merge('activities', [activity.id], fields) : [];
    });
    await account.write({
      title: `Edit ${countOf(ids.length, 'activity', 'activities')}`,
      method: 'PATCH',
      path: '/activities',
      body: { ids, changes },
      effects: [merge('activities', ids, changes), ...followOn],
      needs: needsOf(changes),
    });
  }
}

export function deleteActivity(account: Account, activity: Activity): Promise<void> {
  return account.write({
    title: `Delete ${nameOf(account, activity)}`,
    method: 'DELETE',
    path: `/activities/${activity.id}`,
    effects: [remove('activities', [activity.id])],
  });
}

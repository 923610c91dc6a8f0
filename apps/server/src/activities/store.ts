import { randomUUID } from 'node:crypto';
import { and, eq, or } from 'drizzle-orm';
import { applyChoices, defaultGearId, firstChoices, type Choices } from '@bikeskilog/core/activity';
import { completeTotals, type ActivityInput } from '@bikeskilog/core/api';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { chosenGearType } from '../gear/lookup';
import { gear } from '../gear/tables';
import { notFound } from '../http/errors';
import { storeTrailEfforts } from '../trails/efforts';
import { measuredColumns, type MeasuredTrack } from './measure';
import { endOf, findOverlap } from './overlap';
import { rebuildActivity } from './rebuild';
import { activities, activityCopies, tracks } from './tables';

type ActivityRow = Row<'activities'>;
type Copy = typeof activityCopies.$inferSelect;
type RiderChoices = Choices & Pick<ActivityRow, 'gearChosen' | 'conditionsChosen'>;

export type Arrival = Omit<ActivityInput, 'track'> & { track: MeasuredTrack | null };

export type Stored =
  | { outcome: 'created' | 'merged' | 'duplicate'; activity: ActivityRow }
  /** The rider deleted this one earlier, so it stays away. */
  | { outcome: 'deleted'; activity: null };

/** The one way in for every source: finds duplicates, assigns gear and stores. */
export async function storeActivity(account: AccountWrite, arrival: Arrival): Promise<Stored> {
  const { id = randomUUID(), source, externalId, setting, deviceName, utcOffsetMin, track } = arrival;
  const sameImport = externalId
    ? and(eq(activityCopies.source, source), eq(activityCopies.externalId, externalId))
    : undefined;
  const [earlier] = await account.list(activityCopies, or(eq(activityCopies.id, id), sameImport));
  if (earlier) return storeRepeat(account, earlier, track);

  const choices = await chooseFor(account, arrival);
  const totals = track?.totals ?? completeTotals(arrival);
  const overlap = await findOverlap(account, { ...totals, source, sport: choices.sport });

  async function keepCopy(activityId: string) {
    const facts = { totals, setting, deviceName, utcOffsetMin };
    const copy = { id, userId: account.userId, activityId, source, externalId, facts };
    const stored = await account.db
      .insert(activityCopies)
      .values({ ...copy, startAt: totals.startAt, endAt: endOf(totals) })
      .onConflictDoNothing()
      .returning({ id: activityCopies.id });
    if (stored.length === 0) throw notFound('id');
    if (track) await keepTrack(account, id, track);
  }

  if (overlap?.sameOuting) {
    await keepCopy(overlap.activity.id);
    const [merged] = await account.update('activities', overlap.activity.id, {
      ...mergeChoices(overlap.activity, choices),
      mergedIds: [...overlap.activity.mergedIds, id],
    });
    const learnedMore = (track && !merged.trackRef) || setting === 'virtual';
    return { outcome: 'merged', activity: learnedMore ? await rebuildActivity(account, merged) : merged };
  }

  const [activity] = await account.insert('activities', {
    ...{ id, source, externalId, setting, deviceName, utcOffsetMin },
    ...choices,
    ...measuredColumns(id, track, totals),
    inReview: arrival.inReview,
    duplicateOf: overlap?.activity.id ?? null,
  });
  await keepCopy(id);
  if (track) await storeTrailEfforts(account, activity, track);
  return { outcome: 'created', activity };
}

/** A repeat changes nothing, except that a track that arrives late is attached. */
async function storeRepeat(account: AccountWrite, copy: Copy, track: MeasuredTrack | null): Promise<Stored> {
  if (!copy.activityId) return { outcome: 'deleted', activity: null };
  const activity = await account.get(activities, copy.activityId);
  if (track && activity.trackRef !== copy.id) await keepTrack(account, copy.id, track);
  return {
    outcome: 'duplicate',
    activity: track && !activity.trackRef ? await rebuildActivity(account, activity) : activity,
  };
}

async function keepTrack(account: AccountWrite, id: string, { blob }: MeasuredTrack): Promise<void> {
  await account.db.insert(tracks).values({ id, userId: account.userId, blob }).onConflictDoNothing();
}

async function chooseFor(account: AccountWrite, arrival: Arrival): Promise<RiderChoices> {
  const { source, setting, notMyGear, inReview } = arrival;
  let { gearId } = arrival;
  const gearChosen = Boolean(gearId) || notMyGear;
  if (gearId === undefined && source !== 'recorded' && setting === 'outdoor' && !notMyGear && !inReview) {
    gearId = defaultGearId(arrival.sport, await account.profile(), await account.list(gear));
  }
  return {
    ...firstChoices({ ...arrival, gearId: gearId ?? null }, await chosenGearType(account, gearId)),
    gearChosen,
    conditionsChosen: source === 'recorded' && arrival.conditions !== null,
  };
}

/** What the rider chose wins over a default. Between equals, the first stored wins. */
function mergeChoices(first: ActivityRow, later: RiderChoices): RiderChoices & { inReview: boolean } {
  const { sport, gearId, notMyGear, gearChosen } = later.gearChosen && !first.gearChosen ? later : first;
  const { conditions, conditionsChosen } =
    !first.conditionsChosen && (later.conditionsChosen || first.conditions === null) ? later : first;
  const confirmed = first.confirmed || later.confirmed;
  return {
    ...applyChoices({ sport, gearId, notMyGear, conditions, confirmed }, {}),
    gearChosen,
    conditionsChosen,
    inReview: first.inReview && !later.gearChosen,
  };
}

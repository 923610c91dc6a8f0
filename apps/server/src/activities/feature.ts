import { desc, sql } from 'drizzle-orm';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { activityBulkPatch, activityInput, activityPatch, idField } from '@bikeskilog/core/api';
import { Account } from '../account/account';
import type { Row } from '../account/collections';
import { riderId } from '../auth/sessions';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { createPreparedWriteHandler, reading, writing } from '../http/handlers';
import { editActivities, editActivity, getActivity } from './edit';
import { deleteActivities } from './remove';
import { storeActivity, type Arrival } from './store';
import { activities, tracks } from './tables';

const pageQuery = z.object({ limit: z.coerce.number().int().min(1).max(200).default(50), after: idField.optional() });

const reply = ({ gearChosen: _gear, conditionsChosen: _conditions, ...activity }: Row<'activities'>) => activity;

/** Newest first. `after` is the id of the last activity on the page before. */
async function listActivities(account: Account, { limit, after }: z.infer<typeof pageQuery>) {
  const last = after ? await getActivity(account, after, 'after') : undefined;
  const older = last && sql`(${activities.startAt}, ${activities.id}) < (${last.startAt}, ${last.id})`;
  const rows = await account.db
    .select()
    .from(activities)
    .where(account.owns(activities, older))
    .orderBy(desc(activities.startAt), desc(activities.id))
    .limit(limit);
  return rows.map(reply);
}

export function createActivitiesFeature({ db, workers }: Context): Feature {
  const list = reading(db, (account, req) => listActivities(account, parseInput(pageQuery, req.query)));
  const show = reading(db, async (account, req) => reply(await getActivity(account, req.params.id)));

  async function parseActivity({ body }: { body: unknown }): Promise<Arrival> {
    const { track: trackBase64, ...input } = parseInput(activityInput, body);
    if (trackBase64 === undefined) return { ...input, track: null };
    return { ...input, track: await workers.run('measureTrack', Buffer.from(trackBase64, 'base64'), input) };
  }

  const createActivity = createPreparedWriteHandler(db, parseActivity, async (account, input, res) => {
    const { outcome, activity } = await storeActivity(account, input);
    res.status(outcome === 'created' ? 201 : 200);
    return activity ? reply(activity) : { id: input.id, deleted: true };
  });

  const edit = writing(db, async (account, req) =>
    reply(await editActivity(account, req.params.id, parseInput(activityPatch, req.body))),
  );

  const editMany = writing(db, async (account, req) => {
    const { ids, changes } = parseInput(activityBulkPatch, req.body);
    return { changed: await editActivities(account, ids, changes) };
  });

  const remove = writing(db, async (account, req) => {
    await deleteActivities(account, [(await getActivity(account, req.params.id)).id]);
  });

  const download: RequestHandler<{ id: string }> = async (req, res) => {
    const { blob } = await new Account(db, riderId(res)).get(tracks, req.params.id);
    res.type('application/octet-stream').send(blob);
  };

  return {
    routes: Router()
      .get('/activities', list)
      .post('/activities', createActivity)
      .patch('/activities', editMany)
      .get('/activities/:id', show)
      .patch('/activities/:id', edit)
      .delete('/activities/:id', remove)
      .get('/tracks/:id', download),
  };
}

import { Router } from 'express';
import { trailEffortQuery, trailInput, trailPatch } from '@bikeskilog/core/api';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { creating, reading, writing } from '../http/handlers';
import { createTrailTasks } from './jobs';
import { getEffort, listEfforts } from './listEfforts';
import { createPrivateTrail, deletePrivateTrail, getTrail, listTrails, renamePrivateTrail } from './trails';

export function createTrailsFeature({ db }: Context): Feature {
  const show = reading(db, (account, req) => getTrail(account, req.params.id));
  const add = creating(db, (account, req) => createPrivateTrail(account, parseInput(trailInput, req.body)));
  const rename = writing(db, (account, req) =>
    renamePrivateTrail(account, req.params.id, parseInput(trailPatch, req.body)),
  );
  const remove = writing(db, (account, req) => deletePrivateTrail(account, req.params.id));
  const showEfforts = reading(db, (account, req) => listEfforts(account, parseInput(trailEffortQuery, req.query)));
  const showEffort = reading(db, (account, req) => getEffort(account, req.params.id));

  return {
    routes: Router()
      .get('/trails', reading(db, listTrails))
      .post('/trails', add)
      .get('/trails/:id', show)
      .patch('/trails/:id', rename)
      .delete('/trails/:id', remove)
      .get('/trail-efforts', showEfforts)
      .get('/trail-efforts/:id', showEffort),
    tasks: createTrailTasks(db),
  };
}

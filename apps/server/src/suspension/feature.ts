import { desc } from 'drizzle-orm';
import { Router } from 'express';
import { suspensionSetupInput, suspensionSetupPatch } from '@bikeskilog/core/api';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { creating, reading, writing } from '../http/handlers';
import { createSetup, deleteSetup, editSetup } from './setups';
import { suspensionSetups } from './tables';

export function createSuspensionFeature({ db }: Context): Feature {
  const list = reading(db, (account) =>
    account.db
      .select()
      .from(suspensionSetups)
      .where(account.owns(suspensionSetups))
      .orderBy(desc(suspensionSetups.createdAt), desc(suspensionSetups.id)),
  );
  const show = reading(db, (account, req) => account.get(suspensionSetups, req.params.id));
  const add = creating(db, (account, req) => createSetup(account, parseInput(suspensionSetupInput, req.body)));
  const edit = writing(db, (account, req) =>
    editSetup(account, req.params.id, parseInput(suspensionSetupPatch, req.body)),
  );
  const remove = writing(db, (account, req) => deleteSetup(account, req.params.id));

  return {
    routes: Router()
      .get('/suspension', list)
      .post('/suspension', add)
      .get('/suspension/:id', show)
      .patch('/suspension/:id', edit)
      .delete('/suspension/:id', remove),
  };
}

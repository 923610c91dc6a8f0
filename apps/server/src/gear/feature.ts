import { Router } from 'express';
import { gearInput, gearPatch, partInput, partPatch } from '@bikeskilog/core/api';
import type { Account } from '../account/account';
import type { Row } from '../account/collections';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { creating, reading, writing } from '../http/handlers';
import { describeGear } from './describe';
import { createGear, deleteGear, editGear } from './gear';
import { createPart, editPart } from './parts';
import { gear } from './tables';

const described = async (account: Account, item: Promise<Row<'gear'>>) =>
  (await describeGear(account, [await item]))[0];

export function gearFeature({ db }: Context): Feature {
  const list = reading(db, async (account) => describeGear(account, await account.list(gear)));
  const show = reading(db, (account, req) => described(account, account.get(gear, req.params.id)));
  const add = creating(db, (account, req) => described(account, createGear(account, parseInput(gearInput, req.body))));
  const edit = writing(db, (account, req) =>
    described(account, editGear(account, req.params.id, parseInput(gearPatch, req.body))),
  );
  const remove = writing(db, (account, req) => deleteGear(account, req.params.id));
  const addPart = creating(db, (account, req) => createPart(account, parseInput(partInput, req.body)));
  const changePart = writing(db, (account, req) => editPart(account, req.params.id, parseInput(partPatch, req.body)));

  return {
    routes: Router()
      .get('/gear', list)
      .post('/gear', add)
      .get('/gear/:id', show)
      .patch('/gear/:id', edit)
      .delete('/gear/:id', remove)
      .post('/parts', addPart)
      .patch('/parts/:id', changePart),
  };
}

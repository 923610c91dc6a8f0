import { Router } from 'express';
import { serviceRecordInput, serviceRecordPatch } from '@bikeskilog/core/api';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { creating, reading, writing } from '../http/handlers';
import { createServiceRecord, deleteServiceRecord, editServiceRecord } from './records';
import { serviceRecords } from './tables';

export function serviceRecordsFeature({ db }: Context): Feature {
  const list = reading(db, (account) => account.list(serviceRecords));
  const add = creating(db, (account, req) => createServiceRecord(account, parseInput(serviceRecordInput, req.body)));
  const edit = writing(db, (account, req) =>
    editServiceRecord(account, req.params.id, parseInput(serviceRecordPatch, req.body)),
  );
  const remove = writing(db, (account, req) => deleteServiceRecord(account, req.params.id));

  return {
    routes: Router()
      .get('/service-records', list)
      .post('/service-records', add)
      .patch('/service-records/:id', edit)
      .delete('/service-records/:id', remove),
  };
}

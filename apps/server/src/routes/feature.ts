import { Router } from 'express';
import { routeInput, routePatch } from '@bikeskilog/core/api';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { creating, reading, writing } from '../http/handlers';
import { readRoutesOverview } from './overview';
import { createRoute, deleteRoute, updateRoute } from './routes';
import { routes } from './tables';

export function createRoutesFeature({ db }: Context): Feature {
  const handleList = reading(db, (account) => account.list(routes));
  const handleGet = reading(db, (account, req) => account.get(routes, req.params.id));
  const handleCreate = creating(db, (account, req) => createRoute(account, parseInput(routeInput, req.body)));
  const handleUpdate = writing(db, (account, req) =>
    updateRoute(account, req.params.id, parseInput(routePatch, req.body)),
  );
  const handleDelete = writing(db, (account, req) => deleteRoute(account, req.params.id));

  return {
    routes: Router()
      .get('/routes', handleList)
      .post('/routes', handleCreate)
      .get('/routes/overview', reading(db, readRoutesOverview))
      .get('/routes/:id', handleGet)
      .patch('/routes/:id', handleUpdate)
      .delete('/routes/:id', handleDelete),
  };
}

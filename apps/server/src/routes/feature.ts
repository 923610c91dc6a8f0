import { Router } from 'express';
import type { Context, Feature } from '../context';
import { reading } from '../http/handlers';
import { routes } from './tables';

export function createRoutesFeature({ db }: Context): Feature {
  const list = reading(db, (account) => account.list(routes));
  return { routes: Router().get('/routes', list) };
}

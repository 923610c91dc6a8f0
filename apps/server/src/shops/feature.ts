import { Router } from 'express';
import type { Context, Feature } from '../context';
import { reading } from '../http/handlers';
import { estimates } from './tables';

export function createShopsFeature({ db }: Context): Feature {
  const list = reading(db, (account) => account.list(estimates));
  return { routes: Router().get('/estimates', list) };
}

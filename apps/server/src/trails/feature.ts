import { Router } from 'express';
import type { Context, Feature } from '../context';
import { reading } from '../http/handlers';
import { trailEfforts } from './tables';

export function createTrailsFeature({ db }: Context): Feature {
  const list = reading(db, (account) => account.list(trailEfforts));
  return { routes: Router().get('/trail-efforts', list) };
}

import { Router } from 'express';
import type { Context, Feature } from '../context';
import { reading } from '../http/handlers';
import { suspensionSetups } from './tables';

export function createSuspensionFeature({ db }: Context): Feature {
  const list = reading(db, (account) => account.list(suspensionSetups));
  return { routes: Router().get('/suspension', list) };
}

import { Router } from 'express';
import type { Context, Feature } from '../context';
import { reading } from '../http/handlers';
import { connections } from './tables';

export function createConnectionsFeature({ db }: Context): Feature {
  const list = reading(db, (account) => account.list(connections));
  return { routes: Router().get('/connections', list) };
}

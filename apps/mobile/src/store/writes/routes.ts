import type { Route } from '@bikeskilog/core/api';
import type { Account } from '../account';
import { remove } from '../queue/write';
import { queueEdit } from './edit';

export const renameRoute = (account: Account, route: Route, name: string): Promise<void> =>
  queueEdit(account, 'routes', route, { name }, { title: `Rename ${route.name}`, path: `/routes/${route.id}` });

export const deleteRoute = (account: Account, route: Route): Promise<void> =>
  account.write({
    title: `Delete ${route.name}`,
    method: 'DELETE',
    path: `/routes/${route.id}`,
    effects: [remove('routes', [route.id])],
  });

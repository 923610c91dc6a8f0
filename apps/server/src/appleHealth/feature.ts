import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { Router } from 'express';
import { disconnectQuery, healthConnectionPatch } from '@bikeskilog/core/api';
import { removeSource } from '../activities/remove';
import { connections } from '../connections/tables';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { writing } from '../http/handlers';

const isHealth = eq(connections.provider, 'health');

/** Stores the connection's state. The phone reads the workouts and sends them to `POST /activities`. */
export function createAppleHealthFeature({ db }: Context): Feature {
  const connectHealth = writing(db, async (account) => {
    const updatedRows = await account.update('connections', isHealth, { state: 'connected', lastSyncAt: null });
    if (updatedRows.length > 0) return;
    await account.insert('connections', { id: randomUUID(), provider: 'health', state: 'connected' });
  });

  // A queued status can arrive after a disconnect and must not reconnect.
  const updateSyncStatus = writing(db, async (account, req) => {
    const patch = parseInput(healthConnectionPatch, req.body);
    await account.update('connections', and(isHealth, ne(connections.state, 'off'))!, patch);
  });

  const disconnectHealth = writing(db, async (account, req) => {
    if (parseInput(disconnectQuery, req.query).activities === 'remove') await removeSource(account, 'health');
    await account.update('connections', isHealth, { state: 'off' });
  });

  return {
    routes: Router()
      .put('/connections/health', connectHealth)
      .patch('/connections/health', updateSyncStatus)
      .delete('/connections/health', disconnectHealth),
  };
}

import { z } from 'zod';
import type { Connection } from '@bikeskilog/core/api';
import type { Account } from '../../store/account';
import { PHONE_STORAGE_VERSION, setAside } from '../../store/accountStorage';
import { selectAll, selectUnsent } from '../../store/selectors';
import type { AppState } from '../../store/store';
import { queueEdit } from '../../store/writes/edit';
import { inTurn } from '../inTurn';
import { observable } from '../observable';
import { parseStored } from '../parseStored';
import type { CrashReporter } from '../services/base';
import type { HealthStore } from '../services/transfer';
import { queueLateRoutes, queueWorkouts } from './importWorkouts';

const STORAGE_KEY = 'health';
/** Reading stops at this queue length, so a long history cannot fill AsyncStorage. */
const MAX_UNSENT_WRITES = 100;

const checkpointSchema = z.object({
  version: z.literal(PHONE_STORAGE_VERSION),
  connectedAtMs: z.number(),
  anchor: z.string().optional(),
  lastSyncAt: z.string().nullable(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

/** Returns undefined while Apple Health is off for the account. */
export const selectHealthConnection = (state: AppState): Connection | undefined =>
  selectAll.connections(state).find((connection) => connection.provider === 'health' && connection.state !== 'off');

/** Imports this phone's workouts while the account's connection is on and this phone has a checkpoint. */
export function createHealthSync(account: Account, health: HealthStore, crashes: CrashReporter) {
  const checkpoint = observable<Checkpoint | null>(null);
  const runSerially = inTurn();
  const getConnection = () => selectHealthConnection(account.store.getState());
  const isQueueFull = () => selectUnsent(account.store.getState()).length >= MAX_UNSENT_WRITES;

  async function saveCheckpoint(next: Checkpoint): Promise<void> {
    await account.storage.setItem(STORAGE_KEY, JSON.stringify(next));
    checkpoint.set(next);
  }

  async function queueStatus(patch: Partial<Pick<Connection, 'state' | 'lastSyncAt'>>): Promise<void> {
    const connection = getConnection();
    const request = { title: 'Update the Apple Health status', path: '/connections/health' };
    if (connection) await queueEdit(account, 'connections', connection, patch, request);
  }

  /** The anchor is saved only after its batch is queued, so a crash repeats a batch and never skips one. */
  async function importChanges(initial: Checkpoint, signal: AbortSignal | undefined): Promise<void> {
    let { anchor } = initial;
    for (;;) {
      if (isQueueFull()) await account.sync.now();
      if (isQueueFull()) return;
      const batch = await health.readBatch(anchor);
      if (signal?.aborted || !getConnection()) return;
      if (!batch) break;
      await queueWorkouts(account, batch.workouts, initial.connectedAtMs);
      anchor = batch.anchor;
      await saveCheckpoint({ ...initial, anchor });
    }
    await queueLateRoutes(account, health, initial.connectedAtMs);

    const lastSyncAt = new Date(account.clock.now()).toISOString();
    await saveCheckpoint({ ...initial, anchor, lastSyncAt });
    await queueStatus(anchor === initial.anchor ? { state: 'connected' } : { state: 'connected', lastSyncAt });
  }

  return {
    checkpoint,

    loadCheckpoint: () =>
      runSerially(async () => {
        const json = await account.storage.getItem(STORAGE_KEY);
        const stored = parseStored(checkpointSchema, json);
        if (json !== null && !stored) {
          await setAside(account.files, STORAGE_KEY, json);
          await account.storage.multiRemove([STORAGE_KEY]);
        }
        checkpoint.set(stored ?? null);
      }),

    /** Requires the network. Resets the anchor, so every workout is read again. */
    connectHealth: () =>
      runSerially(async () => {
        await health.requestAccess();
        await account.api.send('PUT', '/connections/health');
        await saveCheckpoint({ version: PHONE_STORAGE_VERSION, connectedAtMs: account.clock.now(), lastSyncAt: null });
        await account.sync.now();
      }),

    /** A failure sets the connection's state to `error`. Rejects only if that write cannot be stored. */
    syncWorkouts: (signal?: AbortSignal) =>
      runSerially(async () => {
        const current = checkpoint.get();
        if (!current || !getConnection() || !health.isReadable()) return;
        try {
          await importChanges(current, signal);
        } catch {
          if (!health.isReadable()) return;
          // The original message can contain health data, which must not reach the crash reporter.
          crashes.report(new Error('Sync failed: provider=health'), 'sync');
          await queueStatus({ state: 'error' });
        }
      }),
  };
}
export type HealthSync = ReturnType<typeof createHealthSync>;

import type { SessionReply } from '@bikeskilog/core/api';
import { createApiClient } from '../api/client';
import type { BaseServices } from '../lib/services/base';
import { accountStorage } from './accountStorage';
import { createQueue, loadQueue } from './queue/queue';
import type { WriteRequest } from './queue/write';
import { createRecordFiles } from './recordFiles';
import { createStore, syncChanged } from './store';
import { createSync } from './sync';
import { createTracks } from './tracks';

export type AccountServices = Pick<
  BaseServices,
  'apiUrl' | 'clock' | 'newId' | 'network' | 'storage' | 'files' | 'crashes'
>;

/** Loads one account's local data, which needs no network, and keeps it in step with the server until closed. */
export async function openAccount(services: AccountServices, { token, user }: SessionReply) {
  const { clock, newId, crashes, network } = services;
  const local = accountStorage(services, user.id);
  const { files } = local;
  const api = createApiClient(services, token);
  const recordFiles = createRecordFiles(files);
  const onUnreadable = () => crashes.report(new Error('An unreadable queued write was set aside'), 'storage');
  const [records, queuedWrites] = await Promise.all([recordFiles.load(), loadQueue(local, onUnreadable)]);
  // Before the first feed page, a queued profile edit is applied to the profile from the sign-in response.
  records.tables.profile = { [user.id]: user, ...records.tables.profile };
  const store = createStore(records, queuedWrites);
  const queue = createQueue(store, local, clock);
  const tracks = createTracks(store, api, files);
  const sync = createSync({ store, api, queue, files, recordFiles, tracks, crashes });

  const stopWatching = network.watch((online) => {
    store.dispatch(syncChanged({ online }));
    sync.soon();
  });

  return {
    /** The profile as it was at sign-in. `useProfile` has the current one. */
    user,
    ...local,
    clock,
    newId,
    api,
    store,
    tracks,
    sync,

    /** Resolves once the write is stored on the phone and shows on the screens. It is sent when the network allows. */
    async write(request: WriteRequest): Promise<void> {
      await queue.add(request);
      sync.soon();
    },

    async retryWrite(seq: number): Promise<void> {
      if (queue.find(seq)?.state === 'failed') await queue.amend(seq, { state: 'pending', problem: undefined });
      await sync.now();
    },

    async discardWrite(seq: number): Promise<void> {
      const dropped = await queue.discard(seq);
      await tracks.forgetUnused(dropped.map((write) => write.trackRef));
      for (const { upload } of dropped) if (upload) await files.remove(upload.file);
      sync.soon();
    },

    async close(): Promise<void> {
      stopWatching();
      const stopping = sync.stop();
      api.abortAll();
      await stopping;
    },
  };
}
export type Account = Awaited<ReturnType<typeof openAccount>>;

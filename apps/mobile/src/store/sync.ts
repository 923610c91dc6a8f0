import { feedPage } from '@bikeskilog/core/api';
import { ApiError, type ApiClient } from '../api/client';
import type { CrashReporter, FileStorage } from '../lib/services/base';
import { retryWaitMs } from './queue/policy';
import type { Queue } from './queue/queue';
import { sendPending } from './queue/send';
import type { Write } from './queue/write';
import type { RecordFiles } from './recordFiles';
import { pageReceived } from './records';
import { syncChanged, type AppStore, type SyncState } from './store';
import type { Tracks } from './tracks';

const FEED_TIMEOUT_MS = 30_000;

interface SyncParts {
  store: AppStore;
  api: ApiClient;
  queue: Queue;
  files: FileStorage;
  recordFiles: RecordFiles;
  tracks: Tracks;
  crashes: CrashReporter;
}

function problemOf(error: unknown): SyncState['problem'] {
  if (!(error instanceof ApiError)) return 'storage';
  return error.status === 401 ? 'signIn' : error.status === 0 ? 'unreachable' : 'server';
}

/** Sends the queue and reads the feed, one round at a time, and comes back by itself after a failure. */
export function createSync({ store, api, queue, files, recordFiles, tracks, crashes }: SyncParts) {
  let stopped = false;
  let failures = 0;
  let toldToWait = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let current = Promise.resolve();
  let next: Promise<void> | undefined;
  let saved = store.getState().records;

  function onRefused({ method, path }: Write, { status, code }: ApiError) {
    crashes.report(new Error(`${method} ${path.split(/[/?]/)[1]} was refused: ${status} ${code}`), 'sync');
  }
  const sender = { api, files, queue, onRefused, stopped: () => stopped };

  async function pull() {
    const oldTracks: (string | null | undefined)[] = [];
    for (let more = true; more;) {
      if (stopped) return;
      const { cursor, complete, tables } = store.getState().records;
      const page = await api.json(feedPage, 'GET', `/changes?since=${cursor}`, { timeoutMs: FEED_TIMEOUT_MS });
      for (const { collection, id } of page.changes)
        if (collection === 'activities') oldTracks.push(tables.activities[id]?.trackRef);
      if (page.changes.length > 0 || !complete) store.dispatch(pageReceived(page));
      recordFiles.note(page.changes);
      more = page.more;
    }
    const { records } = store.getState();
    if (records !== saved) await recordFiles.save(records);
    saved = records;
    const settled = await queue.settle(records.cursor);
    await tracks.forgetUnused([...oldTracks, ...settled.map((write) => write.trackRef)]);
  }

  async function exchange(withUploads: boolean) {
    const setback = await sendPending(sender, withUploads);
    // One write that the server stumbles on must not keep news from arriving.
    if (setback?.status !== 429) await pull();
    if (setback) throw setback;
  }

  async function round() {
    clearTimeout(retry);
    retry = undefined;
    if (stopped) return;
    try {
      await exchange(false);
      if (queue.all().some((write) => write.upload && write.state === 'pending')) await exchange(true);
      failures = 0;
      store.dispatch(syncChanged({ problem: null }));
    } catch (error) {
      const problem = problemOf(error);
      const isNews = problem !== store.getState().sync.problem;
      if (isNews && (problem === 'server' || problem === 'storage')) crashes.report(error, 'sync');
      store.dispatch(syncChanged({ problem }));
      const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : 0;
      toldToWait = retryAfterSec > 0;
      if (!stopped) retry = setTimeout(() => void now(), retryWaitMs(++failures, retryAfterSec, Math.random()));
    }
  }

  /** Resolves after a round that began after this call. It never rejects: trouble shows in the store. */
  function now(): Promise<void> {
    next ??= current.then(() => {
      next = undefined;
      return round();
    });
    current = next;
    return next;
  }

  return {
    now,
    /** Syncs unless the phone is offline or the server has asked for a pause. */
    soon(): void {
      if (store.getState().sync.online && !(retry && toldToWait)) void now();
    },
    /** Resolves once nothing more will be written to storage. */
    async stop(): Promise<void> {
      stopped = true;
      clearTimeout(retry);
      await current;
    },
  };
}

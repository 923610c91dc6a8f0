import { z } from 'zod';
import { accountStorage, PHONE_STORAGE_VERSION } from '../../store/accountStorage';
import { parseStored } from '../parseStored';
import type { BaseServices, KeyValueStorage } from '../services/base';
import { createHeader, toEpochSec, type StartOptions } from './header';
import { eraseJournal, readJournal } from './journal';
import { createRecording } from './recording';

/** Tells a background launch, which has no session, whose recording the fixes belong to. */
const OWNER_KEY = 'recording/owner';
const ownerSchema = z.object({ version: z.literal(PHONE_STORAGE_VERSION), userId: z.string() });

export type RepositoryServices = Pick<BaseServices, 'clock' | 'newId' | 'storage' | 'files' | 'crashes'>;

export async function readOwnerId(storage: KeyValueStorage): Promise<string | undefined> {
  return parseStored(ownerSchema, await storage.getItem(OWNER_KEY))?.userId;
}

/** Loads the one unsaved recording that an account can have. */
export async function openRepository(
  services: RepositoryServices,
  userId: string,
  getPressureAltitudeM: (phoneTimeMs: number) => number | null,
) {
  const { clock, newId, crashes } = services;
  const local = accountStorage(services, userId);
  const dependencies = { clock, storage: local.storage, getPressureAltitudeM };
  const content = await readJournal(local, () =>
    crashes.report(new Error('An unreadable recording value was moved to a file'), 'recording'),
  );
  let recording = content && createRecording(content, dependencies);
  let isOwnerStored = false;

  return {
    userId,
    getRecording: () => recording,

    /** Does nothing if there is a recording already. */
    startRecording(options: StartOptions): void {
      const nowSec = toEpochSec(clock.now());
      const header = createHeader(newId(), options, nowSec);
      recording ??= createRecording({ header, fixes: [], nextChunkIndex: 0, lastActiveSec: nowSec }, dependencies);
    },

    async flush(): Promise<void> {
      if (!recording) return;
      if (!isOwnerStored) {
        await services.storage.setItem(OWNER_KEY, JSON.stringify({ version: PHONE_STORAGE_VERSION, userId }));
        isOwnerStored = true;
      }
      await recording.flush();
    },

    async discardRecording(): Promise<void> {
      await eraseJournal(local.storage);
      recording = null;
    },

    /** Never rejects: a journal that remains is recognized by its activity's id at the next launch. */
    async removeSavedRecording(): Promise<void> {
      recording = null;
      await eraseJournal(local.storage).catch((error: unknown) => crashes.report(error, 'recording'));
    },

    async releaseOwnership(): Promise<void> {
      isOwnerStored = false;
      await services.storage.multiRemove([OWNER_KEY]);
    },
  };
}
export type RecordingRepository = Awaited<ReturnType<typeof openRepository>>;

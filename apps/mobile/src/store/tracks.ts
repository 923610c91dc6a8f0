import { decodeTrack, type Track } from '@bikeskilog/core/track';
import type { ApiClient } from '../api/client';
import type { FileStorage } from '../lib/services/base';
import { setAside } from './accountStorage';
import { selectAll } from './selectors';
import type { AppStore } from './store';

export const trackFile = (trackRef: string): string => `tracks/${trackRef}`;

/** Track blobs are files, fetched when first needed and never kept in Redux. */
export function createTracks(store: AppStore, api: ApiClient, files: FileStorage) {
  async function stored(name: string): Promise<Track | null> {
    const blob = await files.readBytes(name);
    if (!blob) return null;
    try {
      return decodeTrack(blob);
    } catch {
      await setAside(files, name, blob);
      await files.remove(name);
      return null;
    }
  }

  return {
    keep: (trackRef: string, blob: Uint8Array) => files.write(trackFile(trackRef), blob),

    async load(trackRef: string): Promise<Track> {
      const local = await stored(trackFile(trackRef));
      if (local) return local;
      const blob = await api.bytes(`/tracks/${trackRef}`);
      const track = decodeTrack(blob);
      // The server has it, so a full phone only means fetching it again next time.
      await files.write(trackFile(trackRef), blob).catch(() => undefined);
      return track;
    },

    /** Removes those of these tracks that no activity shows and no write has still to send. */
    async forgetUnused(trackRefs: (string | null | undefined)[]): Promise<void> {
      const unused = new Set(trackRefs.flatMap((trackRef) => trackRef ?? []));
      if (unused.size === 0) return;
      const state = store.getState();
      for (const { trackRef } of [...selectAll.activities(state), ...state.queue])
        if (trackRef) unused.delete(trackRef);
      for (const trackRef of unused) await files.remove(trackFile(trackRef));
    },
  };
}
export type Tracks = ReturnType<typeof createTracks>;

import { decodeTrack, type Track } from '@bikeskilog/core/track';
import type { ApiClient } from '../api/client';
import type { FileStorage } from '../lib/services/base';
import { setAside } from './accountStorage';
import { selectAll } from './selectors';
import type { AppStore } from './store';

export const trackFile = (trackRef: string): string => `tracks/${trackRef}`;

/** Track blobs are files, fetched when first needed and never kept in Redux. */
export function createTracks(store: AppStore, api: ApiClient, files: FileStorage) {
  /** Activity Detail, its edits and its export all use the same track, so the latest one stays decoded. */
  let cached: { trackRef: string; track: Track } | null = null;

  async function readLocalTrack(trackRef: string): Promise<Track | null> {
    const fileName = trackFile(trackRef);
    const blob = await files.readBytes(fileName);
    if (!blob) return null;
    try {
      return decodeTrack(blob);
    } catch {
      await setAside(files, fileName, blob);
      await files.remove(fileName);
      return null;
    }
  }

  async function downloadTrack(trackRef: string): Promise<Track> {
    const blob = await api.bytes(`/tracks/${trackRef}`);
    const track = decodeTrack(blob);
    // The server has the blob, so a failed write only costs another download.
    await files.write(trackFile(trackRef), blob).catch(() => undefined);
    return track;
  }

  return {
    keep: (trackRef: string, blob: Uint8Array) => files.write(trackFile(trackRef), blob),

    async load(trackRef: string): Promise<Track> {
      if (cached?.trackRef === trackRef) return cached.track;
      const track = (await readLocalTrack(trackRef)) ?? (await downloadTrack(trackRef));
      cached = { trackRef, track };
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

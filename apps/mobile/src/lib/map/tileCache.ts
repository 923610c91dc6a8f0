import { DAY_MS } from '@bikeskilog/core/api';
import { formatTileKey, type TileAddress } from '@bikeskilog/core/tiles';
import { PHONE_STORAGE_VERSION } from '../../store/accountStorage';
import { inTurn } from '../inTurn';
import type { Clock, FileStorage } from '../services/base';

const DIRECTORY = `tiles/v${PHONE_STORAGE_VERSION}`;
const STALE_AFTER_MS = 30 * DAY_MS;
const DEFAULT_LIMITS = { maxBytes: 64 * 1024 * 1024, maxTileCount: 2000 };

interface Entry {
  key: string;
  storedAtMs: number;
  byteCount: number;
}

/** The file name holds the whole entry, so the directory listing is the index and cannot disagree with the files. */
const getFileName = ({ key, storedAtMs, byteCount }: Entry): string => `${DIRECTORY}/${key}-${storedAtMs}-${byteCount}`;

function parseFileName(name: string): Entry[] {
  const match = /^(\d+_\d+_\d+)-(\d+)-(\d+)$/.exec(name);
  return match ? [{ key: match[1], storedAtMs: Number(match[2]), byteCount: Number(match[3]) }] : [];
}

/**
 * Served tiles, kept as files. Past `limits`, the least recently used are evicted; after a restart, the time of
 * download stands for the last use.
 */
export function createTileCache(files: FileStorage, clock: Clock, limits = DEFAULT_LIMITS) {
  const runExclusive = inTurn();
  /** Ordered from least to most recently used. */
  let index: Map<string, Entry> | undefined;
  let totalBytes = 0;

  async function loadIndex(): Promise<Map<string, Entry>> {
    if (!index) {
      const entries = (await files.list(DIRECTORY)).flatMap(parseFileName).sort((a, b) => a.storedAtMs - b.storedAtMs);
      index = new Map(entries.map((entry) => [entry.key, entry]));
      totalBytes = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
    }
    return index;
  }

  async function removeEntry(entries: Map<string, Entry>, entry: Entry): Promise<void> {
    await files.remove(getFileName(entry));
    entries.delete(entry.key);
    totalBytes -= entry.byteCount;
  }

  return {
    readTile: (address: TileAddress) =>
      runExclusive(async () => {
        const entries = await loadIndex();
        const entry = entries.get(formatTileKey(address));
        const bytes = entry && (await files.readBytes(getFileName(entry)));
        if (!entry || !bytes) return null;
        entries.delete(entry.key);
        entries.set(entry.key, entry);
        return { bytes, isStale: clock.now() - entry.storedAtMs > STALE_AFTER_MS };
      }),

    writeTile: (address: TileAddress, bytes: Uint8Array) =>
      runExclusive(async () => {
        const entries = await loadIndex();
        const entry = { key: formatTileKey(address), storedAtMs: Math.round(clock.now()), byteCount: bytes.length };
        const replaced = entries.get(entry.key);
        if (replaced) await removeEntry(entries, replaced);
        await files.write(getFileName(entry), bytes);
        entries.set(entry.key, entry);
        totalBytes += entry.byteCount;
        for (const oldest of entries.values()) {
          if (totalBytes <= limits.maxBytes && entries.size <= limits.maxTileCount) break;
          await removeEntry(entries, oldest);
        }
      }),
  };
}
export type TileCache = ReturnType<typeof createTileCache>;

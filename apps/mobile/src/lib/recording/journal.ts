import { setAside, type AccountStorage } from '../../store/accountStorage';
import { parseStored } from '../parseStored';
import type { KeyValueStorage } from '../services/base';
import { decodeChunk, encodeChunk, type StoredFix } from './chunk';
import { closeInterval, createHeader, getLastInterval, headerSchema, type RecordingHeader } from './header';

const HEADER_KEY = 'recording/header';
const CHUNK_PREFIX = 'recording/chunks/';

/**
 * Only the newest chunk is rewritten, so this bounds the cost of a write however long the recording is. A full chunk
 * must exceed 1,024 characters: on iOS, AsyncStorage keeps shorter values in one file that every write rewrites.
 */
export const FIXES_PER_CHUNK = 90;

/** Without fixes, the newest chunk is rewritten this often, which bounds the timer's loss in a crash. */
const HEARTBEAT_INTERVAL_SEC = 4;

export interface JournalContent {
  header: RecordingHeader;
  /** Sorted by time. */
  fixes: StoredFix[];
  nextChunkIndex: number;
  /** The time of the last write or command. */
  lastActiveSec: number;
}

async function listChunks(storage: KeyValueStorage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CHUNK_PREFIX));
  return keys.map((key) => {
    const [recordingId, index] = key.slice(CHUNK_PREFIX.length).split('/');
    return { key, recordingId, index: Number(index) };
  });
}

/** A header for fixes whose own header is unreadable. The rider corrects the sport by choosing gear at Save. */
function reconstructHeader(recordingId: string, fixes: StoredFix[]): RecordingHeader | undefined {
  if (fixes.length === 0) return undefined;
  const header = createHeader(recordingId, { sport: 'ride', gearId: null }, fixes[0].t);
  return closeInterval(header, 'interrupted', fixes[fixes.length - 1].t);
}

/** Reads an account's unsaved recording. An unreadable value is moved to a file, and the rest is still returned. */
export async function readJournal(
  { storage, files }: AccountStorage,
  onUnreadable: () => void,
): Promise<JournalContent | null> {
  async function quarantineValue(key: string, text: string | null) {
    await setAside(files, key, text ?? '');
    await storage.multiRemove([key]);
    onUnreadable();
  }

  const headerText = await storage.getItem(HEADER_KEY);
  const storedHeader = parseStored(headerSchema, headerText);
  if (!storedHeader && headerText !== null) await quarantineValue(HEADER_KEY, headerText);

  const allChunks = await listChunks(storage);
  const recordingId = storedHeader?.id ?? allChunks.at(0)?.recordingId;
  if (!recordingId) return null;

  const chunks = allChunks.filter((chunk) => chunk.recordingId === recordingId).sort((a, b) => a.index - b.index);
  const fixes: StoredFix[] = [];
  let lastWriteSec = 0;
  for (const [key, text] of await storage.multiGet(chunks.map((chunk) => chunk.key))) {
    const chunk = decodeChunk(text);
    if (chunk) {
      fixes.push(...chunk.fixes);
      lastWriteSec = chunk.writtenAtSec;
    } else {
      await quarantineValue(key, text);
    }
  }
  fixes.sort((a, b) => a.t - b.t);

  const header = storedHeader ?? reconstructHeader(recordingId, fixes);
  if (!header) return null;
  const { startSec, endSec } = getLastInterval(header);
  return {
    header,
    fixes,
    nextChunkIndex: (chunks.at(-1)?.index ?? -1) + 1,
    lastActiveSec: Math.max(lastWriteSec, endSec ?? startSec),
  };
}

export async function eraseJournal(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove([...(await listChunks(storage)).map((chunk) => chunk.key), HEADER_KEY]);
}

/** Writes one recording. Whatever a failed `flush` leaves unwritten stays in memory for the next. */
export function createJournalWriter(storage: KeyValueStorage, { nextChunkIndex, lastActiveSec }: JournalContent) {
  /** The fixes of the newest chunk, followed by any that overflow it. */
  const buffer: StoredFix[] = [];
  let writtenCount = 0;
  let chunkIndex = nextChunkIndex;
  let writtenAtSec = lastActiveSec;
  let writtenHeader: RecordingHeader | null = null;

  async function writeChunk(recordingId: string, nowSec: number) {
    const fixes = buffer.slice(0, FIXES_PER_CHUNK);
    await storage.setItem(`${CHUNK_PREFIX}${recordingId}/${chunkIndex}`, encodeChunk({ writtenAtSec: nowSec, fixes }));
    writtenAtSec = nowSec;
    writtenCount = fixes.length;
    if (writtenCount < FIXES_PER_CHUNK) return;
    buffer.splice(0, FIXES_PER_CHUNK);
    writtenCount = 0;
    chunkIndex++;
  }

  return {
    appendFix: (fix: StoredFix) => void buffer.push(fix),

    /** Calls must not overlap. */
    async flush(header: RecordingHeader, nowSec: number): Promise<void> {
      if (header !== writtenHeader) {
        await storage.setItem(HEADER_KEY, JSON.stringify(header));
        writtenHeader = header;
      }
      while (writtenCount < buffer.length) await writeChunk(header.id, nowSec);
      const isHeartbeatDue = header.status === 'recording' && nowSec - writtenAtSec >= HEARTBEAT_INTERVAL_SEC;
      if (isHeartbeatDue) await writeChunk(header.id, nowSec);
    },
  };
}

import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { MAX_FILE_BYTES } from '@bikeskilog/core/files';

const MAX_ENTRY_COUNT = 100_000;
export const MAX_UNPACKED_ARCHIVE_BYTES = 8_000_000_000;
/** A Garmin account export is a zip of zips. */
const MAX_ARCHIVE_DEPTH = 2;

const ACTIVITY_FILE_PATTERN = /\.(fit|gpx|tcx)(\.gz)?$/i;
const ARCHIVE_PATTERN = /\.zip$/i;
/** Directories and the metadata entries that macOS adds. */
const IGNORED_ENTRY_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_FILE_BYTES / 1_000_000} MB`;

export type ExtractedFile =
  | { name: string; outcome: 'pending'; content: Buffer }
  | { name: string; outcome: 'skipped' | 'failed'; reason: string };

/** The totals of one upload so far, nested archives included. */
interface ArchiveUsage {
  entryCount: number;
  unpackedBytes: number;
}

class ArchiveLimitError extends Error {}

/** Reads the central directory, so limits are checked before any entry is inflated. yauzl enforces declared sizes. */
async function listEntries(zipFile: ZipFile, usage: ArchiveUsage): Promise<Entry[]> {
  usage.entryCount += zipFile.entryCount;
  if (usage.entryCount > MAX_ENTRY_COUNT) throw new ArchiveLimitError('This zip holds more than 100,000 files');

  const entries: Entry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    usage.unpackedBytes += entry.uncompressedSize;
    if (!IGNORED_ENTRY_PATTERN.test(entry.fileName)) entries.push(entry);
  }
  if (usage.unpackedBytes > MAX_UNPACKED_ARCHIVE_BYTES)
    throw new ArchiveLimitError('This zip unpacks to more than 8 GB');
  return entries;
}

async function extractFile(zipFile: ZipFile, entry: Entry): Promise<ExtractedFile> {
  const name = entry.fileName;
  if (!ACTIVITY_FILE_PATTERN.test(name)) return { name, outcome: 'skipped', reason: 'Not a FIT, GPX or TCX file' };
  if (entry.isEncrypted()) return { name, outcome: 'failed', reason: 'This file is protected by a password' };
  if (entry.uncompressedSize > MAX_FILE_BYTES) return { name, outcome: 'failed', reason: FILE_TOO_LARGE_MESSAGE };

  const content = await buffer(await zipFile.openReadStreamPromise(entry));
  if (crc32(content) !== entry.crc32) throw new Error(`Entry content does not match crc32=${entry.crc32}`);
  return { name, outcome: 'pending', content };
}

/** Maps an error in the archive's data to a result. A system error, such as a full disk, is rethrown. */
function createFailure(name: string, error: unknown): ExtractedFile {
  if (error instanceof Error && 'syscall' in error) throw error;
  const reason = error instanceof ArchiveLimitError ? error.message : 'The zip is damaged or was not fully downloaded';
  return { name, outcome: 'failed', reason };
}

/** Yields every file in the zip at `path`, one at a time. Nested archives are written to the same directory. */
export async function* extractArchive(
  path: string,
  name: string,
  depth = 1,
  usage: ArchiveUsage = { entryCount: 0, unpackedBytes: 0 },
): AsyncGenerator<ExtractedFile> {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await yauzl.openPromise(path, { autoClose: false });
    const entries = await listEntries(zipFile, usage);
    if (entries.length === 0) yield { name, outcome: 'skipped', reason: 'This zip is empty' };

    for (const entry of entries) {
      try {
        if (ARCHIVE_PATTERN.test(entry.fileName) && depth < MAX_ARCHIVE_DEPTH) {
          const nestedPath = join(dirname(path), randomUUID());
          await pipeline(await zipFile.openReadStreamPromise(entry), createWriteStream(nestedPath));
          yield* extractArchive(nestedPath, entry.fileName, depth + 1, usage);
          await rm(nestedPath);
        } else {
          yield await extractFile(zipFile, entry);
        }
      } catch (error) {
        yield createFailure(entry.fileName, error);
      }
    }
  } catch (error) {
    yield createFailure(name, error);
  } finally {
    zipFile?.close();
  }
}

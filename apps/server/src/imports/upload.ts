import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import type { Request } from 'express';
import { MAX_IMPORT_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE, type ImportUploadQuery } from '@bikeskilog/core/api';
import { MAX_FILE_BYTES } from '@bikeskilog/core/files';
import type { Account } from '../account/account';
import { now } from '../db/columns';
import { HttpError } from '../http/errors';
import { extractArchive, FILE_TOO_LARGE_MESSAGE, MAX_UNPACKED_ARCHIVE_BYTES, type ExtractedFile } from './archive';
import { enqueueImportJob } from './jobs';
import { importFiles } from './tables';

const ZIP_SIGNATURE = 'PK';
const INSERT_BATCH_FILES = 200;
const INSERT_BATCH_BYTES = 2_000_000;
const MAX_NAME_LENGTH = 255;

function checkContentLength(req: Request): void {
  const contentLength = req.get('Content-Length');
  if (!contentLength) throw new HttpError(411, 'lengthRequired', 'The upload needs a Content-Length header');
  if (Number(contentLength) > MAX_IMPORT_UPLOAD_BYTES) throw new HttpError(413, 'tooLarge', UPLOAD_TOO_LARGE_MESSAGE);
}

async function checkPendingBytes(account: Account): Promise<void> {
  const [{ pendingBytes }] = await account.db
    .select({ pendingBytes: sql`coalesce(sum(octet_length(${importFiles.content})), 0)`.mapWith(Number) })
    .from(importFiles)
    .where(account.owns(importFiles));
  if (pendingBytes > MAX_UNPACKED_ARCHIVE_BYTES) {
    throw new HttpError(429, 'importBacklog', 'Too many files are waiting. Finish or clear the earlier import first');
  }
}

/** Inserts `files` in batches, each with its job in the same transaction. Returns the file count. */
async function insertFiles(
  account: Account,
  files: AsyncIterable<ExtractedFile> | ExtractedFile[],
  columns: { inReview: boolean; timeZone?: string },
): Promise<number> {
  let batch: (typeof importFiles.$inferInsert)[] = [];
  let batchBytes = 0;
  let fileCount = 0;

  async function flushBatch() {
    await account.db.transaction(async (tx) => {
      await tx.insert(importFiles).values(batch);
      await enqueueImportJob(tx, account.userId);
    });
    fileCount += batch.length;
    batch = [];
    batchBytes = 0;
  }

  for await (const file of files) {
    const name = file.name.replaceAll('\0', '').slice(-MAX_NAME_LENGTH);
    batch.push({ ...file, ...columns, name, id: randomUUID(), userId: account.userId, createdAt: now() });
    if (file.outcome === 'pending') batchBytes += file.content.length;
    if (batch.length >= INSERT_BATCH_FILES || batchBytes >= INSERT_BATCH_BYTES) await flushBatch();
  }
  if (batch.length > 0) await flushBatch();
  return fileCount;
}

/** Spools the request body to a temporary file and queues each file in it for import. Returns the file count. */
export async function receiveUpload(
  account: Account,
  req: Request,
  { name, timeZone, history }: ImportUploadQuery,
): Promise<number> {
  checkContentLength(req);
  await checkPendingBytes(account);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'bike-ski-log-'));
  try {
    const path = join(temporaryDirectory, 'upload');
    await writeFile(path, req);
    if ((await text(createReadStream(path, { end: ZIP_SIGNATURE.length - 1 }))) === ZIP_SIGNATURE) {
      return await insertFiles(account, extractArchive(path, name), { inReview: true, timeZone });
    }
    if ((await stat(path)).size > MAX_FILE_BYTES) throw new HttpError(413, 'tooLarge', FILE_TOO_LARGE_MESSAGE);
    const file: ExtractedFile = { name, outcome: 'pending', content: await readFile(path) };
    return await insertFiles(account, [file], { inReview: history, timeZone });
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

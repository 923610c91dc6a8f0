import { createHash } from 'node:crypto';
import { and, eq, inArray, isNull, lt, or } from 'drizzle-orm';
import { DAY_MS, type FileResult } from '@bikeskilog/core/api';
import { writeAccount, type AccountWrite } from '../account/write';
import { storeActivity } from '../activities/store';
import type { Context } from '../context';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { enqueueJob } from '../jobs/enqueue';
import type { PreparedImport } from './prepare';
import { importFiles } from './tables';

type ImportFile = typeof importFiles.$inferSelect;

const LEASE_MS = 30_000;
/** A job re-enqueues itself after this many files, so other users' jobs and a shutdown do not wait for a whole zip. */
const FILES_PER_JOB = 20;
const RETENTION_MS = 7 * DAY_MS;

const STORE_RESULTS = {
  created: { outcome: 'imported', reason: null },
  merged: { outcome: 'duplicate', reason: 'Merged with the same activity from another source' },
  duplicate: { outcome: 'duplicate', reason: 'This file was imported before' },
  deleted: { outcome: 'skipped', reason: 'You imported this file before and deleted its activity' },
} as const;

const isPending = eq(importFiles.outcome, 'pending');

export function enqueueImportJob(db: Db, userId: string): Promise<void> {
  return enqueueJob(db, 'importPendingFiles', { userId }, { key: `import-files:${userId}`, maxAttempts: 3 });
}

/** Leases the user's oldest pending file. Returns undefined while another job holds it, so one job runs per user. */
async function leaseNextFile(db: Db, userId: string): Promise<ImportFile | undefined> {
  const oldestId = db
    .select({ id: importFiles.id })
    .from(importFiles)
    .where(and(eq(importFiles.userId, userId), isPending))
    .orderBy(importFiles.sequence)
    .limit(1);
  const isUnleased = or(isNull(importFiles.leasedUntil), lt(importFiles.leasedUntil, now()));
  const [file] = await db
    .update(importFiles)
    .set({ leasedUntil: now(LEASE_MS) })
    .where(and(inArray(importFiles.id, oldestId), isPending, isUnleased))
    .returning();
  return file;
}

async function prepareFile(
  { workers, log }: Context,
  { content, sport, timeZone, inReview }: ImportFile,
): Promise<PreparedImport> {
  const externalId = createHash('sha256').update(content!).digest('hex');
  try {
    return await workers.run('prepareFileImport', content!, { source: 'file', externalId, sport, timeZone, inReview });
  } catch (err) {
    log.error({ err }, 'prepareFileImport threw an unexpected error');
    return { outcome: 'failed', reason: 'The server could not read this file' };
  }
}

async function storePreparedFile(account: AccountWrite, prepared: PreparedImport): Promise<Partial<FileResult>> {
  if (prepared.outcome !== 'ready') return prepared;
  const { outcome, activity } = await storeActivity(account, prepared.arrival);
  return { ...STORE_RESULTS[outcome], activityId: activity?.id };
}

export async function importPendingFiles(context: Context, userId: string): Promise<void> {
  for (let fileCount = 0; fileCount < FILES_PER_JOB; fileCount++) {
    const file = await leaseNextFile(context.db, userId);
    if (!file) return;
    const prepared = await prepareFile(context, file);
    await writeAccount(context.db, userId, async (account) => {
      const isSameFile = and(eq(importFiles.id, file.id), isPending);
      if ((await account.db.$count(importFiles, isSameFile)) === 0) return;
      const result = await storePreparedFile(account, prepared);
      const content = result.outcome === 'needsSport' ? undefined : null;
      await account.db
        .update(importFiles)
        .set({ ...result, content, leasedUntil: null })
        .where(isSameFile);
    });
  }
  await enqueueImportJob(context.db, userId);
}

/** Restarts imports whose process was killed. graphile-worker keeps such a job locked for four hours. */
export async function resumeImports(db: Db): Promise<void> {
  const owners = await db.selectDistinct({ userId: importFiles.userId }).from(importFiles).where(isPending);
  for (const { userId } of owners) await enqueueImportJob(db, userId);
}

export async function deleteExpiredImportResults(db: Db): Promise<void> {
  await db.delete(importFiles).where(lt(importFiles.createdAt, now(-RETENTION_MS)));
}

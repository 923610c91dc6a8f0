import { count, desc, eq, lt, ne } from 'drizzle-orm';
import type { ImportResultsPage, ImportResultsQuery, ImportSportInput } from '@bikeskilog/core/api';
import type { Account } from '../account/account';
import { enqueueImportJob } from './jobs';
import { importFiles } from './tables';

const PAGE_SIZE = 100;

/** Returns one page of results, newest first. */
export async function listImportResults(account: Account, query: ImportResultsQuery): Promise<ImportResultsPage> {
  const { id, name, outcome, reason, activityId, sequence } = importFiles;
  // Counts are read first, so a page with a pending count of 0 never lists a pending file.
  const counts = await account.db
    .select({ outcome, fileCount: count() })
    .from(importFiles)
    .where(account.owns(importFiles))
    .groupBy(outcome);
  const outcomeFilter = query.outcome ? eq(outcome, query.outcome) : undefined;
  const cursorFilter = query.cursor ? lt(sequence, query.cursor) : undefined;
  const rows = await account.db
    .select({ sequence, file: { id, name, outcome, reason, activityId } })
    .from(importFiles)
    .where(account.owns(importFiles, outcomeFilter, cursorFilter))
    .orderBy(desc(sequence))
    .limit(PAGE_SIZE);
  return {
    counts: Object.fromEntries(counts.map((row) => [row.outcome, row.fileCount])),
    files: rows.map((row) => row.file),
    nextCursor: rows.at(PAGE_SIZE - 1)?.sequence ?? null,
  };
}

export async function setImportSport(account: Account, { id, sport }: ImportSportInput): Promise<void> {
  if (id) await account.get(importFiles, id, 'id');
  await account.db
    .update(importFiles)
    .set({ sport, outcome: 'pending', reason: null })
    .where(account.owns(importFiles, eq(importFiles.outcome, 'needsSport'), id ? eq(importFiles.id, id) : undefined));
  await enqueueImportJob(account.db, account.userId);
}

export async function clearImportResults(account: Account): Promise<void> {
  await account.db.delete(importFiles).where(account.owns(importFiles, ne(importFiles.outcome, 'pending')));
}

import { and, eq } from 'drizzle-orm';
import { HISTORY_THRESHOLD_MS } from '@bikeskilog/core/api';
import { ProviderError, type ListQuery } from '@bikeskilog/providers';
import { now } from '../../db/columns';
import { queueImports } from '../importQueue';
import { providerSyncs } from '../tables';
import type { SyncRun } from './run';

/** Stops a listing whose pages never end. At 100 a page, it allows 100,000 activities. */
const MAX_PAGE_COUNT = 1000;

/** Resolves with whether another page follows. */
async function queuePage({ context, provider, session, sync }: SyncRun, query: ListQuery): Promise<boolean> {
  if (query.pageNumber > MAX_PAGE_COUNT) {
    throw new ProviderError('invalidResponse', `The listing has more than ${MAX_PAGE_COUNT} pages`);
  }
  const { references, hasNextPage } = await provider.listActivities(session, query);
  await queueImports(context.db, context.settings.SECRET_KEY, sync.id, references);
  return hasNextPage;
}

/** Providers filter by start time and devices upload late, so each poll reaches back 30 days before the previous one. */
export async function pollActivities(run: SyncRun): Promise<void> {
  const { context, provider, sync } = run;
  const startedAt = now();
  const sinceMs = Date.parse(sync.lastPollAt ?? sync.connectedAt) - HISTORY_THRESHOLD_MS;
  let pageNumber = 1;
  while (await queuePage(run, { sinceMs, pageNumber, isFirstSync: sync.lastPollAt === null })) pageNumber++;

  const isThisSync = eq(providerSyncs.id, sync.id);
  await context.db.update(providerSyncs).set({ lastPollAt: startedAt }).where(isThisSync);
  // If `nextPollAt` has changed, another poll was requested during this one and must stay due.
  await context.db
    .update(providerSyncs)
    .set({ nextPollAt: now(provider.pollIntervalMs) })
    .where(and(isThisSync, eq(providerSyncs.nextPollAt, sync.nextPollAt)));
}

/** Saves the page number after each page, so that an interrupted listing resumes where it stopped. */
export async function listHistory(run: SyncRun, deadlineMs: number): Promise<void> {
  let pageNumber = run.sync.historyPageNumber;
  while (pageNumber !== null && Date.now() < deadlineMs) {
    const hasNextPage = await queuePage(run, { sinceMs: null, pageNumber, isFirstSync: false });
    pageNumber = hasNextPage ? pageNumber + 1 : null;
    await run.context.db
      .update(providerSyncs)
      .set({ historyPageNumber: pageNumber })
      .where(eq(providerSyncs.id, run.sync.id));
  }
}

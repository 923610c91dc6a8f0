import { eq, isNotNull, isNull, or } from 'drizzle-orm';
import { hasErrorKind, ProviderError } from '@bikeskilog/providers';
import { Account } from '../../account/account';
import { writeAccount } from '../../account/write';
import { storeActivity } from '../../activities/store';
import { activityCopies, tracks } from '../../activities/tables';
import { DecryptionError } from '../encryption';
import { findDueImport, finishImport, queueImports, readReference, recordImportFailure } from '../importQueue';
import { logProviderFailure } from '../logging';
import { providerSyncs, type ProviderImport } from '../tables';
import { createArrival } from './arrival';
import type { SyncRun } from './run';

/** This many consecutive transient failures indicate an outage and not a bad file. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** A download adds nothing to an activity that is stored with its track or that the user has deleted. */
async function isAlreadyImported({ context, sync }: SyncRun, externalId: string): Promise<boolean> {
  const copies = await context.db
    .select({ id: activityCopies.id })
    .from(activityCopies)
    .leftJoin(tracks, eq(tracks.id, activityCopies.id))
    .where(
      new Account(context.db, sync.userId).owns(
        activityCopies,
        eq(activityCopies.source, sync.provider),
        eq(activityCopies.externalId, externalId),
        or(isNotNull(tracks.id), isNull(activityCopies.activityId)),
      ),
    );
  return copies.length > 0;
}

async function importActivity(run: SyncRun, queuedImport: ProviderImport): Promise<void> {
  const { context, provider, session, sync } = run;
  const { db, settings } = context;
  if (await isAlreadyImported(run, queuedImport.externalId)) return finishImport(db, queuedImport.id, 'done');

  const result = await provider.fetchActivity(session, readReference(settings.SECRET_KEY, queuedImport));
  if (result.kind === 'references') {
    await queueImports(db, settings.SECRET_KEY, sync.id, result.references);
    return finishImport(db, queuedImport.id, 'done');
  }

  const arrival =
    result.kind === 'activity' ? await createArrival(run, queuedImport.externalId, result.activity) : null;
  if (!arrival) return finishImport(db, queuedImport.id, 'skipped');

  await writeAccount(db, sync.userId, async (account) => {
    const isDisconnected = !(await account.find(providerSyncs, sync.id));
    if (isDisconnected) return;
    await storeActivity(account, arrival);
    await finishImport(account.db, queuedImport.id, 'done');
  });
}

/**
 * Imports due activities until `deadlineMs`. The failure of one activity is recorded on its row. A failure that
 * affects the whole connection is thrown.
 */
export async function importDueActivities(run: SyncRun, deadlineMs: number): Promise<void> {
  const { db } = run.context;
  let consecutiveFailureCount = 0;
  while (Date.now() < deadlineMs) {
    const queuedImport = await findDueImport(db, run.sync.id);
    if (!queuedImport) return;
    try {
      await importActivity(run, queuedImport);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (hasErrorKind(error, 'revoked', 'rateLimited') || error instanceof DecryptionError) throw error;
      const errorKind = error instanceof ProviderError ? error.kind : 'unavailable';
      logProviderFailure(run.context, run.provider.name, 'activity import', error);
      await recordImportFailure(db, queuedImport, errorKind);
      const isTransient = errorKind === 'unavailable' || errorKind === 'forbidden';
      if (isTransient && ++consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
    }
  }
}

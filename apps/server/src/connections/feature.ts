import { Router } from 'express';
import type { Context, Feature } from '../context';
import { deleteExpiredAuthorizations } from './authorization';
import { enqueueDueSyncs, REVOCATION_TASK, SYNC_TASK, type SyncPayload } from './jobs';
import { revokeUnusedCredentials } from './revocation';
import { createCallbackRouter, createConnectionsRouter } from './router';
import { runSyncJob } from './sync/job';
import { createWebhookRouter } from './webhooks';

export function createConnectionsFeature(context: Context): Feature {
  return {
    routes: createConnectionsRouter(context),
    openRoutes: Router().use(createCallbackRouter(context), createWebhookRouter(context)),
    tasks: {
      [SYNC_TASK]: (payload) => runSyncJob(context, (payload as SyncPayload).syncId),
      [REVOCATION_TASK]: () => revokeUnusedCredentials(context),
      enqueueDueSyncs: () => enqueueDueSyncs(context),
      deleteExpiredAuthorizations: () => deleteExpiredAuthorizations(context),
    },
    schedule: [
      { task: 'enqueueDueSyncs', match: '* * * * *', options: { maxAttempts: 1 } },
      { task: REVOCATION_TASK, match: '*/5 * * * *', options: { maxAttempts: 1 } },
      { task: 'deleteExpiredAuthorizations', match: '43 * * * *' },
    ],
  };
}

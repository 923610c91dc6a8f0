import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { ignoreErrors, ProviderError } from '../errors';
import type { HttpClient } from '../http';
import { makeLenientArray, remoteIdField } from '../json';
import { createGpxForm } from '../routes';
import type { ActivityProvider, ProviderSession } from '../types';

const TASK_POLL_INTERVAL_MS = 500;
const TASK_TIMEOUT_MS = 20_000;
/** Marks a remote id that names an upload task whose route is not known yet. */
const TASK_ID_PREFIX = 'task:';

const taskSchema = z.object({
  id: remoteIdField,
  status: z.string(),
  items: makeLenientArray(z.object({ item_type: z.literal('route'), item_id: remoteIdField })).catch([]),
  errors: makeLenientArray(z.object({ code: z.string() })).catch([]),
});
const taskReplySchema = z.object({ task: taskSchema }).transform((reply) => reply.task);

/** Uploads are asynchronous tasks, and there is no update call, so a changed route is deleted and uploaded again. */
export function createRouteSender(http: HttpClient, apiUrl: string): ActivityProvider['sendRoute'] {
  const getRouteUrl = (routeId: string) => `${apiUrl}/routes/${encodeURIComponent(routeId)}.json`;

  async function waitForTask(session: ProviderSession, taskId: string) {
    const url = `${apiUrl}/tasks/${encodeURIComponent(taskId)}.json`;
    const deadlineMs = Date.now() + TASK_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      const task = await http.requestJson(taskReplySchema, { url, session });
      if (task.status === 'completed') return task;
      await sleep(TASK_POLL_INTERVAL_MS);
    }
    throw new ProviderError('unavailable', `The upload task did not complete within ${TASK_TIMEOUT_MS} ms`);
  }

  /** The id of the route that an earlier upload created. Rejects with `notFound` if the user has deleted it. */
  async function findUploadedRouteId(session: ProviderSession, remoteId: string | null): Promise<string | null> {
    const routeId = remoteId?.startsWith(TASK_ID_PREFIX)
      ? (await waitForTask(session, remoteId.slice(TASK_ID_PREFIX.length))).items.at(0)?.item_id
      : remoteId;
    if (!routeId) return null;
    await http.sendRequest({ url: getRouteUrl(routeId), session });
    return routeId;
  }

  return async (session, route, delivery) => {
    const uploadedRouteId = await ignoreErrors(['notFound'], findUploadedRouteId(session, delivery.remoteId));
    if (uploadedRouteId && delivery.isUpToDate) return delivery.saveRemoteId(uploadedRouteId);
    if (uploadedRouteId) await http.sendRequest({ method: 'DELETE', url: getRouteUrl(uploadedRouteId), session });

    const body = createGpxForm(route);
    body.set('name', route.name);
    const upload = await http.requestJson(taskReplySchema, {
      method: 'POST',
      url: `${apiUrl}/routes.json`,
      body,
      session,
    });
    await delivery.saveRemoteId(TASK_ID_PREFIX + upload.id);

    const { items, errors } = await waitForTask(session, upload.id);
    if (items.length > 0) return delivery.saveRemoteId(items[0].item_id);
    const isAlreadyInAccount = errors.some(({ code }) => code === 'duplicate');
    if (!isAlreadyInAccount) throw new ProviderError('rejected', 'The upload task completed without a route');
  };
}

import { sanitizeFileName, writeRouteGpx } from '@bikeskilog/core/export';
import { hasErrorKind } from './errors';
import type { RouteDelivery, RouteUpload } from './types';

/** A multipart form whose `file` part is the route as GPX. */
export function createGpxForm(route: RouteUpload): FormData {
  const form = new FormData();
  const file = new Blob([writeRouteGpx(route)], { type: 'application/gpx+xml' });
  form.set('file', file, `${sanitizeFileName(route.name)}.gpx`);
  return form;
}

interface RemoteRouteRequests {
  /** Resolves with the new route's id. */
  createRoute(): Promise<string>;
  replaceRoute(remoteId: string): Promise<void>;
}

/** Replaces the route that was sent earlier. Creates one if there is none, or if the user has deleted it. */
export async function upsertRoute(delivery: RouteDelivery, requests: RemoteRouteRequests): Promise<void> {
  if (delivery.remoteId !== null) {
    try {
      await requests.replaceRoute(delivery.remoteId);
      return await delivery.saveRemoteId(delivery.remoteId);
    } catch (error) {
      if (!hasErrorKind(error, 'notFound')) throw error;
    }
  }
  await delivery.saveRemoteId(await requests.createRoute());
}

import type { Route } from '@bikeskilog/core/api';
import { FileError, MAX_FILE_BYTES, readRouteFile } from '@bikeskilog/core/files';
import { decodeRoutePoints, encodeRoutePoints, findRoutePointsError, type RoutePoint } from '@bikeskilog/core/route';
import { createId } from '../common/createId';

/** What the editor starts from. */
export interface RouteDraft {
  id: string;
  name: string;
  points: readonly RoutePoint[];
  /** Whether the server holds this draft under `id`. */
  isStored: boolean;
}

/** Rounds to the stored precision, so that the live totals equal the saved ones. */
export const quantizePoints = (points: readonly RoutePoint[]) => decodeRoutePoints(encodeRoutePoints(points));

export const createEmptyDraft = (): RouteDraft => ({ id: createId(), name: '', points: [], isStored: false });

export const createDraftFromRoute = (route: Route): RouteDraft => ({
  id: route.id,
  name: route.name,
  points: decodeRoutePoints(route),
  isStored: true,
});

/** Rejects with a `FileError` if the file does not hold a route that can be saved. */
export async function createDraftFromFile(file: File): Promise<RouteDraft> {
  if (file.size > MAX_FILE_BYTES)
    throw new FileError('tooLarge', `This file is larger than ${MAX_FILE_BYTES / 1e6} MB`);
  const route = readRouteFile(new Uint8Array(await file.arrayBuffer()));
  const points = quantizePoints(route.points);
  const error = findRoutePointsError(points);
  if (error) throw new FileError('unreadable', error);
  return { ...createEmptyDraft(), name: route.name ?? file.name.replace(/\.gpx$/i, ''), points };
}

import { randomUUID } from 'node:crypto';
import { MAX_ROUTES_PER_ACCOUNT, type RouteInput, type RoutePatch } from '@bikeskilog/core/api';
import { calculateRouteTotals, parseRouteGeometry, type RouteGeometry } from '@bikeskilog/core/route';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { now } from '../db/columns';
import { HttpError } from '../http/errors';
import { routes } from './tables';

/** Validates `geometry` and returns it with the totals that derive from it. */
const addTotals = (geometry: RouteGeometry) => ({ ...geometry, ...calculateRouteTotals(parseRouteGeometry(geometry)) });

export async function createRoute(account: AccountWrite, input: RouteInput): Promise<Row<'routes'>> {
  const { id = randomUUID(), name, ...geometry } = input;
  const existing = await account.earlier('routes', id);
  if (existing) return existing;
  if ((await account.db.$count(routes, account.owns(routes))) >= MAX_ROUTES_PER_ACCOUNT) {
    throw new HttpError(409, 'tooManyRoutes', `You have ${MAX_ROUTES_PER_ACCOUNT} routes. Delete one to add another`);
  }
  const [route] = await account.insert('routes', { id, name, ...addTotals(geometry), updatedAt: now() });
  return route;
}

export async function updateRoute(account: AccountWrite, id: string, patch: RoutePatch): Promise<Row<'routes'>> {
  const stored = await account.target('routes', id);
  const { name, polyline = stored.polyline, elevations = null } = patch;
  const changesGeometry = patch.polyline !== undefined || patch.elevations !== undefined;
  const geometry = changesGeometry ? addTotals({ polyline, elevations }) : {};
  const [route] = await account.update('routes', id, { name, ...geometry, updatedAt: now() });
  return route;
}

export async function deleteRoute(account: AccountWrite, id: string): Promise<void> {
  await account.get(routes, id);
  await account.remove('routes', id);
}

import { and, eq } from 'drizzle-orm';
import type { RouteProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { decodeRoutePoints } from '@bikeskilog/core/route';
import { hasErrorKind, type RouteDelivery } from '@bikeskilog/providers';
import type { Account } from '../account/account';
import type { Row } from '../account/collections';
import type { Context } from '../context';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { HttpError } from '../http/errors';
import { routes } from '../routes/tables';
import { isDue } from './conditions';
import { createProviderSession } from './credentials';
import { DecryptionError } from './encryption';
import { convertProviderOutage, createReconnectError } from './httpErrors';
import { markRevoked } from './lifecycle';
import { getAuthorizedSync, getProvider, type AuthorizedSync } from './lookup';
import { logProviderFailure } from './logging';
import { recordRateLimit } from './providerRateLimits';
import { routeDeliveries } from './tables';

/** Longer than the timeouts of all the requests in one send. */
const LEASE_MS = 3 * 60_000;

/** Runs `send` under a lease, so that concurrent sends of one route cannot each create a copy. */
async function runWithDelivery(
  db: Db,
  route: Row<'routes'>,
  { provider, providerUserId }: AuthorizedSync,
  send: (delivery: RouteDelivery) => Promise<void>,
): Promise<void> {
  const lockedUntil = now(LEASE_MS);
  const [row] = await db
    .insert(routeDeliveries)
    .values({ routeId: route.id, provider, providerUserId, lockedUntil })
    .onConflictDoUpdate({
      target: [routeDeliveries.routeId, routeDeliveries.provider, routeDeliveries.providerUserId],
      set: { lockedUntil },
      setWhere: isDue(routeDeliveries.lockedUntil),
    })
    .returning();
  if (!row)
    throw new HttpError(409, 'sendInProgress', `This route is already being sent to ${SOURCE_LABELS[provider]}`);

  async function updateDelivery(changes: Partial<typeof row>): Promise<void> {
    await db
      .update(routeDeliveries)
      .set(changes)
      .where(
        and(
          eq(routeDeliveries.routeId, route.id),
          eq(routeDeliveries.provider, provider),
          eq(routeDeliveries.providerUserId, providerUserId),
        ),
      );
  }

  try {
    await send({
      remoteId: row.remoteId,
      isUpToDate: row.routeUpdatedAt === route.updatedAt,
      saveRemoteId: (remoteId) => updateDelivery({ remoteId, routeUpdatedAt: route.updatedAt }),
    });
  } finally {
    await updateDelivery({ lockedUntil: null });
  }
}

function convertSendError(name: RouteProviderName, error: unknown): unknown {
  const label = SOURCE_LABELS[name];
  if (hasErrorKind(error, 'revoked') || error instanceof DecryptionError) return createReconnectError(name);
  if (hasErrorKind(error, 'forbidden')) {
    return new HttpError(
      409,
      'permissionMissing',
      `${label} does not allow routes from Bike Ski Log. Connect it again and allow them`,
    );
  }
  if (hasErrorKind(error, 'rejected')) return new HttpError(422, 'routeRejected', `${label} did not accept this route`);
  return convertProviderOutage(name, error);
}

export async function sendRoute(
  context: Context,
  account: Account,
  routeId: string,
  name: RouteProviderName,
): Promise<void> {
  const route = await account.get(routes, routeId);
  const provider = getProvider(context, name);
  const sync = await getAuthorizedSync(account, name);
  const session = createProviderSession(context, provider, sync);
  const upload = { ...route, points: decodeRoutePoints(route) };
  await runWithDelivery(context.db, route, sync, async (delivery) => {
    try {
      await provider.sendRoute!(session, upload, delivery);
    } catch (error) {
      logProviderFailure(context, name, 'route upload', error);
      await recordRateLimit(context.db, name, error);
      if (hasErrorKind(error, 'revoked')) await markRevoked(context.db, sync);
      throw convertSendError(name, error);
    }
  });
}

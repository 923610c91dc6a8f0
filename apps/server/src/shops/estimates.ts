import { and, eq, type SQL } from 'drizzle-orm';
import { shopEstimateRecord, type ShopEstimate } from '@bikeskilog/core/api';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { now } from '../db/columns';
import { HttpError } from '../http/errors';
import { recordLinkEvent } from './access';
import { estimates } from './tables';

export const matchPendingEstimates = ({ shopId, gearId }: Row<'shopLinks'>): SQL =>
  and(eq(estimates.shopId, shopId), eq(estimates.gearId, gearId), eq(estimates.state, 'pending'))!;

/** The account's lock serializes concurrent answers, so only the first one finds the estimate pending. */
export async function answerEstimate(
  account: AccountWrite,
  id: string,
  state: 'approved' | 'declined',
): Promise<ShopEstimate> {
  const estimate = await account.get(estimates, id);
  if (estimate.state !== 'pending') {
    throw new HttpError(409, 'notPending', `This estimate was already ${estimate.state}`);
  }
  const [answered] = await account.update('estimates', id, { state, respondedAt: now() });
  if (estimate.shopId) await recordLinkEvent(account, estimate.shopId, estimate.gearId);
  return shopEstimateRecord.parse(answered);
}

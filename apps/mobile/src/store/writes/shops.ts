import type { ShopLink } from '@bikeskilog/core/api';
import { ApiError } from '../../api/client';
import type { Account } from '../account';
import { remove } from '../queue/write';

export const revokeShopLink = (account: Account, link: ShopLink): Promise<void> =>
  account.write({
    title: `Revoke access for ${link.shopName}`,
    method: 'DELETE',
    path: `/shop-links/${link.id}`,
    effects: [remove('shopLinks', [link.id])],
  });

export type EstimateAnswer = 'approve' | 'decline';

/**
 * Bypasses the write queue, because an answer commits the rider to a price and must not be delivered later by surprise.
 * Refreshes the estimate after any response, including the 409 for one that is no longer pending.
 */
export async function answerEstimate(
  { api, sync }: Account,
  estimateId: string,
  answer: EstimateAnswer,
): Promise<void> {
  try {
    await api.send('POST', `/estimates/${estimateId}/${answer}`);
  } catch (error) {
    if (error instanceof ApiError && error.status > 0) await sync.now();
    throw error;
  }
  await sync.now();
}

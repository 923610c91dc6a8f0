import { Router } from 'express';
import { shopEstimateRecord, shopLinkRecord } from '@bikeskilog/core/api';
import type { Context } from '../context';
import { creating, reading, writing } from '../http/handlers';
import { createUserRateLimit } from '../http/rateLimit';
import { answerEstimate } from './estimates';
import { issueLinkCode, revokeLink } from './links';
import { estimates, shopLinks } from './tables';

export const MAX_LINK_CODES_PER_HOUR = 30;

const shopLinkList = shopLinkRecord.array();
const estimateList = shopEstimateRecord.array();

/** The endpoints for the owner of the gear. */
export function createOwnerRouter(context: Context): Router {
  const { db, settings } = context;
  const enforceCodeLimit = createUserRateLimit(context, 'shop-code', MAX_LINK_CODES_PER_HOUR, 3600);

  const handleIssueCode = creating(db, (account, req) => issueLinkCode(account, req.params.id, settings.SECRET_KEY));
  const handleListLinks = reading(db, async (account) => shopLinkList.parse(await account.list(shopLinks)));
  const handleRevoke = writing(db, (account, req) => revokeLink(account, req.params.id));
  const handleListEstimates = reading(db, async (account) => estimateList.parse(await account.list(estimates)));
  const handleGetEstimate = reading(db, async (account, req) =>
    shopEstimateRecord.parse(await account.get(estimates, req.params.id)),
  );
  const handleApprove = writing(db, (account, req) => answerEstimate(account, req.params.id, 'approved'));
  const handleDecline = writing(db, (account, req) => answerEstimate(account, req.params.id, 'declined'));

  return Router()
    .post('/gear/:id/link-code', enforceCodeLimit, handleIssueCode)
    .get('/shop-links', handleListLinks)
    .delete('/shop-links/:id', handleRevoke)
    .get('/estimates', handleListEstimates)
    .get('/estimates/:id', handleGetEstimate)
    .post('/estimates/:id/approve', handleApprove)
    .post('/estimates/:id/decline', handleDecline);
}

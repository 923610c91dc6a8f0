import { Router, type Response } from 'express';
import { estimateInput, linkCodeInput, linkedGearQuery, shopReply, shopWorkInput } from '@bikeskilog/core/api';
import { riderId } from '../auth/sessions';
import type { Context } from '../context';
import { parseInput } from '../http/errors';
import { createRateLimit } from '../http/rateLimit';
import { getShopOfStaff } from './access';
import { listLinkedGear, readLinkedGear } from './linkedGear';
import { redeemLinkCode } from './links';
import { publishEstimate, publishWork } from './publish';

/** Per shop, whichever of its staff asks. A code has 40 random bits. */
export const MAX_LINK_ATTEMPTS = 20;
const LINK_ATTEMPT_WINDOW_SEC = 600;
const MAX_PUBLICATIONS_PER_HOUR = 600;

/** The endpoints for a shop's staff. */
export function createPortalRouter(context: Context): Router {
  const { db, settings } = context;
  const limitLinkAttempts = createRateLimit(context, 'shop-link', MAX_LINK_ATTEMPTS, LINK_ATTEMPT_WINDOW_SEC);
  const limitPublications = createRateLimit(context, 'shop-publish', MAX_PUBLICATIONS_PER_HOUR, 3600);
  const getShop = (res: Response) => getShopOfStaff(db, riderId(res));

  return Router()
    .get('/shop', async (_req, res) => {
      res.json(shopReply.parse(await getShop(res)));
    })
    .post('/shop/links', async (req, res) => {
      const shop = await getShop(res);
      const { code } = parseInput(linkCodeInput, req.body);
      await limitLinkAttempts(shop.id);
      res.status(201).json({ gearId: await redeemLinkCode(db, shop, code, settings.SECRET_KEY) });
    })
    .get('/shop/gear', async (req, res) => {
      res.json(await listLinkedGear(db, await getShop(res), parseInput(linkedGearQuery, req.query).search));
    })
    .get('/shop/gear/:id', async (req, res) => {
      res.json(await readLinkedGear(db, await getShop(res), req.params.id));
    })
    .post('/shop/gear/:id/work', async (req, res) => {
      const shop = await getShop(res);
      const work = parseInput(shopWorkInput, req.body);
      await limitPublications(shop.id);
      await publishWork(db, shop, req.params.id, work);
      res.status(201).json({ id: work.id });
    })
    .post('/shop/gear/:id/estimates', async (req, res) => {
      const shop = await getShop(res);
      const estimate = parseInput(estimateInput, req.body);
      await limitPublications(shop.id);
      await publishEstimate(db, shop, req.params.id, estimate);
      res.status(201).json({ id: estimate.id });
    });
}

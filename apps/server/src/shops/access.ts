import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { couldBeId } from '../account/account';
import { users } from '../account/tables';
import { Deleted, writeAccount, type AccountWrite } from '../account/write';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { HttpError, notFound } from '../http/errors';
import { shopLinks, shops, shopStaff, type Shop } from './tables';

/** The shop that lists this user's address as staff. Responds 403 for any other user. */
export async function getShopOfStaff(db: Db, userId: string): Promise<Shop> {
  const [shop] = await db
    .select(getTableColumns(shops))
    .from(users)
    .innerJoin(shopStaff, eq(shopStaff.email, users.email))
    .innerJoin(shops, eq(shops.id, shopStaff.shopId))
    .where(eq(users.id, userId));
  if (!shop) throw new HttpError(403, 'notStaff', 'This address is not on the staff list of a shop');
  return shop;
}

const matchLink = (shopId: string, gearId: string): SQL =>
  and(eq(shopLinks.shopId, shopId), eq(shopLinks.gearId, gearId))!;

/** The user id of the gear's owner. Responds 404 unless the gear is linked to `shop`. */
export async function getLinkedOwnerId(db: Db, shop: Shop, gearId: string): Promise<string> {
  const [link] = couldBeId(gearId) ? await db.select().from(shopLinks).where(matchLink(shop.id, gearId)) : [];
  if (!link) throw notFound();
  return link.userId;
}

/** Sets the link's `lastEventAt`, which phones do not receive. Returns false if there is no such link. */
export async function recordLinkEvent(account: AccountWrite, shopId: string, gearId: string): Promise<boolean> {
  const { rowCount } = await account.db
    .update(shopLinks)
    .set({ lastEventAt: now() })
    .where(account.owns(shopLinks, matchLink(shopId, gearId)));
  return rowCount === 1;
}

/** Runs `change` in the owner's account. The link is checked again under the account's lock, so a revocation wins. */
export async function writeLinkedGear(
  db: Db,
  shop: Shop,
  gearId: string,
  change: (owner: AccountWrite) => Promise<void>,
): Promise<void> {
  try {
    await writeAccount(db, await getLinkedOwnerId(db, shop, gearId), async (owner) => {
      if (!(await recordLinkEvent(owner, shop.id, gearId))) throw notFound();
      await change(owner);
    });
  } catch (error) {
    throw error instanceof Deleted ? notFound('id') : error;
  }
}

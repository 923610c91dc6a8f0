import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { oneOf } from '../account/account';
import { writeAccount } from '../account/write';
import type { Db } from '../db/connect';
import { matchPendingEstimates } from './estimates';
import { shopLinks, shops, shopStaff, type Shop } from './tables';

export async function getShopByName(db: Db, name: string): Promise<Shop> {
  const [shop] = await db.select().from(shops).where(eq(shops.name, name));
  if (!shop) throw new Error(`No shop is named "${name}". Run list-shops to see their names.`);
  return shop;
}

/** Adds all of `emails`, or none if one belongs to another shop. */
export async function addStaff(db: Db, shop: Shop, emails: string[]): Promise<void> {
  const [conflict] = await db
    .select({ email: shopStaff.email, shopName: shops.name })
    .from(shopStaff)
    .innerJoin(shops, eq(shops.id, shopStaff.shopId))
    .where(and(oneOf(shopStaff.email, emails), ne(shopStaff.shopId, shop.id)));
  if (conflict) throw new Error(`${conflict.email} is already on the staff of "${conflict.shopName}".`);
  await db
    .insert(shopStaff)
    .values(emails.map((email) => ({ email, shopId: shop.id })))
    .onConflictDoNothing();
}

/** Removes all of `emails`, or none if one is not on the shop's staff. */
export function removeStaff(db: Db, shop: Shop, emails: string[]): Promise<void> {
  return db.transaction(async (tx) => {
    const removed = await tx
      .delete(shopStaff)
      .where(and(oneOf(shopStaff.email, emails), eq(shopStaff.shopId, shop.id)))
      .returning();
    const unknownEmail = emails.find((email) => !removed.some((row) => row.email === email));
    if (unknownEmail) throw new Error(`${unknownEmail} is not on the staff of "${shop.name}". Nothing was changed.`);
  });
}

export function admitShop(db: Db, fields: Omit<Shop, 'id'>, staffEmails: string[]): Promise<Shop> {
  return db.transaction(async (tx) => {
    const [shop] = await tx
      .insert(shops)
      .values({ ...fields, id: randomUUID() })
      .onConflictDoNothing()
      .returning();
    if (!shop) throw new Error(`A shop named "${fields.name}" already exists.`);
    await addStaff(tx, shop, staffEmails);
    return shop;
  });
}

/**
 * Deletes the shop with its staff, links and pending estimates. Its work and answered estimates stay in the owners'
 * histories. Staff are deleted first, so that no link is added meanwhile; an interrupted run can be repeated.
 */
export async function removeShop(db: Db, shop: Shop): Promise<void> {
  await db.delete(shopStaff).where(eq(shopStaff.shopId, shop.id));
  for (const link of await db.select().from(shopLinks).where(eq(shopLinks.shopId, shop.id))) {
    await writeAccount(db, link.userId, async (owner) => {
      await owner.remove('estimates', matchPendingEstimates(link));
      await owner.remove('shopLinks', link.id);
    });
  }
  await db.delete(shops).where(eq(shops.id, shop.id));
}

import { bigint, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { ShopEstimate } from '@bikeskilog/core/api';
import { ownedColumns, ownerColumn } from '../account/tables';
import { instant } from '../db/columns';
import { gearColumn } from '../gear/tables';

export const shops = pgTable('shops', {
  id: text().primaryKey(),
  name: text().notNull().unique(),
  /** The ISO 4217 code of the currency that its estimates use. */
  currency: text().notNull(),
});
export type Shop = typeof shops.$inferSelect;

const defineShopColumn = () =>
  text()
    .notNull()
    .references(() => shops.id, { onDelete: 'cascade' });

/** Keyed by address, so that staff can be admitted before their first sign-in. An address belongs to one shop. */
export const shopStaff = pgTable('shop_staff', { email: text().primaryKey(), shopId: defineShopColumn() });

/** At most one row per gear item: a new code replaces the previous one. */
export const shopLinkCodes = pgTable(
  'shop_link_codes',
  {
    gearId: gearColumn().primaryKey(),
    userId: ownerColumn(),
    codeHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

const defineGearRecordColumns = () => ({
  ...ownedColumns(),
  gearId: gearColumn(),
  shopName: text().notNull(),
  createdAt: instant().notNull(),
});

export const shopLinks = pgTable(
  'shop_links',
  {
    ...defineGearRecordColumns(),
    // No cascade: a link must be deleted through its owner's account, so that the change feed reports it.
    shopId: text()
      .notNull()
      .references(() => shops.id),
    /** The latest code redemption, publication or answer. It orders the portal's list. */
    lastEventAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex().on(table.gearId, table.shopId),
    index().on(table.shopId, table.lastEventAt),
  ],
);

export const estimates = pgTable(
  'estimates',
  {
    ...defineGearRecordColumns(),
    /** Null once the operator has removed the shop. */
    shopId: text().references(() => shops.id, { onDelete: 'set null' }),
    items: jsonb().$type<ShopEstimate['items']>().notNull(),
    total: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    state: text().$type<ShopEstimate['state']>().notNull(),
    respondedAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.gearId)],
);

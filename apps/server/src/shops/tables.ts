import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { ShopEstimate } from '@bikeskilog/core/api';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';
import { gearColumn } from '../gear/tables';

const shopWorkColumns = () => ({
  ...ownedColumns(),
  gearId: gearColumn(),
  shopName: text().notNull(),
  createdAt: instant().notNull(),
});

export const shopLinks = pgTable('shop_links', shopWorkColumns(), (table) => [
  index().on(table.userId),
  index().on(table.gearId),
]);

export const estimates = pgTable(
  'estimates',
  {
    ...shopWorkColumns(),
    items: jsonb().$type<ShopEstimate['items']>().notNull(),
    total: integer().notNull(),
    currency: text().notNull(),
    state: text().$type<ShopEstimate['state']>().notNull(),
    respondedAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.gearId)],
);

import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { Connection, ProviderName } from '@bikeskilog/core/api';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';

export const connections = pgTable(
  'connections',
  {
    ...ownedColumns(),
    provider: text().$type<ProviderName>().notNull(),
    state: text().$type<Connection['state']>().notNull(),
    lastSyncAt: instant(),
  },
  (table) => [uniqueIndex().on(table.userId, table.provider)],
);

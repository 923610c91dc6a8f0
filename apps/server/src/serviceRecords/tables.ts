import { date, index, pgTable, text } from 'drizzle-orm/pg-core';
import type { ServiceRecord } from '@bikeskilog/core/api';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';
import { gearColumn } from '../gear/tables';

export const serviceRecords = pgTable(
  'service_records',
  {
    ...ownedColumns(),
    gearId: gearColumn(),
    partIds: text().array().notNull(),
    date: date().notNull(),
    servicedAt: instant().notNull(),
    note: text().notNull(),
    photoUrl: text(),
    source: text().$type<ServiceRecord['source']>().notNull(),
    kind: text().$type<ServiceRecord['kind']>().notNull(),
    shopName: text(),
  },
  (table) => [index().on(table.userId), index().on(table.gearId)],
);

import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';
import { gearColumn } from '../gear/tables';

export const suspensionSetups = pgTable(
  'suspension_setups',
  {
    ...ownedColumns(),
    gearId: gearColumn(),
    label: text().notNull(),
    forkPsi: doublePrecision(),
    shockPsi: doublePrecision(),
    sagPct: doublePrecision(),
    reboundClicks: integer(),
    compressionClicks: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.gearId)],
);

import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import type { FileOutcome, Sport } from '@bikeskilog/core/api';
import { ownedColumns } from '../account/tables';
import { bytes, instant } from '../db/columns';

/** One uploaded file or archive entry: a work item while pending, and its result afterwards. */
export const importFiles = pgTable(
  'import_files',
  {
    ...ownedColumns(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    outcome: text().$type<FileOutcome>().notNull(),
    reason: text(),
    activityId: text(),
    /** Set only while the outcome is `pending` or `needsSport`. */
    content: bytes(),
    sport: text().$type<Sport>(),
    timeZone: text(),
    inReview: boolean().notNull(),
    /** A job holds the row until this instant. An expired lease means that the job's process was killed. */
    leasedUntil: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index('import_files_pending_index')
      .on(table.userId, table.sequence)
      .where(sql`outcome = 'pending'`),
  ],
);

import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import type { Activity, ActivityTotals, Conditions, Flip, Setting, Source, Sport, Trim } from '@bikeskilog/core/api';
import type { Segment } from '@bikeskilog/core/track';
import { ownedColumns } from '../account/tables';
import { bytes, instant } from '../db/columns';

export const activities = pgTable(
  'activities',
  {
    ...ownedColumns(),
    /** No foreign key: the id outlives deleted gear. */
    gearId: text(),
    notMyGear: boolean().notNull(),
    sport: text().$type<Sport>().notNull(),
    setting: text().$type<Setting>().notNull(),
    source: text().$type<Source>().notNull(),
    externalId: text(),
    deviceName: text(),
    startAt: instant().notNull(),
    utcOffsetMin: integer().notNull(),
    elapsedSec: integer().notNull(),
    movingSec: integer().notNull(),
    pedaledSec: integer().notNull(),
    distanceM: doublePrecision().notNull(),
    climbM: doublePrecision().notNull(),
    pedaledClimbM: doublePrecision().notNull(),
    descentM: doublePrecision().notNull(),
    runs: integer().notNull(),
    uplift: text().$type<Activity['uplift']>(),
    conditions: text().$type<Conditions>(),
    confirmed: boolean().notNull(),
    /** The id of the copy whose track it uses. */
    trackRef: text(),
    thumbnail: text(),
    segments: jsonb().$type<Segment[]>().notNull(),
    flips: jsonb().$type<Flip[]>().notNull().default([]),
    trim: jsonb().$type<Trim>(),
    duplicateOf: text(),
    inReview: boolean().notNull(),
    mergedIds: text().array().notNull().default([]),
    /** Whether the rider chose these, and not a default or a provider. In a merge, the rider's choice wins. */
    gearChosen: boolean().notNull(),
    conditionsChosen: boolean().notNull(),
  },
  (table) => [index().on(table.userId, table.startAt, table.id), index().on(table.gearId)],
);

export type CopyFacts = Pick<Activity, 'setting' | 'deviceName' | 'utcOffsetMin'> & { totals: ActivityTotals };

/** An outing as one source told it. Without an activity it is the marker that keeps a deleted import away. */
export const activityCopies = pgTable(
  'activity_copies',
  {
    ...ownedColumns(),
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    activityId: text().references(() => activities.id, { onDelete: 'cascade' }),
    source: text().$type<Source>().notNull(),
    externalId: text(),
    startAt: instant(),
    endAt: instant(),
    facts: jsonb().$type<CopyFacts>(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.source, table.externalId),
    index().on(table.userId, table.startAt),
    index().on(table.activityId),
  ],
);

/** A copy's track blob, under the copy's id. It never changes. */
export const tracks = pgTable(
  'tracks',
  {
    ...ownedColumns(),
    id: text()
      .primaryKey()
      .references(() => activityCopies.id, { onDelete: 'cascade' }),
    blob: bytes().notNull(),
  },
  (table) => [index().on(table.userId)],
);

import { and, getTableColumns, gt, isNull, or } from 'drizzle-orm';
import { RECORD_SCHEMAS, type Change, type Collection, type FeedPage } from '@bikeskilog/core/api';
import { oneOf, type Account } from './account';
import { TABLES } from './collections';
import { changes } from './tables';

const PAGE_SIZE = 500;

/** Reads only the columns that the collection's schema names, so nothing meant for the server alone can leak. */
async function loadRecords(account: Account, collection: Collection, ids: string[]): Promise<{ id: string }[]> {
  if (collection === 'profile') return [await account.profile()];
  const table = TABLES[collection];
  const fields = Object.entries(getTableColumns(table)).filter(([name]) => name in RECORD_SCHEMAS[collection].shape);
  const visible = collection === 'trails' ? or(account.owns(table), isNull(table.userId)) : account.owns(table);
  const rows = await account.db
    .select(Object.fromEntries(fields))
    .from(table)
    .where(and(oneOf(table.id, ids), visible));
  return rows as { id: string }[];
}

export async function readFeed(account: Account, since: number): Promise<FeedPage> {
  const rows = await account.db
    .select()
    .from(changes)
    .where(account.owns(changes, gt(changes.revision, since)))
    .orderBy(changes.revision)
    .limit(PAGE_SIZE);

  const records = new Map<string, unknown>();
  const living = rows.filter((row) => !row.deleted);
  for (const collection of new Set(living.map((row) => row.collection))) {
    const ids = living.filter((row) => row.collection === collection).map((row) => row.id);
    for (const record of await loadRecords(account, collection, ids)) records.set(`${collection}/${record.id}`, record);
  }
  return {
    changes: rows.map(
      ({ collection, id }) => ({ collection, id, record: records.get(`${collection}/${id}`) ?? null }) as Change,
    ),
    cursor: rows.at(-1)?.revision ?? since,
    more: rows.length === PAGE_SIZE,
  };
}

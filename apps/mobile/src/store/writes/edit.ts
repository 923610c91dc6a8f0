import type { Collection, RecordOf } from '@bikeskilog/core/api';
import type { Account } from '../account';
import { changedFields, merge, type WriteRequest } from '../queue/write';

/** Queues a PATCH of the fields that differ from the record, or nothing if none does. */
export async function queueEdit<C extends Collection>(
  account: Account,
  collection: C,
  record: RecordOf<C>,
  patch: Partial<RecordOf<C>>,
  request: Pick<WriteRequest, 'title' | 'path' | 'needs'>,
): Promise<void> {
  const body = changedFields(record, patch) as Partial<RecordOf<C>>;
  if (Object.keys(body).length === 0) return;
  await account.write({ ...request, method: 'PATCH', body, effects: [merge(collection, [record.id], body)] });
}

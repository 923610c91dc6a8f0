import { z } from 'zod';
import { collectionField, type Collection, type RecordOf } from '@bikeskilog/core/api';
import { PHONE_STORAGE_VERSION } from '../accountStorage';

const json = z.record(z.string(), z.unknown());

/** How the screens show a write until the server has confirmed it. */
const effectSchema = z.object({
  op: z.enum(['put', 'merge', 'remove']),
  collection: collectionField,
  ids: z.array(z.string()),
  fields: json,
});
export type Effect = z.infer<typeof effectSchema>;

export const put = <C extends Collection>(collection: C, record: RecordOf<C>): Effect => ({
  op: 'put',
  collection,
  ids: [record.id],
  fields: record,
});

export const merge = <C extends Collection>(collection: C, ids: string[], fields: Partial<RecordOf<C>>): Effect => ({
  op: 'merge',
  collection,
  ids,
  fields,
});

export const remove = (collection: Collection, ids: string[]): Effect => ({
  op: 'remove',
  collection,
  ids,
  fields: {},
});

const requestSchema = z.object({
  /** What the rider did, for the list of unsent changes: "Add Enduro". */
  title: z.string(),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  body: json.optional(),
  /** The stored track that goes in the body's `track`. */
  trackRef: z.string().optional(),
  /** A stored file that is the whole body. Trouble with it holds up only the writes that need `id`. */
  upload: z.object({ id: z.string(), file: z.string(), mimeType: z.string() }).optional(),
  effects: z.array(effectSchema),
  /** Ids that the server must have first, beyond those in `effects`. */
  needs: z.array(z.string()).optional(),
});
export type WriteRequest = z.infer<typeof requestSchema>;

export const writeSchema = requestSchema.extend({
  version: z.literal(PHONE_STORAGE_VERSION),
  /** Its place in the queue. */
  seq: z.number(),
  queuedAt: z.string(),
  /** A sent write stays until the feed has brought `revision`, so that its effects never flicker. */
  state: z.enum(['pending', 'failed', 'sent']),
  revision: z.number().optional(),
  /** Why the last try did not succeed. */
  problem: z.string().optional(),
});
export type Write = z.infer<typeof writeSchema>;

/** The fields of `next` that differ from `current`: an edit sends only those. */
export function changedFields<P extends object>(current: object, next: P): Partial<P> {
  const differs = ([key, value]: [string, unknown]) =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify(current[key as keyof typeof current]);
  return Object.fromEntries(Object.entries(next).filter(differs)) as Partial<P>;
}

import { z } from 'zod';
import { collectionField, RECORD_SCHEMAS, type Change, type Collection } from '@bikeskilog/core/api';
import { parseStored } from '../lib/parseStored';
import type { FileStorage } from '../lib/services/base';
import { PHONE_STORAGE_VERSION as version, setAside } from './accountStorage';
import { emptyRecords, type RecordsState } from './records';

const INDEX = 'records/index.json';

/** Collections that grow with every outing are spread over 16 files, so that one change rewrites little. */
const shardOf = (collection: Collection, id: string) =>
  collection === 'activities' || collection === 'trailEfforts'
    ? `records/${collection}-${id[0]}.json`
    : `records/${collection}.json`;

const indexFile = z.object({
  version: z.literal(version),
  cursor: z.number(),
  complete: z.boolean(),
  shards: z.record(z.string(), collectionField),
});

/** Keeps the confirmed records in files. The cursor is written last, and reading a change twice is harmless. */
export function createRecordFiles(files: FileStorage) {
  const shards: Record<string, Collection> = {};
  const unsaved = new Map<string, Collection>();

  async function read<S extends z.ZodType>(name: string, schema: S): Promise<z.infer<S> | undefined> {
    const text = await files.readText(name);
    const value = parseStored(schema, text);
    if (value === undefined && text !== null) {
      await setAside(files, name, text);
      await files.remove(name);
    }
    return value;
  }

  return {
    /** Whatever is readable is shown. If anything is not, the feed is read again from its start. */
    async load(): Promise<RecordsState> {
      const state = emptyRecords();
      const index = await read(INDEX, indexFile);
      if (!index) return state;
      const loaded = await Promise.all(
        Object.entries(index.shards).map(async ([name, collection]) => {
          const shard = await read(
            name,
            z.object({ version: z.literal(version), records: z.array(RECORD_SCHEMAS[collection]) }),
          );
          if (!shard) return false;
          const table: Record<string, unknown> = state.tables[collection];
          for (const record of shard.records) table[record.id] = record;
          shards[name] = collection;
          return true;
        }),
      );
      return loaded.every(Boolean) ? { ...state, cursor: index.cursor, complete: index.complete } : state;
    },

    note(changes: Change[]): void {
      for (const { collection, id } of changes) unsaved.set(shardOf(collection, id), collection);
    },

    async save({ cursor, complete, tables }: RecordsState): Promise<void> {
      for (const [name, collection] of unsaved) {
        const records = Object.values<{ id: string }>(tables[collection]).filter(
          ({ id }) => shardOf(collection, id) === name,
        );
        await files.write(name, JSON.stringify({ version, records }));
        shards[name] = collection;
        unsaved.delete(name);
      }
      await files.write(INDEX, JSON.stringify({ version, cursor, complete, shards }));
    },
  };
}
export type RecordFiles = ReturnType<typeof createRecordFiles>;

import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { COLLECTIONS, type Collection, type FeedPage, type RecordOf } from '@bikeskilog/core/api';

export type Table<C extends Collection> = Readonly<Record<string, RecordOf<C>>>;
export type Tables = { [C in Collection]: Table<C> };

/** What the server has confirmed, up to a revision. The cursor is 0 until the first page arrives. */
export interface RecordsState {
  cursor: number;
  /** False until the feed has once been read to its end. */
  complete: boolean;
  tables: Tables;
}

export const emptyRecords = (): RecordsState => ({
  cursor: 0,
  complete: false,
  tables: Object.fromEntries(COLLECTIONS.map((collection) => [collection, {}])) as Tables,
});

export const pageReceived = createAction<FeedPage>('records/pageReceived');

/** A plain reducer, because Immer would walk and freeze thousands of records at every start. */
export function recordsReducer(state = emptyRecords(), action: UnknownAction): RecordsState {
  if (!pageReceived.match(action)) return state;
  const { changes, cursor, more } = action.payload;
  const changed: Partial<Record<Collection, Record<string, unknown>>> = {};
  for (const { collection, id, record } of changes) {
    const table = (changed[collection] ??= { ...state.tables[collection] });
    if (record) table[id] = record;
    else delete table[id];
  }
  return { cursor, complete: state.complete || !more, tables: { ...state.tables, ...changed } as Tables };
}

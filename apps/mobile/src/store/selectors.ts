import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { COLLECTIONS, type Collection, type RecordOf } from '@bikeskilog/core/api';
import type { Effect } from './queue/write';
import type { Table } from './records';
import type { AppState } from './store';

export const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, at) => item === b[at]);

function applyEffects(confirmed: Readonly<Record<string, object>>, effects: Effect[]) {
  if (effects.length === 0) return confirmed;
  const table = { ...confirmed };
  for (const { op, ids, fields } of effects) {
    for (const id of ids) {
      if (op === 'remove') delete table[id];
      else if (op === 'put') table[id] ??= fields;
      else if (table[id]) table[id] = { ...table[id], ...fields };
    }
  }
  return table;
}

const selectQueue = (state: AppState) => state.queue;

function tableSelector(collection: Collection) {
  const selectEffects = createSelector(
    [selectQueue],
    (queue) => queue.flatMap((write) => write.effects.filter((effect) => effect.collection === collection)),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: sameItems } },
  );
  return createSelector([(state: AppState) => state.records.tables[collection], selectEffects], applyEffects);
}

const perCollection = (make: (collection: Collection) => unknown) =>
  Object.fromEntries(COLLECTIONS.map((collection) => [collection, make(collection)]));

/** Each collection by id, as the screens show it: what the server confirmed, with the queue's writes on top. */
export const selectTable = perCollection(tableSelector) as { [C in Collection]: (state: AppState) => Table<C> };

/** The same as lists, in no particular order. */
export const selectAll = perCollection((collection) =>
  createSelector([selectTable[collection]], (table) => Object.values<object>(table)),
) as { [C in Collection]: (state: AppState) => readonly RecordOf<C>[] };

export function selectRecord<C extends Collection>(
  state: AppState,
  collection: C,
  id: string | null | undefined,
): RecordOf<C> | undefined {
  const table: Table<C> = selectTable[collection](state);
  return id && Object.hasOwn(table, id) ? table[id] : undefined;
}

/** The activity with this id, or the one that it was merged into. */
export const selectActivity = (state: AppState, id: string) =>
  selectRecord(state, 'activities', id) ?? selectAll.activities(state).find(({ mergedIds }) => mergedIds.includes(id));

export const selectActivitiesNewestFirst = createSelector([selectAll.activities], (activities) =>
  [...activities].sort((a, b) => (a.startAt === b.startAt ? (a.id < b.id ? 1 : -1) : a.startAt < b.startAt ? 1 : -1)),
);

/** The gear that pickers offer, by name. */
export const selectActiveGear = createSelector([selectAll.gear], (gear) =>
  gear.filter((item) => !item.retired).sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectUnsent = createSelector([selectQueue], (queue) => queue.filter((write) => write.state !== 'sent'));

/** For each record with unsent changes, whether they wait or have failed. */
export const selectUnsentById = createSelector([selectUnsent], (unsent) => {
  const states = new Map<string, 'pending' | 'failed'>();
  for (const { effects, state } of unsent) {
    for (const id of effects.flatMap((effect) => effect.ids)) {
      if (states.get(id) !== 'failed') states.set(id, state === 'failed' ? 'failed' : 'pending');
    }
  }
  return states;
});

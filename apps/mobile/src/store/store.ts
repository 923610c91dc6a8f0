import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { queueSlice } from './queue/slice';
import type { Write } from './queue/write';
import { recordsReducer, type RecordsState } from './records';

export interface SyncState {
  online: boolean;
  /** What stopped the last sync. With `signIn`, the queue waits until the rider signs in again. */
  problem: 'unreachable' | 'server' | 'storage' | 'signIn' | null;
}

const syncSlice = createSlice({
  name: 'sync',
  initialState: { online: true, problem: null } as SyncState,
  reducers: {
    syncChanged(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
});
export const { syncChanged } = syncSlice.actions;

/** Each account has a store of its own, so that data never crosses accounts. */
export const createStore = (records: RecordsState, queue: Write[]) =>
  configureStore({
    reducer: { records: recordsReducer, queue: queueSlice.reducer, sync: syncSlice.reducer },
    preloadedState: { records, queue },
    // The development checks would walk every record at each action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;

import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { api } from './api';
import { loadSession, saveSession, sessionSlice, signedIn, signedOut, type RootState } from './session';

/** Creates a page's store, whose session persists in `localStorage` under `sessionKey`. */
export function createStore(sessionKey: string) {
  const persistence = createListenerMiddleware<RootState>();
  persistence.startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { getState }) => saveSession(sessionKey, getState().session.current),
  });

  const store = configureStore({
    reducer: { session: sessionSlice.reducer, [api.reducerPath]: api.reducer },
    preloadedState: { session: { current: loadSession(sessionKey), isExpired: false } },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().concat(persistence.middleware, api.middleware),
  });
  setupListeners(store.dispatch);
  return store;
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { sessionReply, type SessionReply } from '@bikeskilog/core/api';

interface SessionState {
  current: SessionReply | null;
  /** True after the server has refused the token. The page stays mounted, so that unsaved work survives the sign-in. */
  isExpired: boolean;
}

export interface RootState {
  session: SessionState;
}

const SIGNED_OUT: SessionState = { current: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_state, action: PayloadAction<SessionReply>) => ({ current: action.payload, isExpired: false }),
    signedOut: () => SIGNED_OUT,
    sessionExpired: (state) => ({ ...state, isExpired: true }),
  },
});
export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;

export const useSessionState = () => useSelector((state: RootState) => state.session);

/** The signed-in session, in any component of a page. */
export const useSession = (): SessionReply => useSessionState().current!;

/** Returns null if the browser blocks storage or the stored value is unreadable. */
export function loadSession(storageKey: string): SessionReply | null {
  try {
    return sessionReply.parse(JSON.parse(localStorage.getItem(storageKey) ?? ''));
  } catch {
    return null;
  }
}

export function saveSession(storageKey: string, session: SessionReply | null): void {
  if (session) localStorage.setItem(storageKey, JSON.stringify(session));
  else localStorage.removeItem(storageKey);
}

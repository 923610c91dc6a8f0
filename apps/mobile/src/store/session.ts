import { z } from 'zod';
import { sessionReply } from '@bikeskilog/core/api';
import { createApiClient } from '../api/client';
import { inTurn } from '../lib/inTurn';
import { observable } from '../lib/observable';
import { parseStored } from '../lib/parseStored';
import type { BaseServices } from '../lib/services/base';
import { openAccount, type Account, type AccountServices } from './account';
import { eraseAccountStorage, PHONE_STORAGE_VERSION as version } from './accountStorage';

const SESSION_KEY = 'session';
const storedSession = sessionReply.extend({ version: z.literal(version) });

export interface SessionState {
  /** `unreadable` means that the phone's storage could not be read just now, which is not the same as signed out. */
  status: 'loading' | 'unreadable' | 'ready';
  account: Account | null;
}

/** Who is signed in. Only the rider signs out: no trouble with the network or the server does it for them. */
export function createSession(
  services: AccountServices & Pick<BaseServices, 'secureStorage' | 'localeUnits'>,
  onSignOut?: () => Promise<void>,
) {
  const { secureStorage, crashes } = services;
  const state = observable<SessionState>({ status: 'loading', account: null });
  const api = createApiClient(services);
  const turn = inTurn();

  async function closeSession(): Promise<Account | null> {
    const { account } = state.get();
    await secureStorage.removeItem(SESSION_KEY);
    await onSignOut?.();
    await account?.close();
    state.set({ status: 'ready', account: null });
    return account;
  }

  return {
    state,

    restore: () =>
      turn(async () => {
        if (state.get().status === 'ready') return;
        try {
          const stored = parseStored(storedSession, await secureStorage.getItem(SESSION_KEY));
          state.set({ status: 'ready', account: stored ? await openAccount(services, stored) : null });
        } catch (error) {
          crashes.report(error, 'storage');
          state.set({ status: 'unreadable', account: null });
        }
      }),

    requestCode: (email: string) => api.send('POST', '/auth/session', { json: { email } }),

    signIn: (email: string, code: string) =>
      turn(async () => {
        const json = { email, code, units: services.localeUnits };
        const reply = await api.json(sessionReply, 'POST', '/auth/session', { json });
        await secureStorage.setItem(SESSION_KEY, JSON.stringify({ version, ...reply }));
        state.set({ status: 'ready', account: await openAccount(services, reply) });
      }),

    /** The account's data and unsent work stay on the phone for its next sign-in. */
    signOut: () =>
      turn(async () => {
        const account = await closeSession();
        // Offline, the token cannot be revoked, but the only copy of it is gone.
        account?.api.send('DELETE', '/auth/session').catch(() => undefined);
      }),

    /** Needs the network. Removes the account from the server, and then from this phone. */
    deleteAccount: () =>
      turn(async () => {
        await state.get().account?.api.send('DELETE', '/me', { timeoutMs: 60_000 });
        const account = await closeSession();
        if (account) await eraseAccountStorage(account);
      }),
  };
}
export type Session = ReturnType<typeof createSession>;

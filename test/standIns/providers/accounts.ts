import type { CloudProviderName } from '@bikeskilog/core/api';
import type { StandInActivity } from './activity';
import { createFixedList } from './fixedLists';

export interface StandInAccount {
  /** The creation time in milliseconds, made unique. */
  id: string;
  activities: StandInActivity[];
  /** The routes received, by the provider's id. */
  routes: Map<string, { name: string; content: unknown }>;
  /** Only the tokens of the current generation are valid, so each refresh invalidates the previous pair. */
  tokenGeneration: number;
  /** Makes the API reject the access token until it is refreshed. */
  isAccessTokenExpired: boolean;
  isRevoked: boolean;
  deniedPermissions: ('activities' | 'routes')[];
  /** The origin that webhooks go to, taken from the sign-in's `redirect_uri`. */
  serverUrl?: string;
}

export type TokenKind = 'access' | 'refresh';

export const formatToken = (kind: TokenKind, account: StandInAccount): string =>
  `${kind}-token.${account.id}.${account.tokenGeneration}`;

export function createAccountStore(provider: CloudProviderName) {
  const accounts = new Map<string, StandInAccount>();
  let lastCreatedAtMs = 0;

  function storeAccount(createdAtMs: number, tokenGeneration: number, activities?: StandInActivity[]): StandInAccount {
    const account: StandInAccount = {
      id: String(createdAtMs),
      activities: activities ?? createFixedList(provider, createdAtMs),
      routes: new Map(),
      tokenGeneration,
      isAccessTokenExpired: false,
      isRevoked: false,
      deniedPermissions: [],
    };
    accounts.set(account.id, account);
    return account;
  }

  return {
    getAccount: (id: string) => accounts.get(id),

    /** Without `activities`, the account has the provider's fixed list. */
    createAccount(activities?: StandInActivity[]): StandInAccount {
      lastCreatedAtMs = Math.max(Date.now(), lastCreatedAtMs + 1);
      return storeAccount(lastCreatedAtMs, 0, activities);
    },

    /** Restores the account of a token from an earlier process, so that a development database outlives a restart. */
    findAccountByToken(kind: TokenKind, token = ''): StandInAccount | undefined {
      const [, id, generation] = /^\w+-token\.(\d+)\.(\d+)$/.exec(token) ?? [];
      if (!id) return undefined;
      const account = accounts.get(id) ?? storeAccount(Number(id), Number(generation));
      return token === formatToken(kind, account) && !account.isRevoked ? account : undefined;
    },
  };
}
export type AccountStore = ReturnType<typeof createAccountStore>;

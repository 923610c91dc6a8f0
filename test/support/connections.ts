import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, type CloudProviderName, type Connection, type ConnectionInput } from '@bikeskilog/core/api';
import {
  createStandInActivity,
  deliverWebhook,
  type ProviderStandIns,
  type StandInAccount,
  type StandInActivity,
} from '../standIns/providers';
import type { Rider } from './rider';
import { trackOfLegs } from './tracks';

const SYNC_TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 25;

/** A ten-minute ride, unless `fields` says otherwise, that started `daysAgo` days ago. */
export function createShortActivity(daysAgo: number, fields: Partial<StandInActivity> = {}): StandInActivity {
  const track = trackOfLegs(Date.now() - daysAgo * DAY_MS, [{ sec: 600, speedMps: 5 }]);
  return createStandInActivity({ track, ...fields });
}

async function fetchRedirectUrl(url: string | URL, init?: RequestInit): Promise<URL> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('Location');
  const body = await response.text();
  if (!location) throw new Error(`Expected a redirect, but the response was ${response.status}: ${body}`);
  return new URL(location);
}

/** Allows access on a stand-in's consent page, and resolves with the callback URL that it redirects to. */
export function submitConsent(authorizationUrl: string, account: StandInAccount): Promise<URL> {
  const body = new URLSearchParams({ accountId: account.id, decision: 'allow' });
  return fetchRedirectUrl(authorizationUrl, { method: 'POST', body });
}

/** Runs a provider's sign-in, and resolves with the parameters that it returns to the app with. */
export async function signInToProvider(
  rider: Rider,
  provider: CloudProviderName,
  account: StandInAccount,
): Promise<ConnectionInput> {
  const body = { returnUrl: 'bikeskilog://connected' };
  const { authorizationUrl } = await rider.must('POST', `/connections/${provider}/authorize`, body);
  const returnUrl = await fetchRedirectUrl(await submitConsent(authorizationUrl, account));
  return Object.fromEntries(returnUrl.searchParams) as ConnectionInput;
}

export async function getConnection(rider: Rider, provider: CloudProviderName): Promise<Connection | undefined> {
  return (await rider.must<Connection[]>('GET', '/connections')).find((connection) => connection.provider === provider);
}

/** Resolves with the connection once the sync that a connect, retry or history request started has ended. */
export async function waitForSync(rider: Rider, provider: CloudProviderName): Promise<Connection> {
  const deadlineMs = Date.now() + SYNC_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const connection = await getConnection(rider, provider);
    if (connection && !connection.importStatus?.isSyncing) return connection;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The ${provider} sync did not end within ${SYNC_TIMEOUT_MS} ms`);
}

/** Connects a stand-in account through the API and waits for the first sync. */
export async function connectAccount(
  rider: Rider,
  provider: CloudProviderName,
  account: StandInAccount,
): Promise<Connection> {
  await rider.must('POST', '/connections', await signInToProvider(rider, provider, account));
  return waitForSync(rider, provider);
}

export async function syncProvider(rider: Rider, provider: CloudProviderName): Promise<Connection> {
  await rider.must('POST', `/connections/${provider}/sync`);
  return waitForSync(rider, provider);
}

/** Adds `activity` to a connected account and delivers its webhook. Resolves with the response status. */
export function announceActivity(
  standIn: ProviderStandIns[CloudProviderName],
  account: StandInAccount,
  activity: StandInActivity,
): Promise<number> {
  if (!account.activities.includes(activity)) account.activities.push(activity);
  return deliverWebhook(account.serverUrl!, standIn.createWebhook(standIn.renderNotification(account, activity)));
}

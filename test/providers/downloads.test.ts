import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createKarooProvider, MAX_RESPONSE_BYTES } from '@bikeskilog/providers';
import { startProviderStandIns } from '../standIns/providers';
import { CLIENT_OPTIONS } from '../standIns/providers/oauthRouter';
import { createShortActivity } from '../support/connections';
import { listenOnLoopback } from '../support/ports';
import { listAllReferences, openSession } from './session';

let standIns;
let otherUrl;
const otherServerRequests = [];
const otherServer = createServer((req, res) => {
  otherServerRequests.push(req.headers);
  res.end('content');
});

beforeAll(async () => {
  standIns = await startProviderStandIns();
  otherUrl = `http://127.0.0.1:${await listenOnLoopback(otherServer)}`;
});
afterEach(() => {
  standIns.clearInterceptors();
  otherServerRequests.length = 0;
});
afterAll(async () => {
  otherServer.close().closeAllConnections();
  await standIns.close();
});

async function downloadActivity(standIn, overrides) {
  const client = await openSession(standIn, [createShortActivity(1, { overrides })]);
  const [reference] = await listAllReferences(client);
  return client.provider.fetchActivity(client.session, reference);
}

test.each(['ping', 'fileLink'])('a Garmin %s to another origin is not requested', async (variant) => {
  const { provider, session } = await openSession(standIns.garmin);
  const urlWithUserInfo = otherUrl.replace('//', `//${new URL(standIns.garmin.url).host}@`);
  for (const url of [otherUrl, urlWithUserInfo, 'not a URL']) {
    const reference = { externalId: '1', variant, payload: { url } };
    await expect(provider.fetchActivity(session, reference)).rejects.toMatchObject({ kind: 'blocked' });
  }
  expect(otherServerRequests).toEqual([]);
});

test('a Wahoo file on another origin is not requested', async () => {
  const overrides = { workout_summary: { file: { url: `${otherUrl}/ride.fit` } } };
  await expect(downloadActivity(standIns.wahoo, overrides)).rejects.toMatchObject({ kind: 'blocked' });
  expect(otherServerRequests).toEqual([]);
});

test.each(['wahoo', 'karoo', 'rwgps', 'strava'])('a %s redirect to another origin is not followed', async (name) => {
  standIns[name].interceptRequests(/\/(file|trips|streams)/, (_req, res) => res.redirect(otherUrl));
  await expect(downloadActivity(standIns[name])).rejects.toMatchObject({ kind: 'blocked' });
  expect(otherServerRequests).toEqual([]);
});

test('a redirect to a second allowed origin is followed without the token', async () => {
  const { session } = await openSession(standIns.karoo);
  const provider = createKarooProvider({ ...CLIENT_OPTIONS, apiUrl: standIns.karoo.url, oauthUrl: otherUrl });
  standIns.karoo.interceptRequests(/file/, (_req, res) => res.redirect(otherUrl));
  const { activity } = await provider.fetchActivity(session, { externalId: '1', variant: 'file' });
  expect(String(activity.file)).toBe('content');
  expect(otherServerRequests[0].authorization).toBeUndefined();
});

test('a redirect loop ends in an error', async () => {
  standIns.karoo.interceptRequests(/file/, (req, res) => res.redirect(req.originalUrl));
  await expect(downloadActivity(standIns.karoo)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('the size limit applies to the decompressed body', async () => {
  const body = gzipSync(Buffer.alloc(MAX_RESPONSE_BYTES + 1));
  standIns.karoo.interceptRequests(/file/, (_req, res) => res.set('Content-Encoding', 'gzip').send(body));
  await expect(downloadActivity(standIns.karoo)).rejects.toMatchObject({ kind: 'blocked' });
});

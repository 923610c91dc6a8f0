import { describe, expect } from 'vitest';
import { ROUTE_PROVIDERS } from '@bikeskilog/core/api';
import { readRouteFile } from '@bikeskilog/core/files';
import { getConnection } from '../../support/connections';
import { addRoute } from '../../support/routes';
import { test } from './fixtures';

const POINTS = [
  { lat: 46.2, lon: 7.3, ele: 1000 },
  { lat: 46.21, lon: 7.3, ele: 1100 },
  { lat: 46.22, lon: 7.31, ele: 1060 },
];

const sendRoute = (rider, route, provider) => rider.post(`/routes/${route.id}/send`, { provider });
const listRouteNames = (account) => [...account.routes.values()].map((route) => route.name);

describe.each(ROUTE_PROVIDERS)('%s', (name) => {
  test('sending twice makes one copy', async ({ rider, connectProvider }) => {
    const account = await connectProvider(name);
    const route = await addRoute(rider);
    expect((await sendRoute(rider, route, name)).status).toBe(204);
    expect((await sendRoute(rider, route, name)).status).toBe(204);
    expect(listRouteNames(account)).toEqual(['Sunday loop']);
  });

  test('simultaneous sends make one copy', async ({ rider, connectProvider }) => {
    const account = await connectProvider(name);
    const route = await addRoute(rider);
    await Promise.all(Array.from({ length: 10 }, () => sendRoute(rider, route, name)));
    expect(listRouteNames(account)).toEqual(['Sunday loop']);
  });

  test('a renamed route replaces its copy', async ({ rider, connectProvider }) => {
    const account = await connectProvider(name);
    const route = await addRoute(rider);
    await sendRoute(rider, route, name);
    await rider.must('PATCH', `/routes/${route.id}`, { name: 'Crête' });
    await sendRoute(rider, route, name);
    expect(listRouteNames(account)).toEqual(['Crête']);
  });

  test('a copy that was deleted at the provider is created again', async ({ rider, connectProvider }) => {
    const account = await connectProvider(name);
    const route = await addRoute(rider);
    await sendRoute(rider, route, name);
    account.routes.clear();
    await sendRoute(rider, route, name);
    expect(listRouteNames(account)).toEqual(['Sunday loop']);
  });

  test('a missing permission is named and leaves imports running', async ({ rider, connectProvider }) => {
    (await connectProvider(name)).deniedPermissions.push('routes');
    const reply = await sendRoute(rider, await addRoute(rider), name);
    expect(reply.body.error.message).toContain('does not allow routes from Bike Ski Log');
    expect((await getConnection(rider, name)).state).toBe('connected');
  });
});

test.for(['karoo', 'rwgps'])(
  '%s receives GPX with the points and the name as text',
  async (name, { rider, connectProvider }) => {
    const account = await connectProvider(name);
    await sendRoute(rider, await addRoute(rider, '<&"/ loop', POINTS), name);
    const [{ content }] = account.routes.values();
    expect(readRouteFile(Buffer.from(content))).toEqual({ name: '<&"/ loop', points: POINTS });
  },
);

test('Wahoo receives a FIT file', async ({ rider, connectProvider }) => {
  const account = await connectProvider('wahoo');
  await sendRoute(rider, await addRoute(rider), 'wahoo');
  const [{ content }] = account.routes.values();
  const [prefix, base64] = content['route[file]'].split(',');
  expect([prefix, Buffer.from(base64, 'base64').toString('latin1', 8, 12)]).toEqual([
    'data:application/vnd.fit;base64',
    '.FIT',
  ]);
});

test('Garmin receives an unknown climb as 0, and points without elevation', async ({ rider, connectProvider }) => {
  const account = await connectProvider('garmin');
  await sendRoute(
    rider,
    await addRoute(
      rider,
      'Flat',
      POINTS.map((point) => ({ ...point, ele: null })),
    ),
    'garmin',
  );
  const [{ content }] = account.routes.values();
  expect(content).toMatchObject({ elevationGain: 0, elevationLoss: 0 });
  expect(content.geoPoints[0]).toEqual({ latitude: 46.2, longitude: 7.3 });
});

test.for([
  [422, 'Karoo did not accept this route'],
  [503, 'Karoo is not answering. Try again later'],
  [429, 'Karoo is busy. Try again in 1 min'],
])(
  'status %i is explained',
  async ([status, message], { rider, server, standIns, connectProvider, onTestFinished }) => {
    onTestFinished(() => server.context.pool.query('delete from provider_rate_limits'));
    await connectProvider('karoo');
    standIns.karoo.interceptRequests(/routes/, (_req, res) => res.sendStatus(status));
    expect((await sendRoute(rider, await addRoute(rider), 'karoo')).body.error.message).toBe(message);
  },
);

test('a revoked token asks for a reconnect', async ({ rider, connectProvider }) => {
  (await connectProvider('wahoo')).isRevoked = true;
  expect((await sendRoute(rider, await addRoute(rider), 'wahoo')).body.error.code).toBe('reconnect');
  expect((await getConnection(rider, 'wahoo')).errorKind).toBe('revoked');
});

test('a Ride with GPS upload whose result was lost is not repeated', async ({ rider, standIns, connectProvider }) => {
  const account = await connectProvider('rwgps');
  const route = await addRoute(rider);
  standIns.rwgps.interceptRequests(/tasks/, (_req, res) => res.sendStatus(503), 1);
  expect((await sendRoute(rider, route, 'rwgps')).status).toBe(502);
  expect((await sendRoute(rider, route, 'rwgps')).status).toBe(204);
  expect(listRouteNames(account)).toEqual(['Sunday loop']);
});

test('a Ride with GPS task that completes with an error is a failure', async ({ rider, standIns, connectProvider }) => {
  await connectProvider('rwgps');
  standIns.rwgps.interceptRequests(/tasks/, (_req, res) => res.json({ task: { id: 1, status: 'pending' } }), 1);
  const task = { id: 1, status: 'completed', items: [], errors: [{ code: 'parse_failed' }] };
  standIns.rwgps.interceptRequests(/tasks/, (_req, res) => res.json({ task }));
  expect((await sendRoute(rider, await addRoute(rider), 'rwgps')).body.error.code).toBe('routeRejected');
});

test.for([
  ['garmin', 'Connect Garmin first'],
  ['strava', 'Choose Garmin, Wahoo, Karoo or Ride with GPS'],
])('sending to an unconnected %s is refused', async ([name, message], { rider }) => {
  expect((await sendRoute(rider, await addRoute(rider), name)).body.error.message).toBe(message);
});

test('another user’s route is not found', async ({ rider, server, connectProvider }) => {
  await connectProvider('garmin');
  expect((await sendRoute(rider, await addRoute(await server.signUp()), 'garmin')).status).toBe(404);
});

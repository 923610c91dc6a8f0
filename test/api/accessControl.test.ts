import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { encodePolyline } from '@bikeskilog/core/geo';
import { importFile } from '../support/imports';
import { createMinimalGpx } from '../support/importSamples';
import { createImage } from '../support/photos';
import { httpClient } from '../support/rider';
import { startTestServer } from '../support/server';
import { buildEstimateInput, buildWorkInput, createShop } from '../support/shop';
import { trackOfLegs } from '../support/tracks';
import { waitUntil } from '../support/waitUntil';

const START_AT = '2026-06-01T08:00:00.000Z';
const TRACK = trackOfLegs(START_AT, [{ sec: 600, speedMps: 5 }]);
const JPEG = await createImage().jpeg().toBuffer();

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/session',
  'GET /connections/:provider/callback',
  'GET /webhooks/:provider{/:secret}',
  'POST /webhooks/:provider{/:secret}',
  'GET /builder',
  'GET /builder/',
  'GET /portal',
  'GET /portal/',
];

const server = await startTestServer();
afterAll(() => server.close());

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}

/** Valid create bodies that refer to the records in `ids`. */
function buildCreateBodies(ids) {
  return {
    gear: { type: 'bike', name: 'Enduro', suspension: 'full' },
    parts: { gearId: ids.gear, name: 'Dropper', intervalHours: 100 },
    activities: { gearId: ids.gear, sport: 'ride', startAt: START_AT, movingSec: 600 },
    'service-records': { gearId: ids.gear, partIds: [`${ids.gear}.chain`], date: '2026-06-02', servicedAt: START_AT },
    suspension: { gearId: ids.gear, label: 'Base' },
    trails: { activityId: ids.activities, name: 'Flow', startAt: START_AT, endAt: '2026-06-01T08:05:00Z' },
    routes: { name: 'Loop', polyline: encodePolyline(TRACK.points) },
  };
}

/** Creates a user, who is also a shop's staff, with one record of every kind. `ids` is keyed by first path segment. */
async function createPopulatedUser() {
  const shop = await createShop(server);
  const client = shop.staff;
  const gearId = (await client.addGear()).id;
  const activityId = (await client.addActivity({ gearId }, TRACK)).id;
  const ids = { gear: gearId, shop: gearId, activities: activityId, tracks: activityId };
  for (const [resource, body] of Object.entries(buildCreateBodies(ids))) {
    ids[resource] ??= (await client.must('POST', `/${resource}`, body)).id;
  }
  ids.media = (await client.must('POST', '/media', JPEG)).id;
  ids.imports = (await importFile(client, 'track.gpx', createMinimalGpx({ startAt: START_AT }))).id;
  await shop.linkGear(client, gearId);
  ids['shop-links'] = (await client.must('GET', '/shop-links'))[0].id;
  ids.estimates = (await shop.publishEstimate(gearId)).id;
  // A trail-matching job that finished later would change the feed during a test.
  await waitUntil(async () => (await server.context.pool.query('select from graphile_worker.jobs')).rowCount === 0);
  ids['trail-efforts'] = (await client.must('GET', '/trail-efforts'))[0].id;
  return { client, ids };
}

const owner = await createPopulatedUser();
const caller = await createPopulatedUser();
const protectedRoutes = listRoutes(server.app.router).filter((route) => !PUBLIC_ROUTES.includes(route));

/** Sends a request as `caller` and asserts that it returns 404 and changes neither account. */
async function expectNotFound(method, path, body) {
  const readFeeds = () => Promise.all([owner, caller].map(({ client }) => client.must('GET', '/changes')));
  const feedsBefore = await readFeeds();
  expect(await caller.client.call(method, path, body)).toMatchObject({
    status: 404,
    body: { error: { code: 'notFound' } },
  });
  expect(await readFeeds()).toEqual(feedsBefore);
}

test('the route list is read from the router', () => {
  expect(listRoutes(server.app.router)).toEqual(expect.arrayContaining([...PUBLIC_ROUTES, 'GET /export/all']));
});

describe.each([
  ['no token', undefined],
  ['an unknown token', 'unknown'],
])('with %s', (_name, token) => {
  test.each(protectedRoutes)('%s returns 401', async (route) => {
    const [method, pattern] = route.split(' ');
    expect((await httpClient(server.url, token).call(method, pattern.replace(/:\w+/g, randomUUID()))).status).toBe(401);
  });
});

describe('an id in the path', () => {
  const ACTION_BODIES = {
    'PATCH /trails/:id': { name: 'Renamed' },
    'POST /routes/:id/send': { provider: 'garmin' },
    'POST /shop/gear/:id/work': buildWorkInput(),
    'POST /shop/gear/:id/estimates': buildEstimateInput(),
  };
  const cases = protectedRoutes
    .filter((route) => route.includes(':id'))
    .map((route) => {
      const [method, pattern] = route.split(' ');
      return [method, pattern, ACTION_BODIES[route] ?? (method === 'PATCH' ? {} : undefined)];
    });

  test.each(cases)('%s %s returns 404 for another user’s id', async (method, pattern, body) => {
    const foreignId = owner.ids[pattern.split('/')[1]];
    expect(foreignId, 'createPopulatedUser must create a record for this route').toBeDefined();
    await expectNotFound(method, pattern.replace(':id', foreignId), body);
  });

  test.each(cases)('%s %s returns 404 for a malformed id', async (method, pattern, body) => {
    for (const malformedId of ['%00', "'%20or%201=1", '%E0%A4%A']) {
      expect((await caller.client.call(method, pattern.replace(':id', malformedId), body)).status, malformedId).toBe(
        404,
      );
    }
  });
});

describe('another user’s id in the body', () => {
  const createBodies = buildCreateBodies(caller.ids);

  test.each([
    ...Object.keys(createBodies).map((resource) => [resource, 'id', owner.ids[resource]]),
    ['parts', 'gearId', owner.ids.gear],
    ['activities', 'gearId', owner.ids.gear],
    ['suspension', 'gearId', owner.ids.gear],
    ['service-records', 'gearId', owner.ids.gear],
    ['service-records', 'partIds', [owner.ids.parts]],
    ['service-records', 'photoUrl', `/media/${owner.ids.media}`],
    ['trails', 'activityId', owner.ids.activities],
  ])('POST /%s returns 404 for %s', (resource, field, value) =>
    expectNotFound('POST', `/${resource}`, { ...createBodies[resource], [field]: value }),
  );

  test.each([
    ['activities', 'gearId', owner.ids.gear],
    ['service-records', 'partIds', [owner.ids.parts]],
    ['service-records', 'photoUrl', `/media/${owner.ids.media}`],
  ])('PATCH /%s/:id returns 404 for %s', (resource, field, value) =>
    expectNotFound('PATCH', `/${resource}/${caller.ids[resource]}`, { [field]: value }),
  );

  test.each([
    ['/me', 'defaultBikeId', { defaultBikeId: owner.ids.gear }],
    ['/imports', 'id', { id: owner.ids.imports, sport: 'ride' }],
    ['/activities', 'ids', { ids: [caller.ids.activities, owner.ids.activities], changes: { conditions: 'mud' } }],
    ['/activities', 'changes.gearId', { ids: [caller.ids.activities], changes: { gearId: owner.ids.gear } }],
  ])('PATCH %s returns 404 for %s', (path, _field, body) => expectNotFound('PATCH', path, body));

  test('POST /media returns 404 for id', () => expectNotFound('POST', `/media?id=${owner.ids.media}`, JPEG));
});

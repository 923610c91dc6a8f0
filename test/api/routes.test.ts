import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_ROUTE_POINTS, MAX_ROUTES_PER_ACCOUNT } from '@bikeskilog/core/api';
import { encodePolyline } from '@bikeskilog/core/geo';
import { encodeRoutePoints } from '@bikeskilog/core/route';
import { routes } from '@bikeskilog/server/routes/tables';
import { addRoute, createRoutePoints } from '../support/routes';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const POLYLINE = encodePolyline(createRoutePoints(101));

let server;
let rider;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  rider = await server.signUp();
});
afterAll(() => server.close());

describe('POST /routes', () => {
  test('derives distance and climb from the points', async () => {
    const route = await addRoute(rider);
    expect(route.distanceM).toBeCloseTo(10_000, -2);
    expect(route.climbM).toBeCloseTo(100, -1);
  });

  test('leaves climb unknown without elevations', async () => {
    const reply = await rider.post('/routes', { name: 'Drawn', polyline: POLYLINE });
    expect(reply).toMatchObject({ status: 201, body: { elevations: null, climbM: null } });
  });

  test('stores a repeated request once', async () => {
    const input = { id: randomUUID(), name: 'Drawn', polyline: POLYLINE };
    await Promise.all([rider.must('POST', '/routes', input), rider.must('POST', '/routes', input)]);
    expect(await rider.must('GET', '/routes')).toHaveLength(1);
  });

  test('puts the route with its elevations in the change feed', async () => {
    const { userId, ...record } = await addRoute(rider);
    expect((await rider.must('GET', '/changes')).changes).toContainEqual({
      collection: 'routes',
      id: record.id,
      record,
    });
  });

  test('accepts MAX_ROUTE_POINTS points', async () => {
    expect((await addRoute(rider, 'Long', createRoutePoints(MAX_ROUTE_POINTS))).elevations).toHaveLength(
      MAX_ROUTE_POINTS,
    );
  });

  test.each([
    ['a blank name', { name: ' ' }, 'name'],
    ['a 61-character name', { name: 'x'.repeat(61) }, 'name'],
    ['one point', { polyline: encodePolyline([{ lat: 1, lon: 1 }]) }, 'polyline'],
    ['two identical points', { polyline: encodePolyline(Array(2).fill({ lat: 1, lon: 1 })) }, 'polyline'],
    ['a latitude of 91°', { polyline: encodePolyline([89, 91].map((lat) => ({ lat, lon: 1 }))) }, 'polyline'],
    ['text that is no polyline', { polyline: '46.2,7.3 46.3,7.4' }, 'polyline'],
    ['too many points', encodeRoutePoints(createRoutePoints(MAX_ROUTE_POINTS + 1)), 'polyline'],
    ['too few elevations', { elevations: [1, 2] }, 'elevations'],
    ['a distance from the client', { distanceM: 5 }, 'distanceM'],
  ])('rejects %s', async (_description, fields, expectedField) => {
    const reply = await rider.post('/routes', { name: 'Drawn', polyline: POLYLINE, ...fields });
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [expectedField]]);
  });

  test('rejects a route beyond MAX_ROUTES_PER_ACCOUNT', async () => {
    const row = await addRoute(rider, 'Short', createRoutePoints(2));
    const copies = Array.from({ length: MAX_ROUTES_PER_ACCOUNT - 1 }, () => ({ ...row, id: randomUUID() }));
    await server.context.db.insert(routes).values(copies);
    const reply = await rider.post('/routes', { name: 'Drawn', polyline: POLYLINE });
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'tooManyRoutes' } } });
  });
});

describe('PATCH /routes/:id', () => {
  test('a rename keeps the points and totals', async () => {
    const { updatedAt, ...route } = await addRoute(rider);
    expect(await rider.must('PATCH', `/routes/${route.id}`, { name: 'Renamed' })).toMatchObject({
      ...route,
      name: 'Renamed',
    });
  });

  test('a new polyline replaces the elevations and totals', async () => {
    const { id } = await addRoute(rider);
    const updated = await rider.must('PATCH', `/routes/${id}`, { polyline: POLYLINE });
    expect(updated).toMatchObject({ elevations: null, climbM: null, distanceM: expect.closeTo(1000, -1) });
  });

  test('does not revive a deleted route', async () => {
    const { id } = await addRoute(rider);
    await rider.must('DELETE', `/routes/${id}`);
    expect(await rider.must('PATCH', `/routes/${id}`, { name: 'Renamed' })).toEqual({ id, deleted: true });
    expect(await rider.must('GET', '/routes')).toEqual([]);
  });
});

test.each([['GET'], ['PATCH', { name: 'Taken' }], ['DELETE']])(
  '%s of another rider’s route responds 404',
  async (method, body = undefined) => {
    const { id } = await addRoute(await server.signUp());
    expect((await rider.call(method, `/routes/${id}`, body)).status).toBe(404);
  },
);

describe('GET /routes/overview', () => {
  const addRide = () => rider.addActivity({}, trackOfLegs('2024-06-01T08:00:00Z', [{ sec: 600, speedMps: 5 }]));
  const getOverview = () => rider.must('GET', '/routes/overview');

  test('is empty for a new account', async () => {
    expect(await getOverview()).toEqual({ routes: [], startPolyline: null, units: 'metric' });
  });

  test('starts on the latest activity that has a track', async () => {
    const { thumbnail } = await addRide();
    await rider.addActivity();
    expect((await getOverview()).startPolyline).toBe(thumbnail);
  });

  test('starts on a route that is newer than every activity', async () => {
    await addRide();
    const { polyline } = await addRoute(rider);
    expect((await getOverview()).startPolyline).toBe(polyline);
  });
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Rider } from '../support/rider';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let rider: Rider;
let gearId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  rider = await server.signUp();
  gearId = (await rider.addGear()).id;
});

const postSetup = (fields: object = {}) => rider.post('/suspension', { gearId, label: 'Bike park', ...fields });
const listSetups = () => rider.must('GET', '/suspension');

test('stores every field of a setup', async () => {
  const values = { forkPsi: 72.5, shockPsi: 190, sagPct: 28, reboundClicks: 6, compressionClicks: 3 };
  expect((await postSetup(values)).status).toBe(201);
  expect(await listSetups()).toMatchObject([{ gearId, label: 'Bike park', ...values }]);
});

test.each([{ forkPsi: 0 }, { forkPsi: 400 }, { shockPsi: 400 }, { sagPct: 0 }, { sagPct: 60 }])(
  'accepts the boundary value %o',
  async (fields) => {
    expect(await postSetup(fields)).toMatchObject({ status: 201, body: fields });
  },
);

test.each([
  ['forkPsi', -1],
  ['forkPsi', 400.5],
  ['shockPsi', 401],
  ['sagPct', 61],
  ['reboundClicks', 2.5],
  ['compressionClicks', -1],
  ['label', ' '],
  ['label', 'x'.repeat(61)],
])('rejects %s = %j', async (field, value) => {
  const { status, body } = await postSetup({ [field]: value });
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('rejects a shock pressure on a hardtail', async () => {
  const hardtail = await rider.addGear({ suspension: 'hardtail' });
  expect((await postSetup({ gearId: hardtail.id, shockPsi: 150 })).body.error.fields).toHaveProperty('shockPsi');
});

test.each([{ suspension: 'rigid' }, { type: 'skis' }] as const)('rejects a setup for gear with %o', async (fields) => {
  const gear = await rider.addGear(fields);
  expect((await postSetup({ gearId: gear.id })).body.error.message).toBe('This gear has no suspension');
});

test('orders setups by the time they were saved, not uploaded', async () => {
  await postSetup({ label: 'Newer', createdAt: '2025-06-02T09:00:00Z' });
  await postSetup({ label: 'Older', createdAt: '2025-06-01T09:00:00Z' });
  expect(await listSetups()).toMatchObject([{ label: 'Newer' }, { label: 'Older' }]);
});

test('changes only the patched fields', async () => {
  const { body: setup } = await postSetup({ forkPsi: 70, shockPsi: 190, sagPct: 28 });
  await rider.must('PATCH', `/suspension/${setup.id}`, { forkPsi: 75, sagPct: null });
  expect(await listSetups()).toEqual([{ ...setup, forkPsi: 75, sagPct: null }]);
});

test('deletes a setup', async () => {
  const { body: setup } = await postSetup();
  await rider.must('DELETE', `/suspension/${setup.id}`);
  expect(await listSetups()).toEqual([]);
});

test('stores a repeated create once', async () => {
  const id = randomUUID();
  await postSetup({ id });
  await postSetup({ id });
  expect(await listSetups()).toHaveLength(1);
});

test.each([['GET'], ['PATCH', { forkPsi: 1 }], ['DELETE']])(
  'answers 404 to %s from another user',
  async (method, body = undefined) => {
    const { body: setup } = await postSetup();
    const otherRider = await server.signUp();
    expect((await otherRider.call(method, `/suspension/${setup.id}`, body)).status).toBe(404);
  },
);

test('answers 404 when the gear belongs to another user', async () => {
  const otherRider = await server.signUp();
  expect((await otherRider.post('/suspension', { gearId, label: 'Mine' })).status).toBe(404);
});

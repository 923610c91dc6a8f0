import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { buildServiceInput } from '../support/wearRecords';

let server, rider;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (rider = await server.signUp()));
afterAll(() => server.close());

const getRefusal = ({ status, body }) => [status, ...Object.keys(body.error?.fields ?? {})];

describe('gear', () => {
  const bikeInput = { type: 'bike', name: 'Enduro', suspension: 'full' };

  test('GET /gear returns derived hours, wear, status and the last service', async () => {
    const bike = await rider.addGear();
    await rider.must('POST', '/service-records', buildServiceInput(bike.id, ['brakePads'], '2024-06-01T09:00:00.000Z'));
    await rider.addActivity({ gearId: bike.id, movingSec: 72_000, conditions: 'mud' });

    const [{ totalHours, parts }] = await rider.must('GET', '/gear');
    expect(totalHours).toBe(20);
    expect(parts[0]).toMatchObject({
      kind: 'brakePads',
      wearHours: 32,
      status: 'soon',
      lastServiceAt: '2024-06-01T09:00:00.000Z',
    });
  });

  test.each([
    ['name', { name: '  ' }],
    ['name', { name: 'x'.repeat(61) }],
    ['type', { type: 'sled' }],
    ['year', { year: 2020.5 }],
    ['suspension', { suspension: null }],
    ['suspension', { type: 'skis' }],
    ['startingHours', { startingHours: -1 }],
    ['totalHours', { totalHours: 5 }],
  ])('an invalid %s is refused and nothing is stored: %o', async (field, fields) => {
    expect(getRefusal(await rider.post('/gear', { ...bikeInput, ...fields }))).toEqual([400, field]);
    expect(await rider.must('GET', '/gear')).toEqual([]);
  });

  test('a name may have 60 characters', async () => {
    expect((await rider.addGear({ name: '🚲'.repeat(60) })).name).toBe('🚲'.repeat(60));
  });

  test('a repeated create stores one item', async () => {
    const id = randomUUID();
    await Promise.all([rider.addGear({ id }), rider.addGear({ id })]);
    expect((await rider.must('GET', '/gear')).map(({ parts }) => parts.length)).toEqual([6]);
  });

  test('a repeated create does not revive deleted gear', async () => {
    const { id } = await rider.addGear();
    await rider.must('DELETE', `/gear/${id}`);
    await rider.addGear({ id });
    expect(await rider.must('GET', '/gear')).toEqual([]);
  });

  test('deleting gear removes its services and keeps its activities', async () => {
    const { id } = await rider.addGear();
    const ride = await rider.addActivity({ gearId: id });
    await rider.must('POST', '/service-records', buildServiceInput(id, ['chain'], '2024-06-01T09:00:00.000Z'));
    await rider.must('DELETE', `/gear/${id}`);

    expect(await rider.must('GET', '/service-records')).toEqual([]);
    expect(await rider.must('GET', `/activities/${ride.id}`)).toMatchObject({ gearId: id });
  });

  test('the type can change while the gear has no activities', async () => {
    const { id } = await rider.addGear();
    const { parts } = await rider.must('PATCH', `/gear/${id}`, { type: 'skis', suspension: null });
    expect(parts.map(({ kind }) => kind)).toEqual(['wax', 'edges']);
  });

  test('the type is fixed once the gear has activities', async () => {
    const { id } = await rider.addGear();
    await rider.addActivity({ gearId: id });
    expect(getRefusal(await rider.patch(`/gear/${id}`, { type: 'skis', suspension: null }))).toEqual([400, 'type']);
    expect(await rider.must('GET', `/gear/${id}`)).toMatchObject({ type: 'bike' });
  });

  test('a fork added by a change of suspension counts from that change', async () => {
    const { id } = await rider.addGear({ suspension: 'rigid', startingHours: 30 });
    await rider.addActivity({ gearId: id, startAt: '2024-06-01T09:00:00Z' });
    await rider.addActivity({ gearId: id, startAt: '2024-06-03T09:00:00Z' });
    await rider.must('PATCH', `/gear/${id}`, { suspension: 'hardtail', partsFittedAt: '2024-06-02T09:00:00Z' });
    expect((await rider.part(id, 'forkLowerService')).wearHours).toBe(1);
  });

  test('a hidden shock returns with its history', async () => {
    const { id } = await rider.addGear({ startingHours: 30 });
    await rider.must('PATCH', `/gear/${id}`, { suspension: 'hardtail' });
    expect(await rider.part(id, 'shockAirCan')).toBeUndefined();
    await rider.must('PATCH', `/gear/${id}`, { suspension: 'full' });
    expect((await rider.part(id, 'shockAirCan')).wearHours).toBe(30);
  });

  test('new starting hours apply to the parts that have no value of their own', async () => {
    const { id } = await rider.addGear({ type: 'skis', startingHours: 10 });
    await rider.must('PATCH', `/parts/${id}.wax`, { startingHours: 2 });
    const { parts } = await rider.must('PATCH', `/gear/${id}`, { startingHours: 15 });
    expect(parts).toMatchObject([
      { kind: 'edges', wearHours: 15 },
      { kind: 'wax', wearHours: 2 },
    ]);
  });
});

describe('parts', () => {
  let bike;
  beforeEach(async () => void (bike = await rider.addGear()));

  test.each([
    [0.99, 400, 60],
    [1, 200, 1],
    [500, 200, 500],
    [500.01, 400, 60],
  ])('an interval of %d h answers %d and leaves %d h', async (intervalHours, status, expected) => {
    expect((await rider.patch(`/parts/${bike.id}.chain`, { intervalHours })).status).toBe(status);
    expect((await rider.part(bike.id, 'chain')).intervalHours).toBe(expected);
  });

  test.each([{ name: 'Belt' }, { wearsOn: 'riding' }, { wearHours: 0 }])(
    'a standard part refuses %o',
    async (patch) => {
      expect(getRefusal(await rider.patch(`/parts/${bike.id}.chain`, patch))).toEqual([400, ...Object.keys(patch)]);
    },
  );

  test.each([
    ['riding', 2.6],
    ['pedaling', 1.3],
  ])('a custom part that wears on %s gains %d h from a wet ride with a shuttle', async (wearsOn, expected) => {
    await rider.must('POST', '/parts', {
      gearId: bike.id,
      name: 'Chainring',
      intervalHours: 100,
      wearsOn,
      fittedAt: null,
    });
    await rider.addActivity({ gearId: bike.id, movingSec: 7200, pedaledSec: 3600, conditions: 'wet' });
    expect((await rider.part(bike.id, 'custom')).wearHours).toBe(expected);
  });

  test('a custom part ignores earlier rides by default', async () => {
    await rider.addActivity({ gearId: bike.id });
    await rider.must('POST', '/parts', { gearId: bike.id, name: 'Dropper post', intervalHours: 100 });
    expect((await rider.part(bike.id, 'custom')).wearHours).toBe(0);
  });
});

describe('service records', () => {
  let bike, input;
  const readChainHours = async () => (await rider.part(bike.id, 'chain')).wearHours;

  beforeEach(async () => {
    bike = await rider.addGear({ startingHours: 60 });
    await rider.addActivity({ gearId: bike.id, startAt: '2024-06-05T09:00:00Z' });
    input = { ...buildServiceInput(bike.id, ['chain'], '2024-06-10T18:00:00.000Z'), id: randomUUID() };
  });

  test('a service resets a due part', async () => {
    await rider.must('POST', '/service-records', input);
    expect(await rider.part(bike.id, 'chain')).toMatchObject({ wearHours: 0, status: 'ok' });
  });

  test('a repeated create stores one record', async () => {
    await rider.must('POST', '/service-records', input);
    await rider.must('POST', '/service-records', input);
    expect(await rider.must('GET', '/service-records')).toMatchObject([{ id: input.id, source: 'user' }]);
  });

  test('back-dating a service restores the rides after it', async () => {
    await rider.must('POST', '/service-records', input);
    await rider.must('PATCH', `/service-records/${input.id}`, {
      date: '2024-06-01',
      servicedAt: '2024-06-01T18:00:00Z',
    });
    expect(await readChainHours()).toBe(1);
  });

  test('deleting the only service restores the starting hours', async () => {
    await rider.must('POST', '/service-records', input);
    await rider.must('DELETE', `/service-records/${input.id}`);
    expect(await readChainHours()).toBe(61);
  });

  test('a new date without a new instant is refused', async () => {
    await rider.must('POST', '/service-records', input);
    expect(getRefusal(await rider.patch(`/service-records/${input.id}`, { date: '2024-06-09' }))).toEqual([
      400,
      'servicedAt',
    ]);
  });

  test.each([
    [23, 201],
    [25, 400],
  ])('a service %d h ahead of the server’s clock answers %d', async (hours, status) => {
    const servicedAt = new Date(Date.now() + hours * 3_600_000).toISOString();
    expect((await rider.post('/service-records', buildServiceInput(bike.id, ['chain'], servicedAt))).status).toBe(
      status,
    );
  });

  test.each([
    ['partIds', { partIds: [] }],
    ['date', { date: '2024-02-30' }],
    ['date', { date: '2199-01-01' }],
    ['servicedAt', { date: '2024-01-01' }],
    ['note', { note: 'x'.repeat(2001) }],
    ['photoUrl', { photoUrl: 'https://example.com/photo.jpg' }],
    ['source', { source: 'shop' }],
  ])('an invalid %s is refused and resets nothing', async (field, fields) => {
    expect(getRefusal(await rider.post('/service-records', { ...input, ...fields }))).toEqual([400, field]);
    expect(await readChainHours()).toBe(61);
  });

  test('a part of other gear is refused', async () => {
    const { id } = await rider.addGear({ name: 'Gravel' });
    expect(getRefusal(await rider.post('/service-records', { ...input, partIds: [`${id}.chain`] }))).toEqual([
      400,
      'partIds',
    ]);
  });

  test.each(['PATCH', 'DELETE'])('%s of a shop’s record answers 403', async (method) => {
    await rider.must('POST', '/service-records', input);
    await server.context.pool.query(`update service_records set source = 'shop' where id = $1`, [input.id]);
    expect((await rider.call(method, `/service-records/${input.id}`, { note: 'Mine' })).status).toBe(403);
  });
});

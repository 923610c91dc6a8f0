import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { DAY_MS, MAX_SHOP_WORK_AGE_DAYS } from '@bikeskilog/core/api';
import { buildWorkInput } from '../../support/shop';
import { test } from './fixtures';

const NOW = '2025-06-15T12:00:00Z';

beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date(NOW) }));
afterAll(() => void vi.useRealTimers());

const getChainHours = async (owner, bike) => (await owner.part(bike.id, 'chain')).wearHours;
const serviceChain = (shop, bike, fields = {}) =>
  shop.publishWork(bike.id, { partIds: [`${bike.id}.chain`], ...fields });

test('a work order reaches the owner’s change feed under the shop’s name', async ({ owner, shop, bike }) => {
  const { id } = await shop.publishWork(bike.id);
  const { changes } = await owner.must('GET', '/changes');
  expect(changes.find((change) => change.id === id).record).toMatchObject({ source: 'shop', shopName: shop.name });
});

test('a work order resets only the parts that it lists', async ({ owner, shop, bike }) => {
  await owner.addActivity({ gearId: bike.id });
  await serviceChain(shop, bike);
  expect(await getChainHours(owner, bike)).toBe(0);
  expect((await owner.part(bike.id, 'cassette')).wearHours).toBe(1);
});

test('an inspection resets nothing', async ({ owner, shop, bike }) => {
  await owner.addActivity({ gearId: bike.id });
  await serviceChain(shop, bike, { kind: 'inspection' });
  expect(await getChainHours(owner, bike)).toBe(1);
});

test('today’s work follows a ride from a phone whose clock runs ahead', async ({ owner, shop, bike }) => {
  await owner.addActivity({ gearId: bike.id, startAt: '2025-06-15T13:00:00Z' });
  await serviceChain(shop, bike);
  expect(await getChainHours(owner, bike)).toBe(0);
});

test('work on a past day counts from the end of that day in the shop’s time zone', async ({ owner, shop, bike }) => {
  await owner.addActivity({ gearId: bike.id, startAt: '2025-06-13T22:00:00-07:00', movingSec: 1800 });
  await owner.addActivity({ gearId: bike.id, startAt: '2025-06-14T00:30:00-07:00', movingSec: 7200 });
  await serviceChain(shop, bike, { date: '2025-06-13', utcOffsetMin: -420 });
  expect(await getChainHours(owner, bike)).toBe(2);
});

test('a double submit publishes once', async ({ owner, shop, bike }) => {
  const id = randomUUID();
  await Promise.all([shop.publishWork(bike.id, { id }), shop.publishWork(bike.id, { id })]);
  expect(await owner.must('GET', '/service-records')).toHaveLength(1);
});

test('a part of other gear is rejected', async ({ shop, bike, unlinkedBike }) => {
  const work = buildWorkInput({ partIds: [`${unlinkedBike.id}.chain`] });
  expect((await shop.staff.post(`/shop/gear/${bike.id}/work`, work)).status).toBe(400);
});

const TOO_OLD_DATE = new Date(Date.parse(NOW) - (MAX_SHOP_WORK_AGE_DAYS + 1) * DAY_MS).toISOString().slice(0, 10);

test.for([
  ['work dated tomorrow', { date: '2025-06-16' }, 'date'],
  ['work older than MAX_SHOP_WORK_AGE_DAYS', { date: TOO_OLD_DATE }, 'date'],
  ['work with neither parts nor a note', { note: ' ' }, 'note'],
  ['an inspection without findings', { kind: 'inspection', note: '' }, 'note'],
])('%s is rejected', async ([, fields, expectedField], { shop, bike }) => {
  const reply = await shop.staff.post(`/shop/gear/${bike.id}/work`, buildWorkInput(fields));
  expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [expectedField]]);
});

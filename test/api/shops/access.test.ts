import { describe, expect } from 'vitest';
import { buildEstimateInput, buildWorkInput, createShop } from '../../support/shop';
import { trackOfLegs } from '../../support/tracks';
import { revokeAllLinks, test } from './fixtures';

/** The statuses of reading the gear, publishing work and publishing an estimate. */
async function getAccessStatuses(staff, gearId) {
  const replies = await Promise.all([
    staff.get(`/shop/gear/${gearId}`),
    staff.post(`/shop/gear/${gearId}/work`, buildWorkInput()),
    staff.post(`/shop/gear/${gearId}/estimates`, buildEstimateInput()),
  ]);
  return replies.map(({ status }) => status);
}

const listGearIds = async (shop, search = '') =>
  (await shop.staff.must('GET', `/shop/gear?search=${encodeURIComponent(search)}`)).gear.map(({ id }) => id);

test('a shop has access to linked gear', async ({ shop, bike }) => {
  expect(await getAccessStatuses(shop.staff, bike.id)).toEqual([200, 201, 201]);
});

test('a shop has no access to the owner’s other gear', async ({ shop, bike, unlinkedBike }) => {
  expect(await getAccessStatuses(shop.staff, unlinkedBike.id)).toEqual([404, 404, 404]);
  expect(await listGearIds(shop)).toEqual([bike.id]);
});

test('a shop has no access to revoked gear', async ({ owner, shop, bike }) => {
  await revokeAllLinks(owner);
  expect(await getAccessStatuses(shop.staff, bike.id)).toEqual([404, 404, 404]);
  expect(await listGearIds(shop)).toEqual([]);
});

test('a shop has no access to deleted gear', async ({ owner, shop, bike }) => {
  await owner.must('DELETE', `/gear/${bike.id}`);
  expect(await getAccessStatuses(shop.staff, bike.id)).toEqual([404, 404, 404]);
});

test('a shop has no access to the gear of a deleted account', async ({ owner, shop, bike }) => {
  await owner.must('DELETE', '/me');
  expect(await getAccessStatuses(shop.staff, bike.id)).toEqual([404, 404, 404]);
});

test('a shop has no access to gear that is linked to another shop', async ({ server, bike }) => {
  expect(await getAccessStatuses((await createShop(server)).staff, bike.id)).toEqual([404, 404, 404]);
});

test('a user who is not staff cannot use the portal', async ({ owner, bike }) => {
  expect(await getAccessStatuses(owner, bike.id)).toEqual([403, 403, 403]);
  expect((await owner.post('/shop/links', { code: 'AAAA-AAAA' })).status).toBe(403);
});

test('only the owner can revoke a link', async ({ owner, shop, bike }) => {
  const [link] = await owner.must('GET', '/shop-links');
  expect((await shop.staff.delete(`/shop-links/${link.id}`)).status).toBe(404);
  expect(await listGearIds(shop)).toEqual([bike.id]);
});

test('a shop cannot read an activity of linked gear', async ({ owner, shop, bike }) => {
  const ride = await owner.addActivity(
    { gearId: bike.id },
    trackOfLegs('2024-06-01T08:00:00Z', [{ sec: 600, speedMps: 5 }]),
  );
  for (const path of [`/activities/${ride.id}`, `/tracks/${ride.trackRef}`, `/gear/${bike.id}`]) {
    expect([path, (await owner.get(path)).status, (await shop.staff.get(path)).status]).toEqual([path, 200, 404]);
  }
  for (const path of ['/activities', '/changes', '/shop/gear', `/shop/gear/${bike.id}`]) {
    expect(JSON.stringify(await shop.staff.must('GET', path))).not.toMatch(new RegExp(`${ride.id}|2024-06-01`));
  }
});

test('a shop reads exactly the gear’s description, parts and services', async ({ owner, shop, bike }) => {
  await owner.must('PATCH', '/me', { displayName: 'Sam' });
  await owner.addActivity({ gearId: bike.id, movingSec: 7200 });
  const service = { gearId: bike.id, partIds: [`${bike.id}.chain`], date: '2024-05-01', note: 'Waxed' };
  const { id } = await owner.must('POST', '/service-records', { ...service, servicedAt: '2024-05-01T10:00:00Z' });

  const { parts, ...detail } = await shop.readGear(bike.id);
  expect(parts[0]).toEqual({
    id: `${bike.id}.brakePads`,
    kind: 'brakePads',
    name: null,
    intervalHours: 40,
    wearHours: 2,
    status: 'ok',
  });
  expect(detail).toEqual({
    id: bike.id,
    type: 'bike',
    name: 'Enduro',
    brand: '',
    model: '',
    year: null,
    suspension: 'full',
    ownerName: 'Sam',
    totalHours: 2,
    services: [{ id, kind: 'service', date: '2024-05-01', note: 'Waxed', shopName: null, partLabels: ['Chain'] }],
    estimates: [],
  });
});

test('a shop cannot read another shop’s estimates for the same gear', async ({ server, owner, shop, bike }) => {
  const otherShop = await createShop(server);
  await otherShop.linkGear(owner, bike.id);
  await otherShop.publishEstimate(bike.id);
  expect((await shop.readGear(bike.id)).estimates).toEqual([]);
  expect((await shop.staff.must('GET', '/shop/gear')).gear[0].latestEstimateState).toBeNull();
});

describe('the gear list', () => {
  test('matches each word of a search, ignoring case', async ({ owner, shop, bike, unlinkedBike }) => {
    await owner.must('PATCH', '/me', { displayName: 'Sam' });
    await shop.linkGear(owner, unlinkedBike.id);
    expect(await listGearIds(shop, 'ENDU sam')).toEqual([bike.id]);
  });

  test('treats SQL wildcards in a search as text', async ({ shop, bike }) => {
    expect(await listGearIds(shop, '%')).not.toContain(bike.id);
  });

  test('puts the gear with the latest answer first', async ({ owner, shop, bike, unlinkedBike }) => {
    const estimate = await shop.publishEstimate(bike.id);
    await shop.linkGear(owner, unlinkedBike.id);
    await owner.must('POST', `/estimates/${estimate.id}/approve`);
    expect(await listGearIds(shop)).toEqual([bike.id, unlinkedBike.id]);
  });
});

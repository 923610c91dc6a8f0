import { expect } from 'vitest';
import { linkCodeField } from '@bikeskilog/core/api';
import { now } from '@bikeskilog/server/db/columns';
import { MAX_LINK_CODES_PER_HOUR } from '@bikeskilog/server/shops/ownerRouter';
import { MAX_LINK_ATTEMPTS } from '@bikeskilog/server/shops/portalRouter';
import { addStaff } from '@bikeskilog/server/shops/registry';
import { shopLinkCodes } from '@bikeskilog/server/shops/tables';
import { createShop, requestLinkCode } from '../../support/shop';
import { test } from './fixtures';

const redeemCode = async (staff, code) => (await staff.post('/shop/links', { code })).status;
const redeemWrongCodes = (staff, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => redeemCode(staff, String(index).padStart(8, '0'))));

test('a redeemed code links the gear under the shop’s name', async ({ owner, shop, bike }) => {
  expect(await owner.must('GET', '/shop-links')).toEqual([
    { id: expect.any(String), gearId: bike.id, shopName: shop.name, createdAt: expect.any(String) },
  ]);
});

test('a typed code may differ in case, spacing and look-alike letters', () => {
  expect(linkCodeField.parse(' a0o1 - il9z ')).toBe('A001119Z');
});

test('of several shops that send one code at once, one gets the link', async ({ server, owner, unlinkedBike }) => {
  const shops = await Promise.all(Array.from({ length: 4 }, () => createShop(server)));
  const code = await requestLinkCode(owner, unlinkedBike.id);
  const statuses = await Promise.all(shops.map(({ staff }) => redeemCode(staff, code)));
  expect(statuses.sort()).toEqual([201, 404, 404, 404]);
});

test('an expired code is refused', async ({ server, owner, shop, unlinkedBike }) => {
  const code = await requestLinkCode(owner, unlinkedBike.id);
  await server.context.db.update(shopLinkCodes).set({ expiresAt: now(-1) });
  expect(await redeemCode(shop.staff, code)).toBe(404);
});

test('a new code invalidates the previous one', async ({ owner, shop, unlinkedBike }) => {
  const previousCode = await requestLinkCode(owner, unlinkedBike.id);
  await requestLinkCode(owner, unlinkedBike.id);
  expect(await redeemCode(shop.staff, previousCode)).toBe(404);
});

test('linking the same gear again adds no second link', async ({ owner, shop, bike }) => {
  await shop.linkGear(owner, bike.id);
  expect(await owner.must('GET', '/shop-links')).toHaveLength(1);
});

test('a code is neither stored nor logged', async ({ server, owner, unlinkedBike }) => {
  const code = await requestLinkCode(owner, unlinkedBike.id);
  const persisted = JSON.stringify([await server.context.db.select().from(shopLinkCodes), server.logs]);
  expect(persisted).not.toMatch(new RegExp(code.replace('-', '-?')));
});

test('concurrent wrong codes cannot exceed the attempt limit', async ({ shop }) => {
  const statuses = await redeemWrongCodes(shop.staff, MAX_LINK_ATTEMPTS + 10);
  expect(statuses.sort()).toEqual([...Array(MAX_LINK_ATTEMPTS).fill(404), ...Array(10).fill(429)]);
});

test('past the limit, even a colleague with the right code is refused', async ({
  server,
  owner,
  shop,
  unlinkedBike,
}) => {
  const colleague = await server.signUp();
  await addStaff(server.context.db, shop, [colleague.email]);
  await redeemWrongCodes(shop.staff, MAX_LINK_ATTEMPTS);
  expect(await redeemCode(colleague, await requestLinkCode(owner, unlinkedBike.id))).toBe(429);
});

test('an owner’s code requests are rate limited', async ({ owner, unlinkedBike }) => {
  await Promise.all(Array.from({ length: MAX_LINK_CODES_PER_HOUR }, () => requestLinkCode(owner, unlinkedBike.id)));
  expect((await owner.post(`/gear/${unlinkedBike.id}/link-code`)).status).toBe(429);
});

test('only the owner can request a code', async ({ shop, bike }) => {
  expect((await shop.staff.post(`/gear/${bike.id}/link-code`)).status).toBe(404);
});

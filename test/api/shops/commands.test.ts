import { expect } from 'vitest';
import { shopCommands } from '@bikeskilog/server/shops/commands';
import { test } from './fixtures';

const runCommand = (server, name, ...args) =>
  shopCommands.find((command) => command.name === name).run(server.context.db, args);

test('admit-shop admits staff who have never signed in', async ({ server }) => {
  await runCommand(server, 'admit-shop', 'Alpine Cycles', 'chf', 'Mechanic@Example.com');
  const staff = await server.signUp('mechanic@example.com');
  expect(await staff.must('GET', '/shop')).toEqual({ name: 'Alpine Cycles', currency: 'CHF' });
});

test.for([
  [['admit-shop', 'Valley', 'EURO', 'a@example.com'], 'Invalid CURRENCY "EURO"'],
  [['admit-shop', 'Valley', 'EUR', 'nobody'], 'Invalid EMAIL "nobody"'],
  [['admit-shop', 'Valley', 'EUR'], 'EMAIL is missing'],
  [['add-staff', 'Valley', 'a@example.com'], 'No shop is named "Valley"'],
  [['remove-shop', 'Alpine', 'Cycles'], 'Put quotes around a name with spaces'],
])('%j fails with: %s', async ([commandLine, expectedMessage], { server }) => {
  await expect(runCommand(server, ...commandLine)).rejects.toThrow(expectedMessage);
});

test('admit-shop refuses a name that is taken', async ({ server, shop }) => {
  await expect(runCommand(server, 'admit-shop', shop.name, 'EUR', 'b@example.com')).rejects.toThrow('already exists');
});

test('admit-shop stores nothing if an address belongs to another shop', async ({ server, shop }) => {
  await expect(runCommand(server, 'admit-shop', 'Rival', 'EUR', shop.staff.email)).rejects.toThrow(shop.name);
  expect(await runCommand(server, 'list-shops')).not.toContain('Rival');
});

test('add-staff grants access', async ({ server, shop }) => {
  const colleague = await server.signUp();
  await runCommand(server, 'add-staff', shop.name, colleague.email);
  expect((await colleague.must('GET', '/shop')).name).toBe(shop.name);
});

test('remove-staff ends the access of an open session', async ({ server, shop }) => {
  await runCommand(server, 'remove-staff', shop.name, shop.staff.email);
  expect((await shop.staff.get('/shop/gear')).status).toBe(403);
});

test('list-shops shows currency, link count and staff', async ({ server, shop, bike: _bike }) => {
  expect(await runCommand(server, 'list-shops')).toContain(
    `"${shop.name}" (EUR), 1 linked item, staff: ${shop.staff.email}`,
  );
});

test('remove-shop deletes links and pending estimates from the owner’s phone', async ({
  server,
  owner,
  shop,
  bike,
}) => {
  await shop.publishEstimate(bike.id);
  const { cursor } = await owner.must('GET', '/changes');
  await runCommand(server, 'remove-shop', shop.name);
  expect((await owner.must('GET', `/changes?since=${cursor}`)).changes).toMatchObject([
    { collection: 'estimates', record: null },
    { collection: 'shopLinks', record: null },
  ]);
});

test('remove-shop keeps past work and answered estimates', async ({ server, owner, shop, bike }) => {
  await shop.publishWork(bike.id);
  await owner.must('POST', `/estimates/${(await shop.publishEstimate(bike.id)).id}/approve`);
  await runCommand(server, 'remove-shop', shop.name);
  expect(await owner.must('GET', '/service-records')).toMatchObject([{ shopName: shop.name }]);
  expect(await owner.must('GET', '/estimates')).toMatchObject([{ shopName: shop.name, state: 'approved' }]);
});

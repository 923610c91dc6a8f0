import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/support/server';
import { seedShopAndRoutes } from './shopAndRoutes';

test('the demo shop is seeded again after the demo account was deleted', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  async function seedRider() {
    const rider = await server.signUp();
    await seedShopAndRoutes(server, { rider, bike: await rider.addGear(), lines: [] });
    return rider;
  }

  await (await seedRider()).must('DELETE', '/me');
  expect(await (await seedRider()).must('GET', '/shop-links')).toHaveLength(1);
});

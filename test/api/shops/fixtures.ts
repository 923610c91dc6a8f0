import { test as base } from 'vitest';
import type { GearReply, ShopLink } from '@bikeskilog/core/api';
import type { Rider } from '../../support/rider';
import { startTestServer, type TestServer } from '../../support/server';
import { createShop, type TestShop } from '../../support/shop';

interface Fixtures {
  server: TestServer;
  owner: Rider;
  shop: TestShop;
  /** The owner's bike, linked to `shop`. */
  bike: GearReply;
  /** Another of the owner's bikes. */
  unlinkedBike: GearReply;
}

export const test = base.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  owner: async ({ server }, provide) => provide(await server.signUp()),
  shop: async ({ server }, provide) => provide(await createShop(server)),
  async bike({ owner, shop }, provide) {
    const bike = await owner.addGear();
    await shop.linkGear(owner, bike.id);
    await provide(bike);
  },
  unlinkedBike: async ({ owner }, provide) => provide(await owner.addGear({ name: 'Gravel' })),
});

export async function revokeAllLinks(owner: Rider): Promise<void> {
  for (const { id } of await owner.must<ShopLink[]>('GET', '/shop-links'))
    await owner.must('DELETE', `/shop-links/${id}`);
}

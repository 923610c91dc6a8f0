import { eq } from 'drizzle-orm';
import { DAY_MS, type GearReply } from '@bikeskilog/core/api';
import { encodeRoutePoints, type RoutePoint } from '@bikeskilog/core/route';
import { standardPartId } from '@bikeskilog/core/wear';
import { removeShop } from '@bikeskilog/server/shops/registry';
import { estimates, shops } from '@bikeskilog/server/shops/tables';
import type { Rider } from '../../test/support/rider';
import { createShop } from '../../test/support/shop';
import type { StandInServer } from '../../test/support/standInServer';
import { DEMO_SHOP_STAFF } from '../logins';

export interface DemoFixture {
  rider: Rider;
  /** The demo rider's full-suspension bike. */
  bike: GearReply;
  /** Named lines on the demo mountain. */
  lines: { name: string; points: RoutePoint[] }[];
}

const SHOP_NAME = 'Ridgeline Cycles';

const getPastInstant = (daysAgo: number) => new Date(Date.now() - daysAgo * DAY_MS).toISOString();
const getPastDate = (daysAgo: number) => getPastInstant(daysAgo).slice(0, 10);

/** Adds the routes, and a linked shop with a work order, an inspection, an approved estimate and a pending one. */
export async function seedShopAndRoutes(server: StandInServer, { rider, bike, lines }: DemoFixture): Promise<void> {
  for (const { name, points } of lines) await rider.must('POST', '/routes', { name, ...encodeRoutePoints(points) });

  // The shop outlives a deleted demo account.
  const [previousShop] = await server.context.db.select().from(shops).where(eq(shops.name, SHOP_NAME));
  if (previousShop) await removeShop(server.context.db, previousShop);
  const shop = await createShop(server, { name: SHOP_NAME, currency: 'EUR', staffEmail: DEMO_SHOP_STAFF });
  await shop.linkGear(rider, bike.id);

  const tireEstimate = await shop.publishEstimate(bike.id, [
    { desc: 'Front and rear tires, 29 × 2.4', price: 12_800 },
    { desc: 'Tubeless fitting and sealant', price: 2400 },
  ]);
  await rider.must('POST', `/estimates/${tireEstimate.id}/approve`);
  await server.context.db
    .update(estimates)
    .set({ createdAt: getPastInstant(31), respondedAt: getPastInstant(30) })
    .where(eq(estimates.id, tireEstimate.id));
  await shop.publishWork(bike.id, {
    date: getPastDate(28),
    partIds: [standardPartId(bike.id, 'tires')],
    note: 'New tires front and rear, set up tubeless.',
  });
  await shop.publishWork(bike.id, {
    kind: 'inspection',
    date: getPastDate(1),
    partIds: [standardPartId(bike.id, 'brakePads'), standardPartId(bike.id, 'chain')],
    note: 'Rear pads are down to 1 mm. The chain measures 0.45%.',
  });
  await shop.publishEstimate(bike.id, [
    { desc: 'Brake pads, sintered, two pairs', price: 4800 },
    { desc: '12-speed chain', price: 4250 },
    { desc: 'Labor', price: 3500 },
  ]);
}

import { eq } from 'drizzle-orm';
import { DAY_MS, type GearReply } from '@bikeskilog/core/api';
import { encodeTrailGeometry } from '@bikeskilog/core/trails';
import { users } from '@bikeskilog/server/account/tables';
import { loadSharedTrails } from '@bikeskilog/server/trails/sharedTrails';
import { getDemoLinePoints, type LineName } from '../../test/standIns/demoMountain';
import type { Rider } from '../../test/support/rider';
import type { StandInServer } from '../../test/support/standInServer';
import { DEMO_RIDER } from '../logins';
import { seedGear } from './gear';
import { seedSeason } from './season';
import { seedServiceRecords } from './serviceRecords';
import { seedShopAndRoutes } from './shopAndRoutes';

const TRAIL_NAMES: LineName[] = ['Morning Grind', 'Larch Line', 'Rock Garden', 'Sidewinder', 'Creek Run'];

const ROUTES: Record<string, LineName[]> = {
  'Grand Tour': ['Larch Forest Road', 'High Traverse', 'Saddle Link', 'Sidewinder'],
  'After-work lap': ['Morning Grind', 'Larch Line'],
  'Creek loop': ['Larch Forest Road', 'Creek Run'],
};

const SUSPENSION_SETUPS = [
  {
    daysAgo: 120,
    label: 'Factory baseline',
    forkPsi: 82,
    shockPsi: 185,
    sagPct: 28,
    reboundClicks: 8,
    compressionClicks: 6,
  },
  { daysAgo: 45, label: 'Bike park', forkPsi: 88, shockPsi: 198, sagPct: 26, reboundClicks: 6, compressionClicks: 4 },
  { daysAgo: 12, label: 'Wet roots', forkPsi: 78, shockPsi: 180, sagPct: 30, reboundClicks: 9, compressionClicks: 9 },
];

async function seedSuspensionSetups(rider: Rider, bike: GearReply, nowMs: number): Promise<void> {
  for (const { daysAgo, ...setup } of SUSPENSION_SETUPS) {
    const createdAt = new Date(nowMs - daysAgo * DAY_MS).toISOString();
    await rider.must('POST', '/suspension', { ...setup, gearId: bike.id, createdAt });
  }
}

/** Creates the demo account with a season that ends yesterday. An existing demo account is left as it is. */
export async function seedDemo(server: StandInServer): Promise<void> {
  const { db } = server.context;
  if ((await db.$count(users, eq(users.email, DEMO_RIDER))) > 0) return;

  const trails = TRAIL_NAMES.map((name) => ({
    name,
    featureId: null,
    ...encodeTrailGeometry(getDemoLinePoints(name)),
  }));
  await loadSharedTrails(db, trails);

  const nowMs = Date.now();
  const rider = await server.signUp();
  await rider.must('PATCH', '/me', { displayName: 'Demo Rider' });
  const gear = await seedGear(rider);
  const activities = await seedSeason(rider, gear, nowMs);
  await seedServiceRecords(rider, gear, activities);
  await seedSuspensionSetups(rider, gear.enduro, nowMs);
  const lines = Object.entries(ROUTES).map(([name, lineNames]) => ({
    name,
    points: lineNames.flatMap(getDemoLinePoints),
  }));
  await seedShopAndRoutes(server, { rider, bike: gear.enduro, lines });
  // The account gets its address last, so that an interrupted run is repeated and not taken for a complete one.
  await db.update(users).set({ email: DEMO_RIDER }).where(eq(users.id, rider.id));
}

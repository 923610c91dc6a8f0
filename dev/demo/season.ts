import { addMinutes, startOfDay, subDays } from 'date-fns';
import type { Activity } from '@bikeskilog/core/api';
import { deviceUtcOffsetMin } from '@bikeskilog/core/format';
import { createDemoTrack, type DemoTrackKind } from '../../test/standIns/demoMountain';
import { seededRandom, type Random } from '../../test/support/random';
import type { Rider } from '../../test/support/rider';
import type { DemoGear } from './gear';

const SEASON_DAYS = 150;
/** A track seed whose rider is faster than on any other day of the season, and so sets personal bests. */
const FASTEST_SEED = 296;

interface PlannedActivity {
  daysAgo: number;
  kind: DemoTrackKind;
  /** Without gear and conditions, the activity is an import that waits to be confirmed. */
  gearKey?: keyof DemoGear;
  conditions?: Activity['conditions'];
  seed?: number;
}

const FEATURED_DAYS: PlannedActivity[] = [
  { daysAgo: 1, kind: 'bikePark', gearKey: 'enduro', conditions: 'hero', seed: FASTEST_SEED },
  { daysAgo: 3, kind: 'snow' },
  { daysAgo: 6, kind: 'shuttle', gearKey: 'enduro', conditions: 'dry' },
  { daysAgo: 10, kind: 'snow', gearKey: 'skis', conditions: 'powder' },
  { daysAgo: 17, kind: 'snow', gearKey: 'skis', conditions: 'ice' },
  { daysAgo: 24, kind: 'snow', gearKey: 'skis', conditions: 'packed' },
  { daysAgo: 25, kind: 'snow', gearKey: 'skis', conditions: 'powder' },
  { daysAgo: 31, kind: 'snow', gearKey: 'skis', conditions: 'packed' },
  { daysAgo: 38, kind: 'snow', gearKey: 'skis', conditions: 'packed' },
  { daysAgo: 44, kind: 'bikePark', gearKey: 'enduro', conditions: 'dry' },
];

const TRAIL_CONDITIONS = ['dry', 'dry', 'dry', 'hero', 'hero', 'wet', 'wet', 'mud'] as const;

/** A trail ride every two or three days between the featured days, oldest first. */
function planSeason(random: Random): PlannedActivity[] {
  const plan = [...FEATURED_DAYS];
  for (let daysAgo = 2; daysAgo <= SEASON_DAYS; daysAgo += random.int(2, 3)) {
    if (FEATURED_DAYS.some((featured) => featured.daysAgo === daysAgo)) continue;
    const gearKey = random.chance(0.2) ? 'hardtail' : 'enduro';
    plan.push({ daysAgo, kind: 'trail', gearKey, conditions: random.pick(TRAIL_CONDITIONS) });
  }
  return plan.sort((a, b) => b.daysAgo - a.daysAgo);
}

/** Returns the activities, oldest first. Their tracks are the same whatever `nowMs` is. */
export async function seedSeason(rider: Rider, gear: DemoGear, nowMs: number): Promise<Activity[]> {
  const random = seededRandom(1);
  const activities = [];
  for (const { daysAgo, kind, gearKey, conditions, seed = daysAgo } of planSeason(random)) {
    const startMs = addMinutes(startOfDay(subDays(nowMs, daysAgo)), random.int(9 * 60, 13 * 60)).getTime();
    const origin = gearKey
      ? { gearId: gear[gearKey].id, conditions }
      : ({ source: 'health', externalId: `demo-${daysAgo}`, deviceName: 'Apple Watch' } as const);
    const fields = {
      ...origin,
      sport: kind === 'snow' ? 'ski' : 'ride',
      utcOffsetMin: deviceUtcOffsetMin(startMs),
    } as const;
    activities.push(await rider.addActivity(fields, createDemoTrack(kind, startMs, seed)));
  }
  return activities;
}

import { DAY_MS, type Activity, type Part, type StandardPartKind } from '@bikeskilog/core/api';
import { deviceDay } from '@bikeskilog/core/format';
import { sumTicks, toHours } from '@bikeskilog/core/wear';
import type { Rider } from '../../test/support/rider';
import type { DemoGear } from './gear';

interface PlannedService {
  gearKey: keyof DemoGear;
  kinds: StandardPartKind[];
  /** The service is dated so that its parts have at least this wear today, as far as the season reaches. */
  wearHours: number;
  note: string;
}

const SERVICES: PlannedService[] = [
  { gearKey: 'enduro', kinds: ['chain', 'cassette'], wearHours: 50.5, note: 'New chain and cassette.' },
  { gearKey: 'enduro', kinds: ['brakePads'], wearHours: 42.5, note: 'Sintered pads front and rear, bedded in.' },
  { gearKey: 'enduro', kinds: ['forkLowerService', 'shockAirCan'], wearHours: 31, note: 'Fresh oil and seals.' },
  { gearKey: 'hardtail', kinds: ['chain', 'cassette', 'tires'], wearHours: 20, note: 'Pre-season rebuild.' },
  { gearKey: 'hardtail', kinds: ['brakePads', 'forkLowerService'], wearHours: 7, note: 'New pads and foam rings.' },
  { gearKey: 'skis', kinds: ['edges'], wearHours: 20, note: 'Start-of-season tune: 1° base, 2° side.' },
  { gearKey: 'skis', kinds: ['wax'], wearHours: 9.6, note: 'All-temperature hot wax.' },
];

/** The latest of `activities`, which are oldest first, from which the wear on `part` adds up to `wearHours`. */
function findFirstCounted(part: Part, activities: Activity[], wearHours: number): Activity {
  return (
    activities.findLast((_, index) => toHours(sumTicks(part, activities.slice(index))) >= wearHours) ?? activities[0]
  );
}

export async function seedServiceRecords(rider: Rider, gear: DemoGear, activities: Activity[]): Promise<void> {
  for (const { gearKey, kinds, wearHours, note } of SERVICES) {
    const gearId = gear[gearKey].id;
    const parts = gear[gearKey].parts.filter((part) => kinds.some((kind) => kind === part.kind));
    const gearActivities = activities.filter((activity) => activity.gearId === gearId && activity.confirmed);
    const servicedMs = Date.parse(findFirstCounted(parts[0], gearActivities, wearHours).startAt) - 0.7 * DAY_MS;
    await rider.must('POST', '/service-records', {
      gearId,
      partIds: parts.map((part) => part.id),
      date: deviceDay(servicedMs),
      servicedAt: new Date(servicedMs).toISOString(),
      note,
    });
  }
}

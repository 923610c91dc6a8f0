import type { GearReply } from '@bikeskilog/core/api';
import { computeGearWear, groupByGearId } from '@bikeskilog/core/wear';
import { oneOf, type Account } from '../account/account';
import type { Row } from '../account/collections';
import { activities } from '../activities/tables';
import { serviceRecords } from '../serviceRecords/tables';
import { parts } from './tables';

/** Adds each item's hours, parts and wear, by the same calculation that the phone uses. */
export async function describeGear(account: Account, items: Row<'gear'>[]): Promise<GearReply[]> {
  const ids = items.map((item) => item.id);
  const { id, gearId, sport, startAt, movingSec, pedaledSec, conditions, confirmed, duplicateOf } = activities;
  const activityRows = await account.db
    .select({ id, gearId, sport, startAt, movingSec, pedaledSec, conditions, confirmed, duplicateOf })
    .from(activities)
    .where(account.owns(activities, oneOf(gearId, ids)));
  const activitiesByGear = groupByGearId(activityRows);
  const partsByGear = groupByGearId(await account.list(parts, oneOf(parts.gearId, ids)));
  const servicesByGear = groupByGearId(await account.list(serviceRecords, oneOf(serviceRecords.gearId, ids)));

  return items.map((item) => {
    const wear = computeGearWear(
      item,
      partsByGear.get(item.id) ?? [],
      activitiesByGear.get(item.id) ?? [],
      servicesByGear.get(item.id) ?? [],
    );
    return {
      ...item,
      totalHours: wear.totalHours,
      parts: wear.parts.map(({ part, wearHours, status, lastServiceAt }) => ({
        ...part,
        wearHours,
        status,
        lastServiceAt,
      })),
    };
  });
}

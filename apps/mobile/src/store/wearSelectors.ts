import { createSelector } from '@reduxjs/toolkit';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity, Gear, Part, ServiceRecord } from '@bikeskilog/core/api';
import {
  computeGearWear,
  groupByGearId,
  listPartsNeedingService,
  type GearRecords,
  type GearWear,
} from '@bikeskilog/core/wear';
import { sameItems, selectAll } from './selectors';

/** One item's wear, with the unordered records that it was derived from. */
export interface GearWearWithRecords extends GearWear {
  records: GearRecords;
}

/** Memoizes per item, so that an edit recomputes and rerenders only the gear that it affects. */
const wearCache = new WeakMap<Gear, GearWearWithRecords>();

function getMemoizedWear(gear: Gear, records: GearRecords): GearWearWithRecords {
  const { parts, activities, services } = records;
  const cached = wearCache.get(gear);
  const isCurrent =
    cached &&
    sameItems(cached.records.parts, parts) &&
    sameItems(cached.records.activities, activities) &&
    sameItems(cached.records.services, services);
  if (isCurrent) return cached;

  const wear = { ...computeGearWear(gear, parts, activities, services), records };
  wearCache.set(gear, wear);
  return wear;
}

/** Each item's wear, by its id. */
export const selectWear = createSelector(
  [
    selectAll.gear,
    createSelector([selectAll.parts], groupByGearId<Part>),
    createSelector([selectAll.activities], groupByGearId<Activity>),
    createSelector([selectAll.serviceRecords], groupByGearId<ServiceRecord>),
  ],
  (allGear, parts, activities, services): ReadonlyMap<string, GearWearWithRecords> =>
    new Map(
      allGear.map((gear) => [
        gear.id,
        getMemoizedWear(gear, {
          parts: parts.get(gear.id) ?? [],
          activities: activities.get(gear.id) ?? [],
          services: services.get(gear.id) ?? [],
        }),
      ]),
    ),
);

export const selectPartsNeedingService = createSelector([selectWear], (wear) => listPartsNeedingService(wear.values()));

/** The activities that add no wear until the user answers for them. Each is in one list only, in no particular order. */
export const selectUnresolvedActivities = createSelector([selectAll.activities], (activities) => {
  const unresolved = { inReview: [] as Activity[], unconfirmed: [] as Activity[], withoutGear: [] as Activity[] };
  for (const activity of activities) {
    if (activity.duplicateOf) continue;
    if (activity.inReview) unresolved.inReview.push(activity);
    else if (!activity.confirmed) unresolved.unconfirmed.push(activity);
    else if (needsGear(activity)) unresolved.withoutGear.push(activity);
  }
  return unresolved;
});

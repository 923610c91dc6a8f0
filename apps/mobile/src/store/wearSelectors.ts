import { createSelector } from '@reduxjs/toolkit';
import { gearWear, type GearWear } from '@bikeskilog/core/wear';
import { selectAll } from './selectors';

/** Each item's wear, by its id. */
export const selectWear = createSelector(
  [selectAll.gear, selectAll.parts, selectAll.activities, selectAll.serviceRecords],
  (gear, parts, activities, services): ReadonlyMap<string, GearWear> =>
    new Map(
      gear.map((item) => {
        const own = (record: { gearId: string | null }) => record.gearId === item.id;
        return [item.id, gearWear(item, parts.filter(own), activities.filter(own), services.filter(own))];
      }),
    ),
);

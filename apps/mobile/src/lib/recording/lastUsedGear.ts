import { createSelector } from '@reduxjs/toolkit';
import type { Gear } from '@bikeskilog/core/api';
import { selectActiveGear, selectActivitiesNewestFirst } from '../../store/selectors';

/** The active gear with the most recent activity or, if none has one, the first by name. */
export const selectLastUsedGear = createSelector(
  [selectActiveGear, selectActivitiesNewestFirst],
  (activeGear, activities): Gear | undefined => {
    const findGear = (gearId: string | null | undefined) => activeGear.find(({ id }) => id === gearId);
    return findGear(activities.find(({ gearId }) => findGear(gearId))?.gearId) ?? activeGear.at(0);
  },
);

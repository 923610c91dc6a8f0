import { createSelector } from '@reduxjs/toolkit';
import { buildStatsIndex } from '@bikeskilog/core/stats';
import { selectAll } from './selectors';

export const selectStatsIndex = createSelector([selectAll.activities], buildStatsIndex);

export const selectUnconfirmedSnowDays = createSelector([selectAll.activities], (activities) =>
  activities.filter(({ confirmed, duplicateOf }) => !confirmed && duplicateOf === null),
);

import { createSelector } from '@reduxjs/toolkit';
import { compareNewestFirst } from '@bikeskilog/core/wear';
import { selectAll } from '../../store/selectors';

/** The activities that count only once the user keeps them, newest first. */
export const selectPossibleDuplicates = createSelector([selectAll.activities], (activities) =>
  activities.filter(({ duplicateOf }) => duplicateOf !== null).sort(compareNewestFirst),
);

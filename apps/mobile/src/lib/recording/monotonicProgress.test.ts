import { expect, test } from 'vitest';
import { makeProgressMonotonic } from './monotonicProgress';

const previous = {
  header: { status: 'recording' },
  track: { points: [] },
  durationSec: 312,
  totals: { movingSec: 312, distanceM: 1500, climbM: 40, descentM: 10 },
};
const revised = {
  ...previous,
  durationSec: 300,
  totals: { movingSec: 300, distanceM: 1502, climbM: 33, descentM: 10 },
};

test('no total decreases while recording', () => {
  expect(makeProgressMonotonic(previous, revised)).toMatchObject({
    durationSec: 312,
    totals: { movingSec: 312, distanceM: 1502, climbM: 40 },
  });
});

test('a stopped recording shows its exact totals', () => {
  expect(makeProgressMonotonic(previous, { ...revised, header: { status: 'stopped' } }).totals).toEqual(revised.totals);
});

test('a track that was derived anew shows its exact totals', () => {
  expect(makeProgressMonotonic(previous, { ...revised, track: { points: [] } }).totals).toEqual(revised.totals);
});

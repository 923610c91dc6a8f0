import { expect, test } from 'vitest';
import { computeGearWear, listPartsNeedingService, standardParts } from '@bikeskilog/core/wear';
import { formatRemainingHours, formatVerdict } from '@bikeskilog/mobile/src/components/gear/wearText';
import { formatPartList } from '@bikeskilog/mobile/src/lib/wear/partList';
import { buildGear } from '../support/wearRecords';

function computeWear(startingHours, fields = {}) {
  const gear = buildGear({ startingHours, suspension: 'rigid', ...fields });
  return computeGearWear(gear, standardParts(gear), [], []);
}

test.each([
  [0, 0, 'Good to go', 'No service is due or close.'],
  [32, 0, 'Good to go, 1 part soon', 'Brake pads on Enduro: 8 h left.'],
  [32, 2, 'Nothing due so far, 1 part soon', '2 activities are not counted yet.'],
  [48, 2, '1 part is due, 1 soon', 'Replace the pads on Enduro before your next ride.'],
  [60, 0, '2 parts are due', 'Replace the pads on Enduro before your next ride.'],
])('at %d h with %d uncounted activities the verdict is "%s"', (hours, uncountedCount, title, detail) => {
  expect(formatVerdict(listPartsNeedingService([computeWear(hours)]), uncountedCount)).toEqual({ title, detail });
});

test.each([
  [31.4, '8.6 h left'],
  [39.999, '0.01 h left'],
  [40, 'Due now'],
  [43.2, '3.2 h over'],
])('brake pads at %d h read "%s"', (hours, expected) => {
  expect(formatRemainingHours(computeWear(hours).parts[0])).toBe(expected);
});

test('a part list names six parts and counts the rest', () => {
  const parts = listPartsNeedingService([computeWear(300), computeWear(200, { name: 'Gravel' })]);
  expect(formatPartList(parts)).toBe(
    'Brake pads, Chain, Tires on Enduro; Brake pads, Chain, Tires on Gravel; 2 more parts',
  );
});

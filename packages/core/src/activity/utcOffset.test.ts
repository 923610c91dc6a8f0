import { expect, test } from 'vitest';
import { estimateUtcOffsetMin } from './utcOffset';

test.each([
  ['a summer ride at home in Galicia', 120, -8.5, 120],
  ['a European user in Whistler', 120, -122.9, -480],
  ['Samoa, across the date line', 780, -172, 780],
  ['no user offset', null, 7.3, 0],
  ['no track', 330, undefined, 330],
  ['neither', null, undefined, 0],
])('%s', (_name, userOffsetMin, longitude, expectedOffsetMin) => {
  expect(estimateUtcOffsetMin(userOffsetMin, longitude)).toBe(expectedOffsetMin);
});

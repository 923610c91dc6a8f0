import { expect, test } from 'vitest';
import { suggestSnowConditions } from './snowConditions';

test.each([
  ['ski', 'Icy groomers', 'ice'],
  ['snowboard', 'POW day', 'powder'],
  ['ski', 'Nice morning', null],
  ['ski', 'Powder over ice', null],
  ['ride', 'Ice Lake loop', null],
])('a %s activity titled "%s" suggests %s', (sport, title, expected) => {
  expect(suggestSnowConditions({ sport, title })).toBe(expected);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_ITEM_PRICE } from '../api';
import { formatMoney, parseMoney } from './money';

test.each([
  ['72,5', 'EUR', 7250],
  [' 19.99 ', 'USD', 1999],
  ['0', 'USD', 0],
  ['4800', 'JPY', 4800],
  ['1.250', 'KWD', 1250],
])('parseMoney reads "%s" in %s as %i minor units', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});

test.each([
  ['', 'EUR'],
  ['twelve', 'EUR'],
  ['1e3', 'EUR'],
  ['1.250', 'EUR'],
  ['1,250', 'USD'],
  ['4.000', 'JPY'],
])('parseMoney rejects "%s" in %s', (text, currency) => {
  expect(parseMoney(text, currency)).toBeNull();
});

test.each([
  [124_950, 'EUR', '€1,249.50'],
  [5, 'USD', '$0.05'],
  [4800, 'JPY', '¥4,800'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('formatMoney shows %i minor units of %s as %s', (minorUnits, currency, expected) => {
  expect(formatMoney(minorUnits, currency)).toBe(expected);
});

test('the digits of a formatted price parse to the same amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_ITEM_PRICE }),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'HUF'),
      (price, currency) => {
        expect(parseMoney(formatMoney(price, currency).replace(/[^\d.]/g, ''), currency)).toBe(price);
      },
    ),
  );
});

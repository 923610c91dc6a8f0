import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createFormatter,
  formatClock,
  formatHours,
  formatHoursMinutes,
  formatNumber,
  formatStopwatch,
  localDay,
  parseDecimal,
} from '.';

test.each([
  ['metric', '16.1 km', '1,524 m', '36 km/h'],
  ['imperial', '10.0 mi', '5,000 ft', '22 mph'],
])('%s units', (units, distance, height, speed) => {
  const format = createFormatter(units);
  expect([format.distance(16_093.44).text, format.height(1524).text, format.speed(10).text]).toEqual([
    distance,
    height,
    speed,
  ]);
});

test.each([
  [0, '0 h'],
  [1.6, '1.6 h'],
  [70 / 60, '1.17 h'],
  [1.005, '1.01 h'],
  [100, '100 h'],
  [1200, '1,200 h'],
])('formatHours(%f) is %s', (hours, expected) => {
  expect(formatHours(hours).text).toBe(expected);
});

test.each([
  [formatClock, 3849, '1:04:09'],
  [formatHoursMinutes, 3590, '1:00'],
  [formatStopwatch, 485, '8:05'],
  [formatStopwatch, 5, '0:05'],
  [formatStopwatch, 3605, '1:00:05'],
  [formatNumber, -0.2, '0'],
  [formatNumber, -1234, '−1,234'],
])('%o formats %f as %s', (formatValue, value, expected) => {
  expect(formatValue(value)).toBe(expected);
});

test('localDay applies the activity’s own UTC offset', () => {
  expect(localDay({ startAt: '2026-01-01T05:30:00.000Z', utcOffsetMin: -480 })).toBe('2025-12-31');
});

describe('parseDecimal', () => {
  test('a comma and a point give the same value', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999 }), fc.constantFrom('.', ','), (hundredths, separator) => {
        expect(parseDecimal((hundredths / 100).toFixed(2).replace('.', separator))).toBe(hundredths / 100);
      }),
    );
  });

  test('blank input is null', () => {
    expect(parseDecimal('  ')).toBeNull();
  });

  test.each(['1,200', '12 psi', '1e3', '0x10', '1.2.3'])('%s is NaN', (text) => {
    expect(parseDecimal(text)).toBeNaN();
  });
});

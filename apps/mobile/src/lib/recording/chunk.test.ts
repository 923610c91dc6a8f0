import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeChunk, encodeChunk, quantizeFix } from './chunk';
import { FIXES_PER_CHUNK } from './journal';

const numberBetween = (min, max) => fc.double({ min, max, noNaN: true });
const arbitraryFix = fc.record({
  t: fc.integer({ min: 1_600_000_000, max: 2_100_000_000 }),
  lat: numberBetween(-90, 90),
  lon: numberBetween(-180, 180),
  gpsAltitudeM: fc.option(numberBetween(-500, 9000)),
  pressureAltitudeM: fc.option(numberBetween(-500, 9000)),
  speedMps: fc.option(numberBetween(0, 60)),
});

test('quantized fixes are read back exactly', () => {
  fc.assert(
    fc.property(fc.array(arbitraryFix), (fixes) => {
      const chunk = { writtenAtSec: 1_750_000_000, fixes: fixes.map(quantizeFix) };
      expect(decodeChunk(encodeChunk(chunk))).toEqual(chunk);
    }),
  );
});

test.each([
  ['truncated JSON', '{"version":1,"writtenAtSec":1,"deltas":[1,'],
  ['an incomplete fix', '{"version":1,"writtenAtSec":1,"deltas":[1,2]}'],
  ['another version', '{"version":2,"writtenAtSec":1,"deltas":[]}'],
])('a chunk with %s is unreadable', (_, text) => {
  expect(decodeChunk(text)).toBeUndefined();
});

test('the shortest full chunk is too long for AsyncStorage to inline in its iOS manifest', () => {
  const fix = { t: 0, lat: 0, lon: 0, gpsAltitudeM: 0, pressureAltitudeM: 0, speedMps: 0 };
  expect(encodeChunk({ writtenAtSec: 0, fixes: Array(FIXES_PER_CHUNK).fill(fix) }).length).toBeGreaterThan(1024);
});

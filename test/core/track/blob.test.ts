import { decodeTrack, encodeTrack, TrackBlobError } from '@bikeskilog/core/track';
import fc from 'fast-check';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { createCorruptionArbitrary, trackArbitrary } from '../../support/trackArbitraries';
import { addNoise } from '../../support/trackNoise';
import { createTrack } from './support';

const VERSION_1_TRACK = {
  points: [
    { t: 1_780_300_800, lat: 46.2, lon: -7.3, ele: 1000.5, speed: 4.2 },
    { t: 1_780_300_801, lat: 46.200045, lon: -7.30001, ele: null, cadence: 0 },
    { t: 1_780_300_900, lat: 46.200091, lon: -7.300025, ele: 998.1, speed: 0, cadence: 85 },
  ],
  pauses: [2],
  altitudeSource: 'barometer',
  deviceTotals: { distanceM: 12, climbM: 0 },
};
const VERSION_1_BLOB = Buffer.from('AWNm5GVkZGJs/PByIS/zcUbGxsvtOtHMjAf6frOJcDGunsPIYMAYyhDCyMC4mhEA', 'base64');

const getPayload = (blob) => inflateRawSync(blob.subarray(1));
const createBlob = (payload) => Buffer.concat([Buffer.of(1), deflateRawSync(payload)]);

describe('version 1', () => {
  test('a stored blob decodes to its track', () => {
    expect(decodeTrack(VERSION_1_BLOB)).toStrictEqual(VERSION_1_TRACK);
  });

  test('a track encodes to the stored payload', () => {
    expect(getPayload(encodeTrack(VERSION_1_TRACK))).toEqual(getPayload(VERSION_1_BLOB));
  });
});

test('any built track survives a round trip exactly', () => {
  fc.assert(
    fc.property(trackArbitrary, (track) => {
      expect(decodeTrack(encodeTrack(track))).toEqual(track);
    }),
  );
});

test('the extremes of every field survive a round trip', () => {
  const minimum = { t: 0, lat: -90, lon: -180, ele: -450, speed: 0, cadence: 0 };
  const maximum = { t: 1, lat: 90, lon: 180, ele: 9000, speed: 100, cadence: 254 };
  const track = { points: [minimum, maximum, { ...minimum, t: 2 ** 32 - 1 }], pauses: [1, 2], altitudeSource: 'gps' };
  expect(decodeTrack(encodeTrack(track))).toEqual(track);
});

test('a noisy ride takes at most 4 bytes a point', () => {
  const track = createTrack([{ sec: 3600, speedMps: 6, ascentMps: 0.1, turn: 1, cadence: 80 }]);
  track.points = addNoise(track.points, { seed: 1, horizontalM: 4, verticalM: 6, correlationSec: 30 });
  expect(encodeTrack(track).length / track.points.length).toBeLessThanOrEqual(4);
});

const [first, second] = VERSION_1_TRACK.points;
const encodeVariant = (fields) => encodeTrack({ ...VERSION_1_TRACK, pauses: [], ...fields });

test.each([
  ['no bytes', () => new Uint8Array(), 'cannot read'],
  ['a later version', () => Uint8Array.of(2, ...VERSION_1_BLOB.subarray(1)), 'cannot read'],
  ['no payload', () => Uint8Array.of(1), 'damaged'],
  ['a truncated stream', () => VERSION_1_BLOB.subarray(0, 20), 'damaged'],
  ['trailing values', () => createBlob(Uint8Array.of(...getPayload(VERSION_1_BLOB), 0)), 'damaged'],
  ['an overlong varint', () => createBlob(new Uint8Array(200).fill(0xff)), 'damaged'],
  ['no points', () => encodeVariant({ points: [] }), 'damaged'],
  ['500,001 points', () => createBlob(Uint8Array.of(0xa1, 0xc2, 0x1e)), 'too large'],
  ['a 20 MB payload', () => createBlob(new Uint8Array(20e6)), 'too large'],
  ['a repeated time', () => encodeVariant({ points: [first, first] }), 'out of order'],
  ['decreasing times', () => encodeVariant({ points: [second, first] }), 'out of order'],
  ['a missing latitude', () => encodeVariant({ points: [first, { ...second, lat: NaN }] }), 'not valid'],
  ['a negative speed', () => createBlob(Uint8Array.of(1, 0, 0, 0, 0, 1, 3, 1, 3, 1, 3, 0, 1, 2, 0)), 'not valid'],
  ['a pause before the first point', () => encodeVariant({ pauses: [0] }), 'damaged'],
  ['a pause after the last point', () => encodeVariant({ pauses: [3] }), 'damaged'],
  ['pauses out of order', () => encodeVariant({ pauses: [2, 1] }), 'damaged'],
])('a blob with %s is refused', (_, createInput, message) => {
  expect(() => decodeTrack(createInput())).toThrow(message);
});

test.each([
  ['blob', createCorruptionArbitrary(VERSION_1_BLOB)],
  ['payload', createCorruptionArbitrary(getPayload(VERSION_1_BLOB)).map(createBlob)],
])('a corrupted %s gives a valid track or a TrackBlobError', (_, blobArbitrary) => {
  const property = fc.property(blobArbitrary, (blob) => {
    let track;
    try {
      track = decodeTrack(blob);
    } catch (error) {
      expect(error).toBeInstanceOf(TrackBlobError);
      return;
    }
    expect(decodeTrack(encodeTrack(track))).toEqual(track);
  });
  fc.assert(property, { numRuns: 1000 });
});

import { gzipSync } from 'node:zlib';
import { writeFit, writeGpx } from '@bikeskilog/core/export';
import { MAX_FILE_BYTES, readActivityFile } from '@bikeskilog/core/files';
import { encodeFitFile, encodeMessages, MESSAGES } from '@bikeskilog/core/fit';
import { decodeTrack, encodeTrack } from '@bikeskilog/core/track';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTcx } from '../../support/activityFiles';
import { createCorruptionArbitrary } from '../../support/trackArbitraries';
import { getReadError, SAMPLE_TRACK } from './support';

const SHORT_TRACK = { ...SAMPLE_TRACK, points: SAMPLE_TRACK.points.slice(0, 8), pauses: [4] };
const GPX = writeGpx(SHORT_TRACK, { sport: 'ride' });
const TCX = createTcx({ laps: [[SHORT_TRACK.points]], creator: 'Edge 530', lapDistanceM: 35 });
const UNKNOWN_FORMAT = 'This is not a FIT file, or a GPX or TCX file saved as UTF-8';

test.each([
  ['an empty file', '', 'The file is empty'],
  ['plain text', 'time,lat,lon', UNKNOWN_FORMAT],
  ['other XML', '<kml></kml>', UNKNOWN_FORMAT],
  ['UTF-16', Buffer.from(`\ufeff${GPX}`, 'utf16le'), UNKNOWN_FORMAT],
  ['a truncated gzip file', gzipSync(GPX).subarray(0, 100), 'The gzip file is damaged or cut short'],
  ['GPX without points', '<gpx/>', 'The file holds no recorded points or totals'],
  ['FIT without messages', encodeFitFile([]), 'The file holds no recorded points or totals'],
  [
    'deep nesting',
    `<gpx>${'<a>'.repeat(100)}${'</a>'.repeat(100)}</gpx>`,
    'The file is damaged or cut short at line 1',
  ],
])('%s is unreadable', (_, content, message) => {
  expect(getReadError(content)).toEqual({ kind: 'unreadable', message });
});

test.each([
  ['file size', () => new Uint8Array(MAX_FILE_BYTES + 1), 'The file is larger than 100 MB'],
  ['unpacked size', () => gzipSync(new Uint8Array(101e6), { level: 1 }), 'The file unpacks to more than 100 MB'],
  ['GPX points', () => `<gpx><trk>${'<trkpt/>'.repeat(500_001)}`, 'The file has more than 500,000 points'],
  [
    'TCX points',
    () => `<TrainingCenterDatabase>${'<Trackpoint/>'.repeat(500_001)}`,
    'The file has more than 500,000 points',
  ],
  [
    'FIT points',
    () => encodeFitFile([Uint8Array.of(0x40, 0, 0, 20, 0, 0), new Uint8Array(500_001)]),
    'The file has more than 500,000 points',
  ],
  ['duration', () => GPX.replace('2026-06-01', '2026-03-01'), 'The file covers more than 60 days'],
])('the limit on %s is enforced', (_, createContent, message) => {
  expect(getReadError(createContent())).toEqual({ kind: 'tooLarge', message });
});

describe('a valid activity or a FileError results from', () => {
  function expectValidOutcome(bytes) {
    const error = getReadError(bytes);
    if (error) {
      expect(error.message).toMatch(/^(The|This|Line) /);
      return;
    }
    const { track, totals } = readActivityFile(bytes);
    const { startAt, uplift, ...amounts } = totals;
    expect(Object.values(amounts).filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
    expect(totals.pedaledSec).toBeLessThanOrEqual(totals.movingSec);
    expect(totals.movingSec).toBeLessThanOrEqual(totals.elapsedSec);
    if (track) expect(decodeTrack(encodeTrack(track))).toEqual(track);
  }
  const checkInputs = (arbitrary) => fc.assert(fc.property(arbitrary, expectValidOutcome), { numRuns: 500 });

  test.each([
    ['GPX', Buffer.from(GPX)],
    ['TCX', Buffer.from(TCX)],
    ['FIT', writeFit(SHORT_TRACK, { sport: 'ride', utcOffsetMin: 60 })],
    ['gzip', gzipSync(GPX)],
  ])('corrupted bytes in %s', (_, bytes) => {
    checkInputs(createCorruptionArbitrary(bytes));
  });

  test.each([
    ['GPX', GPX],
    ['TCX', TCX],
  ])('arbitrary values in well-formed %s', (_, xml) => {
    const parts = xml.split(/(?<=[>"])(\d[^<"]*)/);
    const valueArbitrary = fc.oneof(
      fc.double().map(String),
      fc.integer({ min: -200, max: 200 }).map(String),
      fc.date({ min: new Date(0), max: new Date('2200'), noInvalidDate: true }).map((date) => date.toISOString()),
      fc.constantFrom('', 'Infinity', '1e999', '2026-13-45T00:00:00Z', '2026-07-20T00:00:00Z'),
    );
    const replacementsArbitrary = fc.array(fc.tuple(fc.nat((parts.length - 3) / 2), valueArbitrary), { maxLength: 3 });
    checkInputs(
      replacementsArbitrary.map((replacements) => {
        const copy = [...parts];
        for (const [valueIdx, value] of replacements) copy[2 * valueIdx + 1] = value;
        return Buffer.from(copy.join(''));
      }),
    );
  });

  test('arbitrary values in well-formed FIT', () => {
    function createValueArbitrary({ type, offset }) {
      if (type === 'string') return fc.string({ unit: 'binary' });
      const isTime = offset < 0;
      const typical = isTime ? fc.integer({ min: 1.7e9, max: 1.7e9 + 100_000 }) : fc.nat(6);
      return fc.oneof({ arbitrary: typical, weight: 5 }, fc.nat(300), fc.integer({ min: -200, max: 2 ** 32 }));
    }
    const messageArbitraries = Object.values(MESSAGES).map((messageType) => {
      const fields = Object.entries(messageType.fields).map(([name, field]) => [name, createValueArbitrary(field)]);
      const rowArbitrary = fc.record(Object.fromEntries(fields), { requiredKeys: [] });
      return fc.array(rowArbitrary, { maxLength: 4 }).map((rows) => encodeMessages(messageType, rows));
    });
    checkInputs(fc.tuple(...messageArbitraries).map(encodeFitFile));
  });
});

import { writeFit, writeRouteFit } from '@bikeskilog/core/export';
import { readActivityFile } from '@bikeskilog/core/files';
import { decodeFitFile, encodeFitFile, encodeMessages, MESSAGES } from '@bikeskilog/core/fit';
import { describe, expect, test } from 'vitest';
import { getReadError, SAMPLE_TRACK } from './support';

const START_SEC = SAMPLE_TRACK.points[0].t;
const RECORDS = SAMPLE_TRACK.points.map(({ t, ...fields }) => ({ timestamp: t, ...fields }));
const [RUNNING, CYCLING, SWIMMING, TENNIS] = [1, 2, 5, 8];

const createFit = (messages) =>
  encodeFitFile(Object.entries(messages).map(([name, rows]) => encodeMessages(MESSAGES[name], rows)));
const readFit = (messages) => readActivityFile(createFit({ record: RECORDS, ...messages }));

describe('decodeFitFile', () => {
  const decodeRecords = (...messages) => decodeFitFile(encodeFitFile([Uint8Array.from(messages.flat())]), 10).record;
  const CADENCE_DEFINITION = [0x40, 0, 0, 20, 0, 1, 4, 1, 0x02];

  test('reads big-endian and negative values', () => {
    expect(decodeRecords([0x40, 0, 1, 0, 20, 1, 0, 4, 0x85], [0, 0xe0, 0, 0, 0])).toEqual([{ lat: -45 }]);
  });

  test('skips developer fields', () => {
    const definition = [0x60, 0, 0, 20, 0, 1, 4, 1, 0x02, 1, 0, 2, 0];
    expect(decodeRecords(definition, [0, 80, 9, 9], [0, 81, 9, 9])).toEqual([{ cadence: 80 }, { cadence: 81 }]);
  });

  test('skips a field that is shorter than its base type', () => {
    expect(decodeRecords([0x40, 0, 0, 20, 0, 2, 5, 1, 0x86, 4, 1, 0x02], [0, 7, 80])).toEqual([{ cadence: 80 }]);
  });

  test('resolves compressed timestamps across a rollover, starting from any message', () => {
    const unknownMessageAt30Sec = [0x41, 0, 0, 0xff, 0, 1, 253, 4, 0x86, 1, 30, 0, 0, 0];
    expect(decodeRecords(unknownMessageAt30Sec, CADENCE_DEFINITION, [0x80 | 31, 80], [0x80 | 2, 81])).toEqual([
      { timestamp: 631_065_631, cadence: 80 },
      { timestamp: 631_065_634, cadence: 81 },
    ]);
  });

  test('stops at a message without a definition', () => {
    expect(decodeRecords(CADENCE_DEFINITION, [0, 80], [5, 81], [0, 82])).toEqual([{ cadence: 80 }]);
  });
});

describe('an incomplete file', () => {
  const bytes = createFit({ record: RECORDS });

  test('cut within a record gives the records before the cut', () => {
    expect(readActivityFile(bytes.subarray(0, -5)).track.points).toEqual(SAMPLE_TRACK.points.slice(0, -1));
  });

  test('with a data size of 0 gives every record', () => {
    expect(readActivityFile(bytes.slice(0, -2).fill(0, 4, 8)).track.points).toEqual(SAMPLE_TRACK.points);
  });

  test('without its session names no sport', () => {
    expect(readActivityFile(writeFit(SAMPLE_TRACK, { sport: 'ride' }).subarray(0, 1000)).sport).toBeNull();
  });
});

test('chained files are read as one', () => {
  const chain = Buffer.concat([createFit({ record: RECORDS.slice(0, 30) }), createFit({ record: RECORDS.slice(30) })]);
  expect(readActivityFile(chain).track.points).toEqual(SAMPLE_TRACK.points);
});

test('records of the same second are merged', () => {
  const record = RECORDS.flatMap(({ timestamp, cadence, ...position }) => [
    { timestamp, cadence },
    { timestamp, ...position },
  ]);
  expect(readFit({ record }).track.points).toEqual(SAMPLE_TRACK.points);
});

test('a triathlon gives its bike leg alone', () => {
  const session = [SWIMMING, CYCLING, RUNNING].map((sport, i) => ({ sport, startTime: START_SEC + 20 * i }));
  expect(readFit({ session })).toMatchObject({ sport: 'ride', track: { points: SAMPLE_TRACK.points.slice(20, 40) } });
});

test.each([
  [{ session: [{ sport: RUNNING }] }, 'This is another sport (running), not a ride or a snow day'],
  [{ session: [{ sport: TENNIS }] }, 'This is another sport (tennis), not a ride or a snow day'],
  [{ fileId: [{ type: 32 }] }, 'This FIT file holds health data or settings, not an activity'],
])('%j is skipped', (messages, message) => {
  expect(getReadError(createFit(messages))).toEqual({ kind: 'otherSport', message });
});

test('a course is named as a route', () => {
  expect(getReadError(writeRouteFit({ name: 'Loop', points: SAMPLE_TRACK.points })).kind).toBe('route');
});

describe('the session’s totals stand, without a track,', () => {
  const session = { sport: CYCLING, startTime: START_SEC, timerSec: 100, elapsedSec: 120, distanceM: 700, climbM: 9 };
  const totals = { movingSec: 100, pedaledSec: 100, elapsedSec: 120, distanceM: 700, climbM: 9 };

  test.each([
    ['indoor', 6],
    ['virtual', 58],
  ])('when the ride is %s', (setting, subSport) => {
    expect(readFit({ session: [{ ...session, subSport }] })).toMatchObject({ setting, track: null, totals });
  });

  test('when the position never changes', () => {
    const record = RECORDS.map(({ timestamp }) => ({ ...RECORDS[0], timestamp }));
    expect(readFit({ record, session: [session] })).toMatchObject({ track: null, totals });
  });

  test('when positions cover less than half of the time', () => {
    expect(readFit({ record: RECORDS.slice(0, 20), session: [session] })).toMatchObject({ track: null, totals });
  });
});

test.each([
  ['a manual stop', 0, 20, [20]],
  ['an auto-pause in one spot', 1, 20, []],
  ['an auto-pause that ends 100 m away', 1, 70, [51]],
])('%s gives the expected pauses', (_, trigger, resumeSec, expectedPauses) => {
  const event = [
    { timestamp: START_SEC + resumeSec - 1, event: 0, eventType: 4, data: trigger },
    { timestamp: START_SEC + resumeSec, event: 0, eventType: 0, data: trigger },
  ];
  expect(readFit({ event }).track.pauses).toEqual(expectedPauses);
});

test.each([
  [{ manufacturer: 1, product: 3121 }, 'Garmin Edge 530', 'barometer'],
  [{ manufacturer: 1, product: 1325 }, 'Garmin Edge 200', 'gps'],
  [{ manufacturer: 289, productName: 'Karoo 2' }, 'Hammerhead Karoo 2', 'barometer'],
  [{ manufacturer: 71 }, 'TomTom', 'gps'],
  [{ type: 4 }, null, 'gps'],
])('file id %j is the device %s with %s altitude', (fileId, deviceName, altitudeSource) => {
  expect(readFit({ fileId: [fileId] })).toMatchObject({ deviceName, track: { altitudeSource } });
});

test.each([
  [20_703, 345],
  [-25_200, -420],
  [0, null],
  [-900_000, null],
])('a local time %i s from UTC gives an offset of %s', (differenceSec, expectedOffsetMin) => {
  const activity = [{ timestamp: START_SEC, localTimestamp: START_SEC + differenceSec }];
  expect(readFit({ activity }).utcOffsetMin).toBe(expectedOffsetMin);
});

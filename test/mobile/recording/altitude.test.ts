import { expect, test } from 'vitest';
import { seededRandom } from '../../support/random';
import { createRecordingPhone, RECORDING_START_MS, splitIntoBatches } from '../../support/recordingPhone';
import { trackOfLegs } from '../../support/tracks';

const START_SEC = RECORDING_START_MS / 1000;
/** The error of pressure altitude on a low-pressure day. */
const WEATHER_ERROR_M = 140;
const FLAT_HOUR = [{ sec: 3600, speedMps: 5 }];
const CLIMB_OF_600_M = [{ sec: 3000, speedMps: 3, ascentMps: 0.2 }];

/** Correlated over about 20 s with a standard deviation of 3 m, like a phone's GPS altitude. */
function createGpsNoise(seed) {
  const random = seededRandom(seed);
  let errorM = 0;
  return () => (errorM = 0.95 * errorM + random.between(-1.6, 1.6));
}

/** `readBarometer` maps the elapsed seconds and the true pressure altitude to a reading, or to null for none. */
async function recordLegs(legs, readBarometer, getGpsErrorM = () => 0) {
  const { points } = trackOfLegs(RECORDING_START_MS, legs);
  const app = await createRecordingPhone().startRide();
  const measuredPoints = points.map((point) => ({ ...point, ele: point.ele + getGpsErrorM() }));
  for (const batch of splitIntoBatches(measuredPoints, 30)) {
    await app.deliverBatch(batch, ({ t }) => readBarometer(t - START_SEC, points[t - START_SEC].ele + WEATHER_ERROR_M));
  }
  return app.getProgress();
}

/** A barometer that works for the first `onSec` of each `periodSec`, as when an Android screen is on. */
const cycleBarometer = (onSec, periodSec) => (elapsedSec, altitudeM) =>
  elapsedSec % periodSec < onSec ? altitudeM : null;

const getLargestStepM = ({ points }) =>
  Math.max(...points.slice(1).map((point, index) => Math.abs(point.ele - points[index].ele)));

test('the barometer counts rollers that are too small for GPS', async () => {
  const rollers = Array.from({ length: 20 }, (_, index) => ({
    sec: 80,
    speedMps: 4,
    ascentMps: index % 2 ? -0.1 : 0.1,
  }));
  const { totals } = await recordLegs(rollers, (_, altitudeM) => altitudeM, createGpsNoise(1));
  expect(Math.abs(totals.climbM - 80)).toBeLessThan(8);
});

test('the barometer takes its level from GPS', async () => {
  const { track } = await recordLegs(CLIMB_OF_600_M, (_, altitudeM) => altitudeM);
  expect(track.points.at(-1).ele).toBeCloseTo(1600, 0);
});

test.each([
  { onSec: 600, expected: 'barometer' },
  { onSec: 540, expected: 'barometer' },
  { onSec: 30, expected: 'gps' },
  { onSec: 0, expected: 'gps' },
])('with the barometer on for $onSec s of each 600, the source is $expected', async ({ onSec, expected }) => {
  const { track } = await recordLegs(FLAT_HOUR, cycleBarometer(onSec, 600));
  expect(track.altitudeSource).toBe(expected);
});

test.each([30, 480])('a handover leaves no step with the barometer on for %i s of each 600', async (onSec) => {
  const { track } = await recordLegs(CLIMB_OF_600_M, cycleBarometer(onSec, 600));
  expect(getLargestStepM(track)).toBeLessThan(0.5);
});

test.each([0, 30, 360, 480])('the climb is within 5% with the barometer on for %i s of each 600', async (onSec) => {
  const { totals } = await recordLegs(CLIMB_OF_600_M, cycleBarometer(onSec, 600), createGpsNoise(2));
  expect(Math.abs(totals.climbM - 600)).toBeLessThan(30);
});

test.each([1, 2, 3, 4, 5])('GPS noise is not counted as barometric climb (seed %i)', async (seed) => {
  const { track, totals } = await recordLegs(FLAT_HOUR, cycleBarometer(1000, 1800), createGpsNoise(seed));
  expect(track.altitudeSource).toBe('barometer');
  expect(totals.climbM).toBeLessThan(5);
});

test('a pressure spike is left out', async () => {
  const { track } = await recordLegs(FLAT_HOUR, (elapsedSec, altitudeM) => altitudeM + (elapsedSec === 900 ? 80 : 0));
  expect(getLargestStepM(track)).toBeLessThan(0.5);
});

test('an impossible pressure is ignored', async () => {
  const { track } = await recordLegs(CLIMB_OF_600_M, () => 20_000);
  expect(track.altitudeSource).toBe('gps');
});

test('GPS takes over from a stuck barometer', async () => {
  const { totals } = await recordLegs(CLIMB_OF_600_M, () => 1000);
  expect(Math.abs(totals.climbM - 600)).toBeLessThan(30);
});

test('height gained while there are no fixes survives a handover', async () => {
  const { points } = trackOfLegs(RECORDING_START_MS, [{ sec: 900, speedMps: 5, ascentMps: 1 }]);
  const app = await createRecordingPhone().startRide();
  await app.deliverBatch(points.slice(0, 60), ({ ele }) => ele + WEATHER_ERROR_M);
  await app.deliverBatch(points.slice(600));
  expect(app.getProgress().track.points[60].ele).toBeCloseTo(1600, 0);
});

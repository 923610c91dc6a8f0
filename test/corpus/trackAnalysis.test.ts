import { readFileSync } from 'node:fs';
import { readActivityFile } from '@bikeskilog/core/files';
import { analyzeTrack, buildTrack, createLiveTrack, isUplift } from '@bikeskilog/core/track';
import { describe, expect, test } from 'vitest';
import { addNoise, downsamplePoints, insertGaps } from '../support/trackNoise';
import { referencePath } from './reference';

/** Only what a phone would record: no cadence, pauses or device totals. */
function readPoints(name) {
  const { track } = readActivityFile(readFileSync(referencePath(`corpus/files/${name}`)));
  return track.points.map(({ t, lat, lon, ele }) => ({ t, lat, lon, ele }));
}

const days = JSON.parse(readFileSync(referencePath('corpus/lifts.json'), 'utf8')).map((day) => ({
  ...day,
  points: readPoints(day.name),
}));

describe.each([
  ['a point every 5 s', (points) => downsamplePoints(points, 5)],
  ['a point every 15 s', (points) => downsamplePoints(points, 15)],
  ['drift', (points) => addNoise(points, { seed: 1, horizontalM: 4, verticalM: 6, correlationSec: 60 })],
  ['jitter', (points) => addNoise(points, { seed: 1, horizontalM: 1, verticalM: 3 })],
  ['90 s gaps', (points) => insertGaps(points, 90, 700)],
])('with %s', (_, degradePoints) => {
  function listUpliftTimes({ points, sport }) {
    const track = buildTrack([degradePoints(points)], 'gps');
    return analyzeTrack(track, { sport })
      .segments.filter(({ kind }) => isUplift(kind))
      .map(({ startIdx, endIdx }) => [track.points[startIdx].t, track.points[endIdx].t]);
  }

  test.each(days.filter(({ lifts }) => lifts.length > 0))('half of every lift in $name is marked', (day) => {
    const upliftTimes = listUpliftTimes(day);
    const missedLifts = day.lifts.filter(({ start, end }) => {
      const [startSec, endSec] = [Date.parse(start) / 1000, Date.parse(end) / 1000];
      const overlapsSec = upliftTimes.map(([from, to]) => Math.max(0, Math.min(to, endSec) - Math.max(from, startSec)));
      return overlapsSec.reduce((sum, sec) => sum + sec, 0) < (endSec - startSec) / 2;
    });
    expect(missedLifts).toEqual([]);
  });

  test.each(days.filter(({ lifts }) => lifts.length === 0))('no climb in $name is marked', (day) => {
    expect(listUpliftTimes(day)).toEqual([]);
  });
});

test.each([
  ['distanceM', 21_641, 0.03],
  ['movingSec', 5363, 0.1],
])('the live %s of a phone recording agrees with the app that made it', (field, expected, tolerance) => {
  const liveTrack = createLiveTrack({ sport: 'ride', altitudeSource: 'gps' });
  for (const point of readPoints('ride-opentracks-phone-01.gpx')) liveTrack.addPoint(point);
  expect(Math.abs(liveTrack.getTotals()[field] / expected - 1)).toBeLessThan(tolerance);
});

test.each(days.filter(({ sport }) => sport !== 'ride'))('$name has one descent for each run', ({ points, sport }) => {
  const { segments, totals } = analyzeTrack(buildTrack([points], 'gps'), { sport });
  expect(segments.filter(({ kind }) => kind === 'descent')).toHaveLength(totals.runs);
});

import { analyzeTrack, createLiveTrack, decodeTrack, encodeTrack } from '@bikeskilog/core/track';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  altitudeSourceArbitrary,
  pointGroupsArbitrary,
  sportArbitrary,
  trackArbitrary,
} from '../../support/trackArbitraries';

const rangeArbitrary = fc.tuple(fc.integer({ min: -50, max: 600 }), fc.integer({ min: 1, max: 900 }));

const analysisArbitrary = fc
  .record({
    track: trackArbitrary,
    deviceTotals: fc.option(fc.record({ distanceM: fc.nat(5000), climbM: fc.nat(300) }), { nil: undefined }),
    sport: sportArbitrary,
    trim: fc.option(rangeArbitrary, { freq: 2 }),
    flips: fc.array(fc.tuple(rangeArbitrary, fc.constantFrom('pedaled', 'lift', 'shuttle')), { maxLength: 3 }),
  })
  .map(({ track, deviceTotals, sport, trim, flips }) => {
    const formatTime = (offsetSec) => new Date((track.points[0].t + offsetSec) * 1000).toISOString();
    const formatRange = ([startSec, sec]) => ({ startAt: formatTime(startSec), endAt: formatTime(startSec + sec) });
    return analyzeTrack(
      { ...track, deviceTotals },
      {
        sport,
        trim: trim && formatRange(trim),
        flips: flips.map(([range, kind]) => ({ ...formatRange(range), kind })),
      },
    );
  });

const checkAnalyses = (assertion) => fc.assert(fc.property(analysisArbitrary, assertion), { numRuns: 200 });
const isAscending = (values) => values.every((value, i) => i === 0 || value >= values[i - 1]);

test('0 ≤ pedaled ≤ moving ≤ elapsed, in whole seconds', () => {
  checkAnalyses(({ totals }) => {
    const durations = [0, totals.pedaledSec, totals.movingSec, totals.elapsedSec];
    expect(durations).toSatisfy((values) => isAscending(values) && values.every(Number.isInteger));
  });
});

test('0 ≤ pedaled climb ≤ climb', () => {
  checkAnalyses(({ totals }) => {
    expect([0, totals.pedaledClimbM, totals.climbM]).toSatisfy(isAscending);
  });
});

test('segments cover the kept points without gaps or overlaps', () => {
  checkAnalyses(({ segments, firstIdx, lastIdx }) => {
    expect([...segments.map(({ startIdx }) => startIdx), lastIdx]).toEqual([
      firstIdx,
      ...segments.map(({ endIdx }) => endIdx),
    ]);
  });
});

test.each(['distanceM', 'movingSec', 'climbM'])('the %s profile rises to its total', (field) => {
  checkAnalyses(({ profile, totals }) => {
    expect([isAscending(profile[field]), Math.round(profile[field].at(-1))]).toEqual([true, totals[field]]);
  });
});

test('every speed and elevation is finite', () => {
  checkAnalyses(({ profile, topSpeedMps }) => {
    expect([topSpeedMps, ...profile.speedMps, ...(profile.eleM ?? [])].every(Number.isFinite)).toBe(true);
  });
});

test('live totals equal those of the stored track at any moment, however often they are read', () => {
  const property = fc.property(
    pointGroupsArbitrary,
    sportArbitrary,
    altitudeSourceArbitrary,
    fc.constantFrom(1, 1, 7, 1000),
    (groups, sport, altitudeSource, readInterval) => {
      const liveTrack = createLiveTrack({ sport, altitudeSource });
      for (const group of groups) {
        group.forEach((point, i) => {
          liveTrack.addPoint(point);
          if (i % readInterval === 0) liveTrack.getTotals();
        });
        liveTrack.addPause();
        const { speedMps, isMoving, ...liveTotals } = liveTrack.getTotals();
        const storedTrack = decodeTrack(encodeTrack(liveTrack.getTrack()));
        expect(analyzeTrack(storedTrack, { sport }).totals).toMatchObject(liveTotals);
      }
    },
  );
  fc.assert(property, { numRuns: 200 });
});

import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createFormatter } from '@bikeskilog/core/format';
import { analyzeTrack, type Track } from '@bikeskilog/core/track';
import { getTimeRange } from '@bikeskilog/mobile/src/lib/activity/segments';
import { buildChartLayout } from '@bikeskilog/mobile/src/lib/replay/chartLayout';
import { startFrameLoop } from '@bikeskilog/mobile/src/lib/replay/frameLoop';
import {
  advanceIndex,
  findIndexAtTime,
  getDurationSec,
  hasMovement,
  sampleTimeline,
} from '@bikeskilog/mobile/src/lib/replay/timeline';
import { CLIMB, DESCENT, legsArbitrary, removeElevation, SHUTTLE } from '../support/legs';
import { trackOfLegs, type Leg } from '../support/tracks';

const START_AT = '2024-09-14T08:00:00Z';
const METRIC = createFormatter('metric').system;

const analyzeRide = (track: Track) => analyzeTrack(track, { sport: 'ride' });
const analyzeLegs = (legs: Leg[]) => analyzeRide(trackOfLegs(START_AT, legs));

describe('timeline', () => {
  const steadyRide = analyzeLegs([{ sec: 600, speedMps: 5, ascentMps: -0.5 }]);

  test('advances between points', () => {
    expect(advanceIndex(steadyRide, 10, 2.25)).toBeCloseTo(12.25);
  });

  test('stops at the last point', () => {
    expect(advanceIndex(steadyRide, 590, 16)).toBe(600);
  });

  test('skips a stop', () => {
    const moving = { sec: 300, speedMps: 5 };
    const analysis = analyzeLegs([moving, { sec: 600, speedMps: 0 }, moving]);
    expect(advanceIndex(analysis, 290, 60)).toBeGreaterThan(900);
  });

  test('never places the marker between the two sides of a pause', () => {
    const track = trackOfLegs(START_AT, [{ sec: 900, speedMps: 5 }]);
    const points = [...track.points.slice(0, 301), ...track.points.slice(600)];
    const analysis = analyzeRide({ ...track, points, pauses: [301] });
    expect(advanceIndex(analysis, 299.5, 0.75)).toBeCloseTo(301.25);
  });

  test('starts and ends at the trim', () => {
    const track = trackOfLegs(START_AT, [{ sec: 600, speedMps: 5 }]);
    const analysis = analyzeTrack(track, { sport: 'ride', trim: getTimeRange(track, { startIdx: 100, endIdx: 400 }) });
    expect([-1, 0, 50, 1000].map((seconds) => findIndexAtTime(analysis, seconds))).toEqual([100, 100, 150, 400]);
  });

  test('samples time, distance, elevation, grade and speed', () => {
    expect(sampleTimeline(steadyRide, 300)).toEqual({
      movingSec: 300,
      distanceM: expect.closeTo(1500, 0),
      elevationM: expect.closeTo(850, 0),
      grade: expect.closeTo(-0.1, 2),
      speedMps: expect.closeTo(5, 1),
    });
  });

  test('samples no elevation from a track without it', () => {
    const analysis = analyzeRide(removeElevation(trackOfLegs(START_AT, [CLIMB])));
    expect(sampleTimeline(analysis, 300).elevationM).toBeNull();
  });

  test('a single point has no movement', () => {
    expect(hasMovement(analyzeLegs([]))).toBe(false);
  });

  test('the position depends on elapsed time and not on the frame rate', () => {
    const frameDurations = fc.array(fc.integer({ min: 1, max: 20_000 }), { maxLength: 50 });
    fc.assert(
      fc.property(legsArbitrary, frameDurations, (legs, durationsMs) => {
        const analysis = analyzeLegs(legs);
        const index = durationsMs.reduce((current, ms) => advanceIndex(analysis, current, ms / 1000), 0);
        const totalSec = durationsMs.reduce((sum, ms) => sum + ms / 1000, 0);
        expect(sampleTimeline(analysis, index).movingSec).toBeCloseTo(Math.min(totalSec, getDurationSec(analysis)), 5);
      }),
    );
  });
});

describe('frame loop', () => {
  afterEach(() => vi.unstubAllGlobals());

  /** Returns a function that runs the pending frame callback, if any. */
  function stubAnimationFrames() {
    let pendingCallback: ((timestampMs: number) => void) | null = null;
    vi.stubGlobal('requestAnimationFrame', (callback: typeof pendingCallback) => (pendingCallback = callback));
    vi.stubGlobal('cancelAnimationFrame', () => (pendingCallback = null));
    return (timestampMs: number) => pendingCallback?.(timestampMs);
  }

  test('reports the seconds between frames', () => {
    const runFrame = stubAnimationFrames();
    const onFrame = vi.fn();
    startFrameLoop(onFrame);
    [5000, 5016, 5116].forEach(runFrame);
    expect(onFrame.mock.calls).toEqual([[0.016], [0.1]]);
  });

  test('reports nothing after it is stopped', () => {
    const runFrame = stubAnimationFrames();
    const onFrame = vi.fn();
    const stopLoop = startFrameLoop(onFrame);
    runFrame(0);
    stopLoop();
    runFrame(16);
    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('chart layout', () => {
  const getLabels = (ticks: { label: string }[]) => ticks.map(({ label }) => label);
  const hill = analyzeLegs([CLIMB, DESCENT]);

  test('labels metric axes', () => {
    const layout = buildChartLayout(hill, METRIC, 280, 88);
    expect(getLabels(layout.xTicks)).toEqual(['0', '2', '4', '6 km']);
    expect(getLabels(layout.yTicks)).toEqual(['1,000', '1,100', '1,200', '1,300 m']);
  });

  test('labels imperial axes with round values', () => {
    const layout = buildChartLayout(hill, createFormatter('imperial').system, 280, 88);
    expect(getLabels(layout.xTicks)).toEqual(['0', '1', '2', '3', '4 mi']);
    expect(getLabels(layout.yTicks)).toEqual(['3,500', '4,000 ft']);
  });

  test('plots speed for a track without elevation', () => {
    const analysis = analyzeRide(removeElevation(trackOfLegs(START_AT, [CLIMB, DESCENT])));
    expect(getLabels(buildChartLayout(analysis, METRIC, 280, 88).yTicks)).toEqual(['0', '10', '20 km/h']);
  });

  test('draws a shuttle, and not a pedaled climb, in the uplift path', () => {
    expect(buildChartLayout(analyzeLegs([SHUTTLE, DESCENT]), METRIC, 280, 88).uplift.line).toMatch(/^M0,/);
    expect(buildChartLayout(hill, METRIC, 280, 88).uplift.line).toBe('');
  });

  test('the vertex count depends on the width and not on the point count', () => {
    const layout = buildChartLayout(analyzeLegs([{ sec: 36_000, speedMps: 5 }]), METRIC, 280, 88);
    expect(layout.unassisted.line.split('L').length).toBeLessThan(300);
  });

  test('every x maps to an index that is drawn at that x, inside the plot', () => {
    fc.assert(
      fc.property(legsArbitrary, fc.integer({ min: 0, max: 280 }), (legs, x) => {
        const layout = buildChartLayout(analyzeLegs(legs), METRIC, 280, 88);
        const index = layout.getIndex(x);
        expect(layout.getX(index)).toBeCloseTo(x, 5);
        expect(layout.getY(index)).toBeGreaterThanOrEqual(0);
        expect(layout.getY(index)).toBeLessThanOrEqual(88);
      }),
    );
  });
});

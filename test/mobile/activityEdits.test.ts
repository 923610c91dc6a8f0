import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { activityPatch, type Flip } from '@bikeskilog/core/api';
import { analyzeTrack, type Track } from '@bikeskilog/core/track';
import { getAnalysis, type AnalysisInputs } from '@bikeskilog/mobile/src/lib/activity/analysisCache';
import { appendFlip, getTimeRange, summarizeSegments } from '@bikeskilog/mobile/src/lib/activity/segments';
import { getTrim, moveTrimEdge, stepTrimEdge } from '@bikeskilog/mobile/src/lib/activity/trim';
import { createDemoTrack } from '../standIns/demoMountain';
import { CLIMB, DESCENT, legsArbitrary, SHUTTLE } from '../support/legs';
import { trackOfLegs } from '../support/tracks';

const START_AT = '2024-09-14T08:00:00Z';
const RIDE: AnalysisInputs = { sport: 'ride', flips: [], trim: null };
const track = trackOfLegs(START_AT, [CLIMB, DESCENT, SHUTTLE, DESCENT]);
const analysis = analyzeTrack(track, RIDE);

const createFlip = (startIdx: number, endIdx: number, kind: Flip['kind']) => ({
  ...getTimeRange(track, { startIdx, endIdx }),
  kind,
});

describe('segments', () => {
  function listSegments(ride: Track, overrides: Partial<AnalysisInputs> = {}) {
    const inputs = { ...RIDE, ...overrides };
    return summarizeSegments(ride, analyzeTrack(ride, inputs), inputs);
  }

  test('are numbered by kind', () => {
    const names = summarizeSegments(track, analysis, RIDE).map(({ name }) => name);
    expect(names).toEqual(['Climb 1', 'Descent 1', 'Shuttle 1', 'Descent 2']);
  });

  test('add up to the totals', () => {
    const segments = summarizeSegments(track, analysis, RIDE);
    expect(segments.reduce((sum, { movingSec }) => sum + movingSec, 0)).toBe(3600);
    expect(segments.reduce((sum, { distanceM }) => sum + distanceM, 0)).toBeCloseTo(analysis.totals.distanceM, -1);
  });

  test('list as many runs as the totals of a snow day count', () => {
    const snowDay = createDemoTrack('snow', Date.parse(START_AT), 1);
    const runs = listSegments(snowDay, { sport: 'ski' }).filter(({ name }) => name.startsWith('Run'));
    expect(runs.at(-1)?.name).toBe(`Run ${analyzeTrack(snowDay, { sport: 'ski' }).totals.runs}`);
  });

  test('omit a short flat and list a long one', () => {
    const ride = trackOfLegs(START_AT, [CLIMB, { sec: 40, speedMps: 5 }, DESCENT, { sec: 400, speedMps: 5 }]);
    expect(listSegments(ride).map(({ name }) => name)).toEqual(['Climb 1', 'Descent 1', 'Flat 1']);
  });

  test('list a short flat that was flipped', () => {
    const ride = trackOfLegs(START_AT, [{ sec: 40, speedMps: 5 }, CLIMB]);
    expect(listSegments(ride, { flips: [createFlip(0, 40, 'pedaled')] })[0].name).toBe('Flat 1');
  });

  test('gain nothing across a pause', () => {
    const ride = trackOfLegs(START_AT, [{ sec: 600, speedMps: 5 }]);
    const points = ride.points.map((point, index) =>
      index < 300 ? point : { ...point, t: point.t + 3600, ele: 1400 },
    );
    expect(listSegments({ ...ride, points, pauses: [300] })).toMatchObject([{ name: 'Flat 1', gainM: 0 }]);
  });
});

describe('flips', () => {
  test('a flip replaces the flips that it covers', () => {
    const flips = [createFlip(0, 100, 'lift'), createFlip(200, 300, 'lift')];
    expect(appendFlip(flips, createFlip(200, 300, 'pedaled'))).toEqual([flips[0], createFlip(200, 300, 'pedaled')]);
  });

  test('a flip keeps a flip that it only overlaps', () => {
    expect(appendFlip([createFlip(0, 100, 'lift')], createFlip(50, 150, 'pedaled'))).toHaveLength(2);
  });

  test.each(['trail', 'bikePark', 'shuttle'] as const)('flipping any climb of a %s ride back restores it', (kind) => {
    const ride = createDemoTrack(kind, Date.parse(START_AT), 1);
    const original = analyzeTrack(ride, RIDE);
    for (const segment of original.segments) {
      if (segment.kind === 'descent') continue;
      const otherKind = segment.kind === 'pedaled' ? 'lift' : 'pedaled';
      const flips = appendFlip([], { ...getTimeRange(ride, segment), kind: otherKind });
      const flipped = analyzeTrack(ride, { ...RIDE, flips }).segments.find(({ endIdx }) => endIdx >= segment.endIdx)!;
      const restoringFlips = appendFlip(flips, { ...getTimeRange(ride, flipped), kind: segment.kind });
      expect(analyzeTrack(ride, { ...RIDE, flips: restoringFlips }).totals).toEqual(original.totals);
    }
  });
});

describe('trim', () => {
  const wholeRange = { startIdx: 0, endIdx: 3600 };

  test('the whole track is no trim', () => {
    expect(getTrim(track, wholeRange)).toBeNull();
  });

  test('is stored as UTC instants', () => {
    expect(getTrim(track, { startIdx: 60, endIdx: 2400 })).toEqual({
      startAt: '2024-09-14T08:01:00.000Z',
      endAt: '2024-09-14T08:40:00.000Z',
    });
  });

  test('an edge stops 30 moving seconds from the other edge', () => {
    expect(moveTrimEdge(analysis, { startIdx: 0, endIdx: 500 }, 'startIdx', 900).startIdx).toBe(470);
    expect(moveTrimEdge(analysis, { startIdx: 500, endIdx: 3600 }, 'endIdx', 0).endIdx).toBe(530);
  });

  test('a step moves an edge on a track with one point a minute', () => {
    const sparse = analyzeTrack({ ...track, points: track.points.filter((_, index) => index % 60 === 0) }, RIDE);
    expect(stepTrimEdge(sparse, { startIdx: 0, endIdx: 60 }, 'startIdx', 10).startIdx).toBe(1);
    expect(stepTrimEdge(sparse, { startIdx: 0, endIdx: 60 }, 'endIdx', -10).endIdx).toBe(59);
  });

  test('any sequence of drags gives a valid trim that keeps exactly the chosen points', () => {
    const drag = fc.record({ edge: fc.constantFrom('startIdx', 'endIdx'), index: fc.integer({ min: -50, max: 2000 }) });
    fc.assert(
      fc.property(legsArbitrary, fc.array(drag), (legs, drags) => {
        const ride = trackOfLegs(START_AT, legs);
        const untrimmed = analyzeTrack(ride, RIDE);
        let range = { startIdx: untrimmed.firstIdx, endIdx: untrimmed.lastIdx };
        for (const { edge, index } of drags) range = moveTrimEdge(untrimmed, range, edge, index);

        const { trim } = activityPatch.parse({ trim: getTrim(ride, range) });
        const { firstIdx, lastIdx } = analyzeTrack(ride, { ...RIDE, trim });
        expect({ startIdx: firstIdx, endIdx: lastIdx }).toEqual(range);
      }),
    );
  });
});

describe('analysis cache', () => {
  test('reuses the analysis for equal inputs with keys in another order', () => {
    const { startAt, endAt, kind } = createFlip(0, 1800, 'lift');
    const first = getAnalysis(track, { ...RIDE, flips: [{ startAt, endAt, kind }] });
    expect(getAnalysis(track, { ...RIDE, flips: [{ kind, endAt, startAt }] })).toBe(first);
  });

  test('analyzes again after a flip', () => {
    getAnalysis(track, RIDE);
    expect(getAnalysis(track, { ...RIDE, flips: [createFlip(0, 1800, 'lift')] }).segments[0].kind).toBe('lift');
  });

  test('analyzes again after a trim', () => {
    getAnalysis(track, RIDE);
    expect(getAnalysis(track, { ...RIDE, trim: getTrim(track, { startIdx: 0, endIdx: 900 }) }).lastIdx).toBe(900);
  });
});

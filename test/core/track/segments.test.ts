import { analyzeTrack, decodeTrack, encodeTrack, isUplift } from '@bikeskilog/core/track';
import { describe, expect, test } from 'vitest';
import { analyzeRide, createTrack, formatTime, removePoints } from './support';

const LEVEL = { sec: 600, speedMps: 5 };
const CLIMB = { sec: 1200, speedMps: 3, ascentMps: 0.25, turn: 1 };
const DESCENT = { sec: 300, speedMps: 8, ascentMps: -1, turn: 1 };
const CHAIRLIFT = { sec: 300, speedMps: 3, ascentMps: 1 };
const SHUTTLE = { sec: 1200, speedMps: 8, ascentMps: 0.4, turn: 1 };
const createStop = (sec) => ({ sec, speedMps: 0 });

const formatSegments = (segments) => segments.map(({ kind, startIdx, endIdx }) => `${kind} ${startIdx}-${endIdx}`);

function listUplifts(legs, sport = 'ride') {
  const { segments } = analyzeTrack(createTrack([LEVEL, ...legs, LEVEL]), { sport });
  return formatSegments(segments.filter(({ kind }) => isUplift(kind)));
}

test.each(['barometer', 'gps'])('level ground, climbs and descents are separate segments (%s)', (altitudeSource) => {
  const { segments } = analyzeRide(createTrack([LEVEL, CLIMB, DESCENT, LEVEL], altitudeSource));
  expect(formatSegments(segments)).toEqual([
    'pedaled 0-600',
    'pedaled 600-1800',
    'descent 1800-2100',
    'pedaled 2100-2700',
  ]);
});

test.each(['barometer', 'gps'])('a 20-minute shuttle in 90 moving minutes leaves 70 pedaled (%s)', (altitudeSource) => {
  const legs = [{ ...LEVEL, sec: 1800 }, SHUTTLE, { ...DESCENT, sec: 480 }, { ...LEVEL, sec: 1920 }];
  const { totals } = analyzeRide(decodeTrack(encodeTrack(createTrack(legs, altitudeSource))));
  expect(totals).toMatchObject({ movingSec: 5400, pedaledSec: 4200, uplift: 'shuttle' });
});

test('a run with a long traverse is one descent', () => {
  const { segments } = analyzeTrack(createTrack([CHAIRLIFT, DESCENT, LEVEL, DESCENT, LEVEL]), { sport: 'ski' });
  expect(formatSegments(segments)).toEqual(['lift 0-300', 'descent 300-1500', 'pedaled 1500-2100']);
});

describe('a climb that is fast on average', () => {
  const FAST_CLIMB = { sec: 300, speedMps: 7, ascentMps: 0.3, turn: 2 };
  const STEEP_CLIMB = { sec: 120, speedMps: 4, ascentMps: 2, turn: 5 };

  test('is a shuttle above 25 km/h', () => {
    expect(listUplifts([FAST_CLIMB])).toEqual(['shuttle 600-900']);
  });

  test('is a lift at 2 m/s of ascent for 2 minutes', () => {
    expect(listUplifts([createStop(60), STEEP_CLIMB, createStop(60)])).toEqual(['lift 660-780']);
  });

  test.each([
    ['at exactly 25 km/h', { ...FAST_CLIMB, speedMps: 25 / 3.6 }],
    ['under a 3% grade', { ...FAST_CLIMB, sec: 600, ascentMps: 0.2 }],
    ['under 60 m', { ...FAST_CLIMB, sec: 195 }],
    ['under 2 minutes', { ...STEEP_CLIMB, sec: 119 }],
    ['under 2 m/s of ascent', { ...STEEP_CLIMB, ascentMps: 1.95 }],
  ])('is pedaled %s', (_, climb) => {
    expect(listUplifts([createStop(60), climb, createStop(60)])).toEqual([]);
  });
});

describe('a slow shuttle', () => {
  const PAVED_ROAD = { sec: 130, speedMps: 8, ascentMps: 0.6, turn: 2 };
  const DIRT_ROAD = { sec: 500, speedMps: 3.5, ascentMps: 0.3, turn: 2 };

  test('is marked in full when 2 minutes of it are fast and steep', () => {
    expect(listUplifts([PAVED_ROAD, createStop(60), DIRT_ROAD])).toEqual(['shuttle 600-1290']);
  });

  test('excludes the push after the drop-off', () => {
    const push = { sec: 200, speedMps: 1.2, ascentMps: 0.15, turn: 2 };
    expect(listUplifts([PAVED_ROAD, DIRT_ROAD, createStop(40), push])).toEqual(['shuttle 600-1230']);
  });

  test('excludes a pedaled climb before the pick-up', () => {
    expect(listUplifts([CLIMB, createStop(200), PAVED_ROAD, DIRT_ROAD])).toEqual(['shuttle 2000-2630']);
  });

  test('continues through a dip in the road', () => {
    const dip = { sec: 50, speedMps: 10, ascentMps: -0.5 };
    expect(listUplifts([PAVED_ROAD, dip, PAVED_ROAD])).toEqual(['shuttle 600-910']);
  });

  test('is not inferred from a position error in a pedaled climb', () => {
    expect(listUplifts([CLIMB, { sec: 20, speedMps: 40, ascentMps: 3 }, CLIMB])).toEqual([]);
  });
});

describe('a straight and steady climb', () => {
  const TOW = { sec: 400, speedMps: 2, ascentMps: 0.25 };

  test.each(['ride', 'ski'])('is a lift at 1 m/s of ascent (%s)', (sport) => {
    expect(listUplifts([CHAIRLIFT], sport)).toEqual(['lift 600-900']);
  });

  test('is a lift on snow at 0.25 m/s', () => {
    expect(listUplifts([TOW], 'ski')).toEqual(['lift 600-1000']);
  });

  test('is not a lift at a ski tourer’s pace', () => {
    expect(listUplifts([{ ...TOW, speedMps: 0.9 }], 'ski')).toEqual([]);
  });

  test('is pedaled at an e-bike’s 0.52 m/s', () => {
    expect(listUplifts([{ sec: 600, speedMps: 4.5, ascentMps: 0.52 }])).toEqual([]);
  });

  test('is a lift on a ride at 0.45 m/s when no road is that steep', () => {
    expect(listUplifts([{ sec: 400, speedMps: 1.8, ascentMps: 0.45 }])).toEqual(['lift 600-1000']);
  });

  test('is pedaled when an altitude error makes only 2 minutes of it fast', () => {
    const road = { ...CLIMB, turn: 0 };
    expect(listUplifts([road, { ...road, sec: 130, ascentMps: 0.8 }, road])).toEqual([]);
  });

  test('is one lift when it stops midway', () => {
    expect(listUplifts([CHAIRLIFT, createStop(90), CHAIRLIFT])).toEqual(['lift 600-1290']);
  });

  test('is a lift when the signal is lost for most of it', () => {
    const track = removePoints(createTrack([LEVEL, CHAIRLIFT, LEVEL]), 620, 880);
    expect(analyzeRide(track).totals).toMatchObject({ movingSec: 1500, pedaledSec: 1200, pedaledClimbM: 0 });
  });
});

describe('cadence', () => {
  test('above zero for most of a climb means pedaled', () => {
    expect(
      listUplifts([
        { ...SHUTTLE, sec: 700, cadence: 85 },
        { ...SHUTTLE, sec: 500, cadence: 0 },
      ]),
    ).toEqual([]);
  });

  test('of zero for most of a climb leaves it a shuttle', () => {
    const legs = [
      { ...SHUTTLE, sec: 500, cadence: 85 },
      { ...SHUTTLE, sec: 700, cadence: 0 },
    ];
    expect(listUplifts(legs)).toEqual(['shuttle 600-1800']);
  });

  test('at the end of a gap does not apply to the whole gap', () => {
    const track = removePoints(createTrack([LEVEL, { ...CHAIRLIFT, cadence: 70 }, LEVEL]), 600, 900);
    expect(analyzeRide(track).totals.uplift).toBe('lift');
  });
});

describe('flips', () => {
  const track = createTrack([LEVEL, CLIMB, DESCENT, CHAIRLIFT, DESCENT]);
  const createFlip = (kind, startSec, endSec) => ({ kind, startAt: formatTime(startSec), endAt: formatTime(endSec) });

  test('a climb flipped to shuttle is not pedaled', () => {
    const { totals } = analyzeRide(track, { flips: [createFlip('shuttle', 600, 1800)] });
    expect(totals).toMatchObject({
      movingSec: 2700,
      pedaledSec: 1200,
      climbM: 600,
      pedaledClimbM: 0,
      uplift: 'shuttle',
    });
  });

  test('a lift flipped to pedaled is pedaled', () => {
    const { totals } = analyzeRide(track, { flips: [createFlip('pedaled', 2100, 2400)] });
    expect(totals).toMatchObject({ pedaledSec: 2700, pedaledClimbM: 600, uplift: null });
  });

  test('the later of two overlapping flips wins', () => {
    const { segments } = analyzeRide(track, {
      flips: [createFlip('lift', 600, 1800), createFlip('pedaled', 1000, 1800)],
    });
    expect(formatSegments(segments).slice(1, 3)).toEqual(['lift 600-1000', 'pedaled 1000-1800']);
  });

  test('a flip is clipped to the trim', () => {
    const trim = { startAt: formatTime(1000), endAt: formatTime(2100) };
    const { segments } = analyzeRide(track, { flips: [createFlip('lift', 600, 1800)], trim });
    expect(formatSegments(segments)).toEqual(['lift 1000-1800', 'descent 1800-2100']);
  });

  test('a flip outside the track changes nothing', () => {
    expect(analyzeRide(track, { flips: [createFlip('lift', 5000, 6000)] }).totals.pedaledSec).toBe(2400);
  });
});

import fc from 'fast-check';
import type { Track } from '@bikeskilog/core/track';
import type { Leg } from './tracks';

/** 3.6 km at 10%, in 30 minutes. It curves, so that it cannot be taken for a lift. */
export const CLIMB: Leg = { sec: 1800, speedMps: 2, ascentMps: 0.2, turn: 0.15 };
/** 3.6 km at −10%, in 10 minutes. */
export const DESCENT: Leg = { sec: 600, speedMps: 6, ascentMps: -0.6, turn: -0.3 };
/** 6 km at 6% and 36 km/h, in 10 minutes. */
export const SHUTTLE: Leg = { sec: 600, speedMps: 10, ascentMps: 0.6, turn: 0.4 };

const legArbitrary = fc.record({
  sec: fc.integer({ min: 1, max: 300 }),
  speedMps: fc.constantFrom(0, 1, 5, 12),
  ascentMps: fc.constantFrom(-0.6, 0, 0.2, 0.8),
});

/** A ride that may stop and has at least two minutes of movement. */
export const legsArbitrary = fc
  .tuple(fc.array(legArbitrary, { maxLength: 3 }), fc.array(legArbitrary, { maxLength: 3 }))
  .map(([before, after]): Leg[] => [...before, { sec: 120, speedMps: 4 }, ...after]);

export const removeElevation = (track: Track): Track => ({
  ...track,
  points: track.points.map((point) => ({ ...point, ele: null })),
});

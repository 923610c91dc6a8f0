import { buildTrack, type AltitudeSource, type RawPoint } from '@bikeskilog/core/track';
import fc from 'fast-check';
import { seededRandom, type Random } from './random';
import { addNoise, downsamplePoints, offsetPoint } from './trackNoise';
import { trackOfLegs } from './tracks';

const legArbitrary = fc.record({
  sec: fc.integer({ min: 1, max: 200 }),
  speedMps: fc.constantFrom(0, 0.3, 0.6, 3, 9, 20),
  ascentMps: fc.constantFrom(-2, -0.3, 0, 0.2, 1, 2.5),
  turn: fc.constantFrom(0, 0, 2, 20),
});

/** Applies the faults of real receivers: gaps, jumps, spikes, missing values and points out of order. */
function addFaults(points: RawPoint[], random: Random, faultRate: number): RawPoint[][] {
  const groups: RawPoint[][] = [[]];
  let delaySec = 0;
  let northM = 0;
  for (const source of points) {
    if (random.chance(faultRate)) delaySec += random.pick([3, 40, 600, 2000]);
    if (random.chance(faultRate)) northM += random.pick([-3000, 80, 3000]);
    const eastM = random.chance(faultRate) ? random.pick([30, 500]) : 0;
    const upM = random.chance(faultRate) ? random.pick([-200, 40]) : 0;
    const point: RawPoint = { ...offsetPoint(source, { eastM, northM, upM }), t: source.t + delaySec };
    if (random.chance(faultRate)) point.ele = null;
    if (random.chance(faultRate)) point.t -= 2;
    if (random.chance(0.3)) point.cadence = random.int(0, 120);
    if (random.chance(0.3)) point.speed = random.between(0, 30);
    groups[groups.length - 1].push(point);
    if (random.chance(faultRate)) groups.push([]);
  }
  return groups;
}

/** Raw points in groups, with a pause between consecutive groups. */
export const pointGroupsArbitrary = fc
  .record({
    legs: fc.array(legArbitrary, { minLength: 1, maxLength: 6 }),
    origin: fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.constantFrom(-179.9, -73.5, 0.001, 7.3, 179.9),
      ele: fc.constantFrom(-20, 2500),
    }),
    intervalSec: fc.constantFrom(1, 1, 3, 20),
    noiseM: fc.constantFrom(0, 3),
    faultRate: fc.constantFrom(0, 0.003, 0.05),
    seed: fc.nat(),
  })
  .map(({ legs, origin, intervalSec, noiseM, faultRate, seed }) => {
    const exactPoints = downsamplePoints(trackOfLegs('2026-03-01T09:00:00Z', legs, origin).points, intervalSec);
    const points = addNoise(exactPoints, { seed, horizontalM: noiseM, verticalM: noiseM, correlationSec: 20 });
    return addFaults(points, seededRandom(seed), faultRate);
  });

export const altitudeSourceArbitrary = fc.constantFrom<AltitudeSource>('gps', 'barometer');
export const sportArbitrary = fc.constantFrom('ride', 'ski', 'snowboard');

export const trackArbitrary = fc
  .tuple(pointGroupsArbitrary, altitudeSourceArbitrary)
  .map(([groups, altitudeSource]) => buildTrack(groups, altitudeSource)!);

/** Copies of `bytes` with some bytes replaced, and sometimes cut short. */
export function createCorruptionArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offsetArbitrary = fc.nat(bytes.length - 1);
  return fc
    .tuple(fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { maxLength: 6 }), fc.option(offsetArbitrary, { freq: 2 }))
    .map(([replacements, length]) => {
      const copy = Uint8Array.from(bytes);
      for (const [offset, value] of replacements) copy[offset] = value;
      return copy.subarray(0, length ?? copy.length);
    });
}

import { METERS_PER_DEGREE, RADIANS } from '@bikeskilog/core/geo';
import type { TrackPoint } from '@bikeskilog/core/track';
import { seededRandom, type Random } from './random';

export interface NoiseOptions {
  seed: number;
  /** The standard deviation of the position error on each axis. */
  horizontalM?: number;
  /** The standard deviation of the altitude error. */
  verticalM?: number;
  /** The error's correlation time. 0 gives independent errors. */
  correlationSec?: number;
}

const sampleNormal = (random: Random) =>
  Math.sqrt(-2 * Math.log(1 - random.next())) * Math.cos(2 * Math.PI * random.next());

export function offsetPoint(point: TrackPoint, { eastM = 0, northM = 0, upM = 0 }): TrackPoint {
  return {
    ...point,
    lat: point.lat + northM / METERS_PER_DEGREE,
    lon: point.lon + eastM / METERS_PER_DEGREE / Math.cos(point.lat * RADIANS),
    ele: point.ele === null ? null : point.ele + upM,
  };
}

/** Adds first-order Gauss-Markov noise, the usual model of a GPS receiver's error. */
export function addNoise(points: TrackPoint[], options: NoiseOptions): TrackPoint[] {
  const { seed, horizontalM = 0, verticalM = 0, correlationSec = 0 } = options;
  const random = seededRandom(seed);
  let errors = [0, 0, 0];
  return points.map((point, i) => {
    const retention = i > 0 ? Math.exp((points[i - 1].t - point.t) / correlationSec) : 0;
    errors = errors.map((error) => retention * error + Math.sqrt(1 - retention ** 2) * sampleNormal(random));
    const [east, north, up] = errors;
    return offsetPoint(point, { eastM: east * horizontalM, northM: north * horizontalM, upM: up * verticalM });
  });
}

/** Keeps one point in each `intervalSec`. */
export const downsamplePoints = (points: TrackPoint[], intervalSec: number): TrackPoint[] =>
  points.filter(({ t }, i) => i === 0 || Math.floor(t / intervalSec) > Math.floor(points[i - 1].t / intervalSec));

/** Removes `gapSec` of points in every `periodSec`. */
export const insertGaps = (points: TrackPoint[], gapSec: number, periodSec: number): TrackPoint[] =>
  points.filter(({ t }) => t % periodSec >= gapSec);

import { METERS_PER_DEGREE, RADIANS } from '@bikeskilog/core/geo';
import type { Track, TrackPoint } from '@bikeskilog/core/track';

export interface Leg {
  sec: number;
  speedMps: number;
  /** Negative going down. */
  ascentMps?: number;
  /** Degrees from north. Without it the leg carries on as the last one ended. */
  heading?: number;
  /** Degrees a second. */
  turn?: number;
  cadence?: number;
}

/** An exact track with a point each second, for tests whose expected values are worked out by hand. */
export function trackOfLegs(startAt: string | number, legs: Leg[], from = { lat: 46.2, lon: 7.3, ele: 1000 }): Track {
  const points: TrackPoint[] = [{ t: Math.floor(new Date(startAt).getTime() / 1000), ...from }];
  let heading = 0;
  for (const { sec, speedMps, ascentMps = 0, turn = 0, cadence, ...leg } of legs) {
    heading = leg.heading ?? heading;
    for (let second = 0; second < sec; second++, heading += turn) {
      const { t, lat, lon, ele } = points[points.length - 1];
      const step = speedMps / METERS_PER_DEGREE;
      points.push({
        t: t + 1,
        lat: lat + step * Math.cos(heading * RADIANS),
        lon: ((lon + (step * Math.sin(heading * RADIANS)) / Math.cos(lat * RADIANS) + 540) % 360) - 180,
        ele: ele! + ascentMps,
        ...(cadence !== undefined && { cadence }),
      });
    }
  }
  return { points, pauses: [], altitudeSource: 'barometer' };
}

import type { TrackPoint } from '@bikeskilog/core/track';
import { ALTITUDE_SCALE_M, PRESSURE_EXPONENT, SEA_LEVEL_HPA } from '@bikeskilog/mobile/src/lib/recording/barometer';
import type { LocationFix } from '@bikeskilog/mobile/src/lib/services/recording';

/** The fix that a phone at `point` would deliver. */
export function createFix({ t, lat, lon, ele, speed }: TrackPoint, accuracyM = 5): LocationFix {
  return { timestampMs: t * 1000, lat, lon, accuracyM, altitudeM: ele, speedMps: speed ?? null };
}

export const getStandardPressureHpa = (altitudeM: number): number =>
  SEA_LEVEL_HPA * (1 - altitudeM / ALTITUDE_SCALE_M) ** PRESSURE_EXPONENT;

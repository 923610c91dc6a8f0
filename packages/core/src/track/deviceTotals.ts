import type { Measurement } from './columns';

/** The factors that convert measured distance and climb to the device's own figures. */
export interface DeviceScale {
  distance: number;
  climb: number;
}

export const UNIT_SCALE: DeviceScale = { distance: 1, climb: 1 };

/** A device's total is plausible within this ratio of the measured one, or within this many meters of it. */
const DISTANCE_TOLERANCE = { ratio: 1.2, meters: 100 };
const CLIMB_TOLERANCE = { ratio: 1.6, meters: 30 };

function getFactor(deviceM: number | undefined, measuredM: number, tolerance: typeof CLIMB_TOLERANCE): number {
  // The blob stores whole meters, and the result must be the same before and after storage.
  const storedM = Math.round(deviceM ?? 0);
  if (!(storedM > 0 && measuredM > 0)) return 1;
  const factor = storedM / measuredM;
  const isPlausible =
    Math.max(factor, 1 / factor) <= tolerance.ratio || Math.abs(storedM - measuredM) <= tolerance.meters;
  return isPlausible ? factor : 1;
}

/** Compares a barometric device's totals with the `measurement` of its untrimmed track. */
export function getDeviceScale({ track, movement, climbTrend }: Measurement): DeviceScale {
  if (track.altitudeSource !== 'barometer') return UNIT_SCALE;
  const lastIdx = track.points.length - 1;
  return {
    distance: getFactor(track.deviceTotals?.distanceM, movement.distanceM[lastIdx], DISTANCE_TOLERANCE),
    climb: getFactor(track.deviceTotals?.climbM, climbTrend.riseM[lastIdx], CLIMB_TOLERANCE),
  };
}

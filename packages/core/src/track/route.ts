import { distanceM, type LatLon } from '../geo';
import { createTrendColumns } from './columns';
import { measureTrend } from './trend';

export interface RoutePoint extends LatLon {
  /** Meters. */
  ele?: number | null;
}

/** Planners take elevation from a terrain model, whose noise lies between a barometer's and a GPS receiver's. */
const ROUTE_REVERSAL_M = 5;

/** The length and climb of a planned route in whole meters. `climbM` is null when no point has an elevation. */
export function measureRoute(points: readonly RoutePoint[]): { distanceM: number; climbM: number | null } {
  let lengthM = 0;
  for (let i = 1; i < points.length; i++) lengthM += distanceM(points[i - 1], points[i]);

  const heightM = Float64Array.from(points.flatMap(({ ele }) => ele ?? []));
  if (heightM.length === 0) return { distanceM: Math.round(lengthM), climbM: null };
  const trend = createTrendColumns(heightM.length);
  measureTrend(heightM, ROUTE_REVERSAL_M, trend, { startIdx: 0, endIdx: heightM.length - 1 });
  return { distanceM: Math.round(lengthM), climbM: Math.round(trend.riseM[heightM.length - 1]) };
}

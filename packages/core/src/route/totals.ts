import type { Route } from '../api';
import type { Formatter } from '../format';
import { distanceM } from '../geo';
import { measureRoute } from '../track';
import type { RoutePoint } from './geometry';

export type RouteTotals = Pick<Route, 'distanceM' | 'climbM'>;

/** If more of a route's length than this lacks elevations, a sum over the rest would understate its climb. */
const MAX_FRACTION_WITHOUT_ELEVATION = 0.1;

export function calculateRouteTotals(points: readonly RoutePoint[]): RouteTotals {
  if (points.length < 2) return { distanceM: 0, climbM: null };
  const totals = measureRoute(points);
  let withoutElevationM = 0;
  for (let index = 1; index < points.length; index++) {
    const previous = points[index - 1];
    const point = points[index];
    if (previous.ele === null || point.ele === null) withoutElevationM += distanceM(previous, point);
  }
  const isClimbKnown = withoutElevationM <= totals.distanceM * MAX_FRACTION_WITHOUT_ELEVATION;
  return { distanceM: totals.distanceM, climbM: isClimbKnown ? totals.climbM : null };
}

/** "14.2 km · 486 m climb" */
export function formatRouteTotals(totals: RouteTotals, format: Formatter): string {
  const climb = totals.climbM === null ? 'Climb unknown' : `${format.height(totals.climbM).text} climb`;
  return `${format.distance(totals.distanceM).text} · ${climb}`;
}

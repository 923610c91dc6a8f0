import type { Route } from '@bikeskilog/core/api';
import { encodeRoutePoints, type RoutePoint } from '@bikeskilog/core/route';
import type { Rider } from './rider';
import { trackOfLegs } from './tracks';

/** A gentle curve on which each point is 10 m beyond and 0.1 m above the previous one. */
export const createRoutePoints = (pointCount: number): RoutePoint[] =>
  trackOfLegs(0, [{ sec: pointCount - 1, speedMps: 10, ascentMps: 0.1, turn: 0.2 }]).points;

export const addRoute = (rider: Rider, name = 'Sunday loop', points = createRoutePoints(1001)): Promise<Route> =>
  rider.must<Route>('POST', '/routes', { name, ...encodeRoutePoints(points) });

import { z } from 'zod';
import { idField, nameField, rangeField } from './fields';
import { unitsField } from './profile';

export const MAX_ROUTE_POINTS = 50_000;
export const MAX_ROUTES_PER_ACCOUNT = 500;

export const routeRecord = z.object({
  id: z.string(),
  name: z.string(),
  polyline: z.string(),
  /** Meters, one entry per point of `polyline`. Null when no point has an elevation. */
  elevations: z.array(z.number().nullable()).nullable(),
  distanceM: z.number(),
  /** Null when the points have no elevations. */
  climbM: z.number().nullable(),
  updatedAt: z.string(),
});
export type Route = z.infer<typeof routeRecord>;

const routeFields = {
  name: nameField,
  polyline: z.string('Add at least two points'),
  elevations: z.array(rangeField(-1000, 10_000, ' m').nullable()).nullable(),
};

/** The server derives `distanceM` and `climbM` from the points. */
export const routeInput = z.strictObject({
  ...routeFields,
  id: idField.optional(),
  elevations: routeFields.elevations.default(null),
});
export type RouteInput = z.infer<typeof routeInput>;

/** A new `polyline` replaces the stored elevations, with null if the patch has none. */
export const routePatch = z.strictObject(routeFields).partial();
export type RoutePatch = z.infer<typeof routePatch>;

const routeSummary = routeRecord.omit({ polyline: true, elevations: true });
export type RouteSummary = z.infer<typeof routeSummary>;

/** What the builder loads at start-up. */
export const routesOverviewReply = z.object({
  /** Most recently changed first. */
  routes: z.array(routeSummary),
  /** The line of the latest activity or route, which positions the map. Null for an account with neither. */
  startPolyline: z.string().nullable(),
  units: unitsField,
});
export type RoutesOverview = z.infer<typeof routesOverviewReply>;

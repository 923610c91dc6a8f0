import { z } from 'zod';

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

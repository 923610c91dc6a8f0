import { z } from 'zod';

export const routeRecord = z.object({
  id: z.string(),
  name: z.string(),
  polyline: z.string(),
  distanceM: z.number(),
  /** Null when the points have no elevations. */
  climbM: z.number().nullable(),
  updatedAt: z.string(),
});
export type Route = z.infer<typeof routeRecord>;

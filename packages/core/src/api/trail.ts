import { z } from 'zod';

export const trailRecord = z.object({
  id: z.string(),
  name: z.string(),
  polyline: z.string(),
  lengthM: z.number(),
  /** False for a stretch of the rider's own ride that they named. */
  shared: z.boolean(),
});
export type Trail = z.infer<typeof trailRecord>;

export const trailEffortRecord = z.object({
  id: z.string(),
  trailId: z.string(),
  activityId: z.string(),
  startAt: z.string(),
  elapsedSec: z.number(),
});
export type TrailEffort = z.infer<typeof trailEffortRecord>;

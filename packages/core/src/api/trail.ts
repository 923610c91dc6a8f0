import { z } from 'zod';
import { idField, instantField, nameField } from './fields';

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

/** `GET /trail-efforts` adds the derived personal-best flag to the stored record. */
export interface TrailEffortReply extends TrailEffort {
  userId: string;
  isPB: boolean;
}

export const trailPatch = z.strictObject({ name: nameField });
export type TrailPatch = z.infer<typeof trailPatch>;

/** A private trail: the track of `activityId` from `startAt` to `endAt`. */
export const trailInput = trailPatch.extend({
  id: idField.optional(),
  activityId: idField,
  startAt: instantField,
  endAt: instantField,
});
export type TrailInput = z.infer<typeof trailInput>;

export const trailEffortQuery = z.object({ trailId: idField.optional(), activityId: idField.optional() });
export type TrailEffortQuery = z.infer<typeof trailEffortQuery>;

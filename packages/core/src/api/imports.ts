import { z } from 'zod';

/** What became of one file in an import. */
export const fileResult = z.object({
  name: z.string(),
  outcome: z.enum(['imported', 'duplicate', 'needsSport', 'skipped', 'failed']),
  reason: z.string().nullable(),
  activityId: z.string().nullable(),
});
export type FileResult = z.infer<typeof fileResult>;

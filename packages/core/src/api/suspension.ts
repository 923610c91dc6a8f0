import { z } from 'zod';

export const suspensionSetupRecord = z.object({
  id: z.string(),
  gearId: z.string(),
  label: z.string(),
  forkPsi: z.number().nullable(),
  shockPsi: z.number().nullable(),
  sagPct: z.number().nullable(),
  reboundClicks: z.number().nullable(),
  compressionClicks: z.number().nullable(),
  createdAt: z.string(),
});
export type SuspensionSetup = z.infer<typeof suspensionSetupRecord>;

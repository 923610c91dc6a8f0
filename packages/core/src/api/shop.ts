import { z } from 'zod';

export const shopLinkRecord = z.object({
  id: z.string(),
  gearId: z.string(),
  shopName: z.string(),
  createdAt: z.string(),
});
export type ShopLink = z.infer<typeof shopLinkRecord>;

/** Money is in the currency's minor units. */
export const shopEstimateRecord = z.object({
  id: z.string(),
  gearId: z.string(),
  shopName: z.string(),
  items: z.array(z.object({ desc: z.string(), price: z.number() })),
  total: z.number(),
  currency: z.string(),
  state: z.enum(['pending', 'approved', 'declined']),
  createdAt: z.string(),
  respondedAt: z.string().nullable(),
});
export type ShopEstimate = z.infer<typeof shopEstimateRecord>;

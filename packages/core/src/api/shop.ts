import { z } from 'zod';
import { idField, rangeField, textField } from './fields';
import { gearRecord, partIdField, partRecord } from './gear';
import { serviceFields, serviceRecordRecord } from './serviceRecord';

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

/** Crockford's base 32, which has no letters that resemble digits. */
export const LINK_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LINK_CODE_LENGTH = 8;
export const LINK_CODE_LIFETIME_MIN = 30;

const LINK_CODE_ERROR = 'Enter the eight-character code from the customer’s app';

/** Ignores case, spaces and dashes, and reads O as 0, and I and L as 1. */
export const linkCodeField = z
  .string(LINK_CODE_ERROR)
  .overwrite((text) => text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
  .regex(new RegExp(`^[${LINK_CODE_ALPHABET}]{${LINK_CODE_LENGTH}}$`), LINK_CODE_ERROR);

export const linkCodeInput = z.strictObject({ code: linkCodeField });

export const linkCodeReply = z.object({ code: z.string(), expiresAt: z.string() });
export type LinkCodeReply = z.infer<typeof linkCodeReply>;

export const shopReply = z.object({ name: z.string(), currency: z.string() });
export type ShopReply = z.infer<typeof shopReply>;

const linkedGear = gearRecord
  .pick({ id: true, type: true, name: true, brand: true, model: true, year: true, suspension: true })
  .extend({ ownerName: z.string() });

export const linkedGearQuery = z.object({ search: textField(60).default('') });

export const linkedGearListReply = z.object({
  gear: z.array(linkedGear.extend({ latestEstimateState: shopEstimateRecord.shape.state.nullable() })),
  /** True when more items match than were returned. */
  truncated: z.boolean(),
});
export type LinkedGearList = z.infer<typeof linkedGearListReply>;

/** Everything that a shop can read of one item. The server filters its reply through this schema. */
export const linkedGearDetailReply = linkedGear.extend({
  totalHours: z.number(),
  parts: z.array(
    partRecord
      .pick({ id: true, kind: true, name: true, intervalHours: true })
      .extend({ wearHours: z.number(), status: z.enum(['ok', 'soon', 'due']) }),
  ),
  services: z.array(
    serviceRecordRecord
      .pick({ id: true, kind: true, date: true, note: true, shopName: true })
      .extend({ partLabels: z.array(z.string()) }),
  ),
  /** This shop's own estimates only. */
  estimates: z.array(shopEstimateRecord),
});
export type LinkedGearDetail = z.infer<typeof linkedGearDetailReply>;

export const MAX_SHOP_WORK_AGE_DAYS = 30;

/** A work order (`service`) or an inspection, as the portal's form holds it. */
export const shopWorkContent = z
  .strictObject({
    kind: serviceRecordRecord.shape.kind,
    partIds: z.array(partIdField).max(100),
    note: serviceFields.note,
    date: serviceFields.date,
  })
  .refine(({ kind, note }) => kind === 'service' || note !== '', { path: ['note'], error: 'Describe what you found' })
  .refine(({ kind, note, partIds }) => kind === 'inspection' || note !== '' || partIds.length > 0, {
    path: ['note'],
    error: 'Choose a part or describe the work',
  });
export type ShopWorkContent = z.infer<typeof shopWorkContent>;

/** `date` is a day in the shop's time zone, which `utcOffsetMin` gives. */
export const shopWorkInput = shopWorkContent.safeExtend({ id: idField, utcOffsetMin: rangeField(-720, 840).int() });
export type ShopWorkInput = z.infer<typeof shopWorkInput>;

export const MAX_ESTIMATE_ITEMS = 50;
/** In minor units. The total of `MAX_ESTIMATE_ITEMS` such prices is still an exact integer. */
export const MAX_ITEM_PRICE = 100_000_000_000;

export const estimateItemInput = z.strictObject({
  desc: textField(200).refine((text) => text !== '', 'Describe this item'),
  price: z.int('Enter a price').min(0, 'The price cannot be negative').max(MAX_ITEM_PRICE, 'This price is too high'),
});

/** Prices are in minor units of the shop's currency. The server calculates the total. */
export const estimateInput = z.strictObject({
  id: idField,
  items: z
    .array(estimateItemInput)
    .min(1, 'Add at least one item')
    .max(MAX_ESTIMATE_ITEMS, `Use at most ${MAX_ESTIMATE_ITEMS} items`),
});
export type EstimateInput = z.infer<typeof estimateInput>;

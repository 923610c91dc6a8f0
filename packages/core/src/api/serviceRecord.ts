import { z } from 'zod';
import { DAY_MS, idField, pastInstantField, textField } from './fields';
import { partIdField } from './gear';

export const serviceRecordRecord = z.object({
  id: z.string(),
  gearId: z.string(),
  partIds: z.array(z.string()),
  /** The local day that the rider sees. */
  date: z.string(),
  /** The instant that wear counts from. */
  servicedAt: z.string(),
  note: z.string(),
  photoUrl: z.string().nullable(),
  source: z.enum(['user', 'shop']),
  /** An inspection resets nothing. */
  kind: z.enum(['service', 'inspection']),
  shopName: z.string().nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordRecord>;

export const MAX_PHOTO_MEGABYTES = 15;
/** Photos are downscaled to fit a square of this size. */
export const MAX_PHOTO_EDGE_PX = 1600;
export const PHOTO_URL_PREFIX = '/media/';

export const toPhotoUrl = (photoId: string): string => PHOTO_URL_PREFIX + photoId;
export const toPhotoId = (photoUrl: string): string => photoUrl.slice(PHOTO_URL_PREFIX.length);

/** The request body of `POST /media` is the image. A client-generated `id` makes the upload idempotent. */
export const photoUploadQuery = z.object({ id: idField.optional() });

const dayField = z.iso
  .date('Enter a date such as 2026-09-12')
  .refine((date) => date >= '1970', 'Enter a date after 1970');
const FUTURE_DATE_MESSAGE = 'The date cannot be in the future';

/** For forms, which know the device's own day and need no allowance for clock skew. */
export const createPastDayField = (today: string) => dayField.refine((date) => date <= today, FUTURE_DATE_MESSAGE);

export const serviceFields = {
  partIds: z.array(partIdField).min(1, 'Choose at least one part').max(100),
  date: dayField.refine((date) => Date.parse(date) <= Date.now() + DAY_MS, FUTURE_DATE_MESSAGE),
  servicedAt: pastInstantField,
  note: textField(2000),
  photoUrl: z
    .string()
    .regex(/^\/media\/[0-9a-f-]{36}$/, 'Use the address that POST /media returned')
    .nullable(),
};

export const serviceRecordInput = z.strictObject({
  ...serviceFields,
  id: idField.optional(),
  gearId: idField,
  note: serviceFields.note.default(''),
  photoUrl: serviceFields.photoUrl.default(null),
});
export type ServiceRecordInput = z.infer<typeof serviceRecordInput>;

export const serviceRecordPatch = z.strictObject(serviceFields).partial();
export type ServiceRecordPatch = z.infer<typeof serviceRecordPatch>;

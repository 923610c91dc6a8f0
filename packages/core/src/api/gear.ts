import { z } from 'zod';
import { idField, nameField, pastInstantField, rangeField, textField } from './fields';

export const gearTypeField = z.enum(['bike', 'skis', 'snowboard'], 'Choose bike, skis or snowboard');
export const suspensionField = z.enum(['rigid', 'hardtail', 'full'], 'Choose rigid, hardtail or full');
export type GearType = z.infer<typeof gearTypeField>;
export type Suspension = z.infer<typeof suspensionField>;

const standardKindField = z.enum([
  'chain',
  'cassette',
  'brakePads',
  'forkLowerService',
  'shockAirCan',
  'tires',
  'wax',
  'edges',
]);
export type StandardPartKind = z.infer<typeof standardKindField>;
export type PartStatus = 'ok' | 'soon' | 'due';

const wearsOnField = z.enum(['riding', 'pedaling']);
export const intervalField = rangeField(1, 500, ' h');
export const startingHoursField = rangeField(0, 10_000, ' h');

/** A custom part has a UUID; a standard part's id is its gear's id, a dot and its kind. */
export const partIdField = z.string().regex(/^[0-9a-f-]{36}(\.[a-zA-Z]{1,20})?$/, 'Not a valid part id');

export const gearRecord = z.object({
  id: z.string(),
  type: gearTypeField,
  name: z.string(),
  brand: z.string(),
  model: z.string(),
  year: z.number().nullable(),
  suspension: suspensionField.nullable(),
  retired: z.boolean(),
  /** Hours that used gear already had when it was added. */
  startingHours: z.number(),
  createdAt: z.string(),
});
export type Gear = z.infer<typeof gearRecord>;

export const partRecord = z.object({
  id: z.string(),
  gearId: z.string(),
  kind: z.enum([...standardKindField.options, 'custom']),
  /** Set on custom parts only. */
  name: z.string().nullable(),
  intervalHours: z.number(),
  wearsOn: wearsOnField,
  /** Counts until the part's first service. */
  startingHours: z.number(),
  /** When a part added later began to count. Null for a part that came with the gear. */
  fittedAt: z.string().nullable(),
  enabled: z.boolean(),
});
export type Part = z.infer<typeof partRecord>;

const gearFields = {
  type: gearTypeField,
  name: nameField,
  brand: textField(60),
  model: textField(60),
  year: rangeField(1900, 2100).int('Enter a whole year').nullable(),
  suspension: suspensionField.nullable(),
  startingHours: startingHoursField,
};

export const gearInput = z
  .strictObject({
    ...gearFields,
    id: idField.optional(),
    brand: gearFields.brand.default(''),
    model: gearFields.model.default(''),
    year: gearFields.year.default(null),
    suspension: gearFields.suspension.default(null),
    startingHours: startingHoursField.default(0),
  })
  .superRefine((gear, context) => {
    const message = suspensionProblem(gear);
    if (message) context.addIssue({ code: 'custom', path: ['suspension'], message });
  });
export type GearInput = z.infer<typeof gearInput>;

export function suspensionProblem(gear: Pick<Gear, 'type' | 'suspension'>): string | null {
  if (gear.type === 'bike') return gear.suspension ? null : 'Choose rigid, hardtail or full';
  return gear.suspension ? 'Only a bike has suspension' : null;
}

/** `partsFittedAt` is when the parts that a new suspension type adds begin to count. */
export const gearPatch = z
  .strictObject({ ...gearFields, retired: z.boolean(), partsFittedAt: pastInstantField })
  .partial();
export type GearPatch = z.infer<typeof gearPatch>;

export const partInput = z.strictObject({
  id: idField.optional(),
  gearId: idField,
  name: nameField,
  intervalHours: intervalField,
  wearsOn: wearsOnField.default('riding'),
  startingHours: startingHoursField.default(0),
  fittedAt: pastInstantField.nullable().optional(),
});
export type PartInput = z.infer<typeof partInput>;

export const partPatch = z
  .strictObject({
    name: nameField,
    intervalHours: intervalField,
    wearsOn: wearsOnField,
    startingHours: startingHoursField,
    fittedAt: pastInstantField.nullable(),
    enabled: z.boolean(),
  })
  .partial();
export type PartPatch = z.infer<typeof partPatch>;

/** `GET /gear` adds the derived figures to the stored facts. */
export interface GearReply extends Gear {
  userId: string;
  totalHours: number;
  parts: (Part & { wearHours: number; status: PartStatus; lastServiceAt: string | null })[];
}

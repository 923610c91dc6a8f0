import { z } from 'zod';
import { idField, nameField, pastInstantField, rangeField } from './fields';
import type { Gear } from './gear';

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
export type SuspensionSetting = Exclude<keyof SuspensionSetup, 'id' | 'gearId' | 'label' | 'createdAt'>;

export const hasShock = (gear: Pick<Gear, 'suspension'>): boolean => gear.suspension === 'full';
export const hasFork = (gear: Pick<Gear, 'suspension'>): boolean => gear.suspension === 'hardtail' || hasShock(gear);

const pressureField = rangeField(0, 400, ' psi').nullable();
const sagField = rangeField(0, 60, '%').nullable();
const clicksField = rangeField(0, 60).int('Enter a whole number of clicks').nullable();

export const suspensionSetupValues = z.strictObject({
  label: nameField,
  forkPsi: pressureField,
  shockPsi: pressureField,
  sagPct: sagField,
  reboundClicks: clicksField,
  compressionClicks: clicksField,
});
export type SuspensionSetupValues = z.infer<typeof suspensionSetupValues>;

export const suspensionSetupInput = suspensionSetupValues.extend({
  id: idField.optional(),
  gearId: idField,
  forkPsi: pressureField.default(null),
  shockPsi: pressureField.default(null),
  sagPct: sagField.default(null),
  reboundClicks: clicksField.default(null),
  compressionClicks: clicksField.default(null),
  /** Set by the phone at save time, so that a late upload does not become the current setup. */
  createdAt: pastInstantField.optional(),
});
export type SuspensionSetupInput = z.infer<typeof suspensionSetupInput>;

export const suspensionSetupPatch = suspensionSetupValues.partial();
export type SuspensionSetupPatch = z.infer<typeof suspensionSetupPatch>;

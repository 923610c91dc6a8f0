import { z } from 'zod';
import { idField, nameField } from './fields';

export const unitsField = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsField>;

export const profileRecord = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  units: unitsField,
  defaultBikeId: z.string().nullable(),
  defaultSkisId: z.string().nullable(),
  defaultSnowboardId: z.string().nullable(),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profileRecord>;

export const DEFAULT_GEAR_FIELD = {
  bike: 'defaultBikeId',
  skis: 'defaultSkisId',
  snowboard: 'defaultSnowboardId',
} as const;

export const profilePatch = z
  .strictObject({
    displayName: nameField,
    units: unitsField,
    defaultBikeId: idField.nullable(),
    defaultSkisId: idField.nullable(),
    defaultSnowboardId: idField.nullable(),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatch>;

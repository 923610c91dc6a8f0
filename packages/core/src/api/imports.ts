import { z } from 'zod';
import { sportField } from './activity';
import { idField, pastInstantField, textField } from './fields';

/** The size limit of one upload. Only a zip archive may be this large. */
export const MAX_IMPORT_UPLOAD_BYTES = 2_000_000_000;
export const UPLOAD_TOO_LARGE_MESSAGE = 'This file is larger than 2 GB. Zip only its activities, without the photos';

const fileOutcomeField = z.enum(['pending', 'imported', 'duplicate', 'needsSport', 'skipped', 'failed']);
export type FileOutcome = z.infer<typeof fileOutcomeField>;

/** The import result of one uploaded file or archive entry. */
const fileResult = z.object({
  id: z.string(),
  name: z.string(),
  outcome: fileOutcomeField,
  reason: z.string().nullable(),
  activityId: z.string().nullable(),
});
export type FileResult = z.infer<typeof fileResult>;

export const importResultsPage = z.object({
  /** File counts over all pages. */
  counts: z.partialRecord(fileOutcomeField, z.number()),
  files: z.array(fileResult),
  nextCursor: z.number().nullable(),
});
export type ImportResultsPage = z.infer<typeof importResultsPage>;

export const importResultsQuery = z.object({
  outcome: fileOutcomeField.optional(),
  cursor: z.coerce.number().int().min(0).optional(),
});
export type ImportResultsQuery = z.infer<typeof importResultsQuery>;

export const importUploadQuery = z.object({
  name: textField(255).min(1, 'Give the file’s name'),
  /** The user's IANA time zone, applied to files that have no UTC offset. */
  timeZone: textField(64).optional(),
  /** Imports the file as history, without gear and for review. The files in a zip always are. */
  history: z.stringbool().default(false),
});
export type ImportUploadQuery = z.infer<typeof importUploadQuery>;

/** Sets the sport of the file with `id`, or of every file that needs one when `id` is omitted. */
export const importSportInput = z.strictObject({ id: idField.optional(), sport: sportField });
export type ImportSportInput = z.infer<typeof importSportInput>;

export const healthConnectionPatch = z
  .strictObject({ state: z.enum(['connected', 'error']), lastSyncAt: pastInstantField })
  .partial();

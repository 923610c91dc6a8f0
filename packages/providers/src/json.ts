import { z } from 'zod';

/** An id field whose number may exceed 2^53. A quote inside a JSON string is escaped, so only keys match. */
const LARGE_ID_PATTERN = /(id"\s*:\s*)(\d{16,})(?=\s*[,}])/gi;

/** Returns undefined if `body` is not JSON that matches `schema`. Large ids are read as strings, unrounded. */
export function parseJson<S extends z.ZodType>(schema: S, body: Buffer): z.infer<S> | undefined {
  try {
    return schema.safeParse(JSON.parse(body.toString().replace(LARGE_ID_PATTERN, '$1"$2"'))).data;
  } catch {
    return undefined;
  }
}

/** A provider's id, as text that is safe to store and, once URL-encoded, to use as one path segment. */
export const remoteIdField = z
  .union([z.string(), z.int().transform(String)])
  .pipe(z.string().regex(/^(?!\.+$)[!-~]{1,200}$/));

/** Reads only the `id` of an object. */
export const resourceIdSchema = z.object({ id: remoteIdField }).transform((resource) => resource.id);

/** Reads a missing, null or invalid value as undefined, so that one bad field does not discard its record. */
export const makeLenient = <S extends z.ZodType>(schema: S) => schema.optional().catch(undefined);

export const optionalNumberField = makeLenient(z.number());
export const optionalTextField = makeLenient(z.string());

/** Drops the items that do not match `schema`, so that one bad item does not discard its batch. */
export const makeLenientArray = <S extends z.ZodType>(schema: S) =>
  z.array(makeLenient(schema)).transform((items) => items.filter((item) => item !== undefined) as z.infer<S>[]);

import type { z } from 'zod';

/** Reads JSON that should have this shape, or gives undefined. */
export function parseStored<S extends z.ZodType>(schema: S, text: string | null): z.infer<S> | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}

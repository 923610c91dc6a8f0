import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads as the API's own form of an instant. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({ dataType: () => 'bytea' });

/** The present instant, or one that many milliseconds from now. */
export const now = (laterMs = 0): string => new Date(Date.now() + laterMs).toISOString();

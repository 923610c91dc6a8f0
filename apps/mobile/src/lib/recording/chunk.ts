import { z } from 'zod';
import { PHONE_STORAGE_VERSION } from '../../store/accountStorage';
import { parseStored } from '../parseStored';

/** A fix as stored. Both altitudes are kept, so that the same track can be derived again after a restart. */
export interface StoredFix {
  /** Epoch seconds. Unique within a recording. */
  t: number;
  lat: number;
  lon: number;
  gpsAltitudeM: number | null;
  /** The height of the measured pressure in the standard atmosphere. */
  pressureAltitudeM: number | null;
  speedMps: number | null;
}

/** `scale` is the number of stored steps in one unit. */
const COLUMNS = [
  { field: 't', scale: 1 },
  { field: 'lat', scale: 1e6 },
  { field: 'lon', scale: 1e6 },
  { field: 'gpsAltitudeM', scale: 10 },
  { field: 'pressureAltitudeM', scale: 10 },
  { field: 'speedMps', scale: 10 },
] as const;

/** For each fix and column in turn, the difference in steps from the column's previous value, or null. */
const chunkSchema = z.object({
  version: z.literal(PHONE_STORAGE_VERSION),
  writtenAtSec: z.number(),
  deltas: z.array(z.number().nullable()).refine((deltas) => deltas.length % COLUMNS.length === 0),
});

export interface Chunk {
  /** When the process was last known to be recording. */
  writtenAtSec: number;
  /** In order of arrival. */
  fixes: StoredFix[];
}

/** Rounds to the stored precision, so that a fix in memory equals the same fix read back. */
export function quantizeFix(fix: StoredFix): StoredFix {
  const quantized = { ...fix };
  for (const { field, scale } of COLUMNS) {
    const value = fix[field];
    // Adding 0 turns -0, which JSON does not preserve, into 0.
    if (value !== null) quantized[field] = Math.round(value * scale) / scale + 0;
  }
  return quantized;
}

export function encodeChunk({ writtenAtSec, fixes }: Chunk): string {
  const deltas = new Array<number | null>(fixes.length * COLUMNS.length).fill(null);
  COLUMNS.forEach(({ field, scale }, columnIndex) => {
    let previousSteps = 0;
    for (let fixIndex = 0; fixIndex < fixes.length; fixIndex++) {
      const value = fixes[fixIndex][field];
      if (value === null) continue;
      const steps = Math.round(value * scale);
      deltas[fixIndex * COLUMNS.length + columnIndex] = steps - previousSteps;
      previousSteps = steps;
    }
  });
  return JSON.stringify({ version: PHONE_STORAGE_VERSION, writtenAtSec, deltas });
}

/** Returns undefined when `text` is damaged or has another version. */
export function decodeChunk(text: string | null): Chunk | undefined {
  const stored = parseStored(chunkSchema, text);
  if (!stored) return undefined;
  const fixes = Array.from({ length: stored.deltas.length / COLUMNS.length }, (): StoredFix => ({
    t: 0,
    lat: 0,
    lon: 0,
    gpsAltitudeM: null,
    pressureAltitudeM: null,
    speedMps: null,
  }));
  COLUMNS.forEach(({ field, scale }, columnIndex) => {
    let steps = 0;
    for (let fixIndex = 0; fixIndex < fixes.length; fixIndex++) {
      const delta = stored.deltas[fixIndex * COLUMNS.length + columnIndex];
      if (delta === null) continue;
      steps += delta;
      fixes[fixIndex][field] = steps / scale;
    }
  });
  return { writtenAtSec: stored.writtenAtSec, fixes };
}

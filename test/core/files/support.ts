import { FileError, readActivityFile } from '@bikeskilog/core/files';
import { buildTrack } from '@bikeskilog/core/track';
import { createTrack } from '../track/support';

const { points } = createTrack([{ sec: 120, speedMps: 5, ascentMps: 0.2, cadence: 80 }]);

/** Two stretches of 50 s, 250 m and 10 m of climb, with a 20 s pause between them. */
export const SAMPLE_TRACK = buildTrack([points.slice(0, 51), points.slice(70)], 'barometer')!;

export const readText = (text: string) => readActivityFile(Buffer.from(text));

/** Returns the `FileError` that reading `content` throws, or null when it is read. */
export function getReadError(content: string | Uint8Array) {
  try {
    readActivityFile(typeof content === 'string' ? Buffer.from(content) : content);
    return null;
  } catch (error) {
    if (error instanceof FileError) return { kind: error.kind, message: error.message };
    throw error;
  }
}

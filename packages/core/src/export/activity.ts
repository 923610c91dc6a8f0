import { strToU8 } from 'fflate';
import type { Activity } from '../api';
import { localDay, localTime } from '../format/dates';
import { SPORT_LABELS } from '../format/labels';
import type { Track } from '../track';
import { writeFit } from './fit';
import { writeGpx } from './gpx';
import { sanitizeFileName } from './fileName';

export const MIME_TYPES = { gpx: 'application/gpx+xml', fit: 'application/vnd.ant.fit' } as const;
export type ExportFormat = keyof typeof MIME_TYPES;

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

/**
 * Exports every stored point of `track`, including those that a trim hides, so that an export never loses data.
 * The name has the local start time, as in "2026-09-12 0830 Ride - Trail bike.gpx".
 */
export function exportActivity(
  activity: Pick<Activity, 'sport' | 'setting' | 'startAt' | 'utcOffsetMin'>,
  track: Track,
  gearName: string | null | undefined,
  format: ExportFormat,
): ExportedFile {
  const { sport, setting, utcOffsetMin } = activity;
  const name = gearName ? `${SPORT_LABELS[sport]} - ${gearName}` : SPORT_LABELS[sport];
  const details = { sport, setting, utcOffsetMin, name };
  return {
    name: `${sanitizeFileName(`${localDay(activity)} ${localTime(activity).replace(':', '')} ${name}`)}.${format}`,
    mimeType: MIME_TYPES[format],
    content: format === 'gpx' ? strToU8(writeGpx(track, details)) : writeFit(track, details),
  };
}

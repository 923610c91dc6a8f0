import { constants, crc32, deflateRawSync } from 'node:zlib';
import type { Activity } from '@bikeskilog/core/api';
import { exportActivity, type ExportFormat } from '@bikeskilog/core/export';
import { decodeTrack } from '@bikeskilog/core/track';

const ZIP_METHOD_DEFLATE = 8;

/** Exports one activity and deflates it, returning the data with the header fields that fflate's `Zip` needs. */
export function createZipEntry(activity: Activity, blob: Uint8Array, gearName: string | null, format: ExportFormat) {
  const { name, content } = exportActivity(activity, decodeTrack(blob), gearName, format);
  const bytes = Buffer.from(content);
  const data = deflateRawSync(bytes, { level: constants.Z_BEST_SPEED });
  return { name, data, size: bytes.length, crc: crc32(bytes), compression: ZIP_METHOD_DEFLATE };
}

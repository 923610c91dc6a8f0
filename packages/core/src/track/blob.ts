import { deflateSync, Inflate } from 'fflate';
import type { Track, TrackPoint } from './types';

/**
 * The track blob: one version byte, then deflated varints. They hold the point count, the altitude source, the
 * device's totals and the pauses, then each column as differences from the value before, with 0 for a missing value.
 */
export const TRACK_BLOB_VERSION = 1;
export const MAX_TRACK_POINTS = 500_000;
const MAX_UNPACKED_BYTES = MAX_TRACK_POINTS * 32;

/** Each column with the steps that it keeps in one unit. */
const COLUMNS = [
  ['t', 1],
  ['lat', 1e6],
  ['lon', 1e6],
  ['ele', 10],
  ['speed', 10],
  ['cadence', 1],
] as const;

export class TrackBlobError extends Error {}

export function encodeTrack({ points, pauses, altitudeSource, deviceTotals }: Track): Uint8Array {
  const bytes: number[] = [];
  const put = (whole: number) => {
    for (; whole > 127; whole = Math.floor(whole / 128)) bytes.push((whole % 128) + 128);
    bytes.push(whole);
  };
  put(points.length);
  put(altitudeSource === 'barometer' ? 1 : 0);
  for (const total of [deviceTotals?.distanceM, deviceTotals?.climbM])
    put(total === undefined ? 0 : Math.round(total) + 1);
  put(pauses.length);
  pauses.forEach(put);
  for (const [column, steps] of COLUMNS) {
    let previous = 0;
    for (const point of points) {
      const value = point[column];
      if (value === null || value === undefined) {
        put(0);
        continue;
      }
      const step = Math.round(value * steps) - previous;
      put(step < 0 ? -2 * step : 2 * step + 1);
      previous += step;
    }
  }
  const packed = deflateSync(Uint8Array.from(bytes), { level: 1 });
  const blob = new Uint8Array(packed.length + 1);
  blob[0] = TRACK_BLOB_VERSION;
  blob.set(packed, 1);
  return blob;
}

function unpack(packed: Uint8Array): number[] {
  const bytes: number[] = [];
  const inflate = new Inflate((chunk) => {
    if (bytes.length + chunk.length > MAX_UNPACKED_BYTES) throw new TrackBlobError('The track is too large');
    for (const byte of chunk) bytes.push(byte);
  });
  try {
    for (let at = 0; at < packed.length; at += 4096)
      inflate.push(packed.subarray(at, at + 4096), at + 4096 >= packed.length);
  } catch (error) {
    throw error instanceof TrackBlobError ? error : new TrackBlobError('The track is damaged');
  }
  return bytes;
}

export function decodeTrack(blob: Uint8Array): Track {
  if (blob[0] !== TRACK_BLOB_VERSION) throw new TrackBlobError('The track has a format that this version cannot read');
  const bytes = unpack(blob.subarray(1));
  let at = 0;
  const take = () => {
    for (let whole = 0, scale = 1; at < bytes.length; scale *= 128) {
      const byte = bytes[at++];
      whole += (byte & 127) * scale;
      if (byte < 128) return whole;
    }
    throw new TrackBlobError('The track is cut short');
  };
  const count = take();
  if (!(count >= 1 && count <= MAX_TRACK_POINTS)) throw new TrackBlobError('The track is damaged');
  const altitudeSource = take() ? 'barometer' : 'gps';
  const [distanceM, climbM] = [take(), take()].map((total) => (total ? total - 1 : undefined));
  const pauses = Array.from({ length: Math.min(take(), count) }, take);
  const points = Array.from({ length: count }, (): TrackPoint => ({ t: 0, lat: 0, lon: 0, ele: null }));
  for (const [column, steps] of COLUMNS) {
    let previous = 0;
    for (const point of points) {
      const code = take();
      if (code === 0) continue;
      previous += code % 2 ? (code - 1) / 2 : -code / 2;
      point[column] = previous / steps;
    }
  }
  const track: Track = { points, pauses, altitudeSource };
  if (distanceM !== undefined || climbM !== undefined) track.deviceTotals = { distanceM, climbM };
  return track;
}

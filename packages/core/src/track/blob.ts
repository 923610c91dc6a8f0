import { deflateSync, Inflate } from 'fflate';
import { inflateWithLimit } from '../bytes';
import { FIELD_FORMATS, MAX_TRACK_PAUSES, MAX_TRACK_POINTS } from './point';
import type { Track, TrackPoint } from './types';

/**
 * The track blob: one version byte, then raw-deflated unsigned LEB128 varints.
 *
 * 1. The point count, and the altitude source (0 GPS, 1 barometer).
 * 2. The device's distance and climb, each as whole meters + 1, or 0 when absent.
 * 3. The pause count, then each pause's point index.
 * 4. For each of `COLUMNS`: 0 when no point has a value, or else 1 and a code for each point. Code 0 is a missing
 *    value. Any other is 1 + the zigzag form of the residual: the scaled value less its prediction.
 */
export const TRACK_BLOB_VERSION = 1;

/** A value is predicted to equal the previous one, plus the previous difference where `extrapolates` is set. */
const COLUMNS = [
  { field: 't', isRequired: true, extrapolates: false },
  { field: 'lat', isRequired: true, extrapolates: true },
  { field: 'lon', isRequired: true, extrapolates: true },
  { field: 'ele', isRequired: false, extrapolates: false },
  { field: 'speed', isRequired: false, extrapolates: false },
  { field: 'cadence', isRequired: false, extrapolates: false },
] as const;
type Column = (typeof COLUMNS)[number];

const MAX_VARINT_BYTES = 5;
const MAX_DEVICE_TOTAL_M = 100_000_000;
const HEADER_VARINTS = 5 + COLUMNS.length;
const getMaxPayloadBytes = (pointCount: number) =>
  MAX_VARINT_BYTES * (HEADER_VARINTS + pointCount * (COLUMNS.length + 1));

export class TrackBlobError extends Error {}

const DAMAGED_MESSAGE = 'The track is damaged';

function assertIntact(condition: boolean): void {
  if (!condition) throw new TrackBlobError(DAMAGED_MESSAGE);
}

function createVarintWriter(capacity: number) {
  const bytes = new Uint8Array(capacity);
  let length = 0;
  function writeVarint(value: number): void {
    for (; value > 127; value = Math.floor(value / 128)) bytes[length++] = (value % 128) + 128;
    bytes[length++] = value;
  }
  return { writeVarint, getBytes: () => bytes.subarray(0, length) };
}

function createVarintReader(bytes: Uint8Array) {
  let offset = 0;
  function readVarint(): number {
    const endOffset = offset + MAX_VARINT_BYTES;
    for (let value = 0, weight = 1; offset < endOffset && offset < bytes.length; weight *= 128) {
      const byte = bytes[offset++];
      value += (byte & 127) * weight;
      if (byte < 128) return value;
    }
    throw new TrackBlobError(DAMAGED_MESSAGE);
  }
  return { readVarint, isAtEnd: () => offset === bytes.length };
}

function encodeColumn(points: TrackPoint[], column: Column, writeVarint: (value: number) => void): void {
  const { field, extrapolates } = column;
  const { scale, min, max } = FIELD_FORMATS[field];
  const hasValues = points.some((point) => typeof point[field] === 'number');
  writeVarint(hasValues ? 1 : 0);
  if (!hasValues) return;
  let previous = 0;
  let prediction = 0;
  for (let i = 0; i < points.length; i++) {
    const value = points[i][field] ?? NaN;
    if (value >= min && value <= max) {
      const scaled = Math.round(value * scale);
      const residual = scaled - prediction;
      writeVarint(residual < 0 ? -2 * residual : 2 * residual + 1);
      prediction = extrapolates && i > 0 ? 2 * scaled - previous : scaled;
      previous = scaled;
    } else {
      writeVarint(0);
    }
  }
}

function decodeColumn(points: TrackPoint[], column: Column, readVarint: () => number): void {
  const { field, isRequired, extrapolates } = column;
  const { scale, min, max } = FIELD_FORMATS[field];
  const presence = readVarint();
  assertIntact(presence === 1 || (presence === 0 && !isRequired));
  if (presence === 0) return;
  let previous = 0;
  let prediction = 0;
  for (let i = 0; i < points.length; i++) {
    const code = readVarint();
    if (code === 0 && !isRequired) continue;
    const scaled = prediction + (code % 2 ? (code - 1) / 2 : -code / 2);
    const value = scaled / scale;
    if (code === 0 || value < min || value > max) throw new TrackBlobError('The track has a point that is not valid');
    points[i][field] = value;
    prediction = extrapolates && i > 0 ? 2 * scaled - previous : scaled;
    previous = scaled;
  }
}

/** Rounds each field to its stored resolution. A value outside its range is stored as missing. */
export function encodeTrack({ points, pauses, altitudeSource, deviceTotals }: Track): Uint8Array {
  const { writeVarint, getBytes } = createVarintWriter(getMaxPayloadBytes(points.length));
  writeVarint(points.length);
  writeVarint(altitudeSource === 'barometer' ? 1 : 0);
  for (const totalM of [deviceTotals?.distanceM ?? NaN, deviceTotals?.climbM ?? NaN]) {
    writeVarint(totalM >= 0 && totalM <= MAX_DEVICE_TOTAL_M ? Math.round(totalM) + 1 : 0);
  }
  writeVarint(pauses.length);
  pauses.forEach(writeVarint);
  for (const column of COLUMNS) encodeColumn(points, column, writeVarint);

  const compressed = deflateSync(getBytes(), { level: 1 });
  const blob = new Uint8Array(compressed.length + 1);
  blob[0] = TRACK_BLOB_VERSION;
  blob.set(compressed, 1);
  return blob;
}

function inflatePayload(compressed: Uint8Array): Uint8Array {
  let payload;
  try {
    payload = inflateWithLimit(Inflate, compressed, getMaxPayloadBytes(MAX_TRACK_POINTS));
  } catch {
    throw new TrackBlobError(DAMAGED_MESSAGE);
  }
  if (!payload) throw new TrackBlobError('The track is too large');
  return payload;
}

/** Returns a track that satisfies every invariant of `Track`, or throws `TrackBlobError`. */
export function decodeTrack(blob: Uint8Array): Track {
  if (blob[0] !== TRACK_BLOB_VERSION) throw new TrackBlobError('The track has a format that this version cannot read');
  const { readVarint, isAtEnd } = createVarintReader(inflatePayload(blob.subarray(1)));
  function readBounded(max: number): number {
    const value = readVarint();
    assertIntact(value <= max);
    return value;
  }

  const pointCount = readVarint();
  if (pointCount > MAX_TRACK_POINTS) throw new TrackBlobError('The track is too large');
  assertIntact(pointCount > 0);
  const altitudeSource = readBounded(1) ? 'barometer' : 'gps';
  const distanceCode = readBounded(MAX_DEVICE_TOTAL_M + 1);
  const climbCode = readBounded(MAX_DEVICE_TOTAL_M + 1);
  const pauses = Array.from({ length: readBounded(MAX_TRACK_PAUSES) }, () => readBounded(pointCount - 1));
  assertIntact(pauses.every((pointIdx, i) => pointIdx > (i > 0 ? pauses[i - 1] : 0)));

  // NaN gives the fields a floating-point representation, so the engine does not migrate every object later.
  const points = Array.from({ length: pointCount }, (): TrackPoint => ({ t: NaN, lat: NaN, lon: NaN, ele: null }));
  for (const column of COLUMNS) decodeColumn(points, column, readVarint);
  assertIntact(isAtEnd());
  if (points.some(({ t }, i) => i > 0 && t <= points[i - 1].t)) {
    throw new TrackBlobError('The track’s times are out of order');
  }

  const track: Track = { points, pauses, altitudeSource };
  if (distanceCode) track.deviceTotals = { distanceM: distanceCode - 1 };
  if (climbCode) track.deviceTotals = { ...track.deviceTotals, climbM: climbCode - 1 };
  return track;
}

import type { LatLon } from '../geo';
import type { TrackPoint } from './types';

export const MAX_TRACK_POINTS = 500_000;
export const MAX_TRACK_PAUSES = 10_000;

export interface FieldFormat {
  /** Stored values are whole multiples of 1 / `scale`. */
  scale: number;
  min: number;
  max: number;
}

/** The stored resolution and valid range of each field. The `ele` range excludes -500 m, FIT's raw zero. */
export const FIELD_FORMATS: Record<keyof TrackPoint, FieldFormat> = {
  t: { scale: 1, min: 0, max: 2 ** 32 - 1 },
  lat: { scale: 1e6, min: -90, max: 90 },
  lon: { scale: 1e6, min: -180, max: 180 },
  ele: { scale: 10, min: -450, max: 9000 },
  speed: { scale: 10, min: 0, max: 100 },
  cadence: { scale: 1, min: 0, max: 254 },
};

/** Rounds `value` to its stored resolution. Returns undefined when it is missing, NaN or out of range. */
export function quantizeValue(value: number | null | undefined, { scale, min, max }: FieldFormat): number | undefined {
  if (typeof value !== 'number' || !(value >= min && value <= max)) return undefined;
  // Adding 0 converts -0, which the blob cannot represent.
  return Math.round(value * scale) / scale + 0;
}

/** Receivers report 0,0 when they have no fix. */
export const isValidPosition = ({ lat, lon }: LatLon): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

/** Returns `raw` exactly as the blob stores it, or null when its time or position is invalid. */
export function quantizePoint(raw: TrackPoint): TrackPoint | null {
  const t = quantizeValue(Math.floor(raw.t), FIELD_FORMATS.t);
  const lat = quantizeValue(raw.lat, FIELD_FORMATS.lat);
  const lon = quantizeValue(raw.lon, FIELD_FORMATS.lon);
  if (t === undefined || lat === undefined || lon === undefined) return null;

  const point: TrackPoint = { t, lat, lon, ele: quantizeValue(raw.ele, FIELD_FORMATS.ele) ?? null };
  const speed = quantizeValue(raw.speed, FIELD_FORMATS.speed);
  const cadence = quantizeValue(raw.cadence, FIELD_FORMATS.cadence);
  if (speed !== undefined) point.speed = speed;
  if (cadence !== undefined) point.cadence = cadence;
  return isValidPosition(point) ? point : null;
}

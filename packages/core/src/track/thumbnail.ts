import { encodePolyline } from '../geo';
import type { Track, TrackAnalysis } from './types';

const THUMBNAIL_POINTS = 40;

/** The kept part of a track as a short encoded polyline, so that lists need no blob. */
export function trackThumbnail({ points }: Track, { firstIdx, lastIdx }: Pick<TrackAnalysis, 'firstIdx' | 'lastIdx'>) {
  const stride = Math.ceil((lastIdx - firstIdx + 1) / THUMBNAIL_POINTS);
  return encodePolyline(points.slice(firstIdx, lastIdx + 1).filter((_, i) => i % stride === 0));
}

import simplify from 'simplify-js';
import { encodePolyline, lonStep, RADIANS } from '../geo';
import type { Track, TrackAnalysis } from './types';

const MAX_THUMBNAIL_POINTS = 48;
/** Simplification starts from an even sample, so its cost does not depend on the track's length. */
const MAX_SAMPLE_POINTS = 1000;
/** As a fraction of the track's extent: under one pixel of a list thumbnail. */
const INITIAL_TOLERANCE = 1 / 150;
const TOLERANCE_GROWTH = 1.4;

const getExtent = (values: number[]) => Math.max(...values) - Math.min(...values);

/** The kept part of a track as a short encoded polyline, so that lists need no blob. */
export function trackThumbnail({ points }: Track, { firstIdx, lastIdx }: Pick<TrackAnalysis, 'firstIdx' | 'lastIdx'>) {
  const origin = points[firstIdx];
  const eastScale = Math.cos(origin.lat * RADIANS);
  const sampleCount = Math.min(MAX_SAMPLE_POINTS, lastIdx - firstIdx + 1);
  const stride = (lastIdx - firstIdx) / Math.max(1, sampleCount - 1);
  let vertices = Array.from({ length: sampleCount }, (_, sampleIdx) => {
    const { lat, lon } = points[firstIdx + Math.round(sampleIdx * stride)];
    return { lat, lon, x: lonStep(origin.lon, lon) * eastScale, y: lat - origin.lat };
  });

  let tolerance =
    INITIAL_TOLERANCE * Math.max(getExtent(vertices.map(({ x }) => x)), getExtent(vertices.map(({ y }) => y)));
  do {
    // `simplify` returns a subset of the objects that it is given.
    vertices = simplify(vertices, tolerance, true) as typeof vertices;
    tolerance *= TOLERANCE_GROWTH;
  } while (vertices.length > MAX_THUMBNAIL_POINTS);
  return encodePolyline(vertices);
}

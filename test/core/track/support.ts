import { analyzeTrack, type AltitudeSource, type AnalysisOptions, type Track } from '@bikeskilog/core/track';
import { trackOfLegs, type Leg } from '../../support/tracks';

export const START_AT = '2026-06-01T08:00:00.000Z';

export const formatTime = (offsetSec: number): string =>
  new Date(Date.parse(START_AT) + offsetSec * 1000).toISOString();

/** A track with one point a second, so that a point's index equals its time offset. */
export const createTrack = (legs: Leg[], altitudeSource: AltitudeSource = 'barometer'): Track => ({
  ...trackOfLegs(START_AT, legs),
  altitudeSource,
});

/** Removes the points strictly between `startIdx` and `endIdx`. */
export const removePoints = (track: Track, startIdx: number, endIdx: number): Track => ({
  ...track,
  points: track.points.filter((_, i) => i <= startIdx || i >= endIdx),
});

export const analyzeRide = (track: Track, options?: Partial<AnalysisOptions>) =>
  analyzeTrack(track, { sport: 'ride', ...options });

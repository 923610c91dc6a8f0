import type { ActivityTotals, Flip, Sport, Trim } from '../api';

export interface TrackPoint {
  /** Whole seconds since 1970, UTC. Strictly increasing along a track. */
  t: number;
  lat: number;
  lon: number;
  /** Meters. */
  ele: number | null;
  /** Meters a second, where the device measured it. */
  speed?: number;
  /** Crank turns a minute, where a sensor gave it. */
  cadence?: number;
}

export type AltitudeSource = 'gps' | 'barometer';

export interface Track {
  /** At least one. */
  points: TrackPoint[];
  /** Indexes of the points that follow a pause, ascending. Nothing accrues on the way to such a point. */
  pauses: number[];
  altitudeSource: AltitudeSource;
  /** A barometric device's own totals, kept where they are plausible. */
  deviceTotals?: { distanceM?: number; climbM?: number };
}

export type SegmentKind = 'pedaled' | 'lift' | 'shuttle' | 'descent';

/** Segments cover the kept part of a track: each begins at the point where the one before ends. */
export interface Segment {
  startIdx: number;
  endIdx: number;
  kind: SegmentKind;
}

export interface AnalysisOptions {
  sport: Sport;
  flips?: readonly Flip[];
  trim?: Trim | null;
}

/** One value for each point of the track. Running totals start at the first kept point. */
export interface TrackProfile {
  distanceM: Float64Array;
  movingSec: Float64Array;
  climbM: Float64Array;
  speedMps: Float64Array;
  /** Smoothed, with holes filled. Null for a track without elevation. */
  eleM: Float64Array | null;
}

export interface TrackAnalysis {
  totals: ActivityTotals;
  segments: Segment[];
  /** The first and last points that the trim keeps. */
  firstIdx: number;
  lastIdx: number;
  profile: TrackProfile;
  highPointM: number | null;
  topSpeedMps: number;
}

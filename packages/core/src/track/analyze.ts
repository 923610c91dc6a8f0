import type { ActivityTotals } from '../api';
import { getChange, type IndexRange } from './columns';
import { getDeviceScale, UNIT_SCALE } from './deviceTotals';
import { createMeasurement, getMeasuredTotals } from './measure';
import { createProfile } from './profile';
import { findSegments } from './segments';
import { findTopSpeedMps } from './speed';
import { findTimeRange, sliceTrack } from './trim';
import type { AnalysisOptions, Segment, SegmentKind, Track, TrackAnalysis, TrackProfile } from './types';

function findMaximum(column: Float64Array, { startIdx, endIdx }: IndexRange): number {
  let maximum = column[startIdx];
  for (let i = startIdx + 1; i <= endIdx; i++) if (column[i] > maximum) maximum = column[i];
  return maximum;
}

function getPedaledTotals(
  profile: TrackProfile,
  segments: Segment[],
): Pick<ActivityTotals, 'pedaledSec' | 'pedaledClimbM' | 'uplift'> {
  const sumOverKind = (column: Float64Array, kind: SegmentKind) =>
    segments.reduce((sum, segment) => sum + (segment.kind === kind ? getChange(column, segment) : 0), 0);
  const subtractUplifts = (column: Float64Array) =>
    Math.max(0, column[column.length - 1] - sumOverKind(column, 'lift') - sumOverKind(column, 'shuttle'));
  const liftSec = sumOverKind(profile.movingSec, 'lift');
  const shuttleSec = sumOverKind(profile.movingSec, 'shuttle');
  const mainUplift = shuttleSec > liftSec ? 'shuttle' : 'lift';
  return {
    pedaledSec: subtractUplifts(profile.movingSec),
    pedaledClimbM: Math.round(subtractUplifts(profile.climbM)),
    uplift: liftSec + shuttleSec > 0 ? mainUplift : null,
  };
}

/** Computes totals, segments and the per-point profile. A `trim` that keeps fewer than 2 points is ignored. */
export function analyzeTrack(track: Track, { sport, flips = [], trim }: AnalysisOptions): TrackAnalysis {
  const { points } = track;
  const trimRange = trim ? findTimeRange(points, trim) : null;
  const keptRange = trimRange ?? { startIdx: 0, endIdx: points.length - 1 };
  const { startIdx: firstIdx, endIdx: lastIdx } = keptRange;

  const kept = createMeasurement(trimRange ? sliceTrack(track, trimRange) : track, sport);
  const scale = track.deviceTotals ? getDeviceScale(trimRange ? createMeasurement(track, sport) : kept) : UNIT_SCALE;
  const profile = createProfile(points, kept, firstIdx, scale);
  const segments = findSegments(kept, flips).map(({ startIdx, endIdx, kind }) => ({
    startIdx: firstIdx + startIdx,
    endIdx: firstIdx + endIdx,
    kind,
  }));

  return {
    totals: {
      startAt: new Date(points[firstIdx].t * 1000).toISOString(),
      elapsedSec: points[lastIdx].t - points[firstIdx].t,
      ...getMeasuredTotals(kept, scale),
      ...getPedaledTotals(profile, segments),
    },
    segments,
    firstIdx,
    lastIdx,
    profile,
    highPointM: profile.eleM && findMaximum(profile.eleM, keptRange),
    topSpeedMps: findTopSpeedMps(kept, profile.speedMps.subarray(firstIdx, lastIdx + 1)),
  };
}

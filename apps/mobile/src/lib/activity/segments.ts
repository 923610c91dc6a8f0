import type { Flip, Sport, Trim } from '@bikeskilog/core/api';
import type { Segment, Track, TrackAnalysis } from '@bikeskilog/core/track';

/** An unassisted segment that gains less than this is listed as flat. */
const MIN_CLIMB_GAIN_M = 15;

export type PointRange = Pick<Segment, 'startIdx' | 'endIdx'>;

export interface SegmentSummary extends Segment {
  /** The kind and its ordinal, such as "Climb 2". */
  name: string;
  distanceM: number;
  movingSec: number;
  /** Net elevation change, negative for a descent. Null for a track without elevation. */
  gainM: number | null;
}

export const getChange = (column: Float64Array, range: PointRange): number =>
  column[range.endIdx] - column[range.startIdx];

export const isUplift = ({ kind }: Pick<Segment, 'kind'>): boolean => kind === 'lift' || kind === 'shuttle';

export const isFlat = ({ kind, gainM }: Pick<SegmentSummary, 'kind' | 'gainM'>): boolean =>
  kind === 'pedaled' && (gainM ?? 0) < MIN_CLIMB_GAIN_M;

function getKindLabel(segment: Pick<SegmentSummary, 'kind' | 'gainM'>, sport: Sport): string {
  if (segment.kind === 'lift') return 'Lift';
  if (segment.kind === 'shuttle') return 'Shuttle';
  if (segment.kind === 'descent') return sport === 'ride' ? 'Descent' : 'Run';
  if (segment.gainM === null) return 'Stretch';
  return isFlat(segment) ? 'Flat' : 'Climb';
}

export function summarizeSegments({ segments, profile }: TrackAnalysis, sport: Sport): SegmentSummary[] {
  const labelCounts = new Map<string, number>();
  return segments.map((segment) => {
    const gainM = profile.eleM && getChange(profile.eleM, segment);
    const label = getKindLabel({ kind: segment.kind, gainM }, sport);
    const ordinal = (labelCounts.get(label) ?? 0) + 1;
    labelCounts.set(label, ordinal);
    return {
      ...segment,
      name: `${label} ${ordinal}`,
      distanceM: getChange(profile.distanceM, segment),
      movingSec: getChange(profile.movingSec, segment),
      gainM,
    };
  });
}

/** Converts a range of point indexes to UTC instants, the form in which flips and trims are stored. */
export function getTimeRange({ points }: Track, { startIdx, endIdx }: PointRange): Trim {
  const getInstant = (index: number) => new Date(points[index].t * 1000).toISOString();
  return { startAt: getInstant(startIdx), endAt: getInstant(endIdx) };
}

/** Appends `flip` and drops the earlier flips that it covers, so that repeated flipping does not grow the list. */
export function appendFlip(flips: readonly Flip[], flip: Flip): Flip[] {
  return [...flips.filter(({ startAt, endAt }) => startAt < flip.startAt || endAt > flip.endAt), flip];
}

import type { Activity, Flip, Sport, Trim } from '@bikeskilog/core/api';
import {
  getChange,
  type IndexRange,
  type Segment,
  type Track,
  type TrackAnalysis,
  type TrackProfile,
} from '@bikeskilog/core/track';

/** A `pedaled` segment under either threshold is listed as flat. */
const MIN_CLIMB_GAIN_M = 15;
const MIN_CLIMB_GRADE = 0.015;
/** Shorter flats, such as lift queues and summits, are not listed. */
const MIN_LISTED_FLAT_M = 500;

export interface SegmentSummary extends Segment {
  /** The kind and its ordinal, such as "Climb 2". */
  name: string;
  distanceM: number;
  movingSec: number;
  /** Net elevation change, negative for a descent. Null for a track without elevation. */
  gainM: number | null;
}

type MeasuredSegment = Omit<SegmentSummary, 'name'>;

/** Sums only moving steps: an elevation change during a pause or a stop was not ridden. */
function getGainM({ eleM, movingSec }: TrackProfile, { startIdx, endIdx }: IndexRange): number | null {
  if (!eleM) return null;
  let gainM = 0;
  for (let index = startIdx + 1; index <= endIdx; index++) {
    if (movingSec[index] > movingSec[index - 1]) gainM += eleM[index] - eleM[index - 1];
  }
  return gainM;
}

export const isFlat = ({ kind, gainM, distanceM }: MeasuredSegment): boolean =>
  kind === 'pedaled' && (gainM ?? 0) < Math.max(MIN_CLIMB_GAIN_M, MIN_CLIMB_GRADE * distanceM);

function getKindLabel(segment: MeasuredSegment, sport: Sport): string {
  if (segment.kind === 'lift') return 'Lift';
  if (segment.kind === 'shuttle') return 'Shuttle';
  if (segment.kind === 'descent') return sport === 'ride' ? 'Descent' : 'Run';
  if (segment.gainM === null) return 'Stretch';
  return isFlat(segment) ? 'Flat' : 'Climb';
}

/** The rows of the segment list. A flipped segment is always listed, so that it can be flipped back. */
export function summarizeSegments(
  track: Track,
  { segments, profile }: TrackAnalysis,
  { sport, flips }: Pick<Activity, 'sport' | 'flips'>,
): SegmentSummary[] {
  const isFlipped = (segment: Segment) => flips.some((flip) => coversRange(flip, getTimeRange(track, segment)));
  const labelCounts = new Map<string, number>();
  return segments
    .map((segment) => ({
      ...segment,
      distanceM: getChange(profile.distanceM, segment),
      movingSec: getChange(profile.movingSec, segment),
      gainM: getGainM(profile, segment),
    }))
    .filter((segment) => !isFlat(segment) || segment.distanceM >= MIN_LISTED_FLAT_M || isFlipped(segment))
    .map((segment) => {
      const label = getKindLabel(segment, sport);
      const ordinal = (labelCounts.get(label) ?? 0) + 1;
      labelCounts.set(label, ordinal);
      return { ...segment, name: `${label} ${ordinal}` };
    });
}

/** Converts a range of point indexes to UTC instants, the form in which flips and trims are stored. */
export function getTimeRange({ points }: Track, { startIdx, endIdx }: IndexRange): Trim {
  const getInstant = (index: number) => new Date(points[index].t * 1000).toISOString();
  return { startAt: getInstant(startIdx), endAt: getInstant(endIdx) };
}

function coversRange(outer: Trim, inner: Trim): boolean {
  return outer.startAt <= inner.startAt && inner.endAt <= outer.endAt;
}

/** Appends `flip` and drops the earlier flips that it covers, so that repeated flipping does not grow the list. */
export function appendFlip(flips: readonly Flip[], flip: Flip): Flip[] {
  return [...flips.filter((earlier) => !coversRange(flip, earlier)), flip];
}

import { distanceM, type LatLon } from '../geo';
import { isUplift, type Segment, type Track } from '../track';
import type { IndexRange } from '../track/columns';
import { MAX_GAP_SEC, MAX_SPEED_MPS } from '../track/steps';
import { measureCoverage } from './coverage';
import { findCrossings, VISIT_RADIUS_M, type Crossing } from './crossings';
import { accumulateDistances, MATCH_RADIUS_M, measureLine, sampleLine } from './geometry';
import type { TrackLine } from './proximity';

const MIN_COVERAGE = 0.9;
const SAMPLE_SPACING_M = 5;
const MAX_SAMPLE_COUNT = 500;
/** Sparse fixes cut corners, but a traversal is never shorter than this fraction of its trail. */
const MIN_LENGTH_RATIO = 0.25;
/** Switchbacks can pass the end of a trail several times before reaching it. */
const MAX_ENDS_PER_START = 4;
/** A longer candidate wins only if at least this fraction of its extra distance follows the trail. */
const EXTRA_DISTANCE_WEIGHT = 0.25;

/** One lap of a trail, in seconds since 1970. */
export interface Traversal {
  startSec: number;
  endSec: number;
}

/** `costM` ranks the candidates for the same lap. Lower is better. */
type Candidate = Traversal & { costM: number };

/** Splits the ridden part of `track` at every pause, position jump, lift and shuttle. */
function findRiddenRanges(
  { points, pauses }: Track,
  segments: readonly Segment[],
  distances: Float64Array,
): IndexRange[] {
  const resumeIndexes = new Set(pauses);
  const ranges: IndexRange[] = [];
  for (const { startIdx, endIdx } of segments.filter(({ kind }) => !isUplift(kind))) {
    for (let index = startIdx + 1; index <= endIdx; index++) {
      const stepSec = points[index].t - points[index - 1].t;
      const stepM = distances[index] - distances[index - 1];
      if (resumeIndexes.has(index) || stepSec > MAX_GAP_SEC || stepM > MAX_SPEED_MPS * stepSec) continue;
      const lastRange = ranges.at(-1);
      if (lastRange?.endIdx === index - 1) lastRange.endIdx = index;
      else ranges.push({ startIdx: index - 1, endIdx: index });
    }
  }
  return ranges;
}

/** Returns at most one candidate for each crossing of the start. */
function findCandidates(track: TrackLine, range: IndexRange, line: readonly LatLon[]): Candidate[] {
  const starts = findCrossings(track, range, line, 'start');
  const ends = findCrossings(track, range, line, 'end');
  if (starts.length === 0 || ends.length === 0) return [];

  const lengthM = measureLine(line);
  const samples = sampleLine(line, Math.min(MAX_SAMPLE_COUNT, Math.ceil(lengthM / SAMPLE_SPACING_M)));
  // A loop or a switchback passes its own start again. Beyond that distance, with a margin, a crossing is a restart.
  const lastSampleNearStart = samples.findLastIndex((sample) => distanceM(sample, line[0]) <= 2 * MATCH_RADIUS_M);
  const restartAfterM = (1.5 * lengthM * (lastSampleNearStart + 1)) / samples.length;
  const hasRestart = (start: Crossing, end: Crossing) =>
    starts.some(({ trackM }) => trackM > start.trackM + restartAfterM && trackM < end.trackM - 2 * VISIT_RADIUS_M);

  function findBestEnd(start: Crossing): Candidate | undefined {
    let best: Candidate | undefined;
    const laterEnds = ends.filter(({ trackM }) => trackM - start.trackM >= MIN_LENGTH_RATIO * lengthM);
    for (const end of laterEnds.slice(0, MAX_ENDS_PER_START)) {
      const minCostM = start.offsetM + end.offsetM + EXTRA_DISTANCE_WEIGHT * (end.trackM - start.trackM);
      const bestCostM = best?.costM ?? Infinity;
      if (minCostM >= bestCostM || hasRestart(start, end)) continue;
      const coverage = measureCoverage(track, { startIdx: start.stepIdx, endIdx: end.stepIdx + 1 }, samples);
      const costM = minCostM + (1 - coverage) * lengthM;
      if (coverage >= MIN_COVERAGE && costM < bestCostM) best = { startSec: start.timeSec, endSec: end.timeSec, costM };
    }
    return best;
  }
  return starts.flatMap((start) => findBestEnd(start) ?? []);
}

/** Consecutive laps of a loop can overlap by a few seconds, so only a large overlap means the same lap. */
function isSameLap(a: Traversal, b: Traversal): boolean {
  const overlapSec = Math.min(a.endSec, b.endSec) - Math.max(a.startSec, b.startSec);
  return overlapSec > Math.min(a.endSec - a.startSec, b.endSec - b.startSec) / 2;
}

function selectBestPerLap(candidates: Candidate[]): Traversal[] {
  const laps: Traversal[] = [];
  for (const { costM: _costM, ...candidate } of candidates.sort((a, b) => a.costM - b.costM)) {
    if (!laps.some((lap) => isSameLap(lap, candidate))) laps.push(candidate);
  }
  return laps.sort((a, b) => a.startSec - b.startSec);
}

/**
 * Measures `track` once and returns a function that finds its traversals of a trail's `line`, in time order. A
 * traversal enters at the start, exits at the end, and passes within 25 m of at least 90% of the line in between.
 */
export function createTrailMatcher(
  track: Track,
  segments: readonly Segment[],
): (line: readonly LatLon[]) => Traversal[] {
  const { points } = track;
  const distances = accumulateDistances(points);
  const ranges = findRiddenRanges(track, segments, distances);
  return (line) => ranges.flatMap((range) => selectBestPerLap(findCandidates({ points, distances }, range, line)));
}

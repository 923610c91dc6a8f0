import { lruMemoize } from '@reduxjs/toolkit';
import type { Activity } from '@bikeskilog/core/api';
import { analyzeTrack, type Track, type TrackAnalysis } from '@bikeskilog/core/track';

export type AnalysisInputs = Pick<Activity, 'sport' | 'flips' | 'trim'>;

/** Editing a trim uses three analyses: without a trim, with the saved trim and with the new one. */
const MAX_ANALYSES_PER_TRACK = 3;

const analyzers = new WeakMap<Track, (inputs: AnalysisInputs) => TrackAnalysis>();

/** Lists values in a fixed order, because the server may return an object's keys in another order. */
function getCacheKey({ sport, flips, trim }: AnalysisInputs): string {
  const flipValues = flips.map((flip) => [flip.startAt, flip.endAt, flip.kind]);
  return JSON.stringify([sport, trim?.startAt, trim?.endAt, flipValues]);
}

function createAnalyzer(track: Track) {
  return lruMemoize((inputs: AnalysisInputs) => analyzeTrack(track, inputs), {
    maxSize: MAX_ANALYSES_PER_TRACK,
    equalityCheck: (a: AnalysisInputs, b: AnalysisInputs) => getCacheKey(a) === getCacheKey(b),
  });
}

/** Memoizes `analyzeTrack`, so that an edit, its render and its confirmation by the server share one result. */
export function getAnalysis(track: Track, inputs: AnalysisInputs): TrackAnalysis {
  const analyze = analyzers.get(track) ?? createAnalyzer(track);
  analyzers.set(track, analyze);
  return analyze(inputs);
}

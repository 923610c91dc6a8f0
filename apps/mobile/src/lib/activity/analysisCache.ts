import type { Activity } from '@bikeskilog/core/api';
import { analyzeTrack, type Track, type TrackAnalysis } from '@bikeskilog/core/track';

export type AnalysisInputs = Pick<Activity, 'sport' | 'setting' | 'flips' | 'trim'>;

const cache = new WeakMap<Track, { key: string; analysis: TrackAnalysis }>();

/** Lists values in a fixed order, because the server may return an object's keys in another order. */
function getCacheKey({ sport, setting, flips, trim }: AnalysisInputs): string {
  const flipValues = flips.map((flip) => [flip.startAt, flip.endAt, flip.kind]);
  return JSON.stringify([sport, setting, trim?.startAt, trim?.endAt, flipValues]);
}

/** Memoizes the latest analysis of `track`, so that an edit, its render and its confirmation share one result. */
export function getAnalysis(track: Track, inputs: AnalysisInputs): TrackAnalysis {
  const key = getCacheKey(inputs);
  const cached = cache.get(track);
  if (cached?.key === key) return cached.analysis;

  const analysis = analyzeTrack(track, inputs);
  cache.set(track, { key, analysis });
  return analysis;
}

import { useMemo, useState } from 'react';
import type { Activity } from '@bikeskilog/core/api';
import type { Track, TrackAnalysis } from '@bikeskilog/core/track';
import { summarizeSegments, type SegmentSummary } from '../../../lib/activity/segments';

/** The selection is stored as a `startIdx`, so that it survives the new analysis that follows a flip. */
export function useSegmentSelection({ sport, flips }: Activity, track: Track | null, analysis: TrackAnalysis | null) {
  const [selectedStartIdx, setSelectedStartIdx] = useState(-1);
  const segments = useMemo(
    () => (track && analysis ? summarizeSegments(track, analysis, { sport, flips }) : []),
    [track, analysis, sport, flips],
  );
  return {
    segments,
    selectedSegment: segments.find(({ startIdx }) => startIdx === selectedStartIdx) ?? null,
    selectSegment: (segment: SegmentSummary | null) => setSelectedStartIdx(segment?.startIdx ?? -1),
  };
}

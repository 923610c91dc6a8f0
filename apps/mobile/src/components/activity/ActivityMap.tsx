import { memo, useMemo } from 'react';
import { isUplift, sliceTrack, type IndexRange, type Track, type TrackAnalysis } from '@bikeskilog/core/track';
import { clamp } from '../../lib/replay/timeline';
import { TrackMap } from '../map/TrackMap';
import type { TrackMapProps } from '../map/types';

interface ActivityMapProps extends Omit<TrackMapProps, 'points' | 'count' | 'breaks' | 'uplifts' | 'live'> {
  track: Track;
  analysis: TrackAnalysis;
}

const shiftRange = ({ startIdx, endIdx }: IndexRange, offset: number): IndexRange => ({
  startIdx: startIdx + offset,
  endIdx: endIdx + offset,
});

/** Maps the part of `track` that the trim keeps. All indexes in the props refer to the untrimmed track. */
export const ActivityMap = memo(function ActivityMap(props: ActivityMapProps) {
  const { track, analysis, highlight, cursor, onPickPoint, ...mapProps } = props;
  const { firstIdx, lastIdx, segments } = analysis;

  const keptTrack = useMemo(
    () => sliceTrack(track, { startIdx: firstIdx, endIdx: lastIdx }),
    [track, firstIdx, lastIdx],
  );
  const uplifts = useMemo(
    () => segments.filter(({ kind }) => isUplift(kind)).map((segment) => shiftRange(segment, -firstIdx)),
    [segments, firstIdx],
  );
  const shiftedHighlight = useMemo(() => highlight && shiftRange(highlight, -firstIdx), [highlight, firstIdx]);
  const shiftedCursor = useMemo(
    () =>
      cursor && {
        subscribe: cursor.subscribe,
        get() {
          const index = cursor.get();
          return index === null ? null : clamp(index, firstIdx, lastIdx) - firstIdx;
        },
      },
    [cursor, firstIdx, lastIdx],
  );

  return (
    <TrackMap
      {...mapProps}
      points={keptTrack.points}
      breaks={keptTrack.pauses}
      uplifts={uplifts}
      highlight={shiftedHighlight}
      cursor={shiftedCursor}
      onPickPoint={onPickPoint && ((index) => onPickPoint(index + firstIdx))}
    />
  );
});

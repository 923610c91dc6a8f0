import { useSyncExternalStore } from 'react';
import { formatClock } from '@bikeskilog/core/format';
import { useFormat } from '../../../hooks/useAccount';
import { formatGrade } from '../../../lib/activity/figures';
import type { Observable } from '../../../lib/observable';
import { findIndexAtTime, interpolateAt, sampleTimeline, type Timeline } from '../../../lib/replay/timeline';

/** The formatted values at `cursor`. The caller renders once for each second of replay time, not for each frame. */
export function useCursorText(timeline: Timeline, cursor: Observable<number | null>) {
  const format = useFormat();
  const movingSec = useSyncExternalStore(cursor.subscribe, () =>
    Math.round(interpolateAt(timeline.profile.movingSec, cursor.get() ?? timeline.firstIdx)),
  );

  const { distanceM, elevationM, grade, speedMps } = sampleTimeline(timeline, findIndexAtTime(timeline, movingSec));
  const elevationValues = elevationM === null ? [] : [format.height(elevationM).text, formatGrade(grade)];
  return {
    movingSec,
    progressText: `${formatClock(movingSec)} · ${format.distance(distanceM).text}`,
    terrainText: [...elevationValues, format.speed(speedMps).text].join(' · '),
  };
}

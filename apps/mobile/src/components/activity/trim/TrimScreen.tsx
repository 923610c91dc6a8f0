import { useMemo } from 'react';
import type { Activity } from '@bikeskilog/core/api';
import { analyzeTrack } from '@bikeskilog/core/track';
import { getAnalysis } from '../../../lib/activity/analysisCache';
import { hasMovement } from '../../../lib/replay/timeline';
import { Hint, Screen } from '../../common';
import { TrackLoadState } from '../TrackLoadState';
import { useTrack } from '../useTrack';
import { TrimEditor } from './TrimEditor';

export function TrimScreen({ activity }: { activity: Activity }) {
  const { track, status, retry } = useTrack(activity.trackRef);
  const untrimmed = useMemo(() => {
    if (!track) return null;
    // The cache holds one analysis for each track, and Activity Detail still shows the trimmed one.
    return activity.trim ? analyzeTrack(track, { ...activity, trim: null }) : getAnalysis(track, activity);
  }, [track, activity]);

  if (track && untrimmed && hasMovement(untrimmed)) {
    return <TrimEditor activity={activity} track={track} untrimmed={untrimmed} />;
  }
  return (
    <Screen title="Trim">
      <TrackLoadState status={status} retry={retry} />
      {(status === 'absent' || status === 'loaded') && <Hint>There is no track to trim.</Hint>}
    </Screen>
  );
}

import type { Activity } from '@bikeskilog/core/api';
import { getAnalysis } from '../../../lib/activity/analysisCache';
import { hasMovement } from '../../../lib/replay/timeline';
import { Hint, Screen } from '../../common';
import { TrackLoadState } from '../TrackLoadState';
import { useTrack } from '../useTrack';
import { TrimEditor } from './TrimEditor';

export function TrimScreen({ activity }: { activity: Activity }) {
  const { track, status, retry } = useTrack(activity.trackRef);
  const untrimmed = track && getAnalysis(track, { ...activity, trim: null });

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

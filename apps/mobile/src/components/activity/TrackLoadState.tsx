import { Button, Notice, Skeleton } from '../common';
import type { TrackState } from './useTrack';

const CHART_CARD_HEIGHT = 206;

const FAILURE_NOTICES = {
  unreachable: {
    icon: 'cloud-off-outline',
    tone: 'secondary',
    title: 'The track is not on this phone yet',
    detail: 'Connect once to fetch it. After that, the map, replay and export work offline.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'due',
    title: 'The track could not be opened',
    detail: 'Your totals and wear are not affected.',
  },
} as const;

/** Replaces the chart while the track is loading or after it failed to load. */
export function TrackLoadState({ status, retry }: Pick<TrackState, 'status' | 'retry'>) {
  if (status === 'absent' || status === 'loaded') return null;
  if (status === 'loading') return <Skeleton heights={[CHART_CARD_HEIGHT]} />;
  return (
    <Notice {...FAILURE_NOTICES[status]}>
      <Button label="Try again" kind="secondary" size="thumb" onPress={retry} />
    </Notice>
  );
}

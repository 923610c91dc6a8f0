import { router } from 'expo-router';
import { useMemo } from 'react';
import { RuleError } from '@bikeskilog/core/activity';
import type { Activity, TrailInput } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import { extractTrailGeometry, isTimedOnTrails, type TrailGeometry } from '@bikeskilog/core/trails';
import { useAccount, useAppSelector, useFormat } from '../../hooks/useAccount';
import { getAnalysis } from '../../lib/activity/analysisCache';
import { goBack } from '../../lib/navigation';
import { selectActivity } from '../../store/selectors';
import { addTrail } from '../../store/writes/trails';
import { TrackLoadState } from '../activity/TrackLoadState';
import { useTrack } from '../activity/useTrack';
import { Button, EmptyState, Hint, MissingScreen, Screen } from '../common';
import { NameForm } from '../common/NameForm';
import { TrailMap } from './TrailMap';

const TITLE = 'New trail';

type TimeRange = Pick<TrailInput, 'startAt' | 'endAt'>;

function tryExtractGeometry(activity: Activity, track: Track, timeRange: TimeRange): TrailGeometry | RuleError {
  try {
    return extractTrailGeometry(track, getAnalysis(track, activity).segments, timeRange);
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

function NewTrailForm({ activity, track, startAt, endAt }: TimeRange & { activity: Activity; track: Track }) {
  const account = useAccount();
  const format = useFormat();
  const geometry = useMemo(
    () => tryExtractGeometry(activity, track, { startAt, endAt }),
    [activity, track, startAt, endAt],
  );

  if (geometry instanceof RuleError) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="sign-direction-remove"
          tone="secondary"
          title="Pick another segment"
          message={`${geometry.message}.`}
        >
          <Button label="Back to the ride" kind="secondary" onPress={() => goBack(`/activity/${activity.id}`)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <NameForm
      title={TITLE}
      label="Trail name"
      defaultName=""
      placeholder="Lower ridge"
      onSave={(name) => addTrail(account, activity, track, { name, startAt, endAt })}
      onSaved={(trail) => router.replace(`/trail/${trail.id}`)}
    >
      <TrailMap polyline={geometry.polyline} />
      <Hint icon="lock-outline">
        Only you see this trail. Your past and future rides are timed on these {format.distance(geometry.lengthM).text},
        in this direction.
      </Hint>
    </NameForm>
  );
}

export function NewTrailScreen({ activityId, ...timeRange }: TimeRange & { activityId: string }) {
  const activity = useAppSelector((state) => selectActivity(state, activityId));
  const { track, ...loadState } = useTrack(activity?.trackRef ?? null);
  if (!activity?.trackRef || !isTimedOnTrails(activity)) return <MissingScreen what="ride" />;
  if (track) return <NewTrailForm {...timeRange} activity={activity} track={track} />;
  return (
    <Screen title={TITLE}>
      <TrackLoadState {...loadState} />
    </Screen>
  );
}

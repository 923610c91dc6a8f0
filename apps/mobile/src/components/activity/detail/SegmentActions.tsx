import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Activity, Flip } from '@bikeskilog/core/api';
import { isUplift, type Track } from '@bikeskilog/core/track';
import { space } from '../../../constants/theme';
import { appendFlip, getTimeRange, type SegmentSummary } from '../../../lib/activity/segments';
import { Button, Segmented, Text } from '../../common';
import { useEditActivity } from './useActivityActions';

interface SegmentActionsProps {
  activity: Activity;
  track: Track;
  segment: SegmentSummary;
}

export function SegmentActions({ activity, track, segment }: SegmentActionsProps) {
  const editAction = useEditActivity(activity);
  const timeRange = getTimeRange(track, segment);
  const isRide = activity.sport === 'ride';
  const canNameTrail = isRide && activity.setting === 'outdoor' && !isUplift(segment.kind);
  if (segment.kind === 'descent' && !canNameTrail) return null;

  const flipSegment = (kind: Flip['kind']) =>
    editAction.run({ flips: appendFlip(activity.flips, { ...timeRange, kind }) });

  const openTrailForm = () =>
    router.push({ pathname: '/trail/new', params: { activityId: activity.id, ...timeRange } });

  return (
    <View style={styles.actions}>
      {segment.kind !== 'descent' && (
        <>
          <Segmented
            label="How you got up"
            options={{ pedaled: isRide ? 'Pedaled' : 'On foot', lift: 'Lift', shuttle: 'Shuttle' }}
            value={segment.kind}
            onChange={(kind) => kind !== segment.kind && flipSegment(kind)}
          />
          {isRide && <Text kind="detail">Lifts and shuttles add no chain or cassette wear.</Text>}
        </>
      )}
      {canNameTrail && (
        <Button label="Name as trail" icon="sign-direction" kind="secondary" size="thumb" onPress={openTrailForm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, paddingHorizontal: 14, paddingBottom: space.md },
});

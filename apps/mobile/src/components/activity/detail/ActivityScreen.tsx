import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import { localDay, SPORT_LABELS } from '@bikeskilog/core/format';
import { mapColors, space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useAccount';
import { getAnalysis } from '../../../lib/activity/analysisCache';
import { getDetailFigures, getHeadlineFigures } from '../../../lib/activity/figures';
import type { SegmentSummary } from '../../../lib/activity/segments';
import { hasMovement } from '../../../lib/replay/timeline';
import { Notice, Screen, Section } from '../../common';
import { TrailTimes } from '../../trails/TrailTimes';
import { ActivityMap } from '../ActivityMap';
import { FigureGrid, FigureRow } from '../Figures';
import { ReplayCard } from '../replay/ReplayCard';
import { useReplay } from '../replay/useReplay';
import { TrackLoadState } from '../TrackLoadState';
import { useIsNarrowWindow } from '../useIsNarrowWindow';
import { useTrack } from '../useTrack';
import { ActivityMenu } from './ActivityMenu';
import { DuplicateNotice } from './DuplicateNotice';
import { GearAndConditions } from './GearAndConditions';
import { SegmentList } from './SegmentList';
import { SourceSection } from './SourceSection';
import { TrackHint } from './TrackHint';
import { useSegmentSelection } from './useSegmentSelection';

/** The map takes this fraction of the safe area's height, or less if the content under it needs the room. */
const MAP_HEIGHT_FRACTION = 0.42;
/** The height in points of the title bar, the headline figures and the replay card. */
const MIN_CONTENT_HEIGHT = 345;
const MIN_MAP_HEIGHT = 150;

function useMapHeight(): number {
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  return Math.max(
    MIN_MAP_HEIGHT,
    Math.min(Math.round(safeHeight * MAP_HEIGHT_FRACTION), safeHeight - MIN_CONTENT_HEIGHT),
  );
}

/** The map is outside the scroll view, so that a chosen segment is always visible and panning never scrolls. */
export function ActivityScreen({ activity }: { activity: Activity }) {
  const format = useFormat();
  const isNarrow = useIsNarrowWindow();
  const mapHeight = useMapHeight();
  const { track, status, retry } = useTrack(activity.trackRef);
  const analysis = track && getAnalysis(track, activity);
  const replay = useReplay(analysis);
  const isMapped = activity.setting === 'outdoor' && (status === 'loading' || status === 'loaded');

  const [isFullScreenRequested, setFullScreenRequested] = useState(false);
  const isFullScreen = isFullScreenRequested && isMapped;
  usePreventRemove(isFullScreen, () => setFullScreenRequested(false));

  const { segments, selectedSegment, selectSegment } = useSegmentSelection(activity, track, analysis);
  function handleSelectSegment(segment: SegmentSummary | null) {
    replay.reset();
    selectSegment(segment);
  }

  // Fixed at mount, so that the pickers do not move when the rider answers them.
  const [showsPickersFirst] = useState(!activity.confirmed || needsGear(activity));

  const canReplay = analysis !== null && hasMovement(analysis);
  const replayCard = canReplay && (
    <ReplayCard analysis={analysis} replay={replay} highlight={selectedSegment} canFollow={isMapped} />
  );

  return (
    <Screen
      bare
      title={format.day(localDay(activity), isNarrow ? 'medium' : 'long')}
      header={isFullScreen ? null : undefined}
      action={<ActivityMenu activity={activity} canTrim={canReplay} />}
    >
      {isMapped && (
        <View style={[styles.map, isFullScreen ? styles.fill : { height: mapHeight }]}>
          {track && analysis && (
            <ActivityMap
              label={`Map of this ${SPORT_LABELS[activity.sport].toLowerCase()}`}
              track={track}
              analysis={analysis}
              highlight={selectedSegment}
              cursor={replay.cursor}
              follow={replay.isFollowing}
              onPan={() => replay.setFollowing(false)}
              onPickPoint={replay.cursor.set}
              fullScreen={{ active: isFullScreen, onToggle: () => setFullScreenRequested(!isFullScreen) }}
              style={styles.fill}
            />
          )}
        </View>
      )}
      {isFullScreen ? (
        replayCard && <View style={styles.fullScreenReplay}>{replayCard}</View>
      ) : (
        <ScrollView testID="activity-content" contentContainerStyle={styles.content}>
          <FigureRow figures={getHeadlineFigures(activity, analysis, format)} />
          {activity.duplicateOf !== null && <DuplicateNotice activity={activity} originalId={activity.duplicateOf} />}
          {!activity.confirmed && (
            <Notice icon="snowflake-alert" title="Not counted yet" detail="Confirm the gear and the snow below." />
          )}
          {replayCard}
          <TrackLoadState status={status} retry={retry} />
          <TrackHint activity={activity} analysis={analysis} />
          {showsPickersFirst && <GearAndConditions activity={activity} />}
          <TrailTimes activity={activity} />
          <Section title="Details">
            <FigureGrid figures={getDetailFigures(activity, analysis, format)} />
          </Section>
          {track && segments.length > 0 && (
            <SegmentList
              activity={activity}
              track={track}
              segments={segments}
              selectedSegment={selectedSegment}
              onSelect={handleSelectSegment}
            />
          )}
          {!showsPickersFirst && <GearAndConditions activity={activity} />}
          <SourceSection activity={activity} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { backgroundColor: mapColors.ground },
  fullScreenReplay: { padding: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.md },
});

import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import { localDay, SPORT_LABELS } from '@bikeskilog/core/format';
import { mapColors, space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useAccount';
import { getAnalysis } from '../../../lib/activity/analysisCache';
import { getDetailFigures, getHeadlineFigures } from '../../../lib/activity/figures';
import { summarizeSegments, type SegmentSummary } from '../../../lib/activity/segments';
import { goBack } from '../../../lib/navigation';
import { hasMovement } from '../../../lib/replay/timeline';
import { Screen, Section } from '../../common';
import { TrailTimes } from '../../trails/TrailTimes';
import { ActivityMap } from '../ActivityMap';
import { FigureGrid, FigureRow } from '../Figures';
import { ReplayCard } from '../replay/ReplayCard';
import { useReplay } from '../replay/useReplay';
import { TrackLoadState } from '../TrackLoadState';
import { useTrack } from '../useTrack';
import { ActivityMenu } from './ActivityMenu';
import { DuplicateNotice } from './DuplicateNotice';
import { GearAndConditions } from './GearAndConditions';
import { SegmentList } from './SegmentList';
import { SourceSection } from './SourceSection';
import { TrackHint } from './TrackHint';

/** The height in points that the map leaves for the title bar, figures and replay card, if the window allows. */
const RESERVED_HEIGHT = 490;
const MIN_MAP_HEIGHT = 210;

export function ActivityScreen({ activity }: { activity: Activity }) {
  const format = useFormat();
  const { height: windowHeight } = useWindowDimensions();
  const { track, status, retry } = useTrack(activity.trackRef);
  const analysis = track && getAnalysis(track, activity);
  const replay = useReplay(analysis);
  const isMapped = activity.setting === 'outdoor' && (status === 'loading' || status === 'loaded');

  const [isFullScreenRequested, setFullScreenRequested] = useState(false);
  const isFullScreen = isFullScreenRequested && isMapped;
  usePreventRemove(isFullScreen, () => setFullScreenRequested(false));

  // The selection is a point index, so that it survives a flip that changes the segment boundaries.
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const segments = useMemo(
    () => (analysis ? summarizeSegments(analysis, activity.sport) : []),
    [analysis, activity.sport],
  );
  const selectedSegment =
    segments.find(({ startIdx, endIdx }) => startIdx <= selectedIndex && selectedIndex < endIdx) ?? null;

  function selectSegment(segment: SegmentSummary | null) {
    replay.reset();
    setSelectedIndex(segment ? (segment.startIdx + segment.endIdx) / 2 : -1);
  }

  // Fixed at mount, so that the pickers do not move when the rider answers them.
  const [showsPickersFirst] = useState(!activity.confirmed || needsGear(activity));

  const canReplay = analysis !== null && hasMovement(analysis);
  const replayCard = canReplay && (
    <ReplayCard analysis={analysis} replay={replay} highlight={selectedSegment} canFollow={isMapped} />
  );
  const mapHeight = Math.max(MIN_MAP_HEIGHT, windowHeight - RESERVED_HEIGHT);

  return (
    <Screen
      bare
      title={format.day(localDay(activity), 'long')}
      header={isFullScreen ? null : undefined}
      action={<ActivityMenu activity={activity} canTrim={canReplay} />}
      onBack={() => goBack('/activities')}
    >
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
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
          {replayCard}
          <TrackLoadState status={status} retry={retry} />
          <TrackHint activity={activity} analysis={analysis} />
          {showsPickersFirst && <GearAndConditions activity={activity} />}
          <TrailTimes activity={activity} />
          <Section title="Details">
            <FigureGrid figures={getDetailFigures(activity, analysis, format)} />
          </Section>
          {track && canReplay && (
            <SegmentList
              activity={activity}
              track={track}
              segments={segments}
              selectedSegment={selectedSegment}
              onSelect={selectSegment}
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

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { countOf, formatStopwatch } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAppSelector, useFormat } from '../../hooks/useAccount';
import { selectTrailSummaries } from '../../store/trailSelectors';
import { Button, EmptyState, GroupItem, Hint, Row, Screen, Text } from '../common';
import { WhenLoaded } from '../sync/WhenLoaded';

const TITLE = 'Trail times';

export function TrailsScreen() {
  const format = useFormat();
  const summaries = useAppSelector(selectTrailSummaries);

  if (summaries.length === 0) {
    return (
      <Screen title={TITLE}>
        <WhenLoaded>
          <EmptyState
            icon="timer-outline"
            title="No trail times yet"
            message="Open a ride, tap one of its segments and name it as a trail. Every ride that covers it is timed."
          >
            <Button label="Open Activities" onPress={() => router.dismissTo('/activities')} />
          </EmptyState>
        </WhenLoaded>
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} bare>
      <FlashList
        data={summaries}
        keyExtractor={({ trail }) => trail.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Hint icon="lock-outline">Your best time on each trail. Only you see these.</Hint>}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item: { trail, effortCount, best }, index }) => (
          <GroupItem first={index === 0} last={index === summaries.length - 1}>
            <Row
              testID="trail-row"
              title={trail.name}
              detail={`${format.distance(trail.lengthM).text} · ridden ${countOf(effortCount, 'time')}`}
              trailing={best && <Text kind="smallFigure">{formatStopwatch(best.elapsedSec)}</Text>}
              onPress={() => router.push(`/trail/${trail.id}`)}
            />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs },
  header: { marginBottom: space.md },
});

import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity, Gear } from '@bikeskilog/core/api';
import {
  CONDITIONS_LABELS,
  countOf,
  formatHoursMinutes,
  localDay,
  localTime,
  SPORT_LABELS,
  type Formatter,
} from '@bikeskilog/core/format';
import { seasonTone, SPORT_ICONS } from '../../../constants/icons';
import { space } from '../../../constants/theme';
import { useFormat, useRecord } from '../../../hooks/useAccount';
import { Chip, Icon, Tap, Text } from '../../common';
import { SyncChip, useUnsentState } from '../../sync/SyncChip';
import { TrackThumbnail } from './TrackThumbnail';

/** A ride with a lift or shuttle shows its descent, because its climb was not pedaled. */
function formatTotals(activity: Activity, format: Formatter): string {
  const { sport, movingSec, distanceM, climbM, descentM, runs, uplift } = activity;
  const time = `${formatHoursMinutes(movingSec)} h`;
  const climb = climbM > 0 && `${format.height(climbM).text} up`;
  const descent = descentM > 0 && `${format.height(descentM).text} down`;
  const totals =
    sport === 'ride'
      ? [time, distanceM > 0 && format.distance(distanceM).text, uplift ? descent : climb]
      : [runs > 0 && countOf(runs, 'run'), descent, time];
  return totals.filter(Boolean).join(' · ');
}

function getGearLabel(activity: Activity, gear: Gear | undefined): string | null {
  if (activity.notMyGear) return 'Not my gear';
  if (activity.gearId === null) return null;
  return gear?.name ?? 'Gear removed';
}

function StatusChips({ activity }: { activity: Activity }) {
  const unsentState = useUnsentState(activity.id);
  const labels = [
    activity.duplicateOf !== null && 'Possible duplicate',
    !activity.confirmed && 'Unconfirmed',
    needsGear(activity) && 'Needs gear',
  ].filter((label) => label !== false);
  if (labels.length === 0 && !unsentState) return null;
  return (
    <View style={styles.chips}>
      {labels.map((label) => (
        <Chip key={label} label={label} tone="soon" />
      ))}
      <SyncChip id={activity.id} />
    </View>
  );
}

export const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }) {
  const format = useFormat();
  const gear = useRecord('gear', activity.gearId);
  const { sport, conditions } = activity;
  const description = [SPORT_LABELS[sport], conditions && CONDITIONS_LABELS[conditions], getGearLabel(activity, gear)];

  return (
    <Tap testID="activity-row" style={styles.row} onPress={() => router.navigate(`/activity/${activity.id}`)}>
      <TrackThumbnail activity={activity} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Icon name={SPORT_ICONS[sport]} tone={seasonTone(sport)} size={19} />
          <Text kind="heading" numberOfLines={1} style={styles.title}>
            {format.day(localDay(activity))}
          </Text>
          <Text kind="detail">{localTime(activity)}</Text>
        </View>
        <Text kind="detail" tone="text">
          {formatTotals(activity, format)}
        </Text>
        <Text kind="detail" numberOfLines={1}>
          {description.filter(Boolean).join(' · ')}
        </Text>
        <StatusChips activity={activity} />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  content: { flex: 1, gap: space.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});

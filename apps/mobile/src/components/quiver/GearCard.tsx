import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatHours, gearKindLabel, partLabel } from '@bikeskilog/core/format';
import { countByStatus, listEnabledParts, type GearWear } from '@bikeskilog/core/wear';
import { GEAR_ICONS, seasonTone } from '../../constants/icons';
import { space } from '../../constants/theme';
import { Card, Chip, IconTile, Tap, Text } from '../common';
import { SplitLine } from '../gear/SplitLine';
import { WearBar } from '../gear/WearBar';
import { formatForecast, formatRemainingHours } from '../gear/wearText';
import { SyncChip } from '../sync/SyncChip';

function GearBadge({ wear }: { wear: GearWear }) {
  const parts = listEnabledParts(wear);
  if (wear.gear.retired) return <Chip label="Retired" />;
  if (parts.length === 0) return <Chip label="Not tracked" />;
  const { status } = parts[0];
  return <Chip label={status === 'ok' ? 'Ready' : `${countByStatus(parts, status)} ${status}`} tone={status} />;
}

export const GearCard = memo(function GearCard({ wear }: { wear: GearWear }) {
  const { gear, totalHours } = wear;
  const worstPart = gear.retired ? undefined : listEnabledParts(wear).at(0);
  return (
    <Tap testID="gear-card" onPress={() => router.push(`/gear/${gear.id}`)}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconTile name={GEAR_ICONS[gear.type]} tone={gear.retired ? 'secondary' : seasonTone(gear.type)} />
          <View style={styles.summary}>
            <View style={styles.heading}>
              <Text kind="heading" numberOfLines={2} style={styles.name}>
                {gear.name}
              </Text>
              <GearBadge wear={wear} />
            </View>
            <Text kind="detail">{`${gearKindLabel(gear)} · ${formatHours(totalHours, 1).text}`}</Text>
            <SplitLine>
              <SyncChip id={gear.id} />
            </SplitLine>
          </View>
        </View>
        {worstPart && (
          <View style={styles.worstPart}>
            <SplitLine>
              <Text kind="detail">{partLabel(worstPart.part)}</Text>
              <Text kind="detail" tone={worstPart.status}>
                {formatForecast(worstPart, gear) ?? formatRemainingHours(worstPart)}
              </Text>
            </SplitLine>
            <WearBar wear={worstPart} />
          </View>
        )}
      </Card>
    </Tap>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  summary: { flex: 1, gap: space.xxs },
  name: { flex: 1 },
  worstPart: { gap: 6 },
});

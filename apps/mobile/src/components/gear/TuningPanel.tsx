import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { countOf, partLabel } from '@bikeskilog/core/format';
import { findLastService, type PartWear } from '@bikeskilog/core/wear';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { Card, Section, Stat, Tap, Text } from '../common';
import { SplitLine } from './SplitLine';
import { StatusChip } from './StatusChip';
import { WearBar } from './WearBar';
import { formatForecast, formatRemainingHours, formatUsage, SERVICE_WORDS } from './wearText';

function TuningCard({ gearWear, wear }: { gearWear: GearWearWithRecords; wear: PartWear }) {
  const format = useFormat();
  const { part, activityCount } = wear;
  const lastService = findLastService(part, gearWear.records.services);
  const forecast = formatForecast(wear, gearWear.gear);
  const { completed } = SERVICE_WORDS[part.kind];
  return (
    <Tap testID="part-row" onPress={() => router.push(`/part/${part.id}`)} style={styles.column}>
      <Card style={styles.card}>
        <SplitLine>
          <Text kind="heading">{partLabel(part)}</Text>
          <StatusChip wear={wear} />
        </SplitLine>
        <Stat
          value={countOf(activityCount, 'snow day')}
          label={lastService ? `Since ${completed.toLowerCase()}` : 'So far'}
          size="compactFigure"
        />
        <WearBar wear={wear} />
        <View style={styles.details}>
          <Text kind="detail">{formatUsage(wear)}</Text>
          <Text kind="detail" tone={wear.status}>
            {formatRemainingHours(wear)}
          </Text>
          {forecast ? <Text kind="detail">{forecast}</Text> : null}
          {lastService && <Text kind="detail">{`${completed} ${format.day(lastService.date, 'short')}`}</Text>}
        </View>
      </Card>
    </Tap>
  );
}

/** The wax and edges of skis or a board, side by side. */
export function TuningPanel({ gearWear, parts }: { gearWear: GearWearWithRecords; parts: PartWear[] }) {
  const waxFirst = [...parts].sort(({ part }) => (part.kind === 'wax' ? -1 : 1));
  return (
    <Section title="Wax and edges">
      <View style={styles.columns}>
        {waxFirst.map((wear) => (
          <TuningCard key={wear.part.id} gearWear={gearWear} wear={wear} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexBasis: 156 },
  card: { flexGrow: 1, gap: space.md },
  details: { gap: space.xxs },
});

import { StyleSheet } from 'react-native';
import { formatHours, formatNumber } from '@bikeskilog/core/format';
import { findLastService, type PartWear } from '@bikeskilog/core/wear';
import { fonts } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { Stat, StatRow, Text } from '../common';
import { SplitLine } from '../gear/SplitLine';
import { StatusChip } from '../gear/StatusChip';
import { WearBar } from '../gear/WearBar';
import { SERVICE_WORDS } from '../gear/wearText';

export function PartSummary({ gearWear, partWear }: { gearWear: GearWearWithRecords; partWear: PartWear }) {
  const format = useFormat();
  const { part, wearHours, remainingHours, remainingActivityCount, percent } = partWear;
  const lastService = findLastService(part, gearWear.records.services);
  return (
    <>
      <SplitLine>
        <Text testID="part-hours" kind="heroFigure">
          {formatHours(wearHours).value}
          <Text kind="detail" style={styles.interval}>{` of ${formatHours(part.intervalHours).text}`}</Text>
        </Text>
        <StatusChip wear={partWear} />
      </SplitLine>
      <WearBar wear={partWear} />
      <StatRow>
        <Stat label={remainingHours < 0 ? 'Over' : 'Left'} {...formatHours(Math.abs(remainingHours))} />
        {remainingActivityCount === null ? (
          <Stat label="Used" value={formatNumber(percent)} unit="%" />
        ) : (
          <Stat
            label={gearWear.gear.type === 'bike' ? 'Rides left' : 'Days left'}
            value={`~${formatNumber(remainingActivityCount)}`}
          />
        )}
        {lastService ? (
          <Stat label={SERVICE_WORDS[part.kind].completed} value={format.day(lastService.date, 'short')} />
        ) : (
          <Stat label="Last service" value="None" />
        )}
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({ interval: { fontFamily: fonts.figures } });

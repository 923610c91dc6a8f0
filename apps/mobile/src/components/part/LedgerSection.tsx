import { router } from 'expo-router';
import { useMemo } from 'react';
import { countOf, localDay } from '@bikeskilog/core/format';
import { buildLedger, computeRoundingTicks, type PartWear } from '@bikeskilog/core/wear';
import { useFormat } from '../../hooks/useAccount';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { Group, Hint, Row, Section, Text } from '../common';
import { usePagination } from '../gear/usePagination';
import { findEffectiveFittingDay, formatAddedTicks, formatCalculation, getActivityNoun } from '../gear/wearText';

interface LedgerRow {
  key: string;
  title: string;
  detail?: string;
  ticks: number;
  onPress?(): void;
}

interface LedgerSectionProps {
  gearWear: GearWearWithRecords;
  partWear: PartWear;
}

export function LedgerSection({ gearWear: { gear, records }, partWear }: LedgerSectionProps) {
  const { part } = partWear;
  const fittingDay = findEffectiveFittingDay(partWear);
  const format = useFormat();
  const { lines, startingTicks } = useMemo(
    () => buildLedger(part, records.activities, records.services),
    [part, records],
  );
  const { visibleItems, hiddenItems, showMore } = usePagination(lines);

  const rows = visibleItems.map((line): LedgerRow => ({
    key: line.activity.id,
    title: format.day(localDay(line.activity)),
    detail: formatCalculation(part, line),
    ticks: line.ticks,
    onPress: () => router.push(`/activity/${line.activity.id}`),
  }));
  if (hiddenItems.length > 0) {
    rows.push({
      key: 'earlier',
      title: countOf(hiddenItems.length, `earlier ${getActivityNoun(gear)}`),
      detail: 'Tap to show more',
      ticks: hiddenItems.reduce((sum, line) => sum + line.ticks, 0),
      onPress: showMore,
    });
  }
  if (startingTicks > 0) {
    rows.push({
      key: 'starting',
      title: 'Starting hours',
      detail: 'Counted until the first service',
      ticks: startingTicks,
    });
  }
  const roundingTicks = computeRoundingTicks(rows.map((row) => row.ticks));
  if (roundingTicks !== 0) rows.push({ key: 'rounding', title: 'Rounding', ticks: roundingTicks });

  return (
    <Section title="Where these hours came from">
      {rows.length === 0 ? (
        <Hint>{`No hours yet. Your next ${getActivityNoun(gear)} on ${gear.name} will be listed here.`}</Hint>
      ) : (
        <Group>
          {rows.map(({ key, ticks, ...row }) => (
            <Row
              key={key}
              testID="ledger-row"
              {...row}
              trailing={<Text kind="smallFigure">{formatAddedTicks(ticks)}</Text>}
            />
          ))}
        </Group>
      )}
      {fittingDay && <Hint>{`This part counts from ${format.day(fittingDay)}. Edit the part to change that.`}</Hint>}
    </Section>
  );
}

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Gear, SuspensionSetup } from '@bikeskilog/core/api';
import { deviceDay } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import { Button, Chip, EmptyState, Group, Row, Section, Text } from '../common';
import { StatGrid } from '../common/StatGrid';
import { SyncChip } from '../sync/SyncChip';
import { formatSetting, formatSetupSummary, listSettings, SETTINGS } from './settings';
import { useSetups } from './useSetups';

function SetupRow({ setup, gear, isCurrent }: { setup: SuspensionSetup; gear: Gear; isCurrent?: boolean }) {
  const format = useFormat();
  return (
    <Row testID="setup-row" title={setup.label} onPress={() => router.push(`/suspension/${setup.id}`)}>
      <View style={styles.status}>
        <Text kind="detail">{format.day(deviceDay(setup.createdAt))}</Text>
        {isCurrent && <Chip label="Current" tone="action" />}
        <SyncChip id={setup.id} />
      </View>
      {!isCurrent && <Text kind="detail">{formatSetupSummary(setup, gear)}</Text>}
    </Row>
  );
}

export function SuspensionTab({ gear }: { gear: Gear }) {
  const [currentSetup, ...earlierSetups] = useSetups(gear.id);
  const addButton = (
    <Button
      label="Add setup"
      icon="plus"
      kind="secondary"
      onPress={() => router.push({ pathname: '/suspension/new', params: { gearId: gear.id } })}
    />
  );

  if (!currentSetup) {
    return (
      <EmptyState
        icon="tune-vertical"
        title="No setups yet"
        message="Log your pressures, sag and clicks, so you can always get back to what worked."
      >
        {addButton}
      </EmptyState>
    );
  }

  const stats = listSettings(gear).map((setting) => ({
    label: SETTINGS[setting].shortLabel,
    ...(formatSetting(currentSetup, setting) ?? { value: '–', tone: 'secondary' as const }),
  }));
  return (
    <>
      <Group>
        <SetupRow setup={currentSetup} gear={gear} isCurrent />
        <View style={styles.values}>
          <StatGrid stats={stats} />
        </View>
      </Group>
      {addButton}
      {earlierSetups.length > 0 && (
        <Section title="Earlier setups">
          <Group>
            {earlierSetups.map((setup) => (
              <SetupRow key={setup.id} setup={setup} gear={gear} />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  values: { padding: 14 },
});

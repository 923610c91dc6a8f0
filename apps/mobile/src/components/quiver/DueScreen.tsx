import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '@bikeskilog/core/format';
import type { GearPartWear } from '@bikeskilog/core/wear';
import { space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { selectPartsNeedingService } from '../../store/wearSelectors';
import { Group, Screen, Section } from '../common';
import { PartRow } from '../gear/PartRow';
import { formatPartOnGear } from '../gear/wearText';
import { LogServiceButton } from '../service/LogServiceButton';
import { NothingPending } from './NothingPending';

function DueRow({ wear }: { wear: GearPartWear }) {
  return (
    <>
      <PartRow gear={wear.gear} wear={wear} showGearName />
      <View style={styles.action}>
        <LogServiceButton
          gearId={wear.gear.id}
          partId={wear.part.id}
          kind="secondary"
          size="thumb"
          spokenLabel={`Log Service for ${formatPartOnGear(wear)}`}
        />
      </View>
    </>
  );
}

export function DueScreen() {
  const parts = useAppSelector(selectPartsNeedingService);
  const statuses = [...new Set(parts.map(({ status }) => status))];
  return (
    <Screen title="What is due">
      {statuses.map((status) => (
        <Section key={status} title={STATUS_LABELS[status]}>
          <Group>
            {parts
              .filter((wear) => wear.status === status)
              .map((wear) => (
                <DueRow key={wear.part.id} wear={wear} />
              ))}
          </Group>
        </Section>
      ))}
      {parts.length === 0 && (
        <NothingPending icon="check" title="Nothing is due" message="A part is listed here from 80% of its interval." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: 14, paddingBottom: space.md } });

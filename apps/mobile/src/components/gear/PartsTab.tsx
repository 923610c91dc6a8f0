import { router } from 'expo-router';
import { partLabel } from '@bikeskilog/core/format';
import { listEnabledParts, type PartWear } from '@bikeskilog/core/wear';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { Group, Icon, Row, Section } from '../common';
import { PartRow } from './PartRow';
import { TuningPanel } from './TuningPanel';
import { getActivityNoun } from './wearText';

const isTuningPart = ({ part }: PartWear) => part.kind === 'wax' || part.kind === 'edges';

export function PartsTab({ gearWear }: { gearWear: GearWearWithRecords }) {
  const { gear } = gearWear;
  const enabledParts = listEnabledParts(gearWear);
  const tuningParts = enabledParts.filter(isTuningPart);
  const listedParts = enabledParts.filter((wear) => !isTuningPart(wear));
  const disabledParts = gearWear.parts.filter(({ part }) => !part.enabled);

  return (
    <>
      {tuningParts.length > 0 && <TuningPanel gearWear={gearWear} parts={tuningParts} />}
      {listedParts.length > 0 && (
        <Group>
          {listedParts.map((wear) => (
            <PartRow key={wear.part.id} gear={gear} wear={wear} />
          ))}
        </Group>
      )}
      {disabledParts.length > 0 && (
        <Section title="Switched off">
          <Group>
            {disabledParts.map(({ part }) => (
              <Row key={part.id} title={partLabel(part)} onPress={() => router.push(`/part/${part.id}`)} />
            ))}
          </Group>
        </Section>
      )}
      <Section title="Set up">
        <Group>
          <Row
            title="Add a part"
            leading={<Icon name="plus" tone="secondary" />}
            onPress={() => router.push(`/gear/${gear.id}/new-part`)}
          />
          <Row
            title="Set last-service dates"
            leading={<Icon name="calendar-check-outline" tone="secondary" />}
            onPress={() => router.push(`/gear/${gear.id}/last-services`)}
          />
          <Row
            title={`Assign ${getActivityNoun(gear)}s by date`}
            leading={<Icon name="calendar-range-outline" tone="secondary" />}
            onPress={() => router.push({ pathname: '/assign-gear', params: { gearId: gear.id } })}
          />
        </Group>
      </Section>
    </>
  );
}

import { router } from 'expo-router';
import { useMemo } from 'react';
import type { Part } from '@bikeskilog/core/api';
import { countOf, formatHours } from '@bikeskilog/core/format';
import { listServicePeriods, toHours } from '@bikeskilog/core/wear';
import { useFormat } from '../../hooks/useAccount';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { Group, Row, Section } from '../common';
import { getActivityNoun } from '../gear/wearText';

export function PastServicesSection({ gearWear, part }: { gearWear: GearWearWithRecords; part: Part }) {
  const format = useFormat();
  const { gear, records } = gearWear;
  const periods = useMemo(() => listServicePeriods(part, records.activities, records.services), [part, records]);
  if (periods.length === 0) return null;

  return (
    <Section title="Past services">
      <Group>
        {periods.map(({ service, ticks, activityCount }, index) => {
          const hours = formatHours(toHours(ticks)).text;
          const duration = index === 0 ? `${hours} so far` : `Lasted ${hours}`;
          return (
            <Row
              key={service.id}
              testID="past-service"
              title={[format.day(service.date), service.shopName].filter(Boolean).join(' · ')}
              detail={`${duration} · ${countOf(activityCount, getActivityNoun(gear))}`}
              onPress={() => router.push(`/service/${service.id}`)}
            />
          );
        })}
      </Group>
    </Section>
  );
}

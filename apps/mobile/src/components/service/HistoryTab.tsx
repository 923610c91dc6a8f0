import { router } from 'expo-router';
import { sortServicesNewestFirst } from '@bikeskilog/core/wear';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { EmptyState, Group, Icon, Row } from '../common';
import { usePagination } from '../gear/usePagination';
import { ServiceRow } from './ServiceRow';

export function HistoryTab({ gearWear: { gear, records } }: { gearWear: GearWearWithRecords }) {
  const { visibleItems, hiddenItems, showMore } = usePagination(sortServicesNewestFirst(records.services));
  return (
    <>
      {visibleItems.length === 0 ? (
        <EmptyState
          icon="wrench-outline"
          title="No services yet"
          message="Services you log, and a linked shop’s work and inspections, are listed here."
        />
      ) : (
        <Group>
          {visibleItems.map((service) => (
            <ServiceRow key={service.id} service={service} parts={records.parts} />
          ))}
          {hiddenItems.length > 0 && (
            <Row title="Show earlier services" tone="action" trailing={null} onPress={showMore} />
          )}
        </Group>
      )}
      <Group>
        <Row
          title="Shops"
          detail="Let a shop add its work and send estimates"
          leading={<Icon name="storefront-outline" tone="secondary" />}
          onPress={() => router.push(`/gear/${gear.id}/shops`)}
        />
      </Group>
    </>
  );
}

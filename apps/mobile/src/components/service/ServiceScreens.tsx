import type { Part, ServiceRecord } from '@bikeskilog/core/api';
import { useFormat, useRecord } from '../../hooks/useAccount';
import { Group, Hint, IconTile, MissingScreen, Row, Screen, Section, Text } from '../common';
import { useGearWear } from '../gear/useWear';
import { ServiceForm } from './ServiceForm';
import { formatServiceTitle } from './serviceText';

export function LogServiceScreen({ gearId, partId }: { gearId: string; partId?: string }) {
  const gearWear = useGearWear(gearId);
  return gearWear ? <ServiceForm gearWear={gearWear} partId={partId} /> : <MissingScreen what="gear" />;
}

function ShopRecordScreen({ record, parts }: { record: ServiceRecord; parts: Part[] }) {
  const format = useFormat();
  const isInspection = record.kind === 'inspection';
  return (
    <Screen title={isInspection ? 'Shop inspection' : 'Shop work'}>
      <Text kind="headline">{formatServiceTitle(record, parts)}</Text>
      <Group>
        <Row
          title={record.shopName ?? 'Shop'}
          detail={format.day(record.date, 'long')}
          leading={<IconTile name="storefront-outline" tone="snow" />}
        />
      </Group>
      {record.note ? (
        <Section title="Note">
          <Text selectable>{record.note}</Text>
        </Section>
      ) : null}
      <Hint icon="lock-outline">
        {`${isInspection ? 'An inspection resets no wear.' : 'This work reset the parts it lists.'} A shop’s record cannot be changed.`}
      </Hint>
    </Screen>
  );
}

/** The user's own record opens for editing. A shop's record is read-only. */
export function ServiceRecordScreen({ recordId }: { recordId: string }) {
  const record = useRecord('serviceRecords', recordId);
  const gearWear = useGearWear(record?.gearId);
  if (!record || !gearWear) return <MissingScreen what="service" />;
  if (record.source === 'shop') return <ShopRecordScreen record={record} parts={gearWear.records.parts} />;
  return <ServiceForm gearWear={gearWear} record={record} />;
}

import { router } from 'expo-router';
import type { Part, ServiceRecord } from '@bikeskilog/core/api';
import { useFormat } from '../../hooks/useAccount';
import { IconTile, Row, Text, type IconName } from '../common';
import { SplitLine } from '../gear/SplitLine';
import { SyncChip } from '../sync/SyncChip';
import { StoredPhoto, THUMBNAIL_SIZE } from './Photo';
import { formatServiceTitle } from './serviceText';

function getServiceIcon({ kind, source }: ServiceRecord): IconName {
  if (kind === 'inspection') return 'clipboard-check-outline';
  return source === 'shop' ? 'storefront-outline' : 'wrench-outline';
}

export function ServiceRow({ service, parts }: { service: ServiceRecord; parts: readonly Part[] }) {
  const format = useFormat();
  return (
    <Row
      testID="service-row"
      title={formatServiceTitle(service, parts)}
      detail={[format.day(service.date), service.shopName].filter(Boolean).join(' · ')}
      leading={
        service.photoUrl ? (
          <StoredPhoto photoUrl={service.photoUrl} size="thumbnail" />
        ) : (
          <IconTile
            name={getServiceIcon(service)}
            tone={service.source === 'shop' ? 'snow' : 'action'}
            size={THUMBNAIL_SIZE}
          />
        )
      }
      onPress={() => router.push(`/service/${service.id}`)}
    >
      {service.note ? (
        <Text kind="detail" tone="text" numberOfLines={3}>
          {service.note}
        </Text>
      ) : null}
      <SplitLine>
        <SyncChip id={service.id} />
      </SplitLine>
    </Row>
  );
}

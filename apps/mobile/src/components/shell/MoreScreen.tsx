import { router } from 'expo-router';
import { useAppSelector, useRecords } from '../../hooks/useAccount';
import { selectUnsent } from '../../store/selectors';
import { Chip, Group, IconTile, Row, Screen, type IconName } from '../common';

interface LinkRowProps {
  title: string;
  detail: string;
  icon: IconName;
  href: string;
  badge?: string | false;
}

function LinkRow({ title, detail, icon, href, badge }: LinkRowProps) {
  return (
    <Row
      title={title}
      detail={detail}
      leading={<IconTile name={icon} size={44} />}
      trailing={badge ? <Chip label={badge} tone="soon" /> : undefined}
      onPress={() => router.push(href)}
    />
  );
}

export function MoreScreen() {
  const pending = useRecords('estimates').filter((estimate) => estimate.state === 'pending').length;
  const failing = useRecords('connections').some((connection) => connection.state === 'error');
  const unsent = useAppSelector(selectUnsent).length;
  return (
    <Screen title="More" tab>
      <Group>
        <LinkRow title="Routes" detail="Built on the web, sent to your GPS" icon="routes" href="/route" />
        <LinkRow
          title="Shop Estimates"
          detail="Approve or decline work"
          icon="storefront-outline"
          href="/estimates"
          badge={pending > 0 && `${pending} pending`}
        />
        <LinkRow
          title="Connections"
          detail="Devices, imports and exports"
          icon="link-variant"
          href="/settings/connections"
          badge={failing && 'Sync failed'}
        />
      </Group>
      <Group>
        <LinkRow
          title="Unsent changes"
          detail="What this phone has still to upload"
          icon="cloud-upload-outline"
          href="/settings/sync"
          badge={unsent > 0 && String(unsent)}
        />
        <LinkRow title="Settings" detail="Units, reminder and account" icon="cog-outline" href="/settings" />
      </Group>
    </Screen>
  );
}

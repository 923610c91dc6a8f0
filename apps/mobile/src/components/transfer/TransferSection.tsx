import { router } from 'expo-router';
import { Group, IconTile, Row, Section } from '../common';

export function TransferSection() {
  return (
    <Section title="Files">
      <Group>
        <Row
          title="Import files"
          detail="FIT, GPX, TCX or an account export"
          leading={<IconTile name="tray-arrow-up" size={44} />}
          onPress={() => router.push('/settings/import')}
        />
        <Row
          title="Download all rides"
          detail="A zip of FIT or GPX files"
          leading={<IconTile name="tray-arrow-down" size={44} />}
          onPress={() => router.push('/settings/export')}
        />
      </Group>
    </Section>
  );
}

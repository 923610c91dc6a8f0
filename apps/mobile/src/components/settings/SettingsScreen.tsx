import { router } from 'expo-router';
import type { Units } from '@bikeskilog/core/api';
import { useAccount, useProfile } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { editProfile } from '../../store/writes/profile';
import { Field, Group, Icon, IconTile, Row, Screen, Section, Segmented } from '../common';
import { WearSettings } from '../gear/WearSettings';
import { useSignOut } from './useSignOut';

const UNIT_LABELS: Record<Units, string> = { metric: 'Metric', imperial: 'Imperial' };
const UNIT_HINTS: Record<Units, string> = { metric: 'Kilometers, meters and km/h', imperial: 'Miles, feet and mph' };

export function SettingsScreen() {
  const account = useAccount();
  const profile = useProfile();
  const signOut = useSignOut();
  const changeUnits = useAction((units: Units) => editProfile(account, { units }));

  return (
    <Screen title="Settings">
      <Group>
        <Row
          aria-label={`Display name: ${profile.displayName}. Signed in as ${profile.email}`}
          title={profile.displayName}
          detail={profile.email}
          leading={<IconTile name="account-outline" />}
          trailing={<Icon name="pencil-outline" tone="secondary" />}
          onPress={() => router.push('/settings/name')}
        />
      </Group>
      <Field label="Units" hint={UNIT_HINTS[profile.units]}>
        <Segmented label="Units" options={UNIT_LABELS} value={profile.units} onChange={changeUnits.run} />
      </Field>
      <WearSettings />
      <Section title="App and account">
        <Group>
          <Row
            title="About"
            detail="Version, privacy and data credits"
            leading={<Icon name="information-outline" tone="secondary" />}
            onPress={() => router.push('/settings/about')}
          />
          <Row
            title="Sign out"
            leading={<Icon name="logout" tone="secondary" />}
            trailing={null}
            onPress={signOut.run}
          />
          <Row
            title="Delete account"
            tone="due"
            leading={<Icon name="trash-can-outline" tone="due" />}
            onPress={() => router.push('/settings/delete-account')}
          />
        </Group>
      </Section>
    </Screen>
  );
}

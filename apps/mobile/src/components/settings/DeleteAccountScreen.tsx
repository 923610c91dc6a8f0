import { router } from 'expo-router';
import { useAppSelector, useProfile } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import {
  Button,
  Group,
  Hint,
  Icon,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  useDialog,
  useToast,
  type IconName,
} from '../common';

const DELETED_DATA: { icon: IconName; title: string }[] = [
  { icon: 'map-marker-path', title: 'Rides, snow days and their tracks' },
  { icon: 'bike', title: 'Gear, setups, services and photos' },
  { icon: 'timer-outline', title: 'Routes, private trails and trail times' },
  { icon: 'link-variant', title: 'Connections, shop links and estimates' },
];

export function DeleteAccountScreen() {
  const session = useSession();
  const { email } = useProfile();
  const { confirm } = useDialog();
  const showToast = useToast();
  const isOnline = useAppSelector((state) => state.sync.online);

  const deleteAccount = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `Everything in ${email} is removed from the server and from this phone, along with any unsaved recording. This cannot be undone.`,
      action: 'Delete for good',
      destructive: true,
    });
    if (!isConfirmed) return;
    await session.deleteAccount();
    showToast('Your account has been deleted');
  });

  const footer = (
    <>
      {!isOnline && <Hint icon="cloud-off-outline">You are offline. Deleting your account needs a connection.</Hint>}
      <Button
        label="Delete account"
        kind="destructive"
        disabled={!isOnline}
        busy={deleteAccount.busy}
        onPress={deleteAccount.run}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <Text kind="headline">This cannot be undone</Text>
      <Notice
        icon="tray-arrow-down"
        tone="action"
        title="Download all rides first"
        detail="FIT files that other apps can open"
        onPress={() => router.push('/settings/export')}
      />
      <Section title="What is deleted">
        <Group>
          {DELETED_DATA.map(({ icon, title }) => (
            <Row key={title} title={title} leading={<Icon name={icon} tone="secondary" />} />
          ))}
        </Group>
      </Section>
      <Hint>Activities that you keep in other services, such as Garmin or Strava, stay there.</Hint>
    </Screen>
  );
}

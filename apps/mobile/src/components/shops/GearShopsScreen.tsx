import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { LINK_CODE_LIFETIME_MIN, type Gear, type ShopLink } from '@bikeskilog/core/api';
import { deviceDay } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAccount, useAppSelector, useFormat, useRecord, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRefresh } from '../../hooks/useRefresh';
import { revokeShopLink } from '../../store/writes/shops';
import {
  Button,
  Card,
  EmptyState,
  Group,
  Hint,
  IconTile,
  MissingScreen,
  Row,
  Screen,
  Section,
  Text,
  useDialog,
} from '../common';
import { useLinkCode } from './useLinkCode';

export function GearShopsScreen() {
  const gear = useRecord('gear', useLocalSearchParams<{ id: string }>().id);
  return gear ? <GearShops gear={gear} /> : <MissingScreen what="gear" />;
}

function GearShops({ gear }: { gear: Gear }) {
  const links = useRecords('shopLinks').filter((link) => link.gearId === gear.id);
  const isOnline = useAppSelector((state) => state.sync.online);
  const { code, requestCode } = useLinkCode(gear.id, links);
  const refresh = useRefresh();

  const footer = (
    <>
      {!isOnline && <Hint icon="cloud-off-outline">You need a connection to get a link code.</Hint>}
      <Button
        label={code ? 'Get a new code' : 'Get a link code'}
        kind={code ? 'secondary' : 'primary'}
        busy={requestCode.busy}
        disabled={!isOnline}
        onPress={requestCode.run}
      />
    </>
  );

  return (
    <Screen title={`Shops · ${gear.name}`} refresh={refresh} footer={footer}>
      {code !== null && <LinkCodeCard code={code} />}
      {links.length > 0 && (
        <Section title="Linked shops">
          <Group>
            {links.map((link) => (
              <ShopLinkRow key={link.id} link={link} gearName={gear.name} isOnline={isOnline} />
            ))}
          </Group>
        </Section>
      )}
      {links.length === 0 && code === null && (
        <EmptyState
          icon="storefront-outline"
          title="No shop is linked"
          message="Give a participating shop a link code. Its work then appears in History, and its estimates come to you for approval."
        />
      )}
      <Hint icon="shield-lock-outline">
        A linked shop sees your name and this gear’s hours, parts and services, with your notes. It never sees your
        activities or where you have been.
      </Hint>
    </Screen>
  );
}

function LinkCodeCard({ code }: { code: string }) {
  return (
    <Card role="status" style={styles.codeCard}>
      <Text kind="label">Link code</Text>
      <Text kind="largeFigure" selectable testID="link-code" style={styles.code}>
        {code}
      </Text>
      <Text kind="detail" style={styles.centered}>
        Show it to your shop. It works once, for {LINK_CODE_LIFETIME_MIN} minutes.
      </Text>
    </Card>
  );
}

function ShopLinkRow({ link, gearName, isOnline }: { link: ShopLink; gearName: string; isOnline: boolean }) {
  const account = useAccount();
  const format = useFormat();
  const { confirm } = useDialog();

  const confirmRevoke = useAction(async () => {
    const timing = isOnline ? '' : ' once your phone is back online';
    const isConfirmed = await confirm({
      title: `Revoke access for ${link.shopName}?`,
      message: `The shop stops seeing ${gearName}${timing}, and any pending estimate is declined. Its past work stays in History.`,
      action: 'Revoke',
      destructive: true,
    });
    if (isConfirmed) await revokeShopLink(account, link);
  });

  return (
    <Row
      title={link.shopName}
      detail={`Linked ${format.day(deviceDay(link.createdAt), 'short')}`}
      leading={<IconTile name="storefront-outline" size={44} />}
      trailing={
        <Button
          label="Revoke"
          spokenLabel={`Revoke access for ${link.shopName}`}
          kind="destructive"
          size="thumb"
          onPress={confirmRevoke.run}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', paddingVertical: space.xl },
  code: { letterSpacing: 5 },
  centered: { textAlign: 'center' },
});

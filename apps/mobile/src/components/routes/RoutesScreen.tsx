import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Route } from '@bikeskilog/core/api';
import { formatRouteTotals } from '@bikeskilog/core/route';
import { space } from '../../constants/theme';
import { useAccount, useFormat, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRefresh } from '../../hooks/useRefresh';
import { useServices } from '../../hooks/useServices';
import { Button, EmptyState, GroupItem, IconTile, Row, Screen } from '../common';
import { SyncChip } from '../sync/SyncChip';
import { WhenLoaded } from '../sync/WhenLoaded';

export function RoutesScreen() {
  const records = useRecords('routes');
  const routes = useMemo(() => [...records].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)), [records]);
  const refresh = useRefresh();

  if (routes.length === 0) {
    return (
      <Screen title="Routes" refresh={refresh}>
        <WhenLoaded>
          <EmptyState
            icon="routes"
            title="No routes yet"
            message="Draw one in the web builder or upload a GPX file there. It appears here, ready for your GPS."
          >
            <BuildRouteButton />
          </EmptyState>
        </WhenLoaded>
      </Screen>
    );
  }

  return (
    <Screen title="Routes" bare footer={<BuildRouteButton />}>
      <FlashList
        {...refresh}
        data={routes}
        keyExtractor={(route) => route.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GroupItem first={index === 0} last={index === routes.length - 1}>
            <RouteRow route={item} />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

function RouteRow({ route }: { route: Route }) {
  const format = useFormat();
  return (
    <Row
      title={route.name}
      detail={formatRouteTotals(route, format)}
      leading={<IconTile name="map-marker-path" tone="track" size={44} />}
      onPress={() => router.push(`/route/${route.id}`)}
    >
      <View style={styles.chip}>
        <SyncChip id={route.id} />
      </View>
    </Row>
  );
}

function BuildRouteButton() {
  const { apiUrl, browser } = useServices();
  const { sync } = useAccount();
  const openBuilder = useAction(async () => {
    await browser.open(`${apiUrl}/builder`);
    // On iOS the app stays active behind the in-app browser, so closing it triggers no sync of its own.
    sync.soon();
  });
  return <Button label="Build a route" icon="open-in-new" onPress={openBuilder.run} />;
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs },
  chip: { alignItems: 'flex-start' },
});

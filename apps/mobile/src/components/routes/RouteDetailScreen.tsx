import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Route } from '@bikeskilog/core/api';
import { MIME_TYPES, sanitizeFileName, writeRouteGpx } from '@bikeskilog/core/export';
import { decodeRoutePoints } from '@bikeskilog/core/route';
import { space } from '../../constants/theme';
import { useAccount, useFormat, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { goBack } from '../../lib/navigation';
import { deleteRoute } from '../../store/writes/routes';
import { Button, Hint, Menu, MissingScreen, Screen, Stat, StatRow, useDialog } from '../common';
import { TrackMap } from '../map/TrackMap';
import { SendRouteSection } from './SendRouteSection';

export function RouteDetailScreen() {
  const route = useRecord('routes', useLocalSearchParams<{ id: string }>().id);
  return route ? <RouteDetail route={route} /> : <MissingScreen what="route" />;
}

function RouteDetail({ route }: { route: Route }) {
  const { name, polyline, elevations, distanceM, climbM } = route;
  const { share } = useServices();
  const format = useFormat();
  const points = useMemo(() => decodeRoutePoints({ polyline, elevations }), [polyline, elevations]);

  const exportGpx = useAction(() =>
    share({
      name: `${sanitizeFileName(name)}.gpx`,
      mimeType: MIME_TYPES.gpx,
      content: writeRouteGpx({ name, points }),
    }),
  );

  return (
    <Screen
      title={name}
      bare
      action={<RouteMenu route={route} />}
      footer={<Button label="Export GPX" icon="export-variant" busy={exportGpx.busy} onPress={exportGpx.run} />}
    >
      <TrackMap label="Map of this route" points={points} style={styles.map} />
      <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
        <StatRow>
          <Stat label="Distance" {...format.distance(distanceM)} />
          {climbM === null ? (
            <Stat label="Climb" value="Unknown" tone="secondary" />
          ) : (
            <Stat label="Climb" {...format.height(climbM)} />
          )}
        </StatRow>
        {climbM === null && <Hint>Climb needs a GPX file’s elevations.</Hint>}
        <SendRouteSection routeId={route.id} />
      </ScrollView>
    </Screen>
  );
}

function RouteMenu({ route }: { route: Route }) {
  const account = useAccount();
  const { confirm } = useDialog();

  const confirmDelete = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${route.name}?`,
      message: 'This cannot be undone. Copies that you exported or sent to a GPS service stay there.',
      action: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    goBack('/route');
    await deleteRoute(account, route);
  });

  return (
    <Menu
      title={route.name}
      items={[
        { title: 'Rename', icon: 'pencil-outline', onPress: () => router.push(`/route/${route.id}/rename`) },
        { title: 'Delete', icon: 'trash-can-outline', tone: 'due', onPress: confirmDelete.run },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 180 },
  details: { flexGrow: 0 },
  detailsContent: { gap: space.md, padding: space.lg, paddingBottom: space.sm },
});

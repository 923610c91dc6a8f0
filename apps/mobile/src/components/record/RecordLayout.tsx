import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLon } from '@bikeskilog/core/geo';
import type { Track } from '@bikeskilog/core/track';
import { colors, radius, space } from '../../constants/theme';
import { Screen } from '../common';
import { TrackMap } from '../map/TrackMap';

const NO_POINTS: readonly LatLon[] = [];

interface RecordLayoutProps {
  gearButton: ReactNode;
  statusChip: ReactNode;
  controls: ReactNode;
  track: Track | null;
  position: LatLon | null;
}

/** The Record tab before and after Start. The map takes the height that `children` leave. */
export function RecordLayout(props: PropsWithChildren<RecordLayoutProps>) {
  const { gearButton, statusChip, controls, track, position, children } = props;
  const header = (
    <View style={styles.header}>
      {gearButton}
      {statusChip}
    </View>
  );
  return (
    <Screen title="Record" tab header={header} footer={controls}>
      {children}
      <TrackMap
        label="Map of this recording"
        points={track?.points ?? NO_POINTS}
        count={track?.points.length}
        breaks={track?.pauses}
        live={{ position }}
        style={styles.map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  map: {
    flex: 1,
    minHeight: 150,
    overflow: 'hidden',
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});

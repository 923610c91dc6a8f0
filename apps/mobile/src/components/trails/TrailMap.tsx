import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { decodePolyline } from '@bikeskilog/core/geo';
import { colors, radius } from '../../constants/theme';
import { TrackMap } from '../map/TrackMap';

export function TrailMap({ polyline }: { polyline: string }) {
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  return <TrackMap label="Map of this trail" points={points} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.card, borderWidth: 1, borderColor: colors.hairline, overflow: 'hidden' },
});

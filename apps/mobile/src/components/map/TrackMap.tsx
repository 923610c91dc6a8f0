import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { mapColors, space } from '../../constants/theme';
import { createLineChunker, getPositionAt, projectNear } from '../../lib/map/trackLine';
import type { Size } from '../../lib/map/viewport';
import { Icon, Text } from '../common';
import { MapView } from './MapView';
import type { TrackMapProps } from './types';

/** The map of a recording, an activity or a route. It fills the size that `style` gives it. */
export function TrackMap({ points, count = points.length, breaks, uplifts, live, style, ...viewProps }: TrackMapProps) {
  const [size, setSize] = useState<Size | null>(null);
  const getChunks = useMemo(() => createLineChunker(points), [points]);
  const chunks = getChunks(count, breaks, uplifts);
  const lineEnd = getPositionAt(chunks, Infinity);
  const lastPosition = live?.position ? projectNear(live.position, lineEnd) : lineEnd;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report a zero size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map" style={[styles.map, style]} onLayout={handleLayout}>
      {lastPosition ? (
        size && <MapView {...viewProps} size={size} chunks={chunks} livePosition={live ? lastPosition : null} />
      ) : (
        <View style={styles.empty}>
          <Icon name={live ? 'crosshairs-question' : 'map-outline'} tone="secondary" size={28} />
          <Text kind="detail">{live ? 'Waiting for GPS' : 'No track to show'}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.ground },
  empty: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});

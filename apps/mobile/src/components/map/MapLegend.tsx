import { StyleSheet, Text, View } from 'react-native';
import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '@bikeskilog/core/tiles';
import { colors, fonts, space, tint, touch } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import type { BasemapLayer } from '../../lib/map/basemap';
import { getMapScale } from '../../lib/map/scale';
import type { CellGrid } from '../../lib/map/viewport';
import { Tap } from '../common';

const MAX_FONT_SCALE = 1.3;

/** The scale bar, and the credits of the tiles in view. */
export function MapLegend({ grid, layers }: { grid: CellGrid; layers: BasemapLayer[] }) {
  const { browser } = useServices();
  const openCopyright = useAction(() => browser.open(OSM_COPYRIGHT_URL));
  const scale = getMapScale(grid, useFormat().system);
  const credits = [...new Set(layers.flatMap(({ cells }) => cells.flatMap(({ content }) => content.credits)))];
  const notes = layers.at(0)?.hasDistanceGrid ? [`${scale.text} grid`, ...credits] : credits;
  const note = notes.length > 0 && (
    <Text
      testID="map-attribution"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.plate, styles.text, styles.note]}
    >
      {notes.join(' · ')}
    </Text>
  );
  return (
    <View style={styles.legend}>
      <View testID="map-scale" style={[styles.plate, styles.passive]}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, styles.distance]}>
          {scale.text}
        </Text>
        <View testID="map-scale-bar" style={[styles.bar, { width: scale.width }]} />
      </View>
      {credits.includes(OSM_CREDIT) ? (
        <Tap role="link" onPress={openCopyright.run} style={styles.link}>
          {note}
        </Tap>
      ) : (
        <View style={[styles.link, styles.passive]}>{note}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  plate: { paddingHorizontal: 6, paddingVertical: space.xxs, borderRadius: 7, backgroundColor: tint('canvas', 0.72) },
  passive: { pointerEvents: 'none' },
  link: { flexShrink: 1, minHeight: touch.thumb, justifyContent: 'flex-end' },
  text: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    color: colors.secondary,
  },
  note: { textAlign: 'right' },
  distance: { marginLeft: space.xs, marginBottom: -space.xxs },
  bar: { height: 6, marginBottom: space.xxs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondary },
});

import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, mapColors, space, touch } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import type { BasemapLayer } from '../../lib/map/basemap';
import { OSM_CREDIT } from '../../lib/map/decodeTile';
import { getMapScale } from '../../lib/map/scale';
import type { CellGrid } from '../../lib/map/viewport';
import { Tap } from '../common';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const MAX_FONT_SCALE = 1.3;

/** The scale bar, and the credits of the tiles in view. */
export function MapLegend({ grid, layers }: { grid: CellGrid; layers: BasemapLayer[] }) {
  const { browser } = useServices();
  const openCopyright = useAction(() => browser.open(OSM_COPYRIGHT_URL));
  const scale = getMapScale(grid, useFormat().system);
  const contents = layers.flatMap(({ cells }) => cells.map(({ content }) => content));
  const credits = [...new Set(contents.flatMap((content) => content.credits))];
  const gridNote = contents.some(({ isDetailed }) => !isDetailed) ? [`${scale.text} grid`] : [];
  const note = (
    <Text testID="map-attribution" maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, styles.note]}>
      {[...gridNote, ...credits].join(' · ')}
    </Text>
  );
  return (
    <View style={styles.legend}>
      <View testID="map-scale" style={styles.passive}>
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
    left: space.md,
    right: space.md,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  passive: { paddingBottom: space.sm, pointerEvents: 'none' },
  link: { flexShrink: 1, minHeight: touch.thumb, justifyContent: 'flex-end', paddingBottom: space.sm },
  text: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    color: colors.secondary,
    textShadowColor: mapColors.ground,
    textShadowRadius: 3,
  },
  note: { textAlign: 'right' },
  distance: { marginLeft: space.xs, marginBottom: -space.xxs },
  bar: { height: 6, marginBottom: space.xxs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondary },
});

import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, mapColors } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import type { BasemapLayer } from '../../lib/map/basemap';
import { isOverlapping, type Bounds } from '../../lib/map/geometry';
import { placeLabels, type Label } from '../../lib/map/labels';
import { LABEL_STYLES } from '../../lib/map/labelStyle';
import type { Chunk } from '../../lib/map/trackLine';
import { isCrossingBounds } from '../../lib/map/trackPaths';
import { toLayoutPoint, type CellGrid } from '../../lib/map/viewport';
import { Icon } from '../common';

const LINE_HEIGHT = 16;
const PEAK_ICON_SIZE = 9;
/** A text's box is this much wider than its estimate, so that an underestimate never truncates it. */
const BOX_WIDTH_FACTOR = 2;

interface LabelLayerProps {
  grid: CellGrid;
  cells: BasemapLayer['cells'];
  /** Labels keep clear of this line. */
  chunks: Chunk[];
  /** World areas that labels also keep clear of. */
  reservedAreas: Bounds[];
}

export const LabelLayer = memo(function LabelLayer({ grid, cells, chunks, reservedAreas }: LabelLayerProps) {
  const format = useFormat();
  const placedLabels = placeLabels(
    cells.flatMap(({ content }) => content.labels),
    {
      zoom: grid.zoom,
      formatElevation: (elevationM) => format.height(elevationM).text,
      isObstructed: (bounds) =>
        reservedAreas.some((area) => isOverlapping(area, bounds)) || isCrossingBounds(chunks, grid.level, bounds),
    },
  );
  return placedLabels.map(({ label, text, center, width }) => {
    const anchor = toLayoutPoint(grid, label);
    const { x, y } = toLayoutPoint(grid, center);
    return (
      <View key={`${text}/${label.x}/${label.y}`} style={[styles.anchor, { left: anchor.x, top: anchor.y }]}>
        <LabelText
          label={label}
          text={text}
          width={width * BOX_WIDTH_FACTOR}
          offsetX={x - anchor.x}
          offsetY={y - anchor.y}
        />
      </View>
    );
  });
});

interface LabelTextProps {
  label: Label;
  text: string;
  width: number;
  offsetX: number;
  offsetY: number;
}

const LabelText = memo(function LabelText({
  label: { kind, angle = 0 },
  text,
  width,
  offsetX,
  offsetY,
}: LabelTextProps) {
  const { fontSize, color } = LABEL_STYLES[kind];
  const box = {
    left: offsetX - width / 2,
    top: offsetY - LINE_HEIGHT / 2,
    width,
    transform: [{ rotate: `${angle.toFixed(3)}rad` }],
  };
  return (
    <>
      {kind === 'peak' && (
        <View style={styles.peak}>
          <Icon name="triangle" tone="secondary" size={PEAK_ICON_SIZE} />
        </View>
      )}
      <Text
        testID="map-label"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, box, { fontSize, color }]}
      >
        {text}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  peak: { position: 'absolute', left: -PEAK_ICON_SIZE / 2, top: -PEAK_ICON_SIZE / 2, width: PEAK_ICON_SIZE },
  text: {
    position: 'absolute',
    maxWidth: 1000,
    height: LINE_HEIGHT,
    fontFamily: fonts.medium,
    lineHeight: LINE_HEIGHT,
    textAlign: 'center',
    textShadowColor: mapColors.ground,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
  },
});

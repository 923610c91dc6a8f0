import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint, touch } from '../../constants/theme';
import type { Bounds } from '../../lib/map/geometry';
import { MAX_ZOOM, MIN_ZOOM, type Insets, type Size } from '../../lib/map/viewport';
import { Icon, Tap, type IconName } from '../common';
import type { TrackMapProps } from './types';

const BUTTON_SIZE = 36;
const RESTING_BUTTON_COUNT = 3;
const LEGEND_HEIGHT = 30;
/** Below this height, four buttons in a column would reach the attribution, so they form a row. */
const MIN_COLUMN_HEIGHT = 5 * touch.thumb;

const isColumnLayout = ({ height }: Size): boolean => height >= MIN_COLUMN_HEIGHT;

/** The margins that keep a fitted track clear of the buttons, the scale bar and the attribution. */
export const getControlInsets = (size: Size): Insets =>
  isColumnLayout(size) ? { top: 38, right: 54, bottom: 42, left: 24 } : { top: 52, right: 24, bottom: 32, left: 24 };

/** In points from the view's top left corner: everything outside the view, under the legend or under the buttons. */
export function listHiddenAreas(size: Size): Bounds[] {
  const plane = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };
  const [columnCount, rowCount] = isColumnLayout(size) ? [1, RESTING_BUTTON_COUNT] : [RESTING_BUTTON_COUNT, 1];
  return [
    { ...plane, maxX: 0 },
    { ...plane, maxY: 0 },
    { ...plane, minX: size.width },
    { ...plane, minY: size.height - LEGEND_HEIGHT },
    { ...plane, minX: size.width - columnCount * touch.thumb, maxY: rowCount * touch.thumb },
  ];
}

interface MapControlsProps extends Pick<TrackMapProps, 'fullScreen'> {
  size: Size;
  zoom: number;
  onZoom(levels: number): void;
  /** Null while the map is already centered. */
  onRecenter: (() => void) | null;
}

export function MapControls({ size, zoom, fullScreen, onZoom, onRecenter }: MapControlsProps) {
  return (
    <View style={[styles.controls, !isColumnLayout(size) && styles.row]}>
      {fullScreen && (
        <MapButton
          label={fullScreen.active ? 'Exit full screen' : 'Full screen'}
          icon={fullScreen.active ? 'arrow-collapse' : 'arrow-expand'}
          onPress={fullScreen.onToggle}
        />
      )}
      <MapButton label="Zoom in" icon="plus" disabled={zoom >= MAX_ZOOM} onPress={() => onZoom(1)} />
      <MapButton label="Zoom out" icon="minus" disabled={zoom <= MIN_ZOOM} onPress={() => onZoom(-1)} />
      {onRecenter && <MapButton label="Recenter" icon="crosshairs-gps" onPress={onRecenter} />}
    </View>
  );
}

interface MapButtonProps {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress(): void;
}

/** The touch target is larger than the visible disc, which keeps more of the map in view. */
function MapButton({ label, icon, disabled, onPress }: MapButtonProps) {
  return (
    <Tap aria-label={label} disabled={disabled} onPress={onPress} style={[styles.centered, styles.target]}>
      <View style={[styles.centered, styles.disc]}>
        <Icon name={icon} size={19} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.xs, right: space.xs },
  row: { flexDirection: 'row-reverse' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: touch.thumb, height: touch.thumb },
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: tint('canvas', 0.82),
  },
});

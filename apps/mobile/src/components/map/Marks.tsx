import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Point } from '@bikeskilog/core/tiles';
import { colors, radius, tint } from '../../constants/theme';
import { createSquare, type Bounds } from '../../lib/map/geometry';
import { getWorldSize } from '../../lib/map/viewport';
import { Icon } from '../common';
import type { SharedCamera } from './camera';

const MARK_SIZE = 30;
const FLAG_SIZE = 22;
/** From the finish point up to the middle of its flag. */
const FLAG_HEIGHT = 21;

/** The world areas that the start and finish marks cover at `zoom`. */
export function listMarkAreas(start: Point | null, finish: Point | null, zoom: number): Bounds[] {
  const worldSize = getWorldSize(zoom);
  const flag = finish && { x: finish.x, y: finish.y - FLAG_HEIGHT / worldSize };
  return [start, flag].flatMap((center) => (center ? createSquare(center, (FLAG_SIZE / 2 - 2) / worldSize) : []));
}

interface MarkProps {
  camera: SharedCamera;
  /** A world position. */
  position: Point;
}

/** Centers its children, at a constant size, on `position`, or on the camera's marker without one. */
function Pin({
  camera,
  position,
  testID,
  children,
}: PropsWithChildren<{ camera: SharedCamera; position?: Point; testID: string }>) {
  const { x, y, zoom, marker } = camera;
  const positionStyle = useAnimatedStyle(() => {
    const point = position ?? marker.get();
    const worldSize = getWorldSize(zoom.get());
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: point ? (point.x - x.get()) * worldSize : 0 },
        { translateY: point ? (point.y - y.get()) * worldSize : 0 },
      ],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.pin, positionStyle]}>
      {children}
    </Animated.View>
  );
}

export function StartMark(props: MarkProps) {
  return (
    <Pin testID="map-start" {...props}>
      <View style={[styles.dot, styles.start]} />
    </Pin>
  );
}

/** The flag stands above its point, so that the start mark of a loop stays visible under it. */
export function FinishMark(props: MarkProps) {
  return (
    <Pin testID="map-finish" {...props}>
      <View style={styles.finishStem} />
      <View style={[styles.dot, styles.finishBadge]}>
        <Icon name="flag-checkered" tone="onAction" size={13} />
      </View>
      <View style={[styles.dot, styles.finishPoint]} />
    </Pin>
  );
}

export function Marker({ camera }: Pick<MarkProps, 'camera'>) {
  return (
    <Pin testID="map-marker" camera={camera}>
      <View style={styles.halo} />
      <View style={[styles.dot, styles.marker]} />
    </Pin>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    marginTop: -MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.text,
  },
  start: { width: 17, height: 17, backgroundColor: colors.action },
  finishPoint: { width: 8, height: 8, borderWidth: 1.5 },
  finishStem: { position: 'absolute', top: 2, width: 2, height: 12, backgroundColor: colors.text },
  finishBadge: {
    position: 'absolute',
    top: (MARK_SIZE - FLAG_SIZE) / 2 - FLAG_HEIGHT,
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    borderWidth: 1.5,
  },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, backgroundColor: tint('text', 0.25) },
  marker: { width: 17, height: 17 },
});

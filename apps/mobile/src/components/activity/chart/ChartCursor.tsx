import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors, radius, tint } from '../../../constants/theme';
import type { Observable } from '../../../lib/observable';
import type { ChartLayout } from '../../../lib/replay/chartLayout';

const DOT_SIZE = 12;
const LINE_WIDTH = 1.5;

/** Marks the `cursor` index and dims the plot after it. It moves by transforms, without a React render. */
export function ChartCursor({ layout, cursor }: { layout: ChartLayout; cursor: Observable<number | null> }) {
  const position = useSharedValue({ x: 0, y: 0, opacity: 0 });

  useEffect(() => {
    function updatePosition() {
      const index = cursor.get();
      if (index === null) position.set({ x: 0, y: 0, opacity: 0 });
      else position.set({ x: layout.getX(index), y: layout.getY(index), opacity: 1 });
    }
    updatePosition();
    return cursor.subscribe(updatePosition);
  }, [cursor, layout, position]);

  const horizontalStyle = useAnimatedStyle(() => ({
    opacity: position.get().opacity,
    transform: [{ translateX: position.get().x }],
  }));
  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: position.get().y }] }));

  return (
    <>
      <View style={styles.clip}>
        <Animated.View style={[styles.dimmer, horizontalStyle]} />
      </View>
      <Animated.View testID="chart-cursor" style={[styles.line, horizontalStyle]}>
        <Animated.View style={[styles.dot, verticalStyle]} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  dimmer: { flex: 1, backgroundColor: tint('card', 0.5) },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    alignItems: 'center',
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});

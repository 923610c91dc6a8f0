import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag becomes a scrub after this many points horizontally, or a scroll after `SCROLL_THRESHOLD` vertically. */
const SCRUB_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;

interface ScrubAreaProps extends ViewProps {
  /** `x` is in points from the left edge. A tap calls the three handlers in sequence. */
  onScrubStart?(x: number): void;
  onScrub(x: number): void;
  onScrubEnd?(): void;
}

/** Fills its parent and reports taps and horizontal drags. Vertical drags pass to the enclosing scroll view. */
export function ScrubArea({ onScrubStart, onScrub, onScrubEnd, ...viewProps }: ScrubAreaProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onStart(({ x }) => {
      onScrubStart?.(x);
      onScrub(x);
    })
    .onUpdate(({ x }) => onScrub(x))
    .onEnd(() => onScrubEnd?.());

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x }) => {
      onScrubStart?.(x);
      onScrub(x);
      onScrubEnd?.();
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View {...viewProps} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

import { View, type ViewProps } from 'react-native';
import { getDurationSec, type Timeline } from '../../../lib/replay/timeline';

/** The number of adjustments from the start of the timeline to its end. */
const STEP_COUNT = 20;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AccessibleSliderProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  timeline: Timeline;
  movingSec: number;
  valueText: string;
  onAdjust(deltaSec: number): void;
}

/** The VoiceOver and TalkBack equivalent of dragging along the chart. */
export function AccessibleSlider({
  label,
  timeline,
  movingSec,
  valueText,
  onAdjust,
  ...viewProps
}: AccessibleSliderProps) {
  const durationSec = getDurationSec(timeline);
  const stepSec = Math.ceil(durationSec / STEP_COUNT);
  return (
    <View
      {...viewProps}
      accessible
      // iOS derives the adjustable trait from this prop, and not from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(movingSec)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? stepSec : -stepSec)}
    />
  );
}

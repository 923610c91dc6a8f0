import { StyleSheet, View } from 'react-native';
import { formatClock } from '@bikeskilog/core/format';
import type { IndexRange, Track } from '@bikeskilog/core/track';
import { space } from '../../../constants/theme';
import { stepTrimEdge, TRIM_STEP_SEC, type TrimEdge } from '../../../lib/activity/trim';
import type { Timeline } from '../../../lib/replay/timeline';
import { IconButton, Text } from '../../common';
import { AccessibleSlider } from '../chart/AccessibleSlider';

const SECONDS_PER_DAY = 86_400;

interface TrimStepperProps {
  label: string;
  edge: TrimEdge;
  track: Track;
  timeline: Timeline;
  utcOffsetMin: number;
  range: IndexRange;
  onChange(range: IndexRange): void;
}

/** Shows the local time of one edge of the trim, with buttons for fine adjustment. */
export function TrimStepper({ label, edge, track, timeline, utcOffsetMin, range, onChange }: TrimStepperProps) {
  const timeOfDay = formatClock((track.points[range[edge]].t + utcOffsetMin * 60) % SECONDS_PER_DAY).padStart(8, '0');
  const stepEdge = (deltaSec: number) => onChange(stepTrimEdge(timeline, range, edge, deltaSec));

  return (
    <View style={styles.row}>
      <AccessibleSlider
        label={label}
        timeline={timeline}
        movingSec={timeline.profile.movingSec[range[edge]]}
        valueText={timeOfDay}
        onAdjust={stepEdge}
        style={styles.value}
      >
        <Text kind="label">{label}</Text>
        <Text kind="smallFigure">{timeOfDay}</Text>
      </AccessibleSlider>
      <IconButton kind="secondary" icon="minus" label={`${label} earlier`} onPress={() => stepEdge(-TRIM_STEP_SEC)} />
      <IconButton kind="secondary" icon="plus" label={`${label} later`} onPress={() => stepEdge(TRIM_STEP_SEC)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});

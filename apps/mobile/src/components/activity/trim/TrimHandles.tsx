import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IndexRange } from '@bikeskilog/core/track';
import { colors, radius, tint } from '../../../constants/theme';
import { moveTrimEdge, type TrimEdge } from '../../../lib/activity/trim';
import type { ChartLayout } from '../../../lib/replay/chartLayout';
import type { Timeline } from '../../../lib/replay/timeline';
import { Icon } from '../../common';
import { ScrubArea } from '../chart/ScrubArea';

const LINE_WIDTH = 2;
const GRIP_WIDTH = 16;

interface TrimHandlesProps {
  layout: ChartLayout;
  timeline: Timeline;
  range: IndexRange;
  onChange(range: IndexRange): void;
  /** Receives the index of the dragged edge, then null when the drag ends. */
  onDrag(index: number | null): void;
}

function Handle({ x }: { x: number }) {
  return (
    <View style={[styles.line, { left: x - LINE_WIDTH / 2 }]}>
      <View style={styles.grip}>
        <Icon name="drag-vertical" tone="onAction" size={GRIP_WIDTH} />
      </View>
    </View>
  );
}

/** A touch anywhere on the plot moves the nearer handle, so the whole plot is the touch target. */
export function TrimHandles({ layout, timeline, range, onChange, onDrag }: TrimHandlesProps) {
  const draggedEdge = useRef<TrimEdge>('endIdx');
  const startX = layout.getX(range.startIdx);
  const endX = layout.getX(range.endIdx);

  function selectNearerEdge(x: number) {
    draggedEdge.current = x < (startX + endX) / 2 ? 'startIdx' : 'endIdx';
  }

  function moveEdge(x: number) {
    const nextRange = moveTrimEdge(timeline, range, draggedEdge.current, layout.getIndex(x));
    onChange(nextRange);
    onDrag(nextRange[draggedEdge.current]);
  }

  return (
    <ScrubArea testID="trim-handles" onScrubStart={selectNearerEdge} onScrub={moveEdge} onScrubEnd={() => onDrag(null)}>
      <View style={[styles.dimmer, { left: 0, width: startX }]} />
      <View style={[styles.dimmer, { left: endX, right: 0 }]} />
      <Handle x={startX} />
      <Handle x={endX} />
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  dimmer: { position: 'absolute', top: 0, bottom: 0, backgroundColor: tint('card', 0.75) },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
  grip: {
    width: GRIP_WIDTH,
    height: 34,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
});

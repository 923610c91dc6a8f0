import { StyleSheet, View } from 'react-native';
import type { IndexRange, TrackAnalysis } from '@bikeskilog/core/track';
import { space, tint } from '../../../constants/theme';
import type { ChartLayout } from '../../../lib/replay/chartLayout';
import { findIndexAtTime } from '../../../lib/replay/timeline';
import { Card, Text } from '../../common';
import { AccessibleSlider } from '../chart/AccessibleSlider';
import { ChartCursor } from '../chart/ChartCursor';
import { ProfileChart } from '../chart/ProfileChart';
import { ScrubArea } from '../chart/ScrubArea';
import { ReplayControls } from './ReplayControls';
import { useCursorText } from './useCursorText';
import type { Replay } from './useReplay';

interface CursorProps {
  analysis: TrackAnalysis;
  cursor: Replay['cursor'];
}

function Readout({ analysis, cursor }: CursorProps) {
  const { progressText, terrainText } = useCursorText(analysis, cursor);
  return (
    <View testID="replay-readout" style={styles.readout}>
      {[progressText, terrainText].map((text, index) => (
        <Text key={index} kind="detail" numberOfLines={1} adjustsFontSizeToFit style={styles.readoutText}>
          {text}
        </Text>
      ))}
    </View>
  );
}

function PositionSlider({ analysis, cursor }: CursorProps) {
  const { movingSec, progressText, terrainText } = useCursorText(analysis, cursor);
  return (
    <AccessibleSlider
      label="Replay position"
      timeline={analysis}
      movingSec={movingSec}
      valueText={`${progressText} · ${terrainText}`}
      onAdjust={(deltaSec) => cursor.set(findIndexAtTime(analysis, movingSec + deltaSec))}
      style={StyleSheet.absoluteFill}
    />
  );
}

function HighlightBand({ layout, range }: { layout: ChartLayout; range: IndexRange }) {
  const left = layout.getX(range.startIdx);
  return <View testID="chart-highlight" style={[styles.band, { left, width: layout.getX(range.endIdx) - left }]} />;
}

interface ReplayCardProps {
  analysis: TrackAnalysis;
  replay: Replay;
  highlight: IndexRange | null;
  canFollow: boolean;
}

export function ReplayCard({ analysis, replay, highlight, canFollow }: ReplayCardProps) {
  const { cursor, setScrubbing } = replay;
  return (
    <Card style={styles.card}>
      <Readout analysis={analysis} cursor={cursor} />
      <ProfileChart
        analysis={analysis}
        renderOverlay={(layout) => (
          <ScrubArea
            onScrubStart={() => setScrubbing(true)}
            onScrub={(x) => cursor.set(layout.getIndex(x))}
            onScrubEnd={() => setScrubbing(false)}
          >
            {highlight && <HighlightBand layout={layout} range={highlight} />}
            <ChartCursor layout={layout} cursor={cursor} />
            <PositionSlider analysis={analysis} cursor={cursor} />
          </ScrubArea>
        )}
      />
      <ReplayControls replay={replay} startIndex={highlight?.startIdx ?? analysis.firstIdx} canFollow={canFollow} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: 6 },
  readout: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  readoutText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: tint('text', 0.1),
    borderColor: tint('text', 0.4),
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
});

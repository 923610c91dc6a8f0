import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import type { TrackAnalysis } from '@bikeskilog/core/track';
import { colors, fonts } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useAccount';
import { buildChartLayout, type ChartLayout } from '../../../lib/replay/chartLayout';

const PLOT_HEIGHT = 88;
const X_AXIS_HEIGHT = 18;
const Y_AXIS_WIDTH = 48;
/** The center of a distance label stays this far from the right edge, so that the label is not clipped. */
const LABEL_HALF_WIDTH = 18;
const LABEL_STYLE = { fill: colors.secondary, fontFamily: fonts.medium, fontSize: 11 };

const Plot = memo(function Plot({ layout }: { layout: ChartLayout }) {
  const { width, height, unassisted, uplift, xTicks, yTicks } = layout;
  return (
    <Svg aria-hidden width={Y_AXIS_WIDTH + width} height={height + X_AXIS_HEIGHT}>
      <G transform={`translate(${Y_AXIS_WIDTH} 0)`} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {yTicks.map(({ position, label }) => (
          <G key={label}>
            <Line x1={0} x2={width} y1={position} y2={position} stroke={colors.hairline} strokeOpacity={0.6} />
            <SvgText {...LABEL_STYLE} x={-Y_AXIS_WIDTH} y={position + 4}>
              {label}
            </SvgText>
          </G>
        ))}
        {xTicks.map(({ position, label }) => (
          <G key={label}>
            <Line x1={position} x2={position} y1={height} y2={height + 3} stroke={colors.hairline} />
            <SvgText
              {...LABEL_STYLE}
              x={Math.min(position, width - LABEL_HALF_WIDTH)}
              y={height + 15}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          </G>
        ))}
        <Line x1={0} x2={width} y1={height} y2={height} stroke={colors.hairline} />
        {uplift.line !== '' && (
          <>
            <Path d={uplift.area} fill={colors.uplift} fillOpacity={0.14} />
            <Path testID="chart-uplift" d={uplift.line} stroke={colors.uplift} strokeWidth={2} strokeDasharray="1 5" />
          </>
        )}
        <Path d={unassisted.area} fill={colors.track} fillOpacity={0.14} />
        <Path testID="chart-line" d={unassisted.line} stroke={colors.track} strokeWidth={2} />
      </G>
    </Svg>
  );
});

interface ProfileChartProps {
  analysis: TrackAnalysis;
  /** Renders the interactive layer, in a view that covers the plot exactly. */
  renderOverlay(layout: ChartLayout): ReactNode;
}

/** Elevation over distance, with lifts and shuttles in grey. */
export function ProfileChart({ analysis, renderOverlay }: ProfileChartProps) {
  const { system } = useFormat();
  const [plotWidth, setPlotWidth] = useState(0);
  const layout = useMemo(
    () => (plotWidth > 0 ? buildChartLayout(analysis, system, plotWidth, PLOT_HEIGHT) : null),
    [analysis, system, plotWidth],
  );

  return (
    <View
      testID="profile-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - Y_AXIS_WIDTH)}
    >
      {layout && (
        <>
          <Plot layout={layout} />
          <View style={styles.overlay}>{renderOverlay(layout)}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + X_AXIS_HEIGHT },
  overlay: { position: 'absolute', top: 0, right: 0, left: Y_AXIS_WIDTH, height: PLOT_HEIGHT },
});

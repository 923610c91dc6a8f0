import { scaleBand, scaleLinear } from 'd3-scale';
import { stack } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { formatNumber, type Measure } from '@bikeskilog/core/format';
import type { PeriodStats, TotalsBySport } from '@bikeskilog/core/stats';
import { colors, fonts, space, type Tone } from '../../constants/theme';
import { Text } from '../common';

const CHART_HEIGHT = 148;
const MARGIN = { top: 8, bottom: 20, left: 46 };
const TICK_COUNT = 3;
/** With more bars than this, only every seventh has a label. */
const MAX_LABELED_BARS = 12;
const AXIS_FONT = { fill: colors.secondary, fontFamily: fonts.figures, fontSize: 12 };

export interface Series {
  name: string;
  tone: Tone;
  getValue(totals: TotalsBySport): number;
}

interface BarChartProps {
  title: string;
  buckets: PeriodStats['buckets'];
  /** Stacked from the bottom. */
  series: Series[];
  /** The series value that equals 1 on the axis: 3600 for seconds shown as hours. */
  axisUnitSize: number;
  formatValue(value: number): Measure;
}

function describeChart({ title, buckets, series, formatValue }: BarChartProps): string {
  const descriptions = buckets.flatMap((bucket) => {
    const values = series
      .filter(({ getValue }) => getValue(bucket) > 0)
      .map(({ name, getValue }) => `${name} ${formatValue(getValue(bucket)).text}`);
    return values.length > 0 ? `${bucket.name}: ${values.join(', ')}` : [];
  });
  return `${title} chart. ${descriptions.join('. ') || 'None'}`;
}

function Plot({ buckets, series, axisUnitSize, width }: BarChartProps & { width: number }) {
  const layers = stack<PeriodStats['buckets'][number], Series>()
    .keys(series)
    .value((bucket, { getValue }) => getValue(bucket) / axisUnitSize)(buckets);
  const maxValue = Math.max(1, ...layers[layers.length - 1].map(([, top]) => top));
  const bucketKeys = buckets.map((bucket) => bucket.key);
  const x = scaleBand(bucketKeys, [MARGIN.left, width]).paddingInner(0.36).paddingOuter(0.2);
  const y = scaleLinear([0, maxValue], [CHART_HEIGHT - MARGIN.bottom, MARGIN.top]).nice(TICK_COUNT);
  const labeledBuckets = buckets.filter((_, index) => buckets.length <= MAX_LABELED_BARS || index % 7 === 0);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {y.ticks(TICK_COUNT).map((tick) => (
        <G key={tick}>
          <Line x1={MARGIN.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.hairline} />
          <SvgText {...AXIS_FONT} x={MARGIN.left - 6} y={y(tick) + 4} textAnchor="end">
            {formatNumber(tick, Number.isInteger(tick) ? 0 : 1)}
          </SvgText>
        </G>
      ))}
      {layers.map((layer) => (
        <G key={layer.key.name} fill={colors[layer.key.tone]}>
          {layer
            .filter(([bottom, top]) => top > bottom)
            .map(({ 0: bottom, 1: top, data: { key } }) => (
              <Rect key={key} x={x(key)} y={y(top)} width={x.bandwidth()} height={y(bottom) - y(top)} rx={2} />
            ))}
        </G>
      ))}
      {labeledBuckets.map(({ key, axisLabel }) => (
        <SvgText key={key} {...AXIS_FONT} x={x(key)! + x.bandwidth() / 2} y={CHART_HEIGHT - 3} textAnchor="middle">
          {axisLabel}
        </SvgText>
      ))}
    </Svg>
  );
}

export function BarChart(props: BarChartProps) {
  const { title, buckets, series, formatValue } = props;
  const [width, setWidth] = useState(0);
  const legendEntries = series
    .map((entry) => ({ ...entry, total: buckets.reduce((sum, bucket) => sum + entry.getValue(bucket), 0) }))
    .filter(({ total }) => total > 0);

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <Text kind="label" role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.legend}>
          {legendEntries.map(({ name, tone, total }) => (
            <View key={name} style={styles.legendEntry}>
              <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
              <Text kind="detail">{`${name} ${formatValue(total).text}`}</Text>
            </View>
          ))}
        </View>
      </View>
      {legendEntries.length === 0 ? (
        <Text kind="detail">None recorded</Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={describeChart(props)}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <Plot {...props} width={width} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { padding: 14, gap: space.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  title: { flexGrow: 1, paddingRight: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  plot: { height: CHART_HEIGHT },
});

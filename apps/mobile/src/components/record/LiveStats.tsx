import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Sport } from '@bikeskilog/core/api';
import { formatClock, formatNumber } from '@bikeskilog/core/format';
import { space, type Tone } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import type { RecordingProgress } from '../../lib/recording/recording';
import { Stat, StatRow } from '../common';
import { getDisplayStatus, hasUsableSignal } from './labels';

const EMPTY_TOTALS = { distanceM: 0, climbM: 0, descentM: 0, runs: 0, speedMps: 0 };
const COMPACT_WIDTH = 360;

function describeClock(progress: RecordingProgress | null): { label: string; tone?: Tone } {
  const status = progress && getDisplayStatus(progress);
  if (status === 'paused') return { label: 'Paused', tone: 'soon' };
  if (status === 'autoPaused') return { label: 'Auto-paused', tone: 'secondary' };
  return { label: progress && !progress.track ? 'Timer' : 'Moving time' };
}

/** A ride leads with its moving time, and a snow day with its descent and runs. `progress` is null before Start. */
export function LiveStats({ sport, progress }: { sport: Sport; progress: RecordingProgress | null }) {
  const format = useFormat();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const totals = progress?.totals ?? EMPTY_TOTALS;

  const clock = { ...describeClock(progress), value: formatClock(progress?.durationSec ?? 0) };
  const distance = { label: 'Distance', ...format.distance(totals.distanceM) };
  const climb = { label: 'Climb', ...format.height(totals.climbM) };
  const descent = { label: 'Descent', ...format.height(totals.descentM) };
  const runs = { label: 'Runs', value: formatNumber(totals.runs) };
  const speed = { label: 'Speed', ...format.speed(totals.speedMps) };
  if (!progress || !hasUsableSignal(progress)) speed.value = '–';

  const isRide = sport === 'ride';
  const primaryStats = isRide ? [clock] : [descent, runs];
  const secondaryStats = isRide ? [distance, climb, speed] : [clock, distance, speed];

  return (
    <View style={styles.stats}>
      <StatRow>
        {primaryStats.map((stat) => (
          <Stat key={stat.label} {...stat} size={isRide || !isCompact ? 'clock' : 'largeFigure'} centered />
        ))}
      </StatRow>
      <View style={styles.row}>
        {secondaryStats.map((stat) => (
          <View key={stat.label} style={styles.cell}>
            <Stat {...stat} size={isRide && !isCompact ? 'largeFigure' : 'figure'} centered />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: space.lg, paddingBottom: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  /** The minimum width keeps a figure in position while its neighbors change. */
  cell: { flexGrow: 1, minWidth: '30%' },
});

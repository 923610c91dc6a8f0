import { formatHours, formatNumber } from '@bikeskilog/core/format';
import type { PeriodStats, TotalsBySport } from '@bikeskilog/core/stats';
import { useFormat } from '../../hooks/useAccount';
import { useIsNarrowWindow } from '../activity/useIsNarrowWindow';
import { Group } from '../common';
import { BarChart, type Series } from './BarChart';
import { StatGrid } from '../common/StatGrid';

const SEC_PER_HOUR = 3600;

const getLiftedClimbM = ({ ride, snow }: TotalsBySport) => ride.liftedClimbM + snow.liftedClimbM;
const formatMovingTime = (seconds: number) => formatHours(seconds / SEC_PER_HOUR, seconds < 10 * SEC_PER_HOUR ? 2 : 1);

const TIME_SERIES: Series[] = [
  { name: 'Bike', tone: 'action', getValue: ({ ride }) => ride.movingSec },
  { name: 'Snow', tone: 'snow', getValue: ({ snow }) => snow.movingSec },
];

const CLIMB_SERIES: Series[] = [
  { name: 'Pedaled', tone: 'track', getValue: ({ ride }) => ride.pedaledClimbM },
  { name: 'On foot', tone: 'snow', getValue: ({ snow }) => snow.pedaledClimbM },
  { name: 'Lifted', tone: 'uplift', getValue: getLiftedClimbM },
];

export function PeriodSummary({ stats }: { stats: PeriodStats }) {
  const format = useFormat();
  const size = useIsNarrowWindow() ? 'compactFigure' : 'figure';
  const { ride, snow, buckets } = stats;
  const totals = [
    { label: 'Moving', ...formatMovingTime(ride.movingSec + snow.movingSec) },
    { label: 'Rides', value: formatNumber(ride.activityCount) },
    { label: 'Snow days', value: formatNumber(snow.activityCount) },
    { label: 'Distance', ...format.distance(ride.distanceM + snow.distanceM) },
    { label: 'Pedaled up', ...format.height(ride.pedaledClimbM) },
    { label: 'Lifted', ...format.height(getLiftedClimbM(stats)) },
  ];
  return (
    <>
      <StatGrid stats={totals.map((total) => ({ ...total, size }))} />
      <Group>
        <BarChart
          title="Hours"
          buckets={buckets}
          series={TIME_SERIES}
          axisUnitSize={SEC_PER_HOUR}
          formatValue={formatMovingTime}
        />
        <BarChart
          title="Climbing"
          buckets={buckets}
          series={CLIMB_SERIES}
          axisUnitSize={format.system.shortM}
          formatValue={format.height}
        />
      </Group>
    </>
  );
}

import type { Activity, ActivityTotals } from '@bikeskilog/core/api';
import { formatClock, formatHoursMinutes, formatNumber, localTime, type Formatter } from '@bikeskilog/core/format';
import { getChange, type IndexRange, type TrackAnalysis } from '@bikeskilog/core/track';
import { getLengthM } from '../replay/timeline';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

type SportTotals = ActivityTotals & Pick<Activity, 'sport'>;

const UNKNOWN = { value: '–' };

export const formatGrade = (grade: number): string => `${formatNumber(grade * 100)}%`;

/** The totals store an unknown climb as zero. `analysis` is null without a track, and until the track has loaded. */
function hasElevation(totals: ActivityTotals, analysis: TrackAnalysis | null): boolean {
  return totals.climbM > 0 || totals.descentM > 0 || Boolean(analysis?.profile.eleM);
}

/** The figures under the map. A snow day leads with runs and descent. */
export function getHeadlineFigures(totals: SportTotals, analysis: TrackAnalysis | null, format: Formatter): Figure[] {
  const isElevationKnown = hasElevation(totals, analysis);
  const formatHeight = (meters: number) => (isElevationKnown ? format.height(meters) : UNKNOWN);
  const timeAndDistance = [
    { label: 'Moving', value: formatHoursMinutes(totals.movingSec) },
    { label: 'Distance', ...(totals.distanceM > 0 || analysis ? format.distance(totals.distanceM) : UNKNOWN) },
  ];

  if (totals.sport !== 'ride') {
    return [
      { label: 'Runs', ...(isElevationKnown || totals.runs > 0 ? { value: formatNumber(totals.runs) } : UNKNOWN) },
      { label: 'Descent', ...formatHeight(totals.descentM) },
      ...timeAndDistance,
    ];
  }
  if (totals.uplift === null) return [...timeAndDistance, { label: 'Climb', ...formatHeight(totals.climbM) }];
  return [
    ...timeAndDistance,
    { label: 'Pedaled up', ...formatHeight(totals.pedaledClimbM) },
    { label: totals.uplift === 'lift' ? 'Lifted' : 'Shuttled', ...formatHeight(totals.climbM - totals.pedaledClimbM) },
  ];
}

/** The remaining figures. Unknown ones are omitted. */
export function getDetailFigures(activity: Activity, analysis: TrackAnalysis | null, format: Formatter): Figure[] {
  const { sport, distanceM, movingSec, climbM, descentM } = activity;
  const figures: Figure[] = [];
  if (distanceM > 0 && movingSec > 0) figures.push({ label: 'Avg speed', ...format.speed(distanceM / movingSec, 1) });
  if (analysis?.topSpeedMps) figures.push({ label: 'Top speed', ...format.speed(analysis.topSpeedMps, 1) });
  if (analysis && analysis.highPointM !== null) {
    figures.push({ label: 'High point', ...format.height(analysis.highPointM) });
  }

  const [heightLabel, heightM] = sport === 'ride' ? ['Descent', descentM] : ['Climb', climbM];
  if (heightM > 0 || analysis?.profile.eleM) figures.push({ label: heightLabel, ...format.height(heightM) });

  figures.push({ label: 'Started', value: localTime(activity) });
  figures.push({ label: 'Elapsed', value: formatClock(activity.elapsedSec) });
  return figures;
}

/** Previews a trim that keeps `range` of the `untrimmed` analysis. */
export function getRangeFigures(untrimmed: TrackAnalysis, range: IndexRange, format: Formatter): Figure[] {
  const keptM = getChange(untrimmed.profile.distanceM, range);
  return [
    { label: 'Moving', value: formatClock(getChange(untrimmed.profile.movingSec, range)) },
    { label: 'Kept', ...format.distance(keptM) },
    { label: 'Cut off', ...format.distance(getLengthM(untrimmed) - keptM) },
  ];
}

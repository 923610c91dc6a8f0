import { completeTotals } from '../api';
import { distanceM } from '../geo';
import type { AnalysisOptions, Track, TrackAnalysis } from './types';

const MOVING_MPS = 0.4;

export function analyzeTrack({ points, pauses }: Track, { trim }: AnalysisOptions): TrackAnalysis {
  const firstIdx = trim ? points.findIndex(({ t }) => t * 1000 >= Date.parse(trim.startAt)) : 0;
  const lastIdx = trim ? points.findLastIndex(({ t }) => t * 1000 <= Date.parse(trim.endAt)) : points.length - 1;
  const column = () => new Float64Array(points.length);
  const eleM = points.some(({ ele }) => ele !== null) ? Float64Array.from(points, ({ ele }) => ele ?? 0) : null;
  const profile = { distanceM: column(), movingSec: column(), climbM: column(), speedMps: column(), eleM };
  const paused = new Set(pauses);
  for (let i = firstIdx + 1; i <= lastIdx; i++) {
    const stepM = distanceM(points[i - 1], points[i]);
    const stepSec = points[i].t - points[i - 1].t;
    const moving = !paused.has(i) && stepM / stepSec >= MOVING_MPS;
    profile.distanceM[i] = profile.distanceM[i - 1] + (moving ? stepM : 0);
    profile.movingSec[i] = profile.movingSec[i - 1] + (moving ? stepSec : 0);
    profile.climbM[i] = profile.climbM[i - 1] + (moving && eleM ? Math.max(0, eleM[i] - eleM[i - 1]) : 0);
    profile.speedMps[i] = moving ? stepM / stepSec : 0;
  }
  return {
    totals: completeTotals({
      startAt: new Date(points[firstIdx].t * 1000).toISOString(),
      elapsedSec: points[lastIdx].t - points[firstIdx].t,
      movingSec: profile.movingSec[lastIdx],
      distanceM: profile.distanceM[lastIdx],
      climbM: profile.climbM[lastIdx],
    }),
    segments: [{ startIdx: firstIdx, endIdx: lastIdx, kind: 'pedaled' }],
    firstIdx,
    lastIdx,
    profile,
    highPointM: eleM && eleM.reduce((a, b) => Math.max(a, b)),
    topSpeedMps: profile.speedMps.reduce((a, b) => Math.max(a, b)),
  };
}

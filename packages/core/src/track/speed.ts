import type { Columns } from './columns';

const SPEED_WINDOW_SEC = 5;
/** A position error inflates one window's speed, so the top speed can exceed the previous window's only by this. */
const MAX_SPEED_GAIN_MPS = 3;

function findWindowStart(timeSec: Float64Array, index: number): number {
  const startSec = timeSec[index] - SPEED_WINDOW_SEC;
  let startIdx = index > SPEED_WINDOW_SEC ? index - SPEED_WINDOW_SEC : 0;
  while (timeSec[startIdx + 1] <= startSec) startIdx++;
  return startIdx;
}

/** The mean speed over the moving time in the last few seconds before point `index`, or 0 at a standstill. */
export function getSpeedMps({ steps, movement }: Columns, index: number): number {
  const { movingSec, distanceM } = movement;
  if (index === 0 || movingSec[index] === movingSec[index - 1]) return 0;
  const startIdx = findWindowStart(steps.timeSec, index);
  return (distanceM[index] - distanceM[startIdx]) / (movingSec[index] - movingSec[startIdx]);
}

/** The highest credible value in `speedMps`, which holds the result of `getSpeedMps` for each point. */
export function findTopSpeedMps({ steps }: Columns, speedMps: Float64Array): number {
  let topSpeedMps = 0;
  for (let i = 1; i < speedMps.length; i++) {
    if (speedMps[i] <= topSpeedMps) continue;
    const startIdx = findWindowStart(steps.timeSec, i);
    const limitMps = startIdx > 0 ? speedMps[startIdx] + MAX_SPEED_GAIN_MPS : Infinity;
    topSpeedMps = Math.max(topSpeedMps, Math.min(speedMps[i], limitMps));
  }
  return topSpeedMps;
}

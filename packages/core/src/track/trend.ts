import type { IndexRange, TrendColumns } from './columns';

/** Absorbs floating-point error, so that a change of exactly `reversalM` always counts. */
const TOLERANCE_M = 1e-6;

/**
 * Fills `trend` over `range`, counting each rise from valley to peak and each fall in full. The direction (1 up,
 * -1 down, 0 not yet known) changes only once `heightM` is `reversalM` away from the last extreme.
 */
export function measureTrend(heightM: Float64Array, reversalM: number, trend: TrendColumns, range: IndexRange): void {
  const thresholdM = reversalM - TOLERANCE_M;
  if (range.startIdx === 0) trend.highM[0] = trend.lowM[0] = heightM[0];
  const previousIdx = Math.max(0, range.startIdx - 1);
  let direction = trend.direction[previousIdx];
  let highM = trend.highM[previousIdx];
  let lowM = trend.lowM[previousIdx];
  let riseM = trend.riseM[previousIdx];
  let fallM = trend.fallM[previousIdx];
  let fallCount = trend.fallCount[previousIdx];

  for (let i = previousIdx + 1; i <= range.endIdx; i++) {
    const height = heightM[i];
    if (height > highM) {
      if (direction > 0) riseM += height - highM;
      highM = height;
    } else if (height < lowM) {
      if (direction < 0) fallM += lowM - height;
      lowM = height;
    }
    if (direction <= 0 && height - lowM >= thresholdM) {
      direction = 1;
      riseM += height - lowM;
      highM = height;
    } else if (direction >= 0 && highM - height >= thresholdM) {
      direction = -1;
      fallM += highM - height;
      lowM = height;
      fallCount++;
    }
    trend.direction[i] = direction;
    trend.highM[i] = highM;
    trend.lowM[i] = lowM;
    trend.riseM[i] = riseM;
    trend.fallM[i] = fallM;
    trend.fallCount[i] = fallCount;
  }
}

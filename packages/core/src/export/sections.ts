import type { Track } from '../track';
import type { IndexRange } from '../track/columns';

/** The ranges of points between the stored pauses of a track. */
export function splitAtPauses({ points, pauses }: Track): IndexRange[] {
  return [0, ...pauses].map((startIdx, i) => ({ startIdx, endIdx: (pauses[i] ?? points.length) - 1 }));
}

import { isAwaitingSave } from './header';
import type { RecordingProgress } from './recording';

const CUMULATIVE_FIELDS = ['movingSec', 'distanceM', 'climbM', 'descentM'] as const;

/**
 * A new fix can revise the last 30 seconds downward. For display, each total keeps its maximum until the recording
 * ends or its track is derived anew, so that no figure runs backward.
 */
export function makeProgressMonotonic(previous: RecordingProgress | null, next: RecordingProgress): RecordingProgress {
  if (!next.track || previous?.track !== next.track || isAwaitingSave(next.header)) return next;
  const totals = { ...next.totals };
  for (const field of CUMULATIVE_FIELDS) totals[field] = Math.max(totals[field], previous.totals[field]);
  return { ...next, totals, durationSec: totals.movingSec };
}

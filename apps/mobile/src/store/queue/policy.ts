import type { ApiError } from '../../api/client';
import type { Write } from './write';

export type Verdict = 'done' | 'retry' | 'signIn' | 'failed';

/** What an unsuccessful try means for a write. Nothing is dropped, however often it is tried. */
export function judge(method: Write['method'], { status, code }: Pick<ApiError, 'status' | 'code'>): Verdict {
  if (status === 401) return 'signIn';
  // Only our own server's 404 shows that the record is gone; a proxy's does not.
  if (status === 404 && method === 'DELETE' && code === 'notFound') return 'done';
  return status >= 400 && status < 500 && status !== 408 && status !== 429 ? 'failed' : 'retry';
}

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 300_000;

/** Doubles with each failure in a row. `chance`, from 0 to 1, keeps phones from all returning at the same moment. */
export function retryWaitMs(failures: number, retryAfterSec: number, chance: number): number {
  const doubled = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1));
  return Math.max(retryAfterSec * 1000, doubled * (0.75 + chance / 4));
}

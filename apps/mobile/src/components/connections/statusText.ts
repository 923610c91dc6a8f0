import { format } from 'date-fns/format';
import type { ImportStatus } from '@bikeskilog/core/api';
import { countOf, deviceDay, formatDay } from '@bikeskilog/core/format';

export function describeLastSync(lastSyncAt: string | null, nowMs: number): string {
  if (!lastSyncAt) return 'Not synced yet';
  const day = deviceDay(lastSyncAt);
  const dayText = day === deviceDay(nowMs) ? 'today' : formatDay(day, 'short', nowMs);
  return `Last sync ${dayText} at ${format(lastSyncAt, 'HH:mm')}`;
}

export function describeSyncInProgress({ rateLimitedUntil }: ImportStatus): string {
  return rateLimitedUntil ? `Busy. Sync continues at ${format(rateLimitedUntil, 'HH:mm')}` : 'Syncing…';
}

export function describeSkipped(skippedCount: number): string {
  return `Skipped ${countOf(skippedCount, 'activity of another sport', 'activities of other sports')}`;
}

export function describeFailed(failedCount: number): string {
  return `${countOf(failedCount, 'activity', 'activities')} could not be imported`;
}

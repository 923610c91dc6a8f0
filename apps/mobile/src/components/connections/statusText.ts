import { format } from 'date-fns/format';
import type { ImportStatus } from '@bikeskilog/core/api';
import { countOf, deviceDay, formatDay, formatNumber } from '@bikeskilog/core/format';

export function describeLastSync(lastSyncAt: string | null, nowMs: number): string {
  if (!lastSyncAt) return 'Not synced yet';
  const day = deviceDay(lastSyncAt);
  const dayText = day === deviceDay(nowMs) ? 'today' : formatDay(day, 'short', nowMs);
  return `Last sync ${dayText} at ${format(lastSyncAt, 'HH:mm')}`;
}

export function describeSyncInProgress({ rateLimitedUntil }: ImportStatus): string {
  return rateLimitedUntil ? `Sync resumes at ${format(rateLimitedUntil, 'HH:mm')}` : 'Syncing…';
}

export function describeSkipped(skippedCount: number): string {
  return `Other sports skipped: ${formatNumber(skippedCount)}`;
}

export function describeFailed(failedCount: number): string {
  return `${countOf(failedCount, 'activity', 'activities')} could not be imported`;
}

import { DAY_MS, type Activity } from '@bikeskilog/core/api';

/** The time that is kept free for a recording whose length is not known yet. */
const RESERVED_MS = DAY_MS / 2;
const MARGIN_MS = 60_000;

/** The server refuses a track that ends more than a day ahead. */
export const MAX_START_SHIFT_MS = DAY_MS - RESERVED_MS;

/**
 * The start for a recording that neither overlaps one of `activities` nor ends too far ahead of `realNowMs`:
 * `preferredMs` if possible, else the earliest later time, else the latest earlier time.
 */
export function findFreeStartMs(
  activities: readonly Pick<Activity, 'startAt' | 'elapsedSec'>[],
  preferredMs: number,
  realNowMs: number,
): number {
  const latestStartMs = realNowMs + MAX_START_SHIFT_MS;
  const ranges = activities.map(({ startAt, elapsedSec }) => ({
    startMs: Date.parse(startAt),
    endMs: Date.parse(startAt) + elapsedSec * 1000,
  }));
  const beforeAllMs = Math.min(latestStartMs, ...ranges.map(({ startMs }) => startMs - RESERVED_MS));
  const freeStartsMs = [preferredMs, beforeAllMs, ...ranges.map(({ endMs }) => endMs + MARGIN_MS)]
    .filter((timeMs) => timeMs <= latestStartMs)
    .filter((timeMs) => ranges.every(({ startMs, endMs }) => endMs <= timeMs || startMs >= timeMs + RESERVED_MS))
    .sort((a, b) => a - b);
  return freeStartsMs.find((timeMs) => timeMs >= preferredMs) ?? freeStartsMs[freeStartsMs.length - 1];
}

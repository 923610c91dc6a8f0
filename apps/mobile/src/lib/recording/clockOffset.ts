/** Above any batching delay. A smaller difference between the two clocks is not corrected. */
const TOLERANCE_MS = 10_000;
/** How long a difference must persist. A cached fix or a burst of late batches does not last this long. */
const CONFIRMATION_MS = 10_000;

export interface ClockOffset {
  /** The fixes' clock minus the phone's. */
  offsetMs: number;
  /** The timestamp of the first fix that showed this offset. */
  firstTimestampMs: number;
}

/**
 * Android can stamp fixes with satellite time. On a phone whose clock is set wrong, they would all fall outside the
 * recording's intervals, so the difference is measured. The returned function gives the new offset once confirmed.
 */
export function createClockOffsetDetector() {
  let candidate: ClockOffset | null = null;

  return function detectClockOffset(timestampMs: number, arrivalMs: number, knownOffsetMs: number): ClockOffset | null {
    const offsetMs = timestampMs - arrivalMs;
    if (Math.abs(offsetMs - knownOffsetMs) <= TOLERANCE_MS) {
      candidate = null;
      return null;
    }
    if (!candidate || Math.abs(offsetMs - candidate.offsetMs) > TOLERANCE_MS / 2) {
      candidate = { offsetMs, firstTimestampMs: timestampMs };
    }
    const firstArrivalMs = candidate.firstTimestampMs - candidate.offsetMs;
    return arrivalMs - firstArrivalMs >= CONFIRMATION_MS ? candidate : null;
  };
}

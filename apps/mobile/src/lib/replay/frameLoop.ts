/**
 * Calls `onFrame` on each animation frame after the first, with the seconds since the previous frame.
 * Returns a function that stops the loop, which `onFrame` may call too.
 */
export function startFrameLoop(onFrame: (elapsedSec: number) => void): () => void {
  let previousTimestampMs: number | null = null;

  function handleFrame(timestampMs: number) {
    requestId = requestAnimationFrame(handleFrame);
    if (previousTimestampMs !== null) onFrame((timestampMs - previousTimestampMs) / 1000);
    previousTimestampMs = timestampMs;
  }

  let requestId = requestAnimationFrame(handleFrame);
  return () => cancelAnimationFrame(requestId);
}

/** After a longer pause the phone may have slept, which shifts the event clock. */
const MAX_BASELINE_AGE_MS = 5000;

export type MeasureTouchDelay = (eventTimeMs: number, nowMs: number) => number;

/**
 * Returns a function that gives how long a touch waited for a busy JavaScript
 * thread. Event timestamps have an unknown origin, so the delay is relative to
 * the promptest touch of the same burst.
 */
export function createTouchDelayMeter(): MeasureTouchDelay {
  let minOffsetMs = Infinity;
  let previousNowMs = -Infinity;
  return (eventTimeMs, nowMs) => {
    const offsetMs = nowMs - eventTimeMs;
    const isSameBurst = nowMs - previousNowMs <= MAX_BASELINE_AGE_MS;
    minOffsetMs = isSameBurst ? Math.min(minOffsetMs, offsetMs) : offsetMs;
    previousNowMs = nowMs;
    return offsetMs - minOffsetMs;
  };
}

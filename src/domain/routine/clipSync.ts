// All three are in wall-clock time.
/** Under half a video frame, so correcting it would not be visible. */
const TOLERATED_LAG_MS = 12;
/** A seek stalls the picture, so it is kept for lags that a rate cannot close. */
const MAX_TRIMMED_LAG_MS = 300;
const CATCH_UP_DURATION_MS = 200;

const MAX_RATE_TRIM = 0.4;
const RATE_TRIM_STEP = 0.05;

export interface SyncCorrection {
  shouldSeek: boolean;
  /** Multiplies the clip's nominal rate. */
  rateFactor: number;
}

/** `lagMs` is how far a clip is behind the music; negative when it is ahead. */
export function getSyncCorrection(lagMs: number): SyncCorrection {
  const distanceMs = Math.abs(lagMs);
  if (distanceMs <= TOLERATED_LAG_MS || distanceMs > MAX_TRIMMED_LAG_MS) {
    return {shouldSeek: distanceMs > MAX_TRIMMED_LAG_MS, rateFactor: 1};
  }
  const stepCount = Math.round(
    distanceMs / CATCH_UP_DURATION_MS / RATE_TRIM_STEP,
  );
  const trim = Math.min(stepCount * RATE_TRIM_STEP, MAX_RATE_TRIM);
  return {shouldSeek: false, rateFactor: 1 + Math.sign(lagMs) * trim};
}

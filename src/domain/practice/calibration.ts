import mean from 'lodash/mean';

export const MAX_SPEAKER_DELAY_MS = 500;
export const SPEAKER_DELAY_STEP_MS = 10;
/** Longer than the largest delay, so that each tap belongs to one click. */
export const CALIBRATION_INTERVAL_MS = 750;
export const CALIBRATION_TAP_COUNT = 10;
/** The first taps only find the beat. */
const IGNORED_TAP_COUNT = 2;
/** People tap slightly before the sound that they follow. */
const MAX_ANTICIPATION_MS = 150;
const MAX_DEVIATION_MS = 60;
const MIN_CONSISTENT_TAP_COUNT = 6;

/**
 * `tapTimesMs` are measured from the first click that was sent to the speaker.
 * Returns null when the taps are too uneven to agree on a delay.
 */
export function estimateSpeakerDelayMs(
  tapTimesMs: readonly number[],
): number | null {
  const offsetsMs = tapTimesMs
    .slice(IGNORED_TAP_COUNT)
    .map(
      timeMs =>
        ((timeMs + MAX_ANTICIPATION_MS) % CALIBRATION_INTERVAL_MS) -
        MAX_ANTICIPATION_MS,
    )
    .sort((a, b) => a - b);
  const medianMs = offsetsMs[Math.floor(offsetsMs.length / 2)];
  const consistentOffsetsMs = offsetsMs.filter(
    offsetMs => Math.abs(offsetMs - medianMs) <= MAX_DEVIATION_MS,
  );
  if (consistentOffsetsMs.length < MIN_CONSISTENT_TAP_COUNT) {
    return null;
  }
  const stepCount = Math.round(
    mean(consistentOffsetsMs) / SPEAKER_DELAY_STEP_MS,
  );
  return Math.min(
    Math.max(0, stepCount * SPEAKER_DELAY_STEP_MS),
    MAX_SPEAKER_DELAY_MS,
  );
}

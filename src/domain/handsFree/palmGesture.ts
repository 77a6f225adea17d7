import {isHandPresent, isOpenPalm} from './openPalm';
import type {HandReading} from './types';

const HOLD_DURATION_MS = 600;
/** A hold survives blurred frames for this long. */
const MAX_DROPOUT_MS = 250;
/** A longer gap between readings means that the camera was stopped. */
const MAX_READING_GAP_MS = 1000;
/** Exceeds one search of the zone, so that finding the same hand again does not re-arm. */
const REARM_ABSENCE_MS = 1000;
const COOLDOWN_MS = 1500;

export type PalmPhase = 'armed' | 'holding' | 'triggered';

export interface PalmGesture {
  phase: PalmPhase;
  phaseStartMs: number;
  /** The last open palm while holding, or the last hand of any shape once triggered. */
  lastSeenMs: number;
}

export const ARMED_GESTURE: PalmGesture = {
  phase: 'armed',
  phaseStartMs: 0,
  lastSeenMs: 0,
};

function startPhase(phase: PalmPhase, timeMs: number): PalmGesture {
  return {phase, phaseStartMs: timeMs, lastSeenMs: timeMs};
}

/** Play toggles on each change of phase to `triggered`. */
export function advancePalmGesture(
  gesture: PalmGesture,
  reading: HandReading,
  timeMs: number,
): PalmGesture {
  const phaseDurationMs = timeMs - gesture.phaseStartMs;
  const absenceMs = timeMs - gesture.lastSeenMs;
  switch (gesture.phase) {
    case 'armed':
      return isOpenPalm(reading) ? startPhase('holding', timeMs) : gesture;
    case 'holding':
      if (!isOpenPalm(reading)) {
        return absenceMs > MAX_DROPOUT_MS ? ARMED_GESTURE : gesture;
      }
      if (absenceMs > MAX_READING_GAP_MS) {
        return startPhase('holding', timeMs);
      }
      return phaseDurationMs >= HOLD_DURATION_MS
        ? startPhase('triggered', timeMs)
        : {...gesture, lastSeenMs: timeMs};
    case 'triggered':
      if (isHandPresent(reading)) {
        return {...gesture, lastSeenMs: timeMs};
      }
      return absenceMs >= REARM_ABSENCE_MS && phaseDurationMs >= COOLDOWN_MS
        ? ARMED_GESTURE
        : gesture;
  }
}

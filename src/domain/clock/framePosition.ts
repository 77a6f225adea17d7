import {getHeardPositionMs, type ClockState} from './clockModel';

/** Half a frame at 60 Hz, so that a count appears on the frame nearest to it. */
export const FRAME_LEAD_MS = 8;
/** A frame can be this far ahead of a correction from the JavaScript thread. */
const MAX_FRAME_OVERSHOOT_MS = 40;

/**
 * The position to draw at `timeMs`, after a frame that drew `previousMs`. At the
 * end of a lap it is `nextLapStartMs`, without waiting for the JavaScript thread.
 */
export function getFramePositionMs(
  clock: ClockState,
  timeMs: number,
  previousMs: number,
  nextLapStartMs: number | null = null,
): number {
  'worklet';
  const positionMs = getHeardPositionMs(clock, timeMs + FRAME_LEAD_MS);
  const remainingMs = clock.maxPositionMs - positionMs;
  const hasDrawnNextLap =
    previousMs === nextLapStartMs && remainingMs <= MAX_FRAME_OVERSHOOT_MS;
  if (nextLapStartMs !== null && (remainingMs <= 0 || hasDrawnNextLap)) {
    return nextLapStartMs;
  }
  const isBackwardSeek = previousMs - positionMs > MAX_FRAME_OVERSHOOT_MS;
  return isBackwardSeek ? positionMs : Math.max(positionMs, previousMs);
}

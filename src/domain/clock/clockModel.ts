// A "position" is in media time, and a "time" is wall-clock time.

/** Without a reading for this long, the player is assumed to have stalled. */
const READING_TIMEOUT_MS = 1500;
/** After this long, a reading far from the seek target is believed. */
const SEEK_TIMEOUT_MS = 1000;
/** How far past its target an exact seek may land: one frame at 24 fps. */
const SEEK_TOLERANCE_MS = 42;
/** Players round positions, so a smaller advance does not prove movement. */
const MIN_ADVANCE_MS = 1;
const READING_WINDOW_MS = 200;
/** A smaller error is eased out. A larger one causes a jump or a hold. */
const MAX_EASED_ERROR_MS = 8;
const EASE_DURATION_MS = 60;

export interface Reading {
  positionMs: number;
  /** Arrival time. The player sampled the position at or before it. */
  timeMs: number;
  /** True when the delivery delay is known to be negligible. */
  isExact?: boolean;
}

export interface ClockState {
  /** `waiting` holds the position until a reading shows the media moving. */
  phase: 'paused' | 'waiting' | 'running';
  anchorPositionMs: number;
  anchorTimeMs: number;
  rate: number;
  speakerDelayMs: number;
  /** Bounds of the heard position. The lower one keeps it monotonic. */
  minPositionMs: number;
  maxPositionMs: number;
  /** The error at `anchorTimeMs` that is being eased out. */
  residualMs: number;
  /** Recent readings. Empty when the clock runs free. */
  readings: Reading[];
  /** The end of the previous lap, which a delayed speaker is still playing. */
  lapTail: {endPositionMs: number; endTimeMs: number; rate: number} | null;
}

export const INITIAL_CLOCK: ClockState = {
  phase: 'paused',
  anchorPositionMs: 0,
  anchorTimeMs: 0,
  rate: 1,
  speakerDelayMs: 0,
  minPositionMs: 0,
  maxPositionMs: Infinity,
  residualMs: 0,
  readings: [],
  lapTail: null,
};

/** The player's estimated position, without the speaker delay. */
export function getMediaPositionMs(clock: ClockState, timeMs: number): number {
  'worklet';
  if (clock.phase !== 'running') {
    return clock.anchorPositionMs;
  }
  const elapsedMs = Math.min(
    Math.max(0, timeMs - clock.anchorTimeMs),
    clock.readings.length > 0 ? READING_TIMEOUT_MS : Infinity,
  );
  const residualMs =
    clock.residualMs * Math.max(0, 1 - elapsedMs / EASE_DURATION_MS);
  return clock.anchorPositionMs + elapsedMs * clock.rate + residualMs;
}

/** The position that is leaving the speaker at `timeMs`. */
export function getHeardPositionMs(clock: ClockState, timeMs: number): number {
  'worklet';
  const {lapTail} = clock;
  if (lapTail && timeMs < lapTail.endTimeMs) {
    return lapTail.endPositionMs - (lapTail.endTimeMs - timeMs) * lapTail.rate;
  }
  const positionMs =
    getMediaPositionMs(clock, timeMs) - clock.speakerDelayMs * clock.rate;
  return Math.min(
    Math.max(positionMs, clock.minPositionMs),
    clock.maxPositionMs,
  );
}

/** Applies `changes` from `timeMs` on, without moving the position. */
export function updateClock(
  clock: ClockState,
  changes: Partial<Pick<ClockState, 'phase' | 'rate'>>,
  timeMs: number,
): ClockState {
  const positionMs = getMediaPositionMs(clock, timeMs);
  return {
    ...clock,
    ...changes,
    anchorPositionMs: positionMs,
    anchorTimeMs: timeMs,
    minPositionMs: getHeardPositionMs({...clock, lapTail: null}, timeMs),
    residualMs: 0,
    readings: clock.readings.length > 0 ? [{positionMs, timeMs}] : [],
  };
}

/** The only operation that moves the clock backward. */
export function seekClock(
  clock: ClockState,
  positionMs: number,
  timeMs: number,
): ClockState {
  return {
    ...clock,
    anchorPositionMs: positionMs,
    anchorTimeMs: timeMs,
    minPositionMs: positionMs,
    residualMs: 0,
    readings: [],
    lapTail: null,
  };
}

/** Seeks to a loop's start, once the speaker has played out the lap. */
export function wrapClock(
  clock: ClockState,
  startMs: number,
  timeMs: number,
): ClockState {
  return {
    ...seekClock(clock, startMs, timeMs),
    lapTail: {
      endPositionMs: clock.maxPositionMs,
      endTimeMs: timeMs + clock.speakerDelayMs,
      rate: clock.rate,
    },
  };
}

/** False for a reading from before a seek, and for a stationary player. */
function isStartConfirmed(clock: ClockState, reading: Reading): boolean {
  const advanceMs = reading.positionMs - clock.anchorPositionMs;
  const elapsedMs = reading.timeMs - clock.anchorTimeMs;
  // A slower rate may reach the player after the seek does.
  const maxAdvanceMs = elapsedMs * Math.max(1, clock.rate) + SEEK_TOLERANCE_MS;
  return (
    advanceMs >= MIN_ADVANCE_MS &&
    (advanceMs <= maxAdvanceMs || elapsedMs > SEEK_TIMEOUT_MS)
  );
}

/** Keeps one reading older than the window, to outlast a burst of late ones. */
function selectRecentReadings(readings: Reading[], timeMs: number): Reading[] {
  return readings.filter(
    (_reading, index) =>
      (readings[index + 1]?.timeMs ?? timeMs) > timeMs - READING_WINDOW_MS,
  );
}

export function applyReading(clock: ClockState, reading: Reading): ClockState {
  const isRunning = clock.phase === 'running';
  if (
    clock.phase === 'paused' ||
    (!isRunning && !isStartConfirmed(clock, reading))
  ) {
    return clock;
  }
  const {timeMs} = reading;
  const readings =
    isRunning && !reading.isExact
      ? [...selectRecentReadings(clock.readings, timeMs), reading]
      : [reading];
  // Delay only makes a reading too low, so the highest projection is the best.
  const estimateMs = Math.max(
    ...readings.map(
      recent => recent.positionMs + (timeMs - recent.timeMs) * clock.rate,
    ),
  );
  const errorMs = getMediaPositionMs(clock, timeMs) - estimateMs;
  const isEased =
    isRunning && Math.abs(errorMs) <= MAX_EASED_ERROR_MS * clock.rate;
  return {
    ...updateClock(clock, {phase: 'running'}, timeMs),
    anchorPositionMs: estimateMs,
    residualMs: isEased ? errorMs : 0,
    readings,
  };
}

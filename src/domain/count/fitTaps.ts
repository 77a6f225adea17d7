import compact from 'lodash/compact';
import {indexTaps} from './indexTaps';
import {fitTapLine, type IndexedTap, type TapLine} from './tapLine';

/** Media times of taps. Each run is ascending and unbroken by a seek or a pause. */
export type TapRuns = readonly (readonly number[])[];

/** Just over one beat at the slowest tempo. */
export const MAX_TAP_GAP_MS = 3300;
/** Added to the measured jitter, which a short run may underestimate. */
const JITTER_ALLOWANCE_MS = 8;
/** Runs whose tempos differ by more are separate attempts. */
const MAX_TEMPO_DIFFERENCE = 0.08;

/** A tap over an already tapped passage is a new attempt, and drops all runs. */
export function addTap(runs: TapRuns, timeMs: number): TapRuns {
  const lastRun = runs[runs.length - 1] ?? [];
  const gapMs = timeMs - (lastRun[lastRun.length - 1] ?? -Infinity);
  if (gapMs >= 0 && gapMs <= MAX_TAP_GAP_MS) {
    return [...runs.slice(0, -1), [...lastRun, timeMs]];
  }
  const isRepeat = runs.some(
    run => timeMs >= run[0] - MAX_TAP_GAP_MS && timeMs <= run[run.length - 1],
  );
  return isRepeat ? [[timeMs]] : [...runs, [timeMs]];
}

interface BeatEstimate {
  /** Fractional beats since the first tap. */
  beat: number;
  /** Three standard errors, in beats. */
  margin: number;
}

export function estimateBeat(line: TapLine, timeMs: number): BeatEstimate {
  const distance = (timeMs - line.center.timeMs) / line.beatMs;
  const errorMs =
    line.jitterMs *
    Math.sqrt(2 / line.tapCount + (distance / line.beatSpread) ** 2);
  return {
    beat: line.center.beatIndex + distance,
    margin: (3 * errorMs) / line.beatMs,
  };
}

/** The multiple of `step` nearest the estimate, unless it is outside the margin. */
export function findMultiple(
  {beat, margin}: BeatEstimate,
  step: number,
): number | undefined {
  const multiple = Math.round(beat / step) * step;
  return Math.abs(multiple - beat) <= margin ? multiple : undefined;
}

/** `line` with the tempo and the uncertainty that both lines give together. */
function poolTempo(line: TapLine, other: TapLine): TapLine {
  const beatSpread = Math.hypot(line.beatSpread, other.beatSpread);
  const otherWeight = (other.beatSpread / beatSpread) ** 2;
  return {
    ...line,
    beatSpread,
    jitterMs: (line.jitterMs + other.jitterMs) / 2 + JITTER_ALLOWANCE_MS,
    beatMs: line.beatMs + otherWeight * (other.beatMs - line.beatMs),
    tapCount: Math.min(line.tapCount, other.tapCount),
  };
}

function shiftIndexes(taps: IndexedTap[], offset: number): IndexedTap[] {
  return taps.map(tap => ({...tap, beatIndex: tap.beatIndex + offset}));
}

/** Puts `run` on the beats of `taps`. A run that contradicts them replaces them. */
function joinRun(
  taps: IndexedTap[],
  run: IndexedTap[],
  cycleLength: number,
): IndexedTap[] {
  const line = fitTapLine(taps);
  const runLine = fitTapLine(run);
  if (Math.abs(runLine.beatMs / line.beatMs - 1) > MAX_TEMPO_DIFFERENCE) {
    return run;
  }
  const {beat, margin} = estimateBeat(
    poolTempo(line, runLine),
    runLine.center.timeMs,
  );
  const runStart = {beat: beat - runLine.center.beatIndex, margin};
  // Across a long gap several beats fit, and a run most likely starts on a 1.
  const offset =
    findMultiple(runStart, cycleLength) ?? findMultiple(runStart, 1);
  if (offset === undefined) {
    return run;
  }
  // A near run that certainly starts on another count is a retry, and moves the 1.
  return margin < 0.5 && offset % cycleLength !== 0
    ? [...shiftIndexes(taps, -offset), ...run]
    : [...taps, ...shiftIndexes(run, offset)];
}

/** Fits one tempo and phase to all runs. Beat index 0 is a count 1. */
export function fitTaps(runs: TapRuns, cycleLength: number): TapLine | null {
  const indexedRuns = compact(runs.map(indexTaps));
  return indexedRuns.length === 0
    ? null
    : fitTapLine(
        indexedRuns.reduce((taps, run) => joinRun(taps, run, cycleLength)),
      );
}

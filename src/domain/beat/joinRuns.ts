import range from 'lodash/range';
import {BEATS_PER_BAR} from './constants';
import {fitGrid, getGridFrame, MAX_DEVIATION_FRAMES} from './grid';
import {toWeight} from './pattern';
import {forEachIndex, type Task} from './task';
import type {Beat, BeatRun} from './types';

/** Dancers count through a fill or a break of up to two eights. */
export const MAX_BREAK_BEATS = 16;
/** A grid predicts well for half as many beats as it was fitted to. */
const FITTED_BEATS = 2 * MAX_BREAK_BEATS;

/** It takes a bar to establish a tempo. */
export function hasFullBar(run: BeatRun): boolean {
  return run.length >= BEATS_PER_BAR;
}

/** The beats between two runs on the same grid, or null if there is a cut. */
function interpolateBreak(first: BeatRun, second: BeatRun): Beat[] | null {
  const tail = first.slice(-FITTED_BEATS);
  const tailGrid = fitGrid(tail);
  const headGrid = fitGrid(second.slice(0, FITTED_BEATS));
  const lastFrame = getGridFrame(tailGrid, tail.length - 1);
  const gapFrames = headGrid.firstFrame - lastFrame;
  const beatCount = Math.max(1, Math.round(gapFrames / tailGrid.period));
  const phaseError = Math.abs(gapFrames - beatCount * tailGrid.period);
  const barError = Math.abs(headGrid.period - tailGrid.period) * BEATS_PER_BAR;
  if (
    beatCount - 1 > MAX_BREAK_BEATS ||
    Math.max(phaseError, barError) > MAX_DEVIATION_FRAMES
  ) {
    return null;
  }
  const period = gapFrames / beatCount;
  return range(1, beatCount).map(index => ({
    frame: lastFrame + index * period,
    period,
    weight: toWeight(0),
  }));
}

/** Drops the less reliable beats until `first` ends before `second` starts. */
function removeOverlap(first: BeatRun, second: BeatRun): [BeatRun, BeatRun] {
  const minGapFrames = second[0].period / 2;
  let firstEnd = first.length;
  let secondStart = 0;
  while (firstEnd > 0 && secondStart < second.length) {
    const lastBeat = first[firstEnd - 1];
    const nextBeat = second[secondStart];
    const gapFrames = nextBeat.frame - lastBeat.frame;
    if (gapFrames >= minGapFrames) {
      break;
    }
    // A beat that both runs share opens the second.
    if (gapFrames > -minGapFrames || lastBeat.weight < nextBeat.weight) {
      firstEnd -= 1;
    } else {
      secondStart += 1;
    }
  }
  return [first.slice(0, firstEnd), second.slice(secondStart)];
}

function appendRun(runs: BeatRun[], run: BeatRun): BeatRun[] {
  if (runs.length === 0) {
    return [run];
  }
  const earlierRuns = runs.slice(0, -1);
  const [first, second] = removeOverlap(runs[runs.length - 1], run);
  if (!hasFullBar(first)) {
    return appendRun(earlierRuns, run);
  }
  if (!hasFullBar(second)) {
    return runs;
  }
  const breakBeats = interpolateBreak(first, second);
  return breakBeats === null
    ? [...earlierRuns, first, second]
    : [...earlierRuns, first.concat(breakBeats, second)];
}

/** Removes the overlaps between `runs`, and joins those that share a grid. */
export function* joinRuns(runs: readonly BeatRun[]): Task<BeatRun[]> {
  let joinedRuns: BeatRun[] = [];
  yield* forEachIndex(runs.length, 1, index => {
    joinedRuns = appendRun(joinedRuns, runs[index]);
  });
  return joinedRuns;
}

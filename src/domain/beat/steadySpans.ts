import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import {fitGrid, getGridFrame, MAX_DEVIATION_FRAMES, type Grid} from './grid';
import type {Meter} from './meter';
import {mapIndexes, scaleProgress, type Task} from './task';
import type {BeatRun} from './types';
import {wrapIndex} from './vector';

/** Consecutive beats that one constant tempo fits. */
export interface SteadySpan {
  grid: Grid;
  beatCount: number;
  beatsPerCount: number;
  firstCount: number;
}

/** Deviation is averaged over an eight, so one pushed beat causes no split. */
const DEVIATION_BEATS = 8;

function computeResiduals(beats: BeatRun): number[] {
  const grid = fitGrid(beats);
  return beats.map(({frame}, index) => frame - getGridFrame(grid, index));
}

function isSteady(beats: BeatRun): boolean {
  const residuals = computeResiduals(beats);
  // An unreliable beat counts for less, so a vague passage causes no split.
  const meanWeight = meanBy(beats, beat => beat.weight);
  const deviations = residuals.map(
    (residual, index) =>
      residual * Math.min(1, beats[index].weight / meanWeight),
  );
  let windowSum = 0;
  return deviations.every((deviation, index) => {
    windowSum += deviation - (deviations[index - DEVIATION_BEATS] ?? 0);
    return Math.abs(windowSum / DEVIATION_BEATS) <= MAX_DEVIATION_FRAMES;
  });
}

function measureSquaredError(beats: BeatRun): number {
  return computeResiduals(beats).reduce(
    (total, residual, index) => total + beats[index].weight * residual ** 2,
    0,
  );
}

/** Splits `run` on a count 1, recursively, until a constant tempo fits each part. */
export function* fitSteadySpans(
  run: BeatRun,
  meter: Meter,
): Task<SteadySpan[]> {
  const {beatsPerCount, firstOneIndex} = meter;
  const splitIndexes = range(firstOneIndex, run.length, beatsPerCount).filter(
    index => Math.min(index, run.length - index) >= beatsPerCount,
  );
  yield 0;
  if (splitIndexes.length === 0 || isSteady(run)) {
    const firstCount = wrapIndex(-firstOneIndex, beatsPerCount) + 1;
    return [
      {grid: fitGrid(run), beatCount: run.length, beatsPerCount, firstCount},
    ];
  }
  const errorTask = mapIndexes(
    splitIndexes.length,
    1,
    index =>
      measureSquaredError(run.slice(0, splitIndexes[index])) +
      measureSquaredError(run.slice(splitIndexes[index])),
  );
  const errors = yield* scaleProgress(errorTask, 0, 0.5);
  const splitIndex = splitIndexes[errors.indexOf(Math.min(...errors))];
  const head = fitSteadySpans(run.slice(0, splitIndex), meter);
  const tail = fitSteadySpans(run.slice(splitIndex), {
    beatsPerCount,
    firstOneIndex: 0,
  });
  return [
    ...(yield* scaleProgress(head, 0.5, 0.75)),
    ...(yield* scaleProgress(tail, 0.75, 1)),
  ];
}

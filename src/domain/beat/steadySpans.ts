import range from 'lodash/range';
import {FRAME_MS} from './constants';
import {fitGrid, getGridFrame, type Grid} from './grid';
import type {Meter} from './meter';
import {mapIndexes, scaleProgress, type Task} from './task';
import type {BeatRun} from './types';
import {findMaxIndex, wrapIndex} from './vector';

/** Consecutive beats that one constant tempo fits. */
export interface SteadySpan {
  grid: Grid;
  beatCount: number;
  beatsPerCount: number;
  firstCount: number;
}

/** A count further than this from the music, for a whole eight, feels off. */
const MAX_DEVIATION_FRAMES = 30 / FRAME_MS;
const DEVIATION_BEATS = 8;

function computeResiduals(beats: BeatRun): number[] {
  const grid = fitGrid(beats);
  return beats.map(({frame}, index) => frame - getGridFrame(grid, index));
}

function isSteady(beats: BeatRun): boolean {
  const residuals = computeResiduals(beats);
  let windowSum = 0;
  return residuals.every((residual, index) => {
    windowSum += residual - (residuals[index - DEVIATION_BEATS] ?? 0);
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
  const splitIndexes = range(
    firstOneIndex,
    run.length - 3,
    beatsPerCount,
  ).filter(index => index >= 4);
  if (splitIndexes.length === 0 || isSteady(run)) {
    const firstCount = wrapIndex(-firstOneIndex, beatsPerCount) + 1;
    return [
      {grid: fitGrid(run), beatCount: run.length, beatsPerCount, firstCount},
    ];
  }
  const scoreTask = mapIndexes(
    splitIndexes.length,
    1,
    index =>
      -measureSquaredError(run.slice(0, splitIndexes[index])) -
      measureSquaredError(run.slice(splitIndexes[index])),
  );
  const splitIndex =
    splitIndexes[findMaxIndex(yield* scaleProgress(scoreTask, 0, 0.5))];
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

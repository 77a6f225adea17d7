import range from 'lodash/range';
import {FRAME_MS} from './constants';
import {toWeight} from './pattern';
import type {Beat} from './types';

/** A count that stays further than 40 ms from the music feels off. */
export const MAX_DEVIATION_FRAMES = 40 / FRAME_MS;

/** A constant tempo: beat `n` falls at `firstFrame + n * period`. */
export interface Grid {
  firstFrame: number;
  period: number;
}

export function getGridFrame(grid: Grid, beatIndex: number): number {
  return grid.firstFrame + beatIndex * grid.period;
}

/** Weighted least-squares fit to at least two consecutive beats. */
export function fitGrid(beats: readonly Beat[]): Grid {
  let weightSum = 0;
  let indexSum = 0;
  let frameSum = 0;
  let indexSquareSum = 0;
  let productSum = 0;
  for (let index = 0; index < beats.length; index += 1) {
    const {frame, weight} = beats[index];
    weightSum += weight;
    indexSum += weight * index;
    frameSum += weight * frame;
    indexSquareSum += weight * index * index;
    productSum += weight * index * frame;
  }
  const period =
    (weightSum * productSum - indexSum * frameSum) /
    (weightSum * indexSquareSum - indexSum * indexSum);
  return {firstFrame: (frameSum - period * indexSum) / weightSum, period};
}

/** Continues the grid of `beats`, which may be reversed, by `beatCount` beats. */
export function extrapolateBeats(
  beats: readonly Beat[],
  beatCount: number,
): Beat[] {
  const grid = fitGrid(beats);
  return range(beats.length, beats.length + beatCount).map(index => ({
    frame: getGridFrame(grid, index),
    period: Math.abs(grid.period),
    weight: toWeight(0),
  }));
}

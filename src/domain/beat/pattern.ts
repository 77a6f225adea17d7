import range from 'lodash/range';
import {forEachIndex, type Task} from './task';
import type {Beat} from './types';
import {addScaled, interpolateAt, type Vector} from './vector';

const MIN_SIMILARITY = 0.01;

/** Samples `envelope` at `stepCount` even steps across one beat. */
export function readPattern(
  envelope: Float32Array,
  startFrame: number,
  period: number,
  stepCount: number,
): Float32Array {
  const pattern = new Float32Array(stepCount);
  for (let step = 0; step < stepCount; step += 1) {
    pattern[step] = interpolateAt(
      envelope,
      startFrame + (step * period) / stepCount,
    );
  }
  return pattern;
}

export function* averagePatterns(
  envelope: Float32Array,
  beats: readonly Beat[],
  stepCount: number,
): Task<Float32Array> {
  const average = new Float32Array(stepCount);
  yield* forEachIndex(beats.length, 150, index => {
    const {frame, period} = beats[index];
    addScaled(
      average,
      readPattern(envelope, frame, period, stepCount),
      1 / beats.length,
    );
  });
  return average;
}

/** The weight of a beat whose pattern has `similarity` to the typical one. */
export function toWeight(similarity: number): number {
  return Math.max(MIN_SIMILARITY, similarity) ** 2;
}

export function measureAttack(envelope: Float32Array, {frame}: Beat): number {
  return Math.max(
    interpolateAt(envelope, frame - 1),
    interpolateAt(envelope, frame),
    interpolateAt(envelope, frame + 1),
  );
}

/** The mean value at each position of a cycle of `cycleLength` beats. */
export function averageByPosition(
  values: Vector,
  cycleLength: number,
): number[] {
  return range(cycleLength).map(position => {
    let total = 0;
    let count = 0;
    for (let index = position; index < values.length; index += cycleLength) {
      total += values[index];
      count += 1;
    }
    return count > 0 ? total / count : 0;
  });
}

import {forEachIndex, type Task} from './task';
import {addScaled, interpolateAt} from './vector';

/** Samples `envelope` at `stepCount` even steps across one beat. */
export function readPattern(
  envelope: Float32Array,
  beatFrame: number,
  period: number,
  stepCount: number,
): Float32Array {
  const pattern = new Float32Array(stepCount);
  for (let step = 0; step < stepCount; step += 1) {
    pattern[step] = interpolateAt(
      envelope,
      beatFrame + (step * period) / stepCount,
    );
  }
  return pattern;
}

/** The mean of the patterns that start at `beatFrames`. */
export function* averagePatterns(
  envelope: Float32Array,
  beatFrames: readonly number[],
  period: number,
  stepCount: number,
): Task<Float32Array> {
  const average = new Float32Array(stepCount);
  yield* forEachIndex(beatFrames.length, 150, index => {
    const pattern = readPattern(envelope, beatFrames[index], period, stepCount);
    addScaled(average, pattern, 1 / beatFrames.length);
  });
  return average;
}

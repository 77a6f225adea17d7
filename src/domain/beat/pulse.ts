import range from 'lodash/range';
import {readPattern} from './pattern';
import type {Segment} from './segments';
import {
  forEachIndex,
  mapIndexes,
  mapTasks,
  scaleProgress,
  type Task,
} from './task';
import type {BeatRun} from './types';
import {
  addScaled,
  computeDotProduct,
  findMaxIndex,
  findPeakOffset,
  wrapIndex,
} from './vector';
import {findBestPath, splitPath, type TransitionCosts} from './viterbi';

/** A kick and a snare: the shortest stretch that sounds like its neighbours. */
const BEATS_PER_BLOCK = 2;
/** A drummer drifts by about 1% (one step per block); only an edit jumps. */
const PHASE_COSTS: TransitionCosts = {
  stepCosts: [0, 1, 4, 9].map(x => x * 0.1),
  jumpCost: 3,
};
const MIN_WEIGHT = 0.01;

interface Alignment {
  /** Per block, the rotation in steps that matches the template. */
  shifts: number[];
  /** Per block, the cosine similarity to the template at each rotation. */
  similarities: Float32Array[];
}

function normalize(pattern: Float32Array): Float32Array {
  const norm = Math.sqrt(computeDotProduct(pattern, pattern));
  return norm > 0 ? pattern.map(value => value / norm) : pattern;
}

function rotate(pattern: Float32Array, shift: number): Float32Array {
  const rotated = new Float32Array(pattern.length);
  rotated.set(pattern.subarray(shift));
  rotated.set(pattern.subarray(0, shift), pattern.length - shift);
  return rotated;
}

function correlate(block: Float32Array, template: Float32Array): Float32Array {
  return block.map((_, shift) =>
    computeDotProduct(rotate(block, shift), template),
  );
}

/** Sums the blocks, each rotated to match the sum so far, so drift adds no blur. */
function* buildTemplate(blocks: readonly Float32Array[]): Task<Float32Array> {
  const template = new Float32Array(blocks[0].length);
  yield* forEachIndex(blocks.length, 8, index => {
    const phrase = new Float32Array(template.length);
    blocks.slice(index, index + 4).forEach(block => addScaled(phrase, block));
    addScaled(
      template,
      rotate(phrase, findMaxIndex(correlate(phrase, template))),
    );
  });
  return normalize(template);
}

function* alignBlocks(
  blocks: readonly Float32Array[],
  template: Float32Array,
): Task<Alignment> {
  const correlationTask = mapIndexes(blocks.length, 8, index =>
    correlate(blocks[index], template),
  );
  const similarities = yield* scaleProgress(correlationTask, 0, 0.7);
  const pathTask = findBestPath(
    blocks.length,
    template.length,
    index => similarities[index],
    PHASE_COSTS,
  );
  return {similarities, shifts: yield* scaleProgress(pathTask, 0.7, 1)};
}

/** The signed distance from `from` to `to` on a ring of `length` steps. */
function getRingDistance(from: number, to: number, length: number): number {
  return wrapIndex(to - from + length / 2, length) - length / 2;
}

/**
 * Follows the repeating onset pattern through `segment`, and returns one run per
 * stretch between cuts. A run has the beat's period but an arbitrary phase.
 */
export function* trackPulse(
  envelope: Float32Array,
  segment: Segment,
): Task<BeatRun[]> {
  const {startFrame, endFrame, period} = segment;
  const stepCount = 2 * Math.round(period / 2);
  const blockFrames = BEATS_PER_BLOCK * period;
  const blockCount = Math.max(
    1,
    Math.round((endFrame - startFrame) / blockFrames),
  );
  const blockTask = mapIndexes(blockCount, 50, index => {
    const frame = startFrame + index * blockFrames;
    const block = readPattern(envelope, frame, period, stepCount);
    addScaled(block, readPattern(envelope, frame + period, period, stepCount));
    return normalize(block);
  });
  const blocks = yield* scaleProgress(blockTask, 0, 0.1);
  const template = yield* scaleProgress(buildTemplate(blocks), 0.1, 0.5);
  const {shifts, similarities} = yield* scaleProgress(
    alignBlocks(blocks, template),
    0.5,
    0.95,
  );

  // Measured modulo half a beat: an accent that moves to the off-beat is
  // syncopation, not a cut.
  const getDrift = (from: number, to: number): number =>
    getRingDistance(from, to, stepCount / 2);
  const isCut = (from: number, to: number): boolean =>
    Math.abs(getDrift(from, to)) >= PHASE_COSTS.stepCosts.length;

  const runTask = mapTasks(splitPath(shifts, isCut), function* ({start, end}) {
    const run: BeatRun = [];
    let unwrappedShift = shifts[start];
    yield* forEachIndex(end - start, 200, offset => {
      const index = start + offset;
      const [previous, current, next] = [-1, 0, 1].map(
        step => similarities[index][wrapIndex(shifts[index] + step, stepCount)],
      );
      unwrappedShift +=
        offset > 0 ? getDrift(shifts[index - 1], shifts[index]) : 0;
      const phase =
        (unwrappedShift + findPeakOffset(previous, current, next)) / stepCount;
      for (const beatIndex of range(BEATS_PER_BLOCK)) {
        run.push({
          frame:
            startFrame + index * blockFrames + (beatIndex + phase) * period,
          weight: Math.max(MIN_WEIGHT, current) ** 2,
        });
      }
    });
    return run;
  });
  return yield* scaleProgress(runTask, 0.95, 1);
}

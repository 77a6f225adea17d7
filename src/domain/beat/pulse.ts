import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';
import {readPattern, toWeight} from './pattern';
import {CORRELOGRAM_HOP_FRAMES} from './periodicity';
import type {Segment} from './segments';
import {forEachIndex, mapIndexes, scaleProgress, type Task} from './task';
import type {BeatRun} from './types';
import {
  addScaled,
  computeDotProduct,
  findMaxIndex,
  findPeakOffset,
  getWrapped,
  wrapIndex,
} from './vector';
import {findBestPath, type TransitionCosts} from './viterbi';

/** Two beats: a kick and a snare, the shortest stretch like its neighbours. */
interface Block {
  frame: number;
  period: number;
  /** The sum of both beats' onset patterns, at unit length. */
  pattern: Float32Array;
}

interface AlignedBlock extends Block {
  /** The fractional rotation, in steps, at which it matches the template. */
  shift: number;
  similarity: number;
}

const STEP_COUNT = 40;
/** A drummer drifts by about 1% (one step per block); only an edit jumps. */
const PHASE_COSTS: TransitionCosts = {
  stepCosts: [0, 0.1, 0.4, 0.9],
  jumpCost: 3,
};
/** A sudden move of over a tenth of a beat is a cut. */
const MAX_DRIFT_STEPS = 4;
const EIGHTH_NOTE_STEPS = STEP_COUNT / 2;
/** How exactly musicians place a note, as a share of its length. */
const SYNCOPATION_TOLERANCE = 0.12;
/** One eight is steady enough to sum without alignment. */
const BLOCKS_PER_EIGHT = 4;
/** Below this share of the mean similarity, a block is a break, a fill or speech. */
const RELIABLE_RATIO = 0.5;

function normalizePattern(pattern: Float32Array): Float32Array {
  const norm = Math.sqrt(computeDotProduct(pattern, pattern));
  return norm > 0 ? pattern.map(value => value / norm) : pattern;
}

/** The dot product of `template` with each rotation of `pattern`. */
function correlatePatterns(
  pattern: Float32Array,
  template: Float32Array,
): Float32Array {
  const repeated = new Float32Array(2 * STEP_COUNT);
  repeated.set(pattern);
  repeated.set(pattern, STEP_COUNT);
  return pattern.map((_, shift) =>
    computeDotProduct(template, repeated.subarray(shift)),
  );
}

function* readBlocks(
  envelope: Float32Array,
  {startFrame, endFrame, period: meanPeriod, periodScales}: Segment,
): Task<Block[]> {
  const blocks: Block[] = [];
  for (let frame = startFrame; frame < endFrame;) {
    const hop = Math.floor((frame - startFrame) / CORRELOGRAM_HOP_FRAMES);
    const period = meanPeriod * periodScales[hop];
    const pattern = readPattern(envelope, frame, period, STEP_COUNT);
    addScaled(
      pattern,
      readPattern(envelope, frame + period, period, STEP_COUNT),
    );
    blocks.push({frame, period, pattern: normalizePattern(pattern)});
    yield (frame - startFrame) / (endFrame - startFrame);
    frame += 2 * period;
  }
  return blocks;
}

/** Sums the eights, each rotated to match the sum so far, so drift adds no blur. */
function* buildTemplate(blocks: readonly Block[]): Task<Float32Array> {
  const template = new Float32Array(STEP_COUNT);
  const eights = chunk(blocks, BLOCKS_PER_EIGHT);
  yield* forEachIndex(eights.length, 12, index => {
    const pattern = new Float32Array(STEP_COUNT);
    eights[index].forEach(block => addScaled(pattern, block.pattern));
    const shift = findMaxIndex(correlatePatterns(pattern, template));
    addScaled(
      template,
      pattern.map((_, step) => getWrapped(pattern, step + shift)),
    );
  });
  return normalizePattern(template);
}

function* alignBlocks(
  blocks: readonly Block[],
  template: Float32Array,
): Task<AlignedBlock[]> {
  const correlationTask = mapIndexes(blocks.length, 16, index =>
    correlatePatterns(blocks[index].pattern, template),
  );
  const similarities = yield* scaleProgress(correlationTask, 0, 0.6);
  const pathTask = findBestPath(
    blocks.length,
    STEP_COUNT,
    index => similarities[index],
    PHASE_COSTS,
  );
  const shifts = yield* scaleProgress(pathTask, 0.6, 0.9);
  const alignmentTask = mapIndexes(blocks.length, 400, index => ({
    ...blocks[index],
    shift: shifts[index] + findPeakOffset(similarities[index], shifts[index]),
    similarity: similarities[index][shifts[index]],
  }));
  return yield* scaleProgress(alignmentTask, 0.9, 1);
}

/**
 * The signed change of shift, in steps. An accent that moves by an eighth note
 * is syncopation, so only the remainder counts, unless the music had stopped.
 */
function getDrift(
  fromShift: number,
  toShift: number,
  followsBreak: boolean,
): number {
  const getRemainder = (divisor: number): number =>
    wrapIndex(toShift - fromShift + divisor / 2, divisor) - divisor / 2;
  const eighthNoteDrift = getRemainder(EIGHTH_NOTE_STEPS);
  const isSyncopation =
    !followsBreak &&
    Math.abs(eighthNoteDrift) <= SYNCOPATION_TOLERANCE * EIGHTH_NOTE_STEPS;
  return isSyncopation ? eighthNoteDrift : getRemainder(STEP_COUNT);
}

/** Lists the beats of `blocks`. An unreliable block keeps the previous shift. */
function* splitAtCuts(blocks: readonly AlignedBlock[]): Task<BeatRun[]> {
  const minSimilarity =
    RELIABLE_RATIO * meanBy(blocks, block => block.similarity);
  const runs: BeatRun[] = [[]];
  let followsBreak = false;
  let reliableShift =
    blocks.find(block => block.similarity >= minSimilarity)?.shift ?? 0;
  let phaseSteps = reliableShift;
  yield* forEachIndex(blocks.length, 400, index => {
    const {frame, period, shift, similarity} = blocks[index];
    const isReliable = similarity >= minSimilarity;
    const drift = isReliable ? getDrift(reliableShift, shift, followsBreak) : 0;
    // One unreliable block is a fill; a bar of them is a break.
    followsBreak = !isReliable && blocks[index - 1]?.similarity < minSimilarity;
    reliableShift = isReliable ? shift : reliableShift;
    if (Math.abs(drift) > MAX_DRIFT_STEPS) {
      runs.push([]);
    }
    phaseSteps += drift;
    const beat = {
      frame: frame + (phaseSteps / STEP_COUNT) * period,
      period,
      weight: toWeight(similarity),
    };
    runs[runs.length - 1].push(beat, {...beat, frame: beat.frame + period});
  });
  // A stretch shorter than an eight between cuts is a fill or an ending.
  return runs.length > 1
    ? runs.filter(run => run.length >= 2 * BLOCKS_PER_EIGHT)
    : runs;
}

/**
 * Follows the repeating onset pattern through `segment`, and returns one run per
 * stretch between cuts. A run has the beat's period but an arbitrary phase.
 */
export function* trackPulse(
  envelope: Float32Array,
  segment: Segment,
): Task<BeatRun[]> {
  const blocks = yield* scaleProgress(readBlocks(envelope, segment), 0, 0.15);
  const template = yield* scaleProgress(buildTemplate(blocks), 0.15, 0.3);
  const alignedBlocks = yield* scaleProgress(
    alignBlocks(blocks, template),
    0.3,
    0.95,
  );
  return yield* scaleProgress(splitAtCuts(alignedBlocks), 0.95, 1);
}

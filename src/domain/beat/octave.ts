import mean from 'lodash/mean';
import {measureChordChange, type CumulativeChroma} from './chroma';
import type {Onsets} from './onsets';
import {averageByPosition, averagePatterns, measureAttack} from './pattern';
import {mapIndexes, mapTasks, scaleProgress, type Task} from './task';
import {createPeriodScorer, isCountable} from './tempo';
import type {Segment} from './segments';
import type {AudioFeatures, BeatRun} from './types';
import {findMaxIndex, getWrapped} from './vector';

/** A pattern of eight pulses must occur twice to be measured. */
const MIN_PULSE_COUNT = 16;
/** Weight of the cues below, relative to the tempo score. */
const CUE_WEIGHT = 0.12;
/** Attacks below this share of the mean are too weak to compare. */
const ATTACK_FLOOR_RATIO = 0.15;
/** Among 12 steps, the "and" falls from step 6 (straight) to 8 (swung). */
const STEP_COUNT = 12;
const AND_STEPS = [6, 7, 8];

function subdivideRun(run: BeatRun): BeatRun {
  return run.flatMap(({frame, period, weight}) => [
    {frame, period: period / 2, weight},
    {frame: frame + period / 2, period: period / 2, weight},
  ]);
}

/** The mean attack on the even pulses and on the odd ones. */
function* measureAlternation(
  envelope: Float32Array,
  pulses: BeatRun,
): Task<number[]> {
  const attacks = yield* mapIndexes(pulses.length, 1000, index =>
    measureAttack(envelope, pulses[index]),
  );
  const floor =
    ATTACK_FLOOR_RATIO * mean(attacks.map(Math.abs)) + Number.EPSILON;
  return averageByPosition(attacks, 2).map(
    attack => Math.max(0, attack) + floor,
  );
}

/**
 * Positive if the pulses sound like eighth notes: nothing plays between them,
 * and every second one is weaker in all ranges, unlike a snare after a kick.
 */
function* measureEighthNoteFeel(onsets: Onsets, pulses: BeatRun): Task<number> {
  const {total, low, mid, high, drum} = onsets;
  const alternationTask = mapTasks([total, low, mid, high, drum], envelope =>
    measureAlternation(envelope, pulses),
  );
  const [totalAttacks, ...rangeAttacks] = yield* scaleProgress(
    alternationTask,
    0,
    0.7,
  );
  const strongIndex = findMaxIndex(totalAttacks);
  const weakPulseRatio = Math.max(
    ...rangeAttacks.map(
      attacks => attacks[1 - strongIndex] / attacks[strongIndex],
    ),
  );
  const pattern = yield* scaleProgress(
    averagePatterns(total, pulses, STEP_COUNT),
    0.7,
    1,
  );
  const andRatio =
    Math.max(...AND_STEPS.map(step => pattern[step])) / mean(totalAttacks);
  return -Math.log(weakPulseRatio) - 2 * andRatio;
}

/** Positive if chords change every eight pulses instead of every four. */
function* measureLongBarFeel(
  chroma: CumulativeChroma,
  pulses: BeatRun,
): Task<number> {
  const innerPulses = pulses.slice(2, -2);
  const changes = yield* mapIndexes(innerPulses.length, 100, index =>
    measureChordChange(
      chroma,
      innerPulses[index].frame,
      2 * innerPulses[index].period,
    ),
  );
  const cycle = averageByPosition(changes, 8);
  const strongestIndex = findMaxIndex(cycle);
  return Math.log(
    cycle[strongestIndex] / getWrapped(cycle, strongestIndex + 4),
  );
}

/**
 * Decides between a tempo and its half or double, from cues that need the beats
 * of `run`. Returns the factor for the segment's period: 0.5, 1 or 2.
 */
export function* choosePeriodFactor(
  features: AudioFeatures,
  segment: Segment,
  run: BeatRun,
): Task<number> {
  const fastFactor = isCountable(segment.period / 2) ? 0.5 : 1;
  const fastPeriod = fastFactor * segment.period;
  const pulses = fastFactor === 1 ? run : subdivideRun(run);
  if (!isCountable(2 * fastPeriod) || pulses.length < MIN_PULSE_COUNT) {
    return 1;
  }
  const eighthNoteFeel = yield* scaleProgress(
    measureEighthNoteFeel(features.onsets, pulses),
    0,
    0.4,
  );
  const longBarFeel = yield* scaleProgress(
    measureLongBarFeel(features.chroma, pulses),
    0.4,
    1,
  );
  const scorePeriod = createPeriodScorer(segment.correlations);
  const slowScore =
    scorePeriod(2 * fastPeriod) + CUE_WEIGHT * (eighthNoteFeel + longBarFeel);
  return slowScore > scorePeriod(fastPeriod) ? 2 * fastFactor : fastFactor;
}

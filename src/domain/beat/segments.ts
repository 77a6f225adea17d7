import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import {estimateChanceSalience, isAboveChance} from './chance';
import {
  averageCorrelogram,
  CORRELOGRAM_HOP_FRAMES,
  type Correlogram,
} from './periodicity';
import {mapIndexes, mapTasks, scaleProgress, type Task} from './task';
import {choosePeriod, listSaliences, measureSalience, PERIODS} from './tempo';
import type {AudioFeatures} from './types';
import {interpolateAt} from './vector';
import {findBestPath, type TransitionCosts} from './viterbi';

/** A stretch with no abrupt change of tempo. Its ends are accurate to a few seconds. */
export interface Segment extends TempoRange {
  startFrame: number;
  endFrame: number;
}

/** Consecutive correlogram hops. */
interface HopRange {
  startHop: number;
  /** Per hop, the local period relative to the range's mean period. */
  periodScales: number[];
}

interface TempoRange extends HopRange {
  correlations: Float32Array;
  period: number;
}

/** The states are `PERIODS`, then "no beat" between two unreachable states. */
const NO_BEAT_STATE = PERIODS.length + 1;
/** In salience per hop. Drift is cheap; a jump takes a few seconds of evidence. */
const TEMPO_COSTS: TransitionCosts = {stepCosts: [0, 0.04], jumpCost: 0.3};
/** About 2%, the drift of a live band. */
const SAME_TEMPO_OCTAVES = 0.03;
/** A tempo continues while it fits at least this well, relative to the best. */
const CONTINUATION_RATIO = 0.65;

function getEndHop({startHop, periodScales}: HopRange): number {
  return startHop + periodScales.length;
}

function createHopRange(
  startHop: number,
  periods: readonly number[],
): HopRange {
  const meanPeriod = mean(periods);
  return {startHop, periodScales: periods.map(period => period / meanPeriod)};
}

function findTempoPath(
  correlogram: Correlogram,
  chanceSaliences: readonly number[],
): Task<number[]> {
  const getSaliences = (hop: number): number[] =>
    listSaliences(correlogram[hop]).concat(
      -Infinity,
      chanceSaliences[hop],
      -Infinity,
    );
  return findBestPath(
    correlogram.length,
    NO_BEAT_STATE + 2,
    getSaliences,
    TEMPO_COSTS,
  );
}

function splitAtJumps(path: readonly number[]): HopRange[] {
  const ranges: HopRange[] = [];
  let startHop = 0;
  for (let hop = 1; hop <= path.length; hop += 1) {
    if (hop < path.length && Math.abs(path[hop] - path[hop - 1]) <= 1) {
      continue;
    }
    if (path[startHop] !== NO_BEAT_STATE) {
      const periods = path.slice(startHop, hop).map(state => PERIODS[state]);
      ranges.push(createHopRange(startHop, periods));
    }
    startHop = hop;
  }
  return ranges;
}

/** Chooses the counted tempo of each range, dropping those that have none. */
function* chooseTempos(
  correlogram: Correlogram,
  ranges: readonly HopRange[],
): Task<TempoRange[]> {
  const tempoRanges = yield* mapTasks(ranges, function* (range) {
    const hops = correlogram.slice(range.startHop, getEndHop(range));
    const correlations = yield* averageCorrelogram(hops, range.periodScales);
    const period = choosePeriod(correlations);
    return period === undefined ? [] : [{...range, correlations, period}];
  });
  return tempoRanges.flat();
}

/** True for a half-time verse or a cross-rhythm, where only the feel changes. */
function isSameTempo(first: TempoRange, second: TempoRange): boolean {
  // Compared where the ranges meet, because their means differ under drift.
  const endScale = first.periodScales[first.periodScales.length - 1];
  const octaves = Math.log2(
    (first.period * endScale) / (second.period * second.periodScales[0]),
  );
  if (Math.abs(octaves - Math.round(octaves)) < SAME_TEMPO_OCTAVES) {
    return true;
  }
  const [shorter, longer] = sortBy(
    [first, second],
    range => range.periodScales.length,
  );
  // The half beat tells a real change of 4:3 from a dotted rhythm.
  const measureFit = (period: number): number =>
    measureSalience(shorter.correlations, period) +
    interpolateAt(shorter.correlations, period / 2) / 3;
  return (
    measureFit(longer.period) > CONTINUATION_RATIO * measureFit(shorter.period)
  );
}

/** Joins two adjacent ranges so that the local period is continuous. */
function joinRanges(first: HopRange, second: HopRange): HopRange {
  const factor =
    first.periodScales[first.periodScales.length - 1] / second.periodScales[0];
  return createHopRange(
    first.startHop,
    first.periodScales.concat(second.periodScales.map(scale => scale * factor)),
  );
}

function mergeSameTempos(ranges: readonly TempoRange[]): HopRange[] {
  const mergedRanges: HopRange[] = [];
  ranges.forEach((range, index) => {
    const previous = ranges[index - 1];
    if (
      index > 0 &&
      getEndHop(previous) === range.startHop &&
      isSameTempo(previous, range)
    ) {
      const lastIndex = mergedRanges.length - 1;
      mergedRanges[lastIndex] = joinRanges(mergedRanges[lastIndex], range);
    } else {
      mergedRanges.push(range);
    }
  });
  return mergedRanges;
}

/** Splits a recording by tempo, leaving out the stretches with no beat. */
export function* findSegments(
  features: AudioFeatures,
  correlogram: Correlogram,
): Task<Segment[]> {
  const chanceTask = mapIndexes(correlogram.length, 16, hop =>
    estimateChanceSalience(features, hop),
  );
  const chanceSaliences = yield* scaleProgress(chanceTask, 0, 0.1);
  const path = yield* scaleProgress(
    findTempoPath(correlogram, chanceSaliences),
    0.1,
    0.6,
  );
  const ranges = yield* scaleProgress(
    chooseTempos(correlogram, splitAtJumps(path)),
    0.6,
    0.8,
  );
  const mergedRanges = yield* scaleProgress(
    chooseTempos(correlogram, mergeSameTempos(ranges)),
    0.8,
    1,
  );
  return mergedRanges
    .filter(range =>
      isAboveChance(
        measureSalience(range.correlations, range.period),
        chanceSaliences.slice(range.startHop, getEndHop(range)),
      ),
    )
    .map(range => ({
      ...range,
      startFrame: range.startHop * CORRELOGRAM_HOP_FRAMES,
      endFrame: Math.min(
        features.onsets.total.length,
        getEndHop(range) * CORRELOGRAM_HOP_FRAMES,
      ),
    }));
}

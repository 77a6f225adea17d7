import {FRAMES_PER_SECOND} from './constants';
import {
  averageCorrelogram,
  CORRELOGRAM_HOP_FRAMES,
  type Correlogram,
} from './periodicity';
import {mapTasks, scaleProgress, type Task} from './task';
import {choosePeriod, measureSalience, PERIODS} from './tempo';
import {
  findBestPath,
  splitPath,
  type IndexRange,
  type TransitionCosts,
} from './viterbi';

/** A stretch of roughly one tempo. Its ends are accurate to a few seconds. */
export interface Segment {
  startFrame: number;
  endFrame: number;
  period: number;
}

interface Candidate extends IndexRange {
  correlations: Float32Array;
  period: number;
  salience: number;
}

const REST_STATE = PERIODS.length;
/** The salience that speech and noise reach by chance over a long stretch. */
const CHANCE_SALIENCE = 0.06;
/** Chance salience rises by this over the square root of a duration in seconds. */
const CHANCE_SPREAD = 0.35;
const TEMPO_COSTS: TransitionCosts = {stepCosts: [0, 0.04], jumpCost: 0.5};
/** A tempo continues while it keeps this share of the best tempo's salience. */
const CONTINUATION_RATIO = 0.6;

function* createCandidate(
  correlogram: Correlogram,
  {start, end}: IndexRange,
): Task<Candidate | null> {
  const correlations = yield* averageCorrelogram(correlogram, start, end);
  const period = choosePeriod(correlations);
  if (period === undefined) {
    return null;
  }
  const salience = measureSalience(correlations, period);
  return {start, end, correlations, period, salience};
}

function isAboveChance({start, end, correlations}: Candidate): boolean {
  const seconds = ((end - start) * CORRELOGRAM_HOP_FRAMES) / FRAMES_PER_SECOND;
  const threshold = CHANCE_SALIENCE + CHANCE_SPREAD / Math.sqrt(seconds);
  return PERIODS.some(
    period => measureSalience(correlations, period) > threshold,
  );
}

/** True for a half-time verse or a cross-rhythm, where only the feel changes. */
function isSameTempo(first: Candidate, second: Candidate): boolean {
  const [shorter, longer] =
    first.end - first.start < second.end - second.start
      ? [first, second]
      : [second, first];
  return (
    measureSalience(shorter.correlations, longer.period) >
    CONTINUATION_RATIO * shorter.salience
  );
}

function mergeCandidates(candidates: readonly Candidate[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  candidates.forEach((candidate, index) => {
    const previous: Candidate | undefined = candidates[index - 1];
    if (previous?.end === candidate.start && isSameTempo(previous, candidate)) {
      ranges[ranges.length - 1].end = candidate.end;
    } else {
      ranges.push({start: candidate.start, end: candidate.end});
    }
  });
  return ranges;
}

function* createCandidates(
  correlogram: Correlogram,
  ranges: readonly IndexRange[],
): Task<Candidate[]> {
  const candidates = yield* mapTasks(ranges, range =>
    createCandidate(correlogram, range),
  );
  return candidates.filter(candidate => candidate !== null);
}

/** Splits a recording by tempo, leaving out the stretches with no beat. */
export function* findSegments(
  correlogram: Correlogram,
  frameCount: number,
): Task<Segment[]> {
  const getSaliences = (hop: number): number[] => [
    ...PERIODS.map(period => measureSalience(correlogram[hop], period)),
    CHANCE_SALIENCE,
  ];
  const pathTask = findBestPath(
    correlogram.length,
    REST_STATE + 1,
    getSaliences,
    TEMPO_COSTS,
  );
  const path = yield* scaleProgress(pathTask, 0, 0.8);
  const ranges = splitPath(
    path,
    (previous, state) => Math.abs(state - previous) > 1,
  ).filter(({start}) => path[start] !== REST_STATE);
  const candidates = yield* scaleProgress(
    createCandidates(correlogram, ranges),
    0.8,
    0.9,
  );
  const merged = yield* scaleProgress(
    createCandidates(correlogram, mergeCandidates(candidates)),
    0.9,
    1,
  );
  return merged.filter(isAboveChance).map(({start, end, period}) => ({
    startFrame: start * CORRELOGRAM_HOP_FRAMES,
    endFrame: Math.min(frameCount, end * CORRELOGRAM_HOP_FRAMES),
    period,
  }));
}

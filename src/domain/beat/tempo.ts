import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import {FRAMES_PER_MINUTE} from './constants';
import {findPeakOffset, interpolateAt} from './vector';

/** Dancers count a slower or faster pulse at double or half its rate. */
const MIN_COUNTED_BPM = 58;
const MAX_COUNTED_BPM = 188;
/** Moves the lag of four beats by one frame. */
const PERIOD_STEP = 0.25;
/** The candidate beat periods, in frames. */
export const PERIODS = range(
  Math.floor(FRAMES_PER_MINUTE / MAX_COUNTED_BPM / PERIOD_STEP),
  FRAMES_PER_MINUTE / MIN_COUNTED_BPM / PERIOD_STEP,
).map(step => step * PERIOD_STEP);

/** Above the usual 120 BPM, because salience alone favours slow tempos. */
const PREFERRED_BPM = 150;
/** Cost of a tempo one octave from `PREFERRED_BPM`, in relative salience. */
const OCTAVE_COST = 0.33;
/** A beat is subdivided; the fastest pulse in the music is not. */
const SUBDIVISION_WEIGHT = 0.22;
/** Dancers count a waltz in threes, not in pairs of beats. */
const HEMIOLA_COST = 0.2;
/** Dancers count a 3-3-2 rhythm by its beats, not by its dotted notes. */
const DOTTED_COST = 0.4;

function measureBarRepetition(
  correlations: Float32Array,
  period: number,
): number {
  return Math.max(
    interpolateAt(correlations, 3 * period),
    interpolateAt(correlations, 4 * period),
  );
}

/** How strongly the rhythm repeats after a beat, two beats and a bar. */
export function measureSalience(
  correlations: Float32Array,
  period: number,
): number {
  const beat = interpolateAt(correlations, period);
  const twoBeats = interpolateAt(correlations, 2 * period);
  const bar = measureBarRepetition(correlations, period);
  return (beat + twoBeats + bar) / 3;
}

/** A beat divides into halves or into thirds; a dotted beat seems to do both. */
function measureSubdivision(
  correlations: Float32Array,
  period: number,
): number {
  const halves = interpolateAt(correlations, period / 2);
  const thirds = interpolateAt(correlations, (2 * period) / 3);
  return halves - Math.max(0, Math.min(halves, thirds));
}

/**
 * Positive if `period` is a dotted note of a 3-3-2 rhythm, which repeats after
 * 8/3 or 16/3 such notes instead of after three or four.
 */
function measureDottedFeel(correlations: Float32Array, period: number): number {
  const dottedRepetition = Math.max(
    interpolateAt(correlations, (8 * period) / 3),
    interpolateAt(correlations, (16 * period) / 3),
  );
  return dottedRepetition - measureBarRepetition(correlations, period);
}

function findMaxCorrelation(correlations: Float32Array): number {
  return Math.max(...correlations.subarray(Math.floor(PERIODS[0])));
}

/** True if `period` spans two beats of a fast waltz, against its bar lines. */
function isHemiola(correlations: Float32Array, period: number): boolean {
  const getCorrelation = (beatCount: number): number =>
    interpolateAt(correlations, beatCount * period);
  return (
    Math.min(...[1.5, 3].map(getCorrelation)) >
    Math.max(...[1, 2, 4].map(getCorrelation))
  );
}

export function isCountable(period: number): boolean {
  const bpm = FRAMES_PER_MINUTE / period;
  return bpm >= MIN_COUNTED_BPM && bpm <= MAX_COUNTED_BPM;
}

export function listSaliences(correlations: Float32Array): number[] {
  return PERIODS.map(period => measureSalience(correlations, period));
}

/** Creates a function that scores how likely dancers are to count a period. */
export function createPeriodScorer(
  correlations: Float32Array,
): (period: number) => number {
  const maxSalience = Math.max(...listSaliences(correlations));
  const maxCorrelation = findMaxCorrelation(correlations);
  return period => {
    const octaves = Math.log2(FRAMES_PER_MINUTE / period / PREFERRED_BPM);
    const subdivision =
      measureSubdivision(correlations, period) / maxCorrelation;
    return (
      measureSalience(correlations, period) / maxSalience +
      SUBDIVISION_WEIGHT * subdivision -
      OCTAVE_COST * octaves ** 2 -
      (isHemiola(correlations, period) ? HEMIOLA_COST : 0)
    );
  };
}

/** The best-scoring peak of salience, or undefined if there is no peak. */
export function choosePeriod(correlations: Float32Array): number | undefined {
  const saliences = listSaliences(correlations);
  const peakPeriods = PERIODS.flatMap((period, index) =>
    saliences[index] > Math.max(0, saliences[index - 1], saliences[index + 1])
      ? [period + PERIOD_STEP * findPeakOffset(saliences, index)]
      : [],
  );
  const scorePeriod = createPeriodScorer(correlations);
  const maxCorrelation = findMaxCorrelation(correlations);
  return maxBy(
    peakPeriods,
    period =>
      scorePeriod(period) -
      (DOTTED_COST * measureDottedFeel(correlations, period)) / maxCorrelation,
  );
}

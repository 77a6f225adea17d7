import mean from 'lodash/mean';
import range from 'lodash/range';
import {measureChordChange} from './chroma';
import {mapIndexes, mapTasks, type Task} from './task';
import type {AudioFeatures, Beat, BeatRun} from './types';
import {
  addScaled,
  computeDotProduct,
  findMaxIndex,
  interpolateAt,
} from './vector';

export interface Meter {
  beatsPerCount: number;
  /** Index of the run's first beat that is a count 1. */
  firstOneIndex: number;
}

interface DownbeatCue {
  weight: number;
  measure(features: AudioFeatures, beat: Beat): number | null;
}

function measureAttack(envelope: Float32Array, {frame}: Beat): number {
  return Math.max(
    interpolateAt(envelope, frame - 1),
    interpolateAt(envelope, frame),
    interpolateAt(envelope, frame + 1),
  );
}

/** Null near the recording's ends, where there is too little to compare. */
function measureHarmony(
  {chroma, onsets}: AudioFeatures,
  {frame, period}: Beat,
  spanBeats: number,
): number | null {
  const marginFrames = Math.min(frame, onsets.total.length - frame);
  return marginFrames < 0.4 * spanBeats * period
    ? null
    : measureChordChange(chroma, frame, spanBeats * period);
}

const DOWNBEAT_CUES: DownbeatCue[] = [
  // A chord starts on the downbeat and usually lasts the bar.
  {weight: 0.5, measure: (features, beat) => measureHarmony(features, beat, 1)},
  {weight: 0.5, measure: (features, beat) => measureHarmony(features, beat, 2)},
  {weight: 1, measure: (features, beat) => measureHarmony(features, beat, 4)},
  // Kick and bass mark the downbeat; the snare marks the beats beside it.
  {weight: 0.75, measure: ({onsets}, beat) => measureAttack(onsets.low, beat)},
  {
    weight: -0.25,
    measure: ({onsets}, beat) => measureAttack(onsets.high, beat),
  },
];

/** A waltz is rare, so it needs four bars and a clearly stronger accent. */
const MIN_WALTZ_BEATS = 12;
const WALTZ_RATIO = 2;
/** A run's first downbeat is its 1 unless the other bars' accent is this much stronger. */
const PHRASE_MARGIN = 0.5;

/** Rescales `values` to a mean of 0 and a standard deviation of 1. Null becomes 0. */
function standardize(values: readonly (number | null)[]): number[] {
  const average = mean(values.filter(value => value !== null));
  const centered = values.map(value => (value === null ? 0 : value - average));
  const deviation = Math.sqrt(
    computeDotProduct(centered, centered) / values.length,
  );
  return deviation > 0 ? centered.map(value => value / deviation) : centered;
}

/** The mean accent at each position of a cycle of `cycleLength` beats. */
function averageByPosition(
  accents: Float32Array,
  cycleLength: number,
): number[] {
  return range(cycleLength).map(position => {
    const indexes = range(position, accents.length, cycleLength);
    return indexes.length > 0 ? mean(indexes.map(index => accents[index])) : 0;
  });
}

export function* findMeter(features: AudioFeatures, run: BeatRun): Task<Meter> {
  const accents = new Float32Array(run.length);
  yield* mapTasks(DOWNBEAT_CUES, function* ({weight, measure}) {
    const values = yield* mapIndexes(run.length, 100, index =>
      measure(features, run[index]),
    );
    addScaled(accents, standardize(values), weight);
    yield 1;
  });
  const triple = averageByPosition(accents, 3);
  const quadruple = averageByPosition(accents, 4);
  const isWaltz =
    run.length >= MIN_WALTZ_BEATS &&
    Math.max(...triple) > WALTZ_RATIO * Math.max(...quadruple);
  const barAccents = isWaltz ? triple : quadruple;
  const beatsPerBar = barAccents.length;
  // A recording that opens between two beats began while the music was playing.
  const {frame, period} = run[0];
  const hasMusicalStart = frame < period / 8 || frame > period;
  if (hasMusicalStart) {
    barAccents[0] += 2 / Math.sqrt(run.length);
  }
  const downbeatIndex = findMaxIndex(barAccents);
  const phraseAccents = averageByPosition(accents, 2 * beatsPerBar);
  const isSecondBar =
    !(hasMusicalStart && downbeatIndex <= 1) &&
    phraseAccents[downbeatIndex + beatsPerBar] >
      phraseAccents[downbeatIndex] + PHRASE_MARGIN;
  return {
    beatsPerCount: 2 * beatsPerBar,
    firstOneIndex: downbeatIndex + (isSecondBar ? beatsPerBar : 0),
  };
}

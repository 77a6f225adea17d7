import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';
import {measureChordChange} from './chroma';
import {averageByPosition, measureAttack} from './pattern';
import {mapIndexes, mapTasks, type Task} from './task';
import {measureBassLevel} from './timbre';
import type {AudioFeatures, Beat, BeatRun} from './types';
import {addScaled, computeDotProduct, findMaxIndex} from './vector';

export interface Meter {
  beatsPerCount: number;
  /** Index of the run's first beat that is a count 1. */
  firstOneIndex: number;
}

interface DownbeatCue {
  weight: number;
  measureCue(features: AudioFeatures, beat: Beat): number | null;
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
  {
    weight: 1,
    measureCue: (features, beat) => measureHarmony(features, beat, 1),
  },
  {
    weight: 1,
    measureCue: (features, beat) => measureHarmony(features, beat, 2),
  },
  {
    weight: 0.5,
    measureCue: (features, beat) => measureHarmony(features, beat, 4),
  },
  // Kick and bass mark the downbeat; the snare marks the beats beside it.
  {weight: 1, measureCue: ({onsets}, beat) => measureBassLevel(onsets, beat)},
  {
    weight: 0.6,
    measureCue: ({onsets}, beat) => measureAttack(onsets.low, beat),
  },
  {
    weight: -0.25,
    measureCue: ({onsets}, beat) => measureAttack(onsets.high, beat),
  },
];

/** A waltz is rare, so it needs four bars and twice the contrast. */
const MIN_WALTZ_BEATS = 12;
const WALTZ_RATIO = 2;
/** Music tends to start on a downbeat. The bonus fades as beats add evidence. */
const START_BONUS = 4;
/** A run's first downbeat is its 1 unless the other bars' accent is this much stronger. */
const PHRASE_MARGIN = 0.5;

/** Rescales `values` to a mean of 0 and a standard deviation of 1. Null becomes 0. */
function standardizeValues(values: readonly (number | null)[]): number[] {
  const average = mean(values.filter(value => value !== null));
  const centered = values.map(value => (value === null ? 0 : value - average));
  const deviation = Math.sqrt(
    computeDotProduct(centered, centered) / values.length,
  );
  return deviation > 0 ? centered.map(value => value / deviation) : centered;
}

function chooseBeatsPerBar(cues: readonly number[][]): number {
  const measureContrast = (beatsPerBar: number): number =>
    sumBy(cues, cue =>
      mean(averageByPosition(cue, beatsPerBar).map(accent => accent ** 2)),
    );
  return cues[0].length >= MIN_WALTZ_BEATS &&
    measureContrast(3) > WALTZ_RATIO * measureContrast(4)
    ? 3
    : 4;
}

function findFirstOneIndex(
  accents: Float32Array,
  beatsPerBar: number,
  firstBeat: Beat,
): number {
  // A recording that opens between two beats began while the music was playing.
  const isMusicStart =
    firstBeat.frame < firstBeat.period / 8 ||
    firstBeat.frame > firstBeat.period;
  const barAccents = averageByPosition(accents, beatsPerBar);
  if (isMusicStart) {
    barAccents[0] += START_BONUS / Math.sqrt(accents.length);
  }
  const downbeatIndex = findMaxIndex(barAccents);
  if (isMusicStart && downbeatIndex <= 1) {
    return downbeatIndex;
  }
  const phraseAccents = averageByPosition(accents, 2 * beatsPerBar);
  const nextDownbeatIndex = downbeatIndex + beatsPerBar;
  return phraseAccents[nextDownbeatIndex] >
    phraseAccents[downbeatIndex] + PHRASE_MARGIN
    ? nextDownbeatIndex
    : downbeatIndex;
}

export function* findMeter(features: AudioFeatures, run: BeatRun): Task<Meter> {
  const cues = yield* mapTasks(DOWNBEAT_CUES, function* ({measureCue}) {
    return standardizeValues(
      yield* mapIndexes(run.length, 100, index =>
        measureCue(features, run[index]),
      ),
    );
  });
  const accents = new Float32Array(run.length);
  cues.forEach((cue, index) =>
    addScaled(accents, cue, DOWNBEAT_CUES[index].weight),
  );
  yield 1;
  const beatsPerBar = chooseBeatsPerBar(cues);
  yield 1;
  return {
    beatsPerCount: 2 * beatsPerBar,
    firstOneIndex: findFirstOneIndex(accents, beatsPerBar, run[0]),
  };
}

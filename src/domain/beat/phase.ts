import range from 'lodash/range';
import {measureChordChange} from './chroma';
import {BEATS_PER_BAR} from './constants';
import {averageByPosition, averagePatterns} from './pattern';
import {mapIndexes, mapTasks, scaleProgress, type Task} from './task';
import {measureTimbreAlternation} from './timbre';
import type {AudioFeatures, BeatRun} from './types';
import {findMaxIndex, findPeakOffset, getWrapped} from './vector';

/** Mean onset strength across one beat. */
interface Groove {
  evenBeats: Float32Array;
  oddBeats: Float32Array;
  allBeats: Float32Array;
  drum: Float32Array;
}

const STEP_COUNT = 48;
const SIXTEENTH_STEPS = STEP_COUNT / 4;
const TRIPLET_STEPS = STEP_COUNT / 3;
/** Weaker peaks, relative to the strongest, are ghost notes. */
const MIN_PEAK_RATIO = 0.2;
/** Smaller values are noise, and must not decide between two steps. */
const DRUM_FLOOR = 0.2;

function* readGroove({onsets}: AudioFeatures, pulse: BeatRun): Task<Groove> {
  const [evenBeats, oddBeats, allBeats, drum] = yield* mapTasks(
    [
      {
        envelope: onsets.total,
        beats: pulse.filter((_, index) => index % 2 === 0),
      },
      {
        envelope: onsets.total,
        beats: pulse.filter((_, index) => index % 2 === 1),
      },
      {envelope: onsets.total, beats: pulse},
      {envelope: onsets.drum, beats: pulse},
    ],
    ({envelope, beats}) => averagePatterns(envelope, beats, STEP_COUNT),
  );
  return {evenBeats, oddBeats, allBeats, drum};
}

function listPeakSteps(pattern: Float32Array): number[] {
  const strongestStep = findMaxIndex(pattern);
  const minStrength = MIN_PEAK_RATIO * pattern[strongestStep];
  return range(STEP_COUNT).filter(
    step =>
      step === strongestStep ||
      pattern[step] >
        Math.max(
          minStrength,
          getWrapped(pattern, step - 1),
          getWrapped(pattern, step + 1),
        ),
  );
}

/** Sums, with equal weights, the accents that suggest that `step` is the beat. */
function scoreAccents(groove: Groove, step: number): number {
  const {evenBeats, oddBeats, allBeats, drum} = groove;
  // A snare marks every second beat, while off-beat hi-hats are all alike.
  const backbeat = Math.max(evenBeats[step], oddBeats[step]);
  // Short notes lead into a beat more often than they follow it.
  const pickup =
    getWrapped(allBeats, step - TRIPLET_STEPS) -
    getWrapped(allBeats, step + SIXTEENTH_STEPS);
  return (
    (allBeats[step] + backbeat + pickup) / Math.max(...allBeats) +
    Math.log(Math.max(0, drum[step]) + DRUM_FLOOR)
  );
}

/** Scores the change of harmony at bar lines and the alternation of timbre. */
function* scoreSpectrum(
  {chroma, onsets}: AudioFeatures,
  run: BeatRun,
): Task<number> {
  // Both cues compare half a beat of sound, which must be within the recording.
  const beats = run.filter(
    ({frame, period}) =>
      Math.min(frame, onsets.total.length - frame) > period / 2,
  );
  const chordTask = mapIndexes(beats.length, 100, index =>
    measureChordChange(chroma, beats[index].frame, beats[index].period / 2),
  );
  const chordChanges = yield* scaleProgress(chordTask, 0, 0.5);
  const barLineChange = Math.max(
    ...averageByPosition(chordChanges, BEATS_PER_BAR),
  );
  const alternation = yield* scaleProgress(
    measureTimbreAlternation(onsets, beats),
    0.5,
    1,
  );
  return Math.log(barLineChange) + Math.log(alternation);
}

function shiftPulse(pulse: BeatRun, step: number): BeatRun {
  return pulse.map(({frame, period, weight}) => ({
    frame: frame + (step / STEP_COUNT) * period,
    period,
    weight,
  }));
}

/** Shifts `pulse` onto the beat, as opposed to an off-beat. */
export function* alignToBeat(
  features: AudioFeatures,
  pulse: BeatRun,
): Task<BeatRun> {
  const groove = yield* scaleProgress(readGroove(features, pulse), 0, 0.3);
  const peakSteps = listPeakSteps(groove.allBeats);
  const scoreTask = mapTasks(peakSteps, function* (step) {
    const run = shiftPulse(pulse, step);
    return scoreAccents(groove, step) + (yield* scoreSpectrum(features, run));
  });
  const scores = yield* scaleProgress(scoreTask, 0.3, 1);
  const beatStep = peakSteps[findMaxIndex(scores)];
  return shiftPulse(
    pulse,
    beatStep + findPeakOffset(groove.allBeats, beatStep),
  );
}

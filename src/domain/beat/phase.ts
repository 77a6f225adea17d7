import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import {measureChordChange, type CumulativeChroma} from './chroma';
import {fitGrid} from './grid';
import type {Onsets} from './onsets';
import {averagePatterns} from './pattern';
import {mapIndexes, mapTasks, scaleProgress, type Task} from './task';
import type {BeatRun} from './types';
import {findMaxIndex, findPeakOffset, wrapIndex} from './vector';

/** Divisible into both sixteenths and triplets. */
const STEP_COUNT = 48;
/** Weaker peaks, relative to the strongest, are ghost notes. */
const MIN_PEAK_RATIO = 0.2;

function getStep(pattern: Float32Array, step: number): number {
  return pattern[wrapIndex(step, STEP_COUNT)];
}

/** Shifts `pulse` onto the beat, as opposed to an off-beat. */
export function* alignToBeat(
  onsets: Onsets,
  chroma: CumulativeChroma,
  pulse: BeatRun,
): Task<BeatRun> {
  const {period} = fitGrid(pulse);
  const frames = pulse.map(beat => beat.frame);
  const patternTask = mapTasks(
    [onsets.low, onsets.mid, onsets.total],
    envelope => averagePatterns(envelope, frames, period, STEP_COUNT),
  );
  const [low, mid, total] = yield* scaleProgress(patternTask, 0, 0.3);
  const strongestStep = findMaxIndex(total);
  const maxStrength = total[strongestStep];
  const peakSteps = range(STEP_COUNT).filter(
    step =>
      step === strongestStep ||
      total[step] >
        Math.max(
          getStep(total, step - 1),
          getStep(total, step + 1),
          MIN_PEAK_RATIO * maxStrength,
        ),
  );

  const scoreTask = mapTasks(peakSteps, function* (step) {
    const offset = (step * period) / STEP_COUNT;
    const changes = yield* mapIndexes(frames.length, 100, index =>
      measureChordChange(chroma, frames[index] + offset, period / 2),
    );
    const accent =
      total[step] +
      1.5 * low[step] +
      1 * mid[step] +
      0.8 * getStep(total, step - STEP_COUNT / 3);
    return accent / maxStrength + 0.9 * Math.log(meanBy(changes) + 1e-4);
  });
  const step = peakSteps[findMaxIndex(yield* scaleProgress(scoreTask, 0.3, 1))];
  const peakOffset = findPeakOffset(
    getStep(total, step - 1),
    total[step],
    getStep(total, step + 1),
  );
  const offset = ((step + peakOffset) * period) / STEP_COUNT;
  return pulse.map(({frame, weight}) => ({frame: frame + offset, weight}));
}

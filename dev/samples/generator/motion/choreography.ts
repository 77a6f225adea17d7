import clamp from 'lodash/clamp';
import {EXPLAINING} from './gestures';
import {blendPoses, type Pose} from './pose';
import {sampleStep, type Step} from './step';

const BEATS_PER_STEP = 16;

export interface Choreography {
  bpm: number;
  /** The dancer talks until this time. */
  firstBeatMs: number;
  /** Each lasts two eights, and the last repeats indefinitely. */
  steps: Step[];
}

function getStepAt({steps}: Choreography, beat: number): Step {
  const stepIndex = Math.floor(beat / BEATS_PER_STEP);
  return beat < 0 ? EXPLAINING : steps[clamp(stepIndex, steps.length - 1)];
}

/** Consecutive steps are cross-faded over the last beat of the earlier one. */
export function getPoseAt(choreography: Choreography, timeMs: number): Pose {
  const beat =
    ((timeMs - choreography.firstBeatMs) * choreography.bpm) / 60_000;
  const beatFraction = beat - Math.floor(beat);
  return blendPoses(
    sampleStep(getStepAt(choreography, beat), beat),
    sampleStep(getStepAt(choreography, beat + 1), beat),
    beatFraction ** 2 * (3 - 2 * beatFraction),
  );
}

import {createPose, mirrorPose, STANDING_POSE, type Pose} from './pose';

interface StepDefinition {
  beatCount: number;
  /** Appends `beatCount` more beats, danced on the other side. */
  alternatesSides?: boolean;
  /** Beat 0 is count 1. An omitted channel keeps its previous value. */
  keyframes: (Partial<Pose> & {beat: number})[];
}

interface Keyframe {
  beat: number;
  pose: Pose;
}

/** A looping animation, timed in beats. */
export interface Step {
  beatCount: number;
  keyframes: Keyframe[];
}

export function defineStep(definition: StepDefinition): Step {
  const {beatCount} = definition;
  const keyframes: Keyframe[] = [];
  for (const {beat, ...changes} of definition.keyframes) {
    const previousPose = keyframes.at(-1)?.pose ?? STANDING_POSE;
    keyframes.push({beat, pose: {...previousPose, ...changes}});
  }
  if (!definition.alternatesSides) {
    return {beatCount, keyframes};
  }
  const mirroredKeyframes = keyframes.map(({beat, pose}) => ({
    beat: beat + beatCount,
    pose: mirrorPose(pose),
  }));
  return {
    beatCount: beatCount * 2,
    keyframes: [...keyframes, ...mirroredKeyframes],
  };
}

/** `index` may be out of range: it wraps into the adjacent loop. */
function getKeyframe({keyframes, beatCount}: Step, index: number): Keyframe {
  const loopIndex = Math.floor(index / keyframes.length);
  const {beat, pose} = keyframes[index - loopIndex * keyframes.length];
  return {beat: beat + loopIndex * beatCount, pose};
}

/** Zero at a hold or a reversal, so that a planted foot never drifts. */
function getMonotoneTangent(slopeIn: number, slopeOut: number): number {
  return slopeIn * slopeOut > 0
    ? (2 * slopeIn * slopeOut) / (slopeIn + slopeOut)
    : 0;
}

/** Monotone cubic Hermite interpolation, which meets each keyframe exactly. */
export function sampleStep(step: Step, beat: number): Pose {
  const loopBeat = ((beat % step.beatCount) + step.beatCount) % step.beatCount;
  const startIndex = step.keyframes.findLastIndex(
    keyframe => keyframe.beat <= loopBeat,
  );
  const [before, start, end, after] = [-1, 0, 1, 2].map(offset =>
    getKeyframe(step, startIndex + offset),
  );
  const span = end.beat - start.beat;
  const ratio = (loopBeat - start.beat) / span;

  return createPose((channel, index) => {
    const getSlope = (from: Keyframe, to: Keyframe): number =>
      (to.pose[channel][index] - from.pose[channel][index]) /
      (to.beat - from.beat);
    const slope = getSlope(start, end);
    const startTangent = getMonotoneTangent(getSlope(before, start), slope);
    const endTangent = getMonotoneTangent(slope, getSlope(end, after));
    const change =
      slope * ratio ** 2 * (3 - 2 * ratio) +
      startTangent * ratio * (1 - ratio) ** 2 -
      endTangent * ratio ** 2 * (1 - ratio);
    return start.pose[channel][index] + change * span;
  });
}

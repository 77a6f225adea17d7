import type {Rotation, Vector} from './vector';

/** The ball of the foot in floor coordinates, and the heel's lift in degrees. */
export type FootPose = readonly [
  x: number,
  y: number,
  z: number,
  heelLift: number,
];

export interface Pose {
  /** Degrees that the whole figure is turned from the camera. */
  facing: readonly [yaw: number];
  pelvis: Vector;
  hips: Rotation;
  ribs: Rotation;
  shoulders: Rotation;
  head: Rotation;
  leftFoot: FootPose;
  rightFoot: FootPose;
  /** Wrist positions are relative to the shoulder joint. */
  leftHand: Vector;
  rightHand: Vector;
}

export const STANDING_POSE: Pose = {
  facing: [0],
  pelvis: [0, 0.925, 0],
  hips: [0, 0, 0],
  ribs: [0, 0, 0],
  shoulders: [0, 0, 0],
  head: [0, 0, 0],
  leftFoot: [0.14, 0, 0.1, 0],
  rightFoot: [-0.14, 0, 0.1, 0],
  leftHand: [0.09, -0.5, 0.06],
  rightHand: [-0.09, -0.5, 0.06],
};

/** Builds a pose by computing each component of each channel. */
export function createPose(
  getComponent: (channel: keyof Pose, index: number) => number,
): Pose {
  const channels = Object.keys(STANDING_POSE) as (keyof Pose)[];
  const entries = channels.map(channel => [
    channel,
    STANDING_POSE[channel].map((_, index) => getComponent(channel, index)),
  ]);
  return Object.fromEntries(entries);
}

export function blendPoses(from: Pose, to: Pose, ratio: number): Pose {
  return createPose(
    (channel, index) =>
      from[channel][index] * (1 - ratio) + to[channel][index] * ratio,
  );
}

const mirrorVector = ([x, y, z]: Vector): Vector => [-x, y, z];
const mirrorFoot = ([x, ...rest]: FootPose): FootPose => [-x, ...rest];
const mirrorRotation = ([pitch, yaw, roll]: Rotation): Rotation => [
  pitch,
  -yaw,
  -roll,
];

/** The same pose on the other side of the body. `facing` is unchanged. */
export function mirrorPose(pose: Pose): Pose {
  return {
    facing: pose.facing,
    pelvis: mirrorVector(pose.pelvis),
    hips: mirrorRotation(pose.hips),
    ribs: mirrorRotation(pose.ribs),
    shoulders: mirrorRotation(pose.shoulders),
    head: mirrorRotation(pose.head),
    leftFoot: mirrorFoot(pose.rightFoot),
    rightFoot: mirrorFoot(pose.leftFoot),
    leftHand: mirrorVector(pose.rightHand),
    rightHand: mirrorVector(pose.leftHand),
  };
}

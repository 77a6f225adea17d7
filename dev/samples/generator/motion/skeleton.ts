import type {FootPose, Pose} from './pose';
import {
  addVectors,
  getDotProduct,
  normalizeVector,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Rotation,
  type Vector,
} from './vector';

const LEG_BONE_LENGTH = 0.43;
const ARM_BONE_LENGTH = 0.265;
const TURNOUT_DEGREES = 16;

/** The sign of x on that side of the body. */
type Side = 1 | -1;
const LEFT: Side = 1;
const RIGHT: Side = -1;

export interface Joint {
  position: Vector;
  rotation: Rotation;
}

/** Shoulder, elbow and wrist, or hip, knee and ankle. */
export interface Limb {
  root: Vector;
  middle: Vector;
  end: Vector;
}

export interface Leg extends Limb {
  footRotation: Rotation;
}

/** In room coordinates: z points at the camera. */
export interface Skeleton {
  pelvis: Joint;
  waist: Joint;
  chest: Joint;
  neck: Joint;
  head: Joint;
  leftArm: Limb;
  rightArm: Limb;
  legs: Leg[];
}

/** Converts `offset` from the joint's coordinates to the room's. */
export function transformPoint(joint: Joint, offset: Vector): Vector {
  return addVectors(joint.position, rotateVector(offset, joint.rotation));
}

/** Inverse kinematics for two equal bones. An unreachable `target` is clamped. */
function solveLimb(
  root: Vector,
  target: Vector,
  boneLength: number,
  bendDirection: Vector,
): Limb {
  const offset = subtractVectors(target, root);
  const axis = normalizeVector(offset);
  const halfReach = Math.min(Math.hypot(...offset) / 2, boneLength);
  const bendAxis = normalizeVector(
    subtractVectors(
      bendDirection,
      scaleVector(axis, getDotProduct(bendDirection, axis)),
    ),
  );
  const midpoint = addVectors(root, scaleVector(axis, halfReach));
  const bendDistance = Math.sqrt(boneLength ** 2 - halfReach ** 2);
  return {
    root,
    middle: addVectors(midpoint, scaleVector(bendAxis, bendDistance)),
    end: addVectors(root, scaleVector(axis, halfReach * 2)),
  };
}

function solveLeg(
  pelvis: Joint,
  [x, y, z, heelLift]: FootPose,
  side: Side,
  facing: number,
): Leg {
  const footYaw = facing + side * TURNOUT_DEGREES;
  const ball: Joint = {
    position: rotateVector([x, y, z], [0, facing, 0]),
    rotation: [heelLift, footYaw, 0],
  };
  const hip = transformPoint(pelvis, [side * 0.082, 0, 0]);
  const ankle = transformPoint(ball, [0, 0.085, -0.11]);
  const kneeDirection = rotateVector([0, 0.2, 1], [0, footYaw, 0]);
  return {
    ...solveLimb(hip, ankle, LEG_BONE_LENGTH, kneeDirection),
    footRotation: ball.rotation,
  };
}

function solveArm(
  chest: Joint,
  hand: Vector,
  side: Side,
  facing: number,
): Limb {
  const shoulder = transformPoint(chest, [side * 0.155, 0.115, 0]);
  const wrist = addVectors(shoulder, rotateVector(hand, [0, facing, 0]));
  const elbowDirection = rotateVector(
    [side * 0.6, -0.6, -0.55],
    [0, facing, 0],
  );
  return solveLimb(shoulder, wrist, ARM_BONE_LENGTH, elbowDirection);
}

export function solveSkeleton(pose: Pose): Skeleton {
  const [facing] = pose.facing;
  const createJoint = (
    position: Vector,
    [pitch, yaw, roll]: Rotation,
  ): Joint => ({
    position,
    rotation: [pitch, yaw + facing, roll],
  });
  const pelvis = createJoint(
    rotateVector(pose.pelvis, [0, facing, 0]),
    pose.hips,
  );
  const waist = createJoint(transformPoint(pelvis, [0, 0.16, 0]), pose.ribs);
  const chest = createJoint(
    transformPoint(waist, [0, 0.16, 0]),
    pose.shoulders,
  );
  const neck = createJoint(transformPoint(chest, [0, 0.17, 0]), pose.head);
  return {
    pelvis,
    waist,
    chest,
    neck,
    head: createJoint(transformPoint(neck, [0, 0.165, 0.015]), pose.head),
    leftArm: solveArm(chest, pose.leftHand, LEFT, facing),
    rightArm: solveArm(chest, pose.rightHand, RIGHT, facing),
    legs: [
      solveLeg(pelvis, pose.leftFoot, LEFT, facing),
      solveLeg(pelvis, pose.rightFoot, RIGHT, facing),
    ],
  };
}

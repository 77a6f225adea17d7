import type {HandReading, Point} from './types';

/** Clutter can score 0.7 with palm-shaped landmarks. A tracked hand scores near 1. */
const MIN_PRESENCE = 0.9;

const WRIST_INDEX = 0;
const MIDDLE_KNUCKLE_INDEX = 9;
/** A finger's two joints and its tip follow its knuckle. */
const KNUCKLE_INDICES = [5, 9, 13, 17];

/** Knuckle-to-tip distance over the summed bone lengths. */
const MIN_FINGER_STRAIGHTNESS = 0.95;
/** Wrist-to-tip distance over wrist-to-knuckle distance. */
const MIN_FINGER_REACH = 1.6;
/** Excludes a hand that hangs down or extends sideways during a dance. */
const MAX_TILT_RADIANS = Math.PI / 4;

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function isFingerExtended(landmarks: Point[], knuckleIndex: number): boolean {
  const wrist = landmarks[WRIST_INDEX];
  const [knuckle, lowerJoint, upperJoint, tip] = landmarks.slice(knuckleIndex);
  const fingerLength =
    getDistance(knuckle, lowerJoint) +
    getDistance(lowerJoint, upperJoint) +
    getDistance(upperJoint, tip);
  return (
    getDistance(knuckle, tip) > fingerLength * MIN_FINGER_STRAIGHTNESS &&
    getDistance(wrist, tip) > getDistance(wrist, knuckle) * MIN_FINGER_REACH
  );
}

function isUpright(landmarks: Point[]): boolean {
  const wrist = landmarks[WRIST_INDEX];
  const knuckle = landmarks[MIDDLE_KNUCKLE_INDEX];
  const tiltRadians = Math.atan2(knuckle.x - wrist.x, wrist.y - knuckle.y);
  return Math.abs(tiltRadians) <= MAX_TILT_RADIANS;
}

export function isHandPresent({presence}: HandReading): boolean {
  return presence >= MIN_PRESENCE;
}

/** True for an upright hand with four extended fingers. The thumb is ignored. */
export function isOpenPalm(reading: HandReading): boolean {
  return (
    isHandPresent(reading) &&
    isUpright(reading.landmarks) &&
    KNUCKLE_INDICES.every(index => isFingerExtended(reading.landmarks, index))
  );
}

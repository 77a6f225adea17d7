import type {Vector} from '../motion/vector';

const CAMERA_HEIGHT = 1.3;
const CAMERA_DISTANCE = 4.6;
/** The height that lands in the centre of the frame at z = 0. */
const CENTER_HEIGHT = 0.85;

/** Millimetres at z = 0, from the centre of the frame, with y down. */
export interface Point {
  x: number;
  y: number;
}

export interface ProjectedPoint extends Point {
  /** Picture units per metre at this depth. */
  scale: number;
}

export function projectPoint([x, y, z]: Vector): ProjectedPoint {
  const scale = (1000 * CAMERA_DISTANCE) / (CAMERA_DISTANCE - z);
  const horizonY = (CENTER_HEIGHT - CAMERA_HEIGHT) * 1000;
  return {x: x * scale, y: horizonY + (CAMERA_HEIGHT - y) * scale, scale};
}

import clamp from 'lodash/clamp';
import type {Square} from './types';

/** The zone's side, as a fraction of the frame's shorter side. */
const ZONE_SIZE = 0.25;
/** From the frame's centre to the zone's, rightwards and upwards, in the same unit. */
const PREFERRED_OFFSET = 0.22;
const VIEW_MARGIN = 0.02;

export interface ViewSize {
  width: number;
  height: number;
}

export interface GestureZone {
  /** From 0 to 1 across the centre square of the upright, mirrored frame. */
  inFrame: Square;
  /** In points, within a view that the frame covers. */
  inView: Square;
}

/** Places the zone above the dancer's right shoulder, within the visible part of the frame. */
export function getGestureZone(
  {width, height}: ViewSize,
  frameAspectRatio: number,
): GestureZone {
  const frameHeight = Math.max(height, width / frameAspectRatio);
  const shorterSide = Math.min(frameHeight, frameHeight * frameAspectRatio);

  function getOffset(viewLength: number): number {
    const maxOffset = (viewLength / shorterSide - ZONE_SIZE) / 2 - VIEW_MARGIN;
    return clamp(maxOffset, 0, PREFERRED_OFFSET);
  }

  const left = getOffset(width) - ZONE_SIZE / 2;
  const top = -getOffset(height) - ZONE_SIZE / 2;
  return {
    inFrame: {x: 0.5 + left, y: 0.5 + top, size: ZONE_SIZE},
    inView: {
      x: width / 2 + left * shorterSide,
      y: height / 2 + top * shorterSide,
      size: ZONE_SIZE * shorterSide,
    },
  };
}

import type {HandReading, Point} from '../../src/domain/handsFree/types';

const WRIST = {x: 0.5, y: 0.85};
const THUMB = [
  {x: 0.4, y: 0.8},
  {x: 0.32, y: 0.72},
  {x: 0.26, y: 0.64},
  {x: 0.2, y: 0.58},
];
const FINGER_X_VALUES = [0.39, 0.47, 0.55, 0.62];
/** From the knuckle to the tip. */
const FINGER_Y_VALUES = {
  extended: [0.5, 0.36, 0.27, 0.19],
  curled: [0.5, 0.42, 0.52, 0.6],
};

type FingerShape = keyof typeof FINGER_Y_VALUES;

/** An upright hand. `shapes` runs from the index finger to the little finger. */
export function createHandReading(shapes: FingerShape[]): HandReading {
  const fingers: Point[] = shapes.flatMap((shape, index) =>
    FINGER_Y_VALUES[shape].map(y => ({x: FINGER_X_VALUES[index], y})),
  );
  return {presence: 0.99, landmarks: [WRIST, ...THUMB, ...fingers]};
}

export const OPEN_PALM = createHandReading(Array(4).fill('extended'));
export const FIST = createHandReading(Array(4).fill('curled'));
/** The model returns hand-shaped landmarks even for an image without a hand. */
export const NO_HAND: HandReading = {...OPEN_PALM, presence: 0.01};

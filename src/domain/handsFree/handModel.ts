import type {HandReading, Point, Square} from './types';

/** The landmark model takes a square RGB image of this many pixels a side. */
export const MODEL_INPUT_SIZE = 224;
/** The frame's centre square is resized to this many pixels a side. */
export const RESIZED_FRAME_SIZE = 1080;
export const READING_INTERVAL_MS = 90;

const CHANNEL_COUNT = 3;
const MAX_CHANNEL_VALUE = 255;
const LANDMARK_COUNT = 21;

/**
 * Samples `crop` from the centre square's interleaved RGB bytes, as values from
 * 0 to 1. The GPU resizer cannot do this, because it has no crop option.
 */
export function createModelInput(
  framePixels: Uint8Array,
  crop: Square,
): ArrayBuffer {
  'worklet';
  const step = (crop.size * RESIZED_FRAME_SIZE) / MODEL_INPUT_SIZE;
  const left = crop.x * RESIZED_FRAME_SIZE + step / 2;
  const top = crop.y * RESIZED_FRAME_SIZE + step / 2;
  const columnOffsets = Array.from(
    {length: MODEL_INPUT_SIZE},
    (_value, column) => Math.floor(left + column * step) * CHANNEL_COUNT,
  );
  const input = new Float32Array(MODEL_INPUT_SIZE ** 2 * CHANNEL_COUNT);
  let inputIndex = 0;
  for (let row = 0; row < MODEL_INPUT_SIZE; row++) {
    const rowOffset =
      Math.floor(top + row * step) * RESIZED_FRAME_SIZE * CHANNEL_COUNT;
    for (let column = 0; column < MODEL_INPUT_SIZE; column++) {
      const offset = rowOffset + columnOffsets[column];
      input[inputIndex++] = framePixels[offset] / MAX_CHANNEL_VALUE;
      input[inputIndex++] = framePixels[offset + 1] / MAX_CHANNEL_VALUE;
      input[inputIndex++] = framePixels[offset + 2] / MAX_CHANNEL_VALUE;
    }
  }
  return input.buffer;
}

/** `outputs[0]` holds x, y and z per landmark in input pixels; `outputs[1]` the presence. */
export function decodeModelOutputs(outputs: ArrayBuffer[]): HandReading {
  'worklet';
  const coordinates = new Float32Array(outputs[0]);
  const landmarks: Point[] = [];
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    landmarks.push({
      x: coordinates[index * 3] / MODEL_INPUT_SIZE,
      y: coordinates[index * 3 + 1] / MODEL_INPUT_SIZE,
    });
  }
  return {presence: new Float32Array(outputs[1])[0], landmarks};
}

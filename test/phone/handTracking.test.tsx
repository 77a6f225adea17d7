import {act, render} from '@testing-library/react-native';
import {loadTensorflowModel} from 'react-native-fast-tflite';
import {Camera, useFrameOutput} from 'react-native-vision-camera';
import {
  createResizer,
  isResizerAvailable,
} from 'react-native-vision-camera-resizer';
import {READING_INTERVAL_MS} from '../../src/domain/handsFree/handModel';
import {isOpenPalm} from '../../src/domain/handsFree/openPalm';
import {phoneHandTracking} from '../../src/services/phone/handTracking';
import {OPEN_PALM} from '../support/handReadings';

jest.mock('@mediapipe/hands/hand_landmark_lite.tflite', () => 1);
jest.mock('react-native-fast-tflite', () => ({loadTensorflowModel: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: () => ({hasTorch: false}),
  useFrameOutput: jest.fn(() => 'frameOutput'),
}));
jest.mock('react-native-vision-camera-resizer', () => ({
  createResizer: jest.fn(),
  isResizerAvailable: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (callback, ...args) => callback(...args),
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: nextValue => (value = nextValue),
  }),
}));

const {HandCamera} = phoneHandTracking;
const frame = {width: 1080, height: 1440, dispose: jest.fn()};
const resizedFrame = {
  getPixelBuffer: () => new ArrayBuffer(1080 * 1080 * 3),
  dispose: jest.fn(),
};
const model = {
  runSync: jest.fn(() => {
    const coordinates = OPEN_PALM.landmarks.flatMap(({x, y}) => [
      x * 224,
      y * 224,
      0,
    ]);
    // Landmarks, presence, handedness and world landmarks.
    return [coordinates, [0.99], [0.1], Array(63).fill(0)].map(
      values => Float32Array.from(values).buffer,
    );
  }),
};
const tracking = {
  zone: {x: 0.5, y: 0.25, size: 0.25},
  onReading: jest.fn(),
  onUnavailable: jest.fn(),
};

const getCameraProps = () => Camera.mock.lastCall[0];
const getOutputOptions = () => useFrameOutput.mock.lastCall[0];
const emitFrame = () => getOutputOptions().onFrame(frame);

async function renderCamera(request = tracking) {
  render(<HandCamera isActive tracking={request} />);
  await act(async () => {});
}

/** Names the captured functions, at any depth, that the camera thread cannot call. */
function listNonWorklets(worklet) {
  return Object.entries(worklet.__closure)
    .filter(([, value]) => typeof value === 'function')
    .flatMap(([name, value]) =>
      value.__workletHash ? listNonWorklets(value) : [name],
    );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  isResizerAvailable.mockReturnValue(true);
  createResizer.mockResolvedValue({resize: () => resizedFrame});
  loadTensorflowModel.mockResolvedValue(model);
});
afterEach(() => jest.useRealTimers());

test('without tracking, no model loads and no frames stream', async () => {
  await renderCamera(null);

  expect(loadTensorflowModel).not.toHaveBeenCalled();
  expect(getCameraProps().outputs).toEqual([]);
});

test('frames are rotated and mirrored like the preview', async () => {
  await renderCamera();

  expect(getOutputOptions().enablePhysicalBufferRotation).toBe(true);
  expect(getCameraProps()).toMatchObject({
    outputs: ['frameOutput'],
    mirrorMode: 'on',
    orientationSource: 'interface',
  });
});

test('the model receives one 224 by 224 float32 RGB tensor', async () => {
  await renderCamera();

  emitFrame();

  const [inputs] = model.runSync.mock.lastCall;
  expect(inputs.map(input => input.byteLength)).toEqual([224 * 224 * 3 * 4]);
});

test("the model's outputs arrive as a reading", async () => {
  await renderCamera();

  emitFrame();

  const [reading, frameAspectRatio] = tracking.onReading.mock.lastCall;
  expect(isOpenPalm(reading)).toBe(true);
  expect(frameAspectRatio).toBe(0.75);
});

test('frames within the reading interval are skipped', async () => {
  await renderCamera();

  emitFrame();
  emitFrame();
  jest.advanceTimersByTime(READING_INTERVAL_MS);
  emitFrame();

  expect(model.runSync).toHaveBeenCalledTimes(2);
});

test('read and skipped frames are both disposed of', async () => {
  await renderCamera();

  emitFrame();
  emitFrame();

  expect(frame.dispose).toHaveBeenCalledTimes(2);
  expect(resizedFrame.dispose).toHaveBeenCalledTimes(1);
});

test('a failed inference is reported and leaks no frame', async () => {
  await renderCamera();
  model.runSync.mockImplementationOnce(() => {
    throw new Error('TFLite: Failed to run TFLite Model! Status: error');
  });

  emitFrame();

  expect(tracking.onUnavailable).toHaveBeenCalledTimes(1);
  expect(frame.dispose).toHaveBeenCalledTimes(1);
  expect(resizedFrame.dispose).toHaveBeenCalledTimes(1);
});

test('a device without Vulkan is reported', async () => {
  isResizerAvailable.mockReturnValue(false);

  await renderCamera();

  expect(tracking.onUnavailable).toHaveBeenCalledTimes(1);
});

test('a model that fails to load is reported', async () => {
  loadTensorflowModel.mockRejectedValue(
    new Error('TFLite: Failed to allocate memory'),
  );

  await renderCamera();

  expect(tracking.onUnavailable).toHaveBeenCalledTimes(1);
});

test('the frame processor captures only worklets and its scheduled callbacks', async () => {
  await renderCamera();

  expect(listNonWorklets(getOutputOptions().onFrame).sort()).toEqual([
    'onReading',
    'onUnavailable',
    'scheduleOnRN',
  ]);
});

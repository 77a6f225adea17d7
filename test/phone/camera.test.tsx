import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  useCameraDevice,
  useVideoOutput,
} from 'react-native-vision-camera';
import {phoneCamera} from '../../src/services/phone/camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useVideoOutput: jest.fn(),
}));

const {CameraPreview, RecordingCamera} = phoneCamera;
const REQUEST = {
  path: 'recordings/a.mp4',
  maxDurationMs: 15_000,
  maxSizeBytes: 1000,
};

let recorder;
let videoOutput;

beforeEach(() => {
  jest.clearAllMocks();
  recorder = {
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {}),
  };
  videoOutput = {
    getSupportedVideoCodecs: () => ['h265', 'h264'],
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => recorder),
  };
  useCameraDevice.mockReturnValue({hasTorch: true});
  useVideoOutput.mockReturnValue(videoOutput);
});
afterEach(() => jest.useRealTimers());

const getCameraProps = () => Camera.mock.lastCall[0];

async function startRecording() {
  const ref = createRef();
  render(<RecordingCamera ref={ref} position="front" isActive hasAudio />);
  const recording = await ref.current.startRecording(REQUEST);
  const [onFinished, onError] = recorder.startRecording.mock.lastCall;
  return {recording, onFinished, onError};
}

test('a front-camera take is upright and unmirrored', async () => {
  await startRecording();

  expect(getCameraProps()).toMatchObject({
    mirrorMode: 'off',
    orientationSource: 'device',
  });
});

test('the front viewfinder still looks like a mirror', async () => {
  await startRecording();

  expect(screen.root).toHaveStyle({transform: [{scaleX: -1}]});
});

test('a take is written to app storage, within its limits', async () => {
  await startRecording();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: '/documents/recordings/a.mp4',
    maxDuration: 15,
    maxFileSize: 1000,
  });
});

test('a take is an H.264 MP4 with sound', async () => {
  await startRecording();

  expect(useVideoOutput).toHaveBeenCalledWith({
    enableAudio: true,
    fileType: 'mp4',
  });
  expect(videoOutput.setOutputSettings).toHaveBeenCalledWith({codec: 'h264'});
});

test('a stopped take ends only once the file is closed', async () => {
  const {recording, onFinished} = await startRecording();
  const handleEnd = jest.fn();
  recording.endReason.then(handleEnd);

  await act(async () => recording.stopRecording());
  expect(handleEnd).not.toHaveBeenCalled();

  onFinished('', 'stopped');
  expect(await recording.endReason).toBe('stopped');
});

test.each([
  ['stopped', 'interrupted'],
  ['max-duration-reached', 'durationLimit'],
  ['max-file-size-reached', 'sizeLimit'],
])('an unrequested end as %s is %s', async (finishedReason, expected) => {
  const {recording, onFinished} = await startRecording();

  onFinished('', finishedReason);

  expect(await recording.endReason).toBe(expected);
});

test('a recorder error is an interruption, so the file is still used', async () => {
  const {recording, onError} = await startRecording();

  onError(new Error('Recording stopped'));

  expect(await recording.endReason).toBe('interrupted');
});

test('a call closes the file', async () => {
  await startRecording();

  getCameraProps().onInterruptionStarted();

  expect(recorder.stopRecording).toHaveBeenCalled();
});

test('the torch is set only on a camera where it was used', () => {
  const torchModes = [];
  render(<RecordingCamera position="back" isActive />);

  for (const [position, isTorchOn] of [
    ['back', false],
    ['back', true],
    ['back', false],
    ['front', false],
  ]) {
    screen.rerender(
      <RecordingCamera position={position} isActive isTorchOn={isTorchOn} />,
    );
    torchModes.push(getCameraProps().torchMode);
  }

  expect(torchModes).toEqual([undefined, 'on', 'off', undefined]);
});

test('the preview alone can be layered, and creates no recorder', () => {
  render(<CameraPreview position="front" isActive />);

  expect(getCameraProps().implementationMode).toBe('compatible');
  expect(useVideoOutput).not.toHaveBeenCalled();
});

test('onReady is called again after a camera switch', () => {
  const handleReady = jest.fn();
  render(<CameraPreview position="back" isActive onReady={handleReady} />);
  act(() => getCameraProps().onStarted());

  useCameraDevice.mockReturnValue({hasTorch: false});
  screen.rerender(
    <CameraPreview position="front" isActive onReady={handleReady} />,
  );
  act(() => getCameraProps().onConfigured());

  expect(handleReady.mock.calls.flat()).toEqual([
    {hasTorch: true},
    {hasTorch: false},
  ]);
});

test('a missing camera is reported after a timeout', () => {
  jest.useFakeTimers();
  useCameraDevice.mockReturnValue(undefined);
  const handleError = jest.fn();
  render(<CameraPreview position="back" isActive onError={handleError} />);

  jest.advanceTimersByTime(5000);

  expect(handleError).toHaveBeenCalledTimes(1);
});

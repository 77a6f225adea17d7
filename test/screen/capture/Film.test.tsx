import {act, screen} from '@testing-library/react-native';
import {pressLabel, pressText} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {addMoveWith, buildSaveActions, expectStoredCount} from './steps';

async function openFilm(permissionStatuses = {}) {
  const services = await renderApp({actions: buildSaveActions(1)});
  Object.assign(services.permissions.statuses, permissionStatuses);
  await addMoveWith('Film');
  return services;
}

async function filmTake() {
  await pressLabel('Start filming');
  await pressLabel('Stop filming');
  await screen.findByText('Your take');
}

test('a denied camera is explained, with a link to Settings', async () => {
  const {permissions} = await openFilm({camera: 'denied'});

  await pressText('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(permissions.openSettings).toHaveBeenCalled();
});

test('a denied microphone films silently and says so', async () => {
  const {camera} = await openFilm({microphone: 'denied'});

  expect(await screen.findByText(/^No sound/)).toBeOnTheScreen();
  expect(camera.props.hasAudio).toBe(false);
});

test('switching camera turns the torch off', async () => {
  const {camera} = await openFilm();
  await pressLabel('Turn torch on');
  expect(camera.props.isTorchOn).toBe(true);

  await pressLabel('Use front camera');

  expect(camera.props).toMatchObject({position: 'front', isTorchOn: false});
});

test('the countdown sounds each second, then films', async () => {
  const {audio} = await openFilm();
  await pressText('Countdown: Off');

  await pressLabel('Start filming');
  await screen.findByLabelText('Stop filming');

  expect(audio.tones).toHaveLength(3);
});

test('a cancelled countdown films nothing', async () => {
  const {camera} = await openFilm();
  await pressText('Countdown: Off');
  await pressLabel('Start filming');

  await pressLabel('Cancel countdown');

  expect(screen.queryByLabelText(/^Filming starts/)).toBeNull();
  expect(camera.recorder.startRecording).not.toHaveBeenCalled();
});

test('auto-stop limits the recording', async () => {
  const {camera} = await openFilm();
  await pressText('Auto-stop: Off');

  await pressLabel('Start filming');

  expect(camera.recorder.startRecording).toHaveBeenCalledWith(
    expect.objectContaining({maxDurationMs: 10_000}),
  );
});

test('a complete retake replaces the previous take', async () => {
  const {camera, files} = await openFilm();
  await filmTake();

  await pressText('Retake');
  await filmTake();

  const [{path}] = camera.recorder.startRecording.mock.lastCall;
  expect(await files.listFiles('recordings')).toMatchObject([{path}]);
});

test('an interrupted retake keeps both takes', async () => {
  const services = await openFilm();
  await filmTake();
  await pressText('Retake');
  await pressLabel('Start filming');

  await act(async () => services.camera.endRecording('interrupted'));

  await expectStoredCount(services, 'moveDrafts', 2);
});

test('closing the camera after "Retake" keeps the take as a draft', async () => {
  const services = await openFilm();
  await filmTake();
  await pressText('Retake');

  await pressLabel('Close');

  await expectStoredCount(services, 'moveDrafts', 1);
});

test('the camera choice is kept for the next visit', async () => {
  const {camera} = await openFilm();
  await pressLabel('Use front camera');
  await pressLabel('Close');

  await addMoveWith('Film');

  await screen.findByLabelText('Start filming');
  expect(camera.props.position).toBe('front');
});

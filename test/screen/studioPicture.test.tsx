import {act, fireEvent, screen} from '@testing-library/react-native';
import {saveMove} from '../../src/core/slices/moves.slice';
import {updateSettings} from '../../src/core/slices/settings.slice';
import {pressButton} from '../support/interactions';
import {
  buildVideoMove,
  getClockVideo,
  openStudio,
  openStudioWithSet,
} from '../support/openStudio';
import {buildMove} from '../support/records';
import {createTestServices} from '../support/services';

const videoMove = buildVideoMove('Grapevine');
const linkMove = buildMove({linkUrl: 'https://example.org/shuffle.mp4'});
const LINK_NOTICE = /A link can't be a ghost/;

const getGhostSwitch = () => screen.getByRole('switch', {name: 'Ghost'});
const queryByTestId = testId =>
  screen.queryByTestId(testId, {includeHiddenElements: true});

function openMove(move, settings = {}, services) {
  return openStudio('Moves', move.name, {
    actions: [saveMove(move), updateSettings(settings)],
    services,
  });
}

async function openSpeakerDelay() {
  await pressButton('Practice options');
  await pressButton(/Speaker delay/);
}

test('a link move explains why it has no ghost', async () => {
  await openMove(linkMove);

  fireEvent.press(getGhostSwitch());

  expect(await screen.findByText(LINK_NOTICE)).toBeOnTheScreen();
  expect(getGhostSwitch()).not.toBeChecked();
});

test('a set suspends the ghost for a link move', async () => {
  await openStudioWithSet([videoMove, linkMove]);
  fireEvent.press(getGhostSwitch());
  expect(queryByTestId('reference-pane')).toHaveStyle({opacity: 0.5});

  await pressButton('Next move');

  expect(await screen.findByText(LINK_NOTICE)).toBeOnTheScreen();
  expect(queryByTestId('reference-pane')).not.toHaveStyle({opacity: 0.5});
});

test('the camera can be turned off', async () => {
  await openMove(videoMove);

  await pressButton('Turn the camera off');

  expect(queryByTestId('hands-free-camera')).toBeNull();
});

test('a camera that is off requests no permission', async () => {
  const services = createTestServices();
  const requestSpy = jest.spyOn(services.permissions, 'requestPermission');

  await openMove(videoMove, {studioCameraEnabled: false}, services);

  expect(requestSpy).not.toHaveBeenCalled();
});

test('the ghost turns the camera on', async () => {
  await openMove(videoMove, {studioCameraEnabled: false});

  await act(async () => fireEvent.press(getGhostSwitch()));

  expect(queryByTestId('hands-free-camera')).not.toBeNull();
});

test('a camera that failed can be retried', async () => {
  const {camera} = await openMove(videoMove);
  act(() => camera.props.onError(new Error('Camera in use')));

  await pressButton('Try again');

  expect(queryByTestId('hands-free-camera')).not.toBeNull();
});

test('another screen releases the camera', async () => {
  const {camera} = await openMove(videoMove);

  await openSpeakerDelay();

  expect(camera.props.isActive).toBe(false);
});

test('another screen returns the external display to mirroring', async () => {
  const {externalDisplay} = await openMove(videoMove);
  act(() => externalDisplay.setDisplaySize({width: 1920, height: 1080}));
  expect(queryByTestId('external-stage')).not.toBeNull();

  await openSpeakerDelay();

  expect(queryByTestId('external-stage')).toBeNull();
});

test('saying "slower" on the free tier keeps full speed and says why', async () => {
  const {voice} = await openMove(videoMove, {handsFree: 'voice'});
  await screen.findByText('Listening');

  await act(async () => voice.emitSpeech('slower'));

  expect(await screen.findByText(/Slowing down is part of/)).toBeOnTheScreen();
  expect(getClockVideo()).toHaveProp('rate', 1);
});

import {act, screen} from '@testing-library/react-native';
import {updateSettings} from '../../src/core/slices/settings.slice';
import {advanceTime, pressButton} from '../support/interactions';
import {
  buildVideoMove,
  emitVideoEvent,
  getClockVideo,
  openStudioWithSet,
} from '../support/openStudio';
import {buildMove} from '../support/records';

const shuffle = buildVideoMove('Shuffle');
const grapevine = buildVideoMove('Grapevine');
const FILE_ERROR = {error: {code: -11800}};

const getPositionText = () => screen.getByText(/^\d of \d · Warm-up$/);
const getPauseButton = () => screen.getByRole('button', {name: 'Pause'});

async function playSet(moves) {
  await openStudioWithSet(moves);
  await pressButton('Play');
}

jest.useFakeTimers();

test('a duplicate end event does not skip a repeated move', async () => {
  await playSet([shuffle, shuffle, grapevine]);

  await emitVideoEvent('end');
  await emitVideoEvent('end');

  expect(getPositionText()).toHaveTextContent(/^2 of 3/);
  expect(getPauseButton()).toBeOnTheScreen();
});

test('a finished set waits at its first move', async () => {
  await playSet([shuffle, grapevine]);
  await pressButton('Next move');

  await emitVideoEvent('end');

  expect(getPositionText()).toHaveTextContent(/^1 of 2/);
  expect(getClockVideo()).toHaveProp('paused', true);
});

test('each repeat of an unplayable move is skipped', async () => {
  await playSet([shuffle, shuffle, grapevine]);

  await emitVideoEvent('error', FILE_ERROR);
  await advanceTime(3000);
  await advanceTime(3000);

  expect(getPositionText()).toHaveTextContent(/^3 of 3/);
  expect(getPauseButton()).toBeOnTheScreen();
});

test('a paused set stays on an unplayable move', async () => {
  await playSet([shuffle, grapevine]);
  await pressButton('Pause');

  await emitVideoEvent('error', FILE_ERROR);
  await advanceTime(3000);

  expect(getPositionText()).toHaveTextContent(/^1 of 2/);
});

test('saying "play" on an unplayable move plays the next one', async () => {
  const {voice} = await openStudioWithSet([shuffle, grapevine], {
    actions: [updateSettings({handsFree: 'voice'})],
  });
  await screen.findByText('Listening');
  await emitVideoEvent('error', FILE_ERROR);

  await act(async () => voice.emitSpeech('play'));

  expect(getPositionText()).toHaveTextContent(/^2 of 2/);
  expect(getPauseButton()).toBeOnTheScreen();
});

test('a page link lasts 30 seconds in a set', async () => {
  await openStudioWithSet([buildMove(), grapevine]);

  expect(
    screen.getByRole('slider', {name: 'Position'}),
  ).toHaveAccessibilityValue({text: '0:00 of 0:30'});
});

test('a loop ends when the set goes to a repeat of the same move', async () => {
  await openStudioWithSet([shuffle, shuffle]);
  await pressButton('Loop this eight');

  await pressButton('Next move');

  expect(screen.queryByRole('button', {name: 'Stop looping'})).toBeNull();
});

test.each([
  ['paid', true, 0.75],
  ['free', false, 1],
])(
  'a starting BPM of 90 on the %s tier',
  async (_tier, isPro, expectedRate) => {
    await openStudioWithSet([shuffle], {startBpm: 90, isPro});

    expect(getClockVideo()).toHaveProp('rate', expectedRate);
  },
);

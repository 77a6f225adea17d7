import {act, fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildMove, buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';
import {buildClip} from '../support/timelineRecords';

const move = buildMove({videoPath: 'media/shuffle.mp4', durationMs: 4000});
const routine = buildRoutine({clips: [buildClip({moveId: move.id})]});

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

async function openRoutines(routines) {
  await renderApp({
    actions: [saveMove(move), ...routines.map(record => saveRoutine(record))],
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Routines'}));
}

async function openTimeline() {
  await openRoutines([routine]);
  await pressButton(routine.name);
}

test('a fourth free routine opens the Paywall instead of the form', async () => {
  await openRoutines(times(3, () => buildRoutine()));

  await pressButton('New routine');

  expect(
    await screen.findByRole('button', {name: /Restore/}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Choose music')).toBeNull();
});

test('adding a cue on the free tier opens the Paywall', async () => {
  await openTimeline();

  await pressButton('Add cue');

  expect(
    await screen.findByRole('button', {name: /Restore/}),
  ).toBeOnTheScreen();
});

test('a clip can be moved and resized without a gesture', async () => {
  await openTimeline();

  await pressButton('Shuffle, Track 1, Eight 1 · 1, 8 counts');
  await pressButton('One count later');
  await pressButton('One count longer');

  expect(
    screen.getByRole('button', {
      name: 'Shuffle, Track 1, Eight 1 · 2, 9 counts',
    }),
  ).toBeOnTheScreen();
});

test('a clip player is muted and leaves audio focus to the music', async () => {
  await openTimeline();

  const video = await screen.findByTestId('clip-video', {
    includeHiddenElements: true,
  });

  expect(video.props).toMatchObject({
    muted: true,
    disableFocus: true,
    disableAudioSessionManagement: true,
  });
});

import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {createSteadySections} from '../../src/domain/count/section';
import {pressButton, typeText} from '../support/interactions';
import {buildMove, buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';
import {createSubscription} from '../support/services/billing';
import {buildClip} from '../support/timelineRecords';

const move = buildMove({videoPath: 'media/shuffle.mp4', durationMs: 4000});
const routine = buildRoutine({clips: [buildClip({moveId: move.id})]});

async function openRoutines(routines, services = createTestServices()) {
  await renderApp({
    services,
    actions: [saveMove(move), ...routines.map(record => saveRoutine(record))],
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Routines'}));
}

async function openTimeline(fields = {}, services = createTestServices()) {
  await openRoutines([{...routine, ...fields}], services);
  await pressButton(routine.name);
  return services;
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

describe('a routine with an intro', () => {
  const sections = createSteadySections(120, 4286);

  test('takes its first move on the first 1', async () => {
    await openTimeline({sections, clips: []});

    await pressButton('Add move');
    await pressButton(/Shuffle/);

    expect(
      screen.getByRole('button', {name: /^Shuffle, Track 1, Eight 1 · 1,/}),
    ).toBeOnTheScreen();
  });

  test('opens its Workbook at the playhead', async () => {
    await openTimeline({sections});

    await pressButton('Workbook');

    expect(
      await screen.findByRole('timer', {name: 'Count 1'}),
    ).toBeOnTheScreen();
  });
});

test('a clip player is muted and leaves audio focus to the music', async () => {
  await openTimeline();

  const video = await screen.findByTestId('clip-video', {
    includeHiddenElements: true,
  });

  expect(video.props).toMatchObject({
    muted: true,
    selectedAudioTrack: {type: 'disabled'},
    disableFocus: true,
    disableAudioSessionManagement: true,
  });
});

test('a clip whose video fails displays a card', async () => {
  await openTimeline();

  fireEvent(
    await screen.findByTestId('clip-video', {includeHiddenElements: true}),
    'error',
  );

  expect(screen.getByText("This video can't be played")).toBeOnTheScreen();
});

test('an overlap is refused with its reason', async () => {
  await openTimeline({
    clips: [
      buildClip({moveId: move.id, endMs: 4000}),
      buildClip({moveId: move.id, startMs: 4000, endMs: 8000}),
    ],
  });

  await pressButton('Shuffle, Track 1, Eight 1 · 1, 8 counts');
  await pressButton('One count longer');

  expect(await screen.findByText(/same track can't overlap/)).toBeOnTheScreen();
});

test('a cue beyond the music is refused with its reason', async () => {
  const services = createTestServices();
  services.billing.appStore.subscription = createSubscription('annual');
  await openTimeline({}, services);

  await pressButton('Add cue');
  await typeText('Time', '1:05');
  await pressButton('Save');

  expect(
    await screen.findByText(/start and end of the music/),
  ).toBeOnTheScreen();
});

test('a count section is added with a start time and BPM', async () => {
  await openTimeline();

  await pressButton('Add count section');
  await typeText('Start time', '0:08');
  await typeText('BPM', '90');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: 'Count section at 0:08: 90 BPM'}),
  ).toBeOnTheScreen();
});

test('a file that is not music is refused in the form', async () => {
  const services = createTestServices();
  const {pickDocument, createPickedFile} = services.mediaPicker;
  pickDocument.mockResolvedValue(createPickedFile('photo.jpg'));
  await openRoutines([routine], services);

  await pressButton('New routine');
  await pressButton(/^Choose music/);

  expect(await screen.findByText(/This file isn't music/)).toBeOnTheScreen();
});

test('music that arrives under the count editor keeps the edited counts', async () => {
  const {mediaPicker} = await openTimeline({musicDurationMs: 5000});
  let resolvePick;
  mediaPicker.pickDocument.mockReturnValue(
    new Promise(resolve => {
      resolvePick = resolve;
    }),
  );
  await pressButton('Music');
  await pressButton(/^Choose music/);
  await pressButton('Counts');
  await pressButton(/Double/);

  resolvePick(mediaPicker.createPickedFile('music-short.wav'));
  await screen.findByText(/This recording is silent/);
  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Count section at 0:00: 240 BPM'}),
  ).toBeOnTheScreen();
});

test('deleting a routine from its timeline returns to the list', async () => {
  await openTimeline();

  await pressButton('More');
  await pressButton('Delete routine');
  await pressButton('Delete');

  expect(await screen.findByText('Build your first routine')).toBeOnTheScreen();
});

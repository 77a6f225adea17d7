import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';

const MUSIC_PATH = 'media/song.wav';
const buildCue = atMs => ({
  id: 'cue',
  atMs,
  preset: 'turn',
  text: '',
  durationMs: 1500,
});

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}

async function openCountEditor(fields = {}) {
  const routine = buildRoutine(fields);
  const services = await renderApp({actions: [saveRoutine(routine)]});
  await services.files.copyFromUri(
    services.mediaPicker.createPickedFile('music-short.wav').uri,
    MUSIC_PATH,
  );
  fireEvent.press(screen.getByRole('tab', {name: 'Routines'}));
  await pressButton(routine.name);
  await pressButton('Counts');
  await screen.findByTestId('tap-pad');

  return function expectStoredRoutine(expectedFields) {
    return waitFor(async () => {
      const {store} = await openLibrary(services);
      expect(store.getState().routines[routine.id]).toMatchObject(
        expectedFields,
      );
    });
  };
}

function tapPad(intervalMs, tapCount) {
  const pad = screen.getByTestId('tap-pad');
  const firstTapMs = Date.now() - intervalMs * tapCount;
  const now = jest.spyOn(Date, 'now');
  for (let index = 0; index < tapCount; index += 1) {
    now.mockReturnValue(firstTapMs + index * intervalMs);
    fireEvent(pad, 'responderStart', {
      nativeEvent: {timestamp: index * intervalMs},
    });
  }
  now.mockRestore();
}

test('tapping sets the tempo of a routine without music, as one undo step', async () => {
  const expectStoredRoutine = await openCountEditor({cues: [buildCue(4000)]});

  tapPad(600, 6);
  await expectStoredRoutine({
    sections: [{bpm: 100}],
    cues: [buildCue(4800)],
    musicDurationMs: 72_000,
  });

  await pressButton('Undo');
  await expectStoredRoutine({
    sections: [{bpm: 120}],
    cues: [buildCue(4000)],
    musicDurationMs: 60_000,
  });
});

test('redo applies an undone preset again', async () => {
  const expectStoredRoutine = await openCountEditor();
  fireEvent.press(screen.getByRole('tab', {name: 'Counting'}));
  fireEvent.press(screen.getByRole('radio', {name: 'Salsa'}));

  await pressButton('Undo');
  await pressButton('Redo');

  await expectStoredRoutine({sections: [{silentCounts: [4, 8]}]});
});

test('cancelling a conflicting nudge changes nothing', async () => {
  const cues = [buildCue(59_995)];
  const expectStoredRoutine = await openCountEditor({
    musicPath: MUSIC_PATH,
    cues,
  });

  await pressButton(/Later/);
  await pressButton('Cancel');

  expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  await expectStoredRoutine({sections: [{startMs: 0}], cues});
});

test('silent music says so and offers tapping', async () => {
  await openCountEditor({musicPath: MUSIC_PATH});

  await pressButton('Find the beat');

  expect(
    await screen.findByText(
      'This recording is silent. Tap along to set the counts.',
    ),
  ).toBeOnTheScreen();
});

test('slowing down on the free tier opens the Paywall', async () => {
  await openCountEditor();

  await pressButton('Speed 1.0×');

  expect(
    await screen.findByRole('button', {name: /^Restore/}),
  ).toBeOnTheScreen();
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {createSection} from '../../src/domain/count/section';
import {createDrumTrack} from '../core/beat/support';
import {createSpeech} from '../domain/beat/signals';
import {pressButton, typeText} from '../support/interactions';
import {buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';
import {buildCue} from '../support/timelineRecords';

const MUSIC_PATH = 'media/song.wav';
const buildCueAt = atMs => buildCue({id: 'cue', atMs});

function createServicesWithSound(samples) {
  const services = createTestServices();
  services.audioDecoder.decodeChannels.mockResolvedValue([samples]);
  return services;
}

async function openCountEditor(fields = {}, services = createTestServices()) {
  const routine = buildRoutine(fields);
  await renderApp({actions: [saveRoutine(routine)], services});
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
  const expectStoredRoutine = await openCountEditor({cues: [buildCueAt(4000)]});

  tapPad(600, 6);
  await expectStoredRoutine({
    sections: [{bpm: 100}],
    cues: [buildCueAt(4800)],
    musicDurationMs: 72_000,
  });

  await pressButton('Undo');
  await expectStoredRoutine({
    sections: [{bpm: 120}],
    cues: [buildCueAt(4000)],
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
  const cues = [buildCueAt(59_995)];
  const expectStoredRoutine = await openCountEditor({
    musicPath: MUSIC_PATH,
    cues,
  });

  await pressButton(/Later/);
  await pressButton('Cancel');

  expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  await expectStoredRoutine({sections: [{startMs: 0}], cues});
});

test('a conflicting correction can leave the cues in time', async () => {
  const cues = [buildCueAt(59_000)];
  const expectStoredRoutine = await openCountEditor({
    musicPath: MUSIC_PATH,
    cues,
  });

  await pressButton('120 BPM');
  await typeText('BPM', '112,5');
  await pressButton('Save');
  await pressButton('Leave them in time');

  await expectStoredRoutine({sections: [{bpm: 112.5}], cues});
});

test('an edit that renumbers later eights says so', async () => {
  await openCountEditor({
    musicPath: MUSIC_PATH,
    sections: [createSection(), createSection({startMs: 48_000, bpm: 90})],
  });

  await pressButton(/Double/);

  expect(
    await screen.findByText(/later eights have new numbers/),
  ).toBeOnTheScreen();
});

test('a section can be named, moved and given a tempo', async () => {
  const expectStoredRoutine = await openCountEditor({
    musicPath: MUSIC_PATH,
    sections: [createSection(), createSection({startMs: 16_000})],
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Sections'}));

  await pressButton('Edit Section 2');
  await typeText('Name', 'Chorus');
  await typeText('Starts at', '0:08');
  await typeText('BPM', '90');
  await pressButton('Save');

  await expectStoredRoutine({
    sections: [{bpm: 120}, {name: 'Chorus', startMs: 8000, bpm: 90}],
  });
});

describe('the timeline under the editor', () => {
  const querySection = bpm =>
    screen.queryByLabelText(`Count section at 0:00: ${bpm} BPM`, {
      includeHiddenElements: true,
    });

  test('does not render an edit', async () => {
    await openCountEditor();

    await pressButton(/Half/);

    expect(querySection(120)).not.toBeNull();
  });

  test('displays the edit once it is uncovered', async () => {
    await openCountEditor();
    await pressButton(/Half/);

    await pressButton('Back');

    expect(querySection(60)).not.toBeNull();
  });
});

describe('counts that were found after manual ones', () => {
  const manualCounts = {
    countSource: 'manual',
    sections: [createSection({bpm: 77})],
  };

  async function replaceManualCounts() {
    const expectStoredRoutine = await openCountEditor(
      {musicPath: MUSIC_PATH, ...manualCounts},
      createServicesWithSound(createDrumTrack()),
    );
    await pressButton('Find the beat');
    await screen.findByText(/Replace the counts you set/);
    await pressButton('Replace my counts');
    return expectStoredRoutine;
  }

  test('replace them on request', async () => {
    const expectStoredRoutine = await replaceManualCounts();

    await expectStoredRoutine({countSource: 'detected'});
  });

  test('can be undone', async () => {
    const expectStoredRoutine = await replaceManualCounts();

    await pressButton('Undo');

    await expectStoredRoutine(manualCounts);
  });
});

test('speech says so and offers tapping', async () => {
  await openCountEditor(
    {musicPath: MUSIC_PATH},
    createServicesWithSound(createSpeech(5, 2)),
  );

  await pressButton('Find the beat');

  expect(
    await screen.findByText(/perhaps only talking\. Tap along/),
  ).toBeOnTheScreen();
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

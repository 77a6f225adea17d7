import {act, fireEvent, screen} from '@testing-library/react-native';
import {saveMove} from '../../src/core/slices/moves.slice';
import {createSection} from '../../src/domain/count/section';
import {pressButton} from '../support/interactions';
import {buildMove} from '../support/records';
import {renderApp} from '../support/renderApp';

async function openStudio(overrides = {}) {
  const move = buildMove({
    videoPath: 'media/a.mp4',
    durationMs: 16_000,
    sections: [createSection()],
    ...overrides,
  });
  const services = await renderApp({actions: [saveMove(move)]});
  fireEvent.press(screen.getByRole('tab', {name: 'Studio'}));
  await pressButton(/Shuffle/);
  await screen.findByRole('button', {name: 'Play'});
  return services;
}

function adjustSlider(name: string, actionName: string) {
  fireEvent(screen.getByRole('slider', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

test('an empty picker leads to the Library', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', {name: 'Studio'}));

  await pressButton('Go to Library');

  expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
});

test('a screen reader can read the count after a step', async () => {
  await openStudio();

  await pressButton('Next count');

  expect(await screen.findByRole('timer', {name: 'Count 2'})).toBeOnTheScreen();
});

test('a move without counts offers to set them', async () => {
  await openStudio({sections: []});

  expect(
    screen.getByRole('button', {name: 'Set the counts'}),
  ).toBeOnTheScreen();
});

test('a missing file is named as the cause of a player error', async () => {
  await openStudio();

  fireEvent(
    screen.getByTestId('clock-video', {includeHiddenElements: true}),
    'error',
    {error: {code: -11800}},
  );

  expect(
    await screen.findByText('The file is missing from this phone'),
  ).toBeOnTheScreen();
});

test('a clip that loads without a picture names its format as the cause', async () => {
  await openStudio();

  fireEvent(
    screen.getByTestId('clock-video', {includeHiddenElements: true}),
    'load',
    {duration: 16, naturalSize: {width: 0, height: 0}},
  );

  expect(
    screen.getByText("This phone can't play this format"),
  ).toBeOnTheScreen();
});

test('a page link runs the count without a player', async () => {
  await openStudio({
    videoPath: undefined,
    linkUrl: 'https://www.youtube.com/watch?v=abcdefghijk',
  });

  await pressButton('Play');

  expect(
    await screen.findByRole('timer', {name: /Count [2-8]/}),
  ).toBeOnTheScreen();
});

test('a phone call pauses playback', async () => {
  const {audio} = await openStudio();
  await pressButton('Play');

  act(audio.emitInterruption);

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('slowing down with a screen reader opens the Paywall on the free tier', async () => {
  await openStudio();

  adjustSlider('Speed', 'decrement');

  expect(
    await screen.findByRole('button', {name: /Restore/}),
  ).toBeOnTheScreen();
});

test('the speaker delay is adjustable with a screen reader', async () => {
  await openStudio();
  await pressButton('Practice options');
  await pressButton(/Speaker delay/);
  await screen.findByRole('slider', {name: 'Delay'});

  adjustSlider('Delay', 'increment');

  expect(screen.getByRole('slider', {name: 'Delay'})).toHaveAccessibilityValue({
    text: '10 ms',
  });
});

test('tapping 200 ms after each click sets the speaker delay to 200 ms', async () => {
  const {audio} = await openStudio();
  await pressButton('Practice options');
  await pressButton(/Speaker delay/);
  const startButton = await screen.findByRole('button', {
    name: 'Start the clicks',
  });
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
  fireEvent.press(startButton);

  for (const {timeMs} of audio.tones.slice(0, 10)) {
    nowSpy.mockReturnValue(timeMs + 200);
    fireEvent(
      screen.getByRole('button', {name: /Tap on each click/}),
      'responderGrant',
    );
  }
  nowSpy.mockRestore();

  expect(screen.getByRole('slider', {name: 'Delay'})).toHaveAccessibilityValue({
    text: '200 ms',
  });
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {saveMove} from '../../../src/core/slices/moves.slice';
import * as toast from '../../../src/utils/toast';
import {pressButton} from '../../support/interactions';
import {buildMove} from '../../support/records';
import {renderApp} from '../../support/renderApp';
import {readStoredState} from '../../support/storedState';

async function openStudio() {
  const move = buildMove({videoPath: 'media/a.mp4', durationMs: 16_000});
  const services = await renderApp({actions: [saveMove(move)]});
  fireEvent.press(screen.getByRole('tab', {name: 'Studio'}));
  await pressButton(/Shuffle/);
  return services;
}

async function listStoredPractices(services) {
  return Object.values((await readStoredState(services)).practices);
}

function setElapsedMinutes(minutes: number) {
  jest.spyOn(performance, 'now').mockReturnValue(minutes * 60_000);
}

test('ending before the first play logs nothing', async () => {
  const services = await openStudio();

  await pressButton('End practice');
  await screen.findByRole('tab', {name: 'Studio'});

  expect(await listStoredPractices(services)).toEqual([]);
});

test('leaving with Back saves the practice', async () => {
  const services = await openStudio();
  await pressButton('Play');

  await pressButton('Back');

  await waitFor(async () =>
    expect(await listStoredPractices(services)).toMatchObject([
      {refName: 'Shuffle'},
    ]),
  );
});

test('First Eight is announced only after the Studio closes', async () => {
  const showToast = jest.spyOn(toast, 'showToast');
  await openStudio();
  await pressButton('Play');
  await pressButton('Pause');
  expect(showToast).not.toHaveBeenCalled();

  await pressButton('End practice');

  expect(showToast).toHaveBeenCalledWith(
    'success',
    'Achievement unlocked: First Eight',
  );
});

test('time on the Paywall does not count', async () => {
  await openStudio();
  setElapsedMinutes(0);
  await pressButton('Play');

  setElapsedMinutes(2);
  fireEvent(
    screen.getByRole('slider', {name: 'Speed'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'decrement'}},
  );
  await screen.findByRole('button', {name: /Restore/});
  setElapsedMinutes(9);
  await pressButton('Back');
  setElapsedMinutes(10);
  await pressButton('End practice');

  expect(
    await screen.findByLabelText('Time practised: 3:00'),
  ).toBeOnTheScreen();
});

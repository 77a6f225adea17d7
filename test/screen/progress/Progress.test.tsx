import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {unlockAchievement} from '../../../src/core/slices/achievements.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {savePractice} from '../../../src/core/slices/practices.slice';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import * as toast from '../../../src/utils/toast';
import {pressButton, typeText} from '../../support/interactions';
import {buildMove, buildPractice, buildRoutine} from '../../support/records';
import {openProgress} from './steps';

async function openInsights(...actions) {
  await openProgress(actions, 'annual');
  await pressButton(/^Insights/);
}

test('an empty history leads to the Studio', async () => {
  await openProgress();

  await pressButton('Go to the Studio');

  expect(screen.getByRole('tab', {name: 'Studio'})).toBeSelected();
});

test('a recent practice opens its summary', async () => {
  await openProgress([savePractice(buildPractice())]);

  await pressButton(/^Spring showcase/);

  expect(screen.getByLabelText('Time practised: 10:00')).toBeOnTheScreen();
});

describe('achievements', () => {
  const showToast = jest.spyOn(toast, 'showToast');
  const moveActions = times(25, () => saveMove(buildMove()));
  beforeEach(() => showToast.mockClear());

  test('a new achievement is announced once', async () => {
    await openProgress(moveActions);

    expect(showToast.mock.calls).toEqual([
      ['success', 'Achievement unlocked: Library Builder'],
    ]);
  });

  test('a stored achievement is not announced again', async () => {
    await openProgress([
      ...moveActions,
      unlockAchievement({
        id: 'libraryBuilder',
        unlockedAt: '2027-01-04T18:00:00.000Z',
      }),
    ]);

    expect(showToast).not.toHaveBeenCalled();
  });
});

describe('Insights', () => {
  const measuredPractice = buildPractice({
    health: {avgHr: 152, minutesByHeartRateBand: {150: 10}},
  });

  test('the free tier gets the Paywall', async () => {
    await openProgress();

    await pressButton(/^Insights/);

    expect(
      await screen.findByRole('button', {name: /Restore/}),
    ).toBeOnTheScreen();
  });

  test('a lower maximum moves minutes to a higher zone', async () => {
    await openInsights(savePractice(measuredPractice));
    await screen.findByText('Hard 10 min');

    await pressButton(/^Maximum heart rate/);
    await typeText('Beats per minute', ' 165 ');
    await pressButton('Save');

    expect(await screen.findByText('Peak 10 min')).toBeOnTheScreen();
  });

  test('an invalid maximum names the valid range', async () => {
    await openInsights(savePractice(measuredPractice));

    await pressButton(/^Maximum heart rate/);
    await typeText('Beats per minute', '19');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a whole number from 100 to 230'),
    ).toBeOnTheScreen();
  });

  test('a routine that no longer exists keeps its row', async () => {
    await openInsights(savePractice(buildPractice({refName: 'Old solo'})));

    expect(await screen.findByText('Old solo')).toBeOnTheScreen();
  });

  test('a renamed routine shows its current name', async () => {
    const routine = buildRoutine({name: 'Summer showcase'});

    await openInsights(
      saveRoutine(routine),
      savePractice(buildPractice({refId: routine.id})),
    );

    expect(await screen.findByText('Summer showcase')).toBeOnTheScreen();
  });
});

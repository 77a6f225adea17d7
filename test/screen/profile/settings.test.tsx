import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressByRole} from '../../support/interactions';
import {readStoredState} from '../../support/storedState';
import {openSettings} from './steps';

test.each([
  ['none', 'Black Box', 'blackBox'],
  ['annual', 'Milonga', 'milonga'],
])('plan %s can select the theme %s', async (plan, themeName, expectedId) => {
  const services = await openSettings({plan});

  await pressByRole('radio', themeName);

  expect((await readStoredState(services)).settings.themeId).toBe(expectedId);
});

test('a paid theme opens the Paywall on the free tier', async () => {
  await openSettings();

  await pressByRole('radio', /Milonga/);

  expect(screen.getByText('Get every theme with Pro')).toBeOnTheScreen();
});

test('health access turns on when it is granted', async () => {
  await openSettings();

  await pressByRole('switch', /Health access/);

  await waitFor(() =>
    expect(screen.getByRole('switch', {name: /Health access/})).toBeChecked(),
  );
});

test("denied health access links to the system's settings", async () => {
  const {health} = await openSettings();
  health.status = 'denied';

  await pressByRole('switch', /Health access/);
  await pressButton('Open Settings');

  expect(health.openSettings).toHaveBeenCalled();
});

test("plan management opens the store's subscription page", async () => {
  const {billing, externalLinks} = await openSettings({plan: 'monthly'});

  await pressButton(/Manage subscription/);

  expect(externalLinks.openedUrls).toEqual([billing.storeUrls.subscriptions]);
});

test('restore finds a subscription', async () => {
  const {billing} = await openSettings({plan: 'monthly', isReachable: false});
  billing.appStore.isReachable = true;

  await pressButton(/Restore purchases/);

  expect(screen.getByText('Eightbook Pro, monthly')).toBeOnTheScreen();
});

test('restore reports that nothing was found', async () => {
  await openSettings();

  await pressButton(/Restore purchases/);

  expect(
    await screen.findByText(/No subscription was found/),
  ).toBeOnTheScreen();
});

test("the licences include FFmpeg's notice", async () => {
  await openSettings();

  await pressButton('Open-source licences');

  expect(
    screen.getByText(/GNU Lesser General Public License/),
  ).toBeOnTheScreen();
});

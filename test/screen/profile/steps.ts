import {act, fireEvent, screen} from '@testing-library/react-native';
import {openLibrary} from '../../../src/core/persistence/openLibrary';
import {pressButton} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';
import {createSubscription} from '../../support/services/billing';

export async function pressByRole(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function openProfile({
  actions = [],
  plan = 'none',
  isReachable = true,
} = {}) {
  const services = createTestServices();
  Object.assign(services.billing.appStore, {
    subscription: createSubscription(plan),
    isReachable,
  });
  await renderApp({actions, services});
  await pressByRole('tab', 'Profile');
  return services;
}

export async function openSettings(options) {
  const services = await openProfile(options);
  await pressButton('Settings');
  return services;
}

export async function readStoredState(services) {
  return (await openLibrary(services)).store.getState();
}

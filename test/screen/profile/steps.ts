import {pressButton, pressByRole} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

export async function openProfile({
  actions = [],
  plan = 'none',
  isReachable = true,
} = {}) {
  const services = createTestServices();
  services.billing.appStore.isReachable = isReachable;
  await renderApp({actions, plan, services});
  await pressByRole('tab', 'Profile');
  return services;
}

export async function openSettings(options) {
  const services = await openProfile(options);
  await pressButton('Settings');
  return services;
}

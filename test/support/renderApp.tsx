import {render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {confirmSaved} from '../../src/core/persistence/confirmSaved';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {createTestServices} from './services';
import {createSubscription} from './services/billing';

/** Renders the whole app over a library that `actions` have filled. */
export async function renderApp({
  actions = [],
  plan,
  services = createTestServices(),
} = {}) {
  if (plan) {
    services.billing.appStore.subscription = createSubscription(plan);
  }
  const {store} = await openLibrary(services);
  actions.forEach(action => store.dispatch(action));
  await store.dispatch(confirmSaved());

  render(<App services={services} />);
  await screen.findByRole('tab', {name: 'Library'});
  return services;
}

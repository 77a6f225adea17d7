import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

export async function openProgress(actions = [], {isPro = false} = {}) {
  const services = createTestServices();
  if (isPro) {
    await services.billing.purchase('annual');
  }
  await renderApp({actions, services});
  fireEvent.press(screen.getByRole('tab', {name: 'Progress'}));
  await screen.findByText('This week');
  return services;
}

import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';

export async function openProgress(actions = [], plan = 'none') {
  const services = await renderApp({actions, plan});
  fireEvent.press(screen.getByRole('tab', {name: 'Progress'}));
  await screen.findByText('This week');
  return services;
}

import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

jest.mock('../../src/screen/Progress/ProgressScreen', () => ({
  ProgressScreen: () => {
    throw new Error('render failure');
  },
}));

test('the app opens on the Library tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
});

test('a screen that throws offers a way back to the Library', async () => {
  await renderApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});

  fireEvent.press(screen.getByRole('tab', {name: 'Progress'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Back to Library'}));

  expect(await screen.findByRole('tab', {name: 'Library'})).toBeSelected();
});

import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from './interactions';

export async function openWorkbook(routineName, segment = 'Notes') {
  fireEvent.press(screen.getByRole('tab', {name: 'Routines'}));
  await pressButton(new RegExp(`^${routineName}`));
  await pressButton('Workbook');
  fireEvent.press(await screen.findByRole('tab', {name: segment}));
}

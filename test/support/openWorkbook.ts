import {screen, userEvent} from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await userEvent.press(
    await screen.findByRole(role, {name}, {timeout: 10_000}),
  );
}

export async function openWorkbook(routineName) {
  await pressControl('Routines', 'tab');
  await userEvent.press(await screen.findByText(routineName));
  await pressControl('Workbook');
}

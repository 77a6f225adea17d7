import {act, fireEvent, screen} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeText(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Also sends the `onDismiss` event of iOS, which the mocked Modal never does. */
export async function chooseSheetAction(name: string | RegExp) {
  let modal = await screen.findByRole('button', {name});
  while (!modal.props.onDismiss) {
    modal = modal.parent;
  }
  const {onDismiss} = modal.props;
  await pressButton(name);
  await act(async () => onDismiss());
}

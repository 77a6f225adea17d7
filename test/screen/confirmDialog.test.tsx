import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Modal, Platform} from 'react-native';
import {Button, ConfirmProvider, Sheet} from '../../src/components';
import {useConfirm} from '../../src/hooks/useConfirm';
import {i18n} from '../../src/utils/i18n';
import {pressButton} from '../support/interactions';

// A modal whose dismissal is in progress until the test calls `onDismiss`.
jest.mock('../support/MockModal', () => ({MockModal: 'Modal'}));

function AskButton({onAnswer}) {
  const requestConfirmation = useConfirm();
  const options = {title: 'Delete it?', confirmLabel: 'Delete'};
  return (
    <Button
      label="Ask"
      onPress={() => {
        requestConfirmation(options).then(onAnswer);
      }}
    />
  );
}

function Providers({children}) {
  return (
    <I18nextProvider i18n={i18n}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </I18nextProvider>
  );
}

async function confirmDialog() {
  const onAnswer = jest.fn();
  render(<AskButton onAnswer={onAnswer} />, {wrapper: Providers});
  await pressButton('Ask');
  await pressButton('Delete');
  return onAnswer;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('on iOS the answer arrives only after the dialog is dismissed', async () => {
  const onAnswer = await confirmDialog();
  expect(onAnswer).not.toHaveBeenCalled();

  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('on Android the answer arrives without a dismissal event', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await confirmDialog()).toHaveBeenCalledWith(true);
});

test('a dialog is deferred until a closing sheet is dismissed', async () => {
  render(<></>, {wrapper: Providers});
  screen.rerender(
    <Sheet title="Menu" isOpen={false}>
      <AskButton />
    </Sheet>,
  );
  await pressButton('Ask');
  expect(screen.queryByText('Delete it?')).toBeNull();

  screen.rerender(<></>);

  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
});

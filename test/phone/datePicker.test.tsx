import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {NativeModules} from 'react-native';
import {i18n} from '../../src/utils/i18n';

// The library's JavaScript runs for real, and binds this module on import.
const openPicker = jest.fn();
NativeModules.RNDatePicker = {
  openPicker,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {DateDialog} =
  require('../../src/services/phone/datePicker').phoneDatePicker;

function openDialog() {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <I18nextProvider i18n={i18n}>
      <DateDialog title="Date" initialDate="2027-03-28" {...callbacks} />
    </I18nextProvider>,
  );
  const [nativeProps, sendConfirm, sendCancel] = openPicker.mock.lastCall;
  return {...callbacks, nativeProps, sendConfirm, sendCancel};
}

test('the picker opens at local noon of initialDate', () => {
  expect(openDialog().nativeProps).toMatchObject({
    mode: 'date',
    date: new Date(2027, 2, 28, 12).toISOString(),
  });
});

test.each([0, 23])('a time in hour %d is confirmed as its local date', hour => {
  const {sendConfirm, onConfirm} = openDialog();

  sendConfirm({timestamp: new Date(2026, 11, 31, hour).getTime()});

  expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
});

test('dismissing the picker calls onCancel', () => {
  const {sendCancel, onCancel} = openDialog();

  sendCancel();

  expect(onCancel).toHaveBeenCalled();
});

import {useEffect} from 'react';

/** The dialog confirms `nextDate` as soon as it opens, or cancels without one. */
export function createFakeDatePicker() {
  const datePicker = {nextDate: undefined, DateDialog};

  function DateDialog({onConfirm, onCancel}) {
    useEffect(() => {
      if (datePicker.nextDate) {
        onConfirm(datePicker.nextDate);
      } else {
        onCancel();
      }
    }, [onCancel, onConfirm]);
    return null;
  }

  return datePicker;
}

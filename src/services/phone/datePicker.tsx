import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DatePicker from 'react-native-date-picker';
import type {DateDialogProps, DatePickerService} from '../datePicker';

function DateDialog({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DateDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <DatePicker
      modal
      open
      mode="date"
      title={title}
      // The picker keeps the time of day, and no clock change moves noon to another date.
      date={moment(initialDate).hour(12).toDate()}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      onConfirm={date => onConfirm(moment(date).format(moment.HTML5_FMT.DATE))}
      onCancel={onCancel}
    />
  );
}

export const phoneDatePicker: DatePickerService = {DateDialog};

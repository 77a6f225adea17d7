import {useState, type ReactElement} from 'react';
import {Button, Sheet} from '../../src/components';
import {usePalette} from '../../src/hooks/usePalette';
import type {
  DateDialogProps,
  DatePickerService,
} from '../../src/services/datePicker';
import {FONTS} from '../../src/utils/fonts';
import {RADIUS, SPACING} from '../../src/utils/sizes';

function DateDialog({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DateDialogProps): ReactElement {
  const palette = usePalette();
  const [date, setDate] = useState(initialDate);
  const inputStyle = {
    padding: SPACING.md,
    border: `1px solid ${palette.outline}`,
    borderRadius: RADIUS.card,
    font: `16px ${FONTS.regular}`,
    colorScheme: palette.isDark ? 'dark' : 'light',
  };
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Done" disabled={!date} onPress={() => onConfirm(date)} />
      }>
      <input
        type="date"
        aria-label="Date picker"
        max="9999-12-31"
        value={date}
        onChange={event => setDate(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}

export function createBrowserDatePicker(): DatePickerService {
  return {DateDialog};
}

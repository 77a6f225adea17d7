import type {ComponentType} from 'react';

/** Dates are YYYY-MM-DD strings, with no time zone. */
export interface DateDialogProps {
  title: string;
  initialDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export interface DatePickerService {
  /** Opens on mount. Unmount it after either callback. */
  DateDialog: ComponentType<DateDialogProps>;
}

import type {DatePickerService} from '../../src/services/datePicker';

export function createBrowserDatePicker(): DatePickerService {
  return {};
}

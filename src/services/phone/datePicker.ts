import type {DatePickerService} from '../datePicker';

export const phoneDatePicker: DatePickerService = {};

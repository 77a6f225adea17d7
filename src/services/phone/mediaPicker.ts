import type {MediaPickerService} from '../mediaPicker';

export const phoneMediaPicker: MediaPickerService = {};

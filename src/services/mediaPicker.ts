export interface MediaPickerService {}

import type {CameraService} from '../../camera';
import {PhoneCameraPreview} from './PhoneCameraPreview';
import {PhoneRecordingCamera} from './PhoneRecordingCamera';

export const phoneCamera: CameraService = {
  CameraPreview: PhoneCameraPreview,
  RecordingCamera: PhoneRecordingCamera,
};

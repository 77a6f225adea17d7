import type {CameraService} from '../camera';

export const phoneCamera: CameraService = {};

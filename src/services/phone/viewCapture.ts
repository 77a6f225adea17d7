import type {ViewCaptureService} from '../viewCapture';

export const phoneViewCapture: ViewCaptureService = {};

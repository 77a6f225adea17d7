import type {CameraPosition} from '../../services/camera';

/** 0 turns a timer off. */
export const COUNTDOWN_SECONDS = [0, 3, 10];
export const AUTO_STOP_SECONDS = [0, 10, 15, 30, 60];

export interface CameraOptions {
  position: CameraPosition;
  countdownSeconds: number;
  autoStopSeconds: number;
}

export const DEFAULT_CAMERA_OPTIONS: CameraOptions = {
  position: 'back',
  countdownSeconds: 0,
  autoStopSeconds: 0,
};

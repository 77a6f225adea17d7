export const THEME_IDS = [
  'daylight',
  'blackBox',
  'pointe',
  'cypher',
  'milonga',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];
export type HandsFreeMode = 'off' | 'voice' | 'gesture';

/** A timer of 0 seconds is off. */
export interface CameraOptions {
  position: 'front' | 'back';
  countdownSeconds: number;
  autoStopSeconds: number;
}

export interface Settings {
  themeId: ThemeId;
  healthEnabled: boolean;
  handsFree: HandsFreeMode;
  /** Output latency of the speaker, in wall-clock time. */
  speakerDelayMs: number;
  clickEnabled: boolean;
  countInEnabled: boolean;
  studioCameraEnabled: boolean;
  maxHeartRate: number;
  dancerName: string;
  cameraOptions: CameraOptions;
}

export const DEFAULT_SETTINGS: Settings = {
  themeId: 'daylight',
  healthEnabled: false,
  handsFree: 'off',
  speakerDelayMs: 0,
  clickEnabled: false,
  countInEnabled: false,
  studioCameraEnabled: true,
  maxHeartRate: 190,
  dancerName: '',
  cameraOptions: {position: 'back', countdownSeconds: 0, autoStopSeconds: 0},
};

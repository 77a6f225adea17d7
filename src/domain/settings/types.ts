export const THEME_IDS = [
  'daylight',
  'blackBox',
  'pointe',
  'cypher',
  'milonga',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];
export type HandsFreeMode = 'off' | 'voice' | 'gesture';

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
};

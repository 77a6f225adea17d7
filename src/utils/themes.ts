import type {ThemeId} from '../domain/settings/types';

export interface Palette {
  isDark: boolean;
  /** Fades from the header into `page`. */
  gradient: [string, string];
  page: string;
  surface: string;
  surfaceMuted: string;
  divider: string;
  /** Outlines controls, at 3:1 against `surface`. */
  outline: string;
  text: string;
  textMuted: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
  danger: string;
  onDanger: string;
  success: string;
  warning: string;
  highlight: string;
  /** Series and track colours. Text on them uses `onChart`. */
  chart: [string, string, string, string, string];
  onChart: string;
}

export interface Theme {
  palette: Palette;
  /** For the header and the screens that are always dark. */
  stage: Palette;
}

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  header: '#17141C',
  headerEdge: '#FFFFFFB8',
  video: '#000000',
  onVideo: '#FFFFFF',
  record: '#D91E2A',
  scrim: '#08060CB3',
  clear: '#08060C00',
  gold: '#F2C14E',
  silver: '#CBD0D8',
  bronze: '#DDA070',
  onMedal: '#2A1F0A',
} as const;

const DAYLIGHT: Palette = {
  isDark: false,
  gradient: ['#FFC9A3', '#F2DAF2'],
  page: '#F8F5FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F0ECF6',
  divider: '#E2DCEB',
  outline: '#8D859C',
  text: '#1C1824',
  textMuted: '#544D61',
  accent: '#5328C4',
  accentSoft: '#E9E1FD',
  onAccent: '#FFFFFF',
  danger: '#A3151F',
  onDanger: '#FFFFFF',
  success: '#0F5F39',
  warning: '#774500',
  highlight: '#FFE98A',
  chart: ['#5328C4', '#0B6E7A', '#B0306B', '#9A5200', '#35691E'],
  onChart: '#FFFFFF',
};

const BLACK_BOX: Palette = {
  isDark: true,
  gradient: ['#3D2470', '#1E1633'],
  page: '#0E0D12',
  surface: '#1D1B25',
  surfaceMuted: '#2B2836',
  divider: '#363243',
  outline: '#7C758E',
  text: '#F6F3FA',
  textMuted: '#BDB6CC',
  accent: '#FFB27D',
  accentSoft: '#43302A',
  onAccent: '#25130A',
  danger: '#FF9C9C',
  onDanger: '#2B0708',
  success: '#7EE0AC',
  warning: '#FFD470',
  highlight: '#665400',
  chart: ['#B9A2FF', '#6AD5DF', '#FF9DC4', '#FFCB70', '#A4DC84'],
  onChart: '#15121B',
};

const POINTE: Palette = {
  ...DAYLIGHT,
  gradient: ['#F9C6D0', '#FCE4E0'],
  page: '#FDF6F4',
  surfaceMuted: '#F8ECEB',
  divider: '#EEDCDC',
  outline: '#9C8388',
  text: '#2A171D',
  textMuted: '#614A51',
  accent: '#971C50',
  accentSoft: '#FBE0E9',
};

const CYPHER: Palette = {
  ...BLACK_BOX,
  gradient: ['#0B4441', '#0C2425'],
  page: '#090F10',
  surface: '#152022',
  surfaceMuted: '#213033',
  divider: '#2A3C3F',
  outline: '#668084',
  text: '#F0F8F6',
  textMuted: '#ABC3C1',
  accent: '#C8F560',
  accentSoft: '#2C3A1C',
  onAccent: '#131C02',
};

const MILONGA: Palette = {
  ...BLACK_BOX,
  gradient: ['#69121F', '#2F0D14'],
  page: '#130A0C',
  surface: '#261619',
  surfaceMuted: '#382226',
  divider: '#462C31',
  outline: '#917177',
  text: '#FCF3EF',
  textMuted: '#D2B8B6',
  accent: '#F2CB7B',
  accentSoft: '#46331F',
  onAccent: '#261803',
};

export const THEMES: Record<ThemeId, Theme> = {
  daylight: {palette: DAYLIGHT, stage: BLACK_BOX},
  blackBox: {palette: BLACK_BOX, stage: BLACK_BOX},
  pointe: {
    palette: POINTE,
    stage: {...BLACK_BOX, accent: '#FFB0C8', accentSoft: '#462935'},
  },
  cypher: {palette: CYPHER, stage: CYPHER},
  milonga: {palette: MILONGA, stage: MILONGA},
};

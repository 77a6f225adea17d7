import xor from 'lodash/xor';
import type {CountSection} from './types';

type CountPattern = Pick<CountSection, 'beatsPerCount' | 'silentCounts'>;

export const PRESET_IDS = [
  'eights',
  'sixCount',
  'waltz',
  'salsa',
  'twelve',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export const COUNT_PRESETS: Record<PresetId, Required<CountPattern>> = {
  eights: {beatsPerCount: 8, silentCounts: []},
  sixCount: {beatsPerCount: 6, silentCounts: []},
  waltz: {beatsPerCount: 3, silentCounts: []},
  salsa: {beatsPerCount: 8, silentCounts: [4, 8]},
  twelve: {beatsPerCount: 12, silentCounts: []},
};

export function findPresetId(pattern: CountPattern): PresetId | undefined {
  return PRESET_IDS.find(
    id =>
      COUNT_PRESETS[id].beatsPerCount === pattern.beatsPerCount &&
      xor(COUNT_PRESETS[id].silentCounts, pattern.silentCounts).length === 0,
  );
}

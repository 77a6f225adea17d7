import type {TFunction} from 'i18next';
import type {Cue} from './types';

export function getCueText(
  cue: Pick<Cue, 'preset' | 'text'>,
  t: TFunction,
): string {
  return cue.preset === 'custom'
    ? cue.text
    : t(`timeline.cuePreset.${cue.preset}`);
}

/** The stored name, or "Track 2" for an unnamed track. */
export function getTrackName(
  trackNames: readonly string[],
  track: number,
  t: TFunction,
): string {
  return trackNames[track] || t('timeline.trackNumber', {number: track + 1});
}

import type {TFunction} from 'i18next';
import uniq from 'lodash/uniq';
import type {CountSection} from '../../domain/count/types';

/** Such as "120 BPM", or "90 to 120 BPM" when the tempo changes. */
export function describeTempos(
  sections: readonly CountSection[],
  t: TFunction,
): string {
  const tempos = uniq(
    sections
      .filter(section => section.kind === 'counted')
      .map(section => section.bpm),
  );
  return tempos.length === 1
    ? t('common.bpmValue', {bpm: tempos[0]})
    : t('countEditor.detection.tempoRange', {
        minBpm: Math.min(...tempos),
        maxBpm: Math.max(...tempos),
      });
}

import type {TFunction} from 'i18next';
import {MAX_BPM, MIN_BPM} from '../../../domain/count/types';
import type {BpmRange} from '../../../domain/move/bpmRange';

export function formatBpmRange(
  {minBpm, maxBpm}: BpmRange,
  t: TFunction,
): string {
  if (minBpm === MIN_BPM) {
    return t('library.bpmFilter.upTo', {maxBpm});
  }
  return maxBpm === MAX_BPM
    ? t('library.bpmFilter.from', {minBpm})
    : t('library.bpmFilter.between', {minBpm, maxBpm});
}

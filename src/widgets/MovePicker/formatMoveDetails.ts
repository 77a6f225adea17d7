import type {TFunction} from 'i18next';
import {getMoveBpm} from '../../domain/move/moveBpm';
import type {Move} from '../../domain/move/types';

const MAX_LISTED_TAGS = 3;

/** A row's subtitle, such as "120 BPM · house · footwork". */
export function formatMoveDetails(move: Move, t: TFunction): string {
  const bpm = getMoveBpm(move);
  const tempo = bpm === undefined ? [] : [t('common.bpmValue', {bpm})];
  return [...tempo, ...move.tags.slice(0, MAX_LISTED_TAGS)].join(' · ');
}

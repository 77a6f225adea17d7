import type {TFunction} from 'i18next';
import type {Move} from '../../move/types';
import type {Routine} from '../../routine/types';
import {formatCountLabel} from '../sheet/labels';
import type {ChipReference} from './markup';

interface LabelContext {
  routine: Routine;
  moves: Readonly<Record<string, Move>>;
  t: TFunction;
}

/** The chip's current label, or null when its note or move was deleted. */
export function getChipLabel(
  {type, id}: ChipReference,
  {routine, moves, t}: LabelContext,
): string | null {
  if (type === 'move') {
    return moves[id]?.name ?? null;
  }
  const note = routine.countNotes.find(candidate => candidate.id === id);
  return note ? formatCountLabel(routine, note.atMs, t) : null;
}

import minBy from 'lodash/minBy';
import pull from 'lodash/pull';
import type {CountNote} from '../../routine/types';
import {
  getStepsPerCount,
  listSteps,
  type SheetGrid,
  type SheetPosition,
  type SheetRow,
} from './grid';
import {createNoteAt, groupNotesByRow, hasText, positionNote} from './notes';

export interface CopyPlan {
  /** The notes to save: the copies, and the replaced notes with no text. */
  changedNotes: CountNote[];
  copiedCount: number;
  replacedCount: number;
  /** Notes on counts that the target row lacks. */
  skippedCount: number;
}

/** The same count in `targetRow`, at its nearest subdivision. */
function findMatchingPosition(
  {row, step}: SheetPosition,
  targetRow: SheetRow,
): SheetPosition | undefined {
  if (!step) {
    return {row: targetRow, step: null};
  }
  const fraction = step.subdivisionIndex / getStepsPerCount(row.section);
  const targetStep = minBy(
    listSteps(targetRow).filter(({count}) => count === step.count),
    ({subdivisionIndex}) =>
      Math.abs(
        subdivisionIndex / getStepsPerCount(targetRow.section) - fraction,
      ),
  );
  return targetStep && {row: targetRow, step: targetStep};
}

/** Plans replacing the notes of `targetRow` with those of `sourceRow`. */
export function planNoteCopy(
  grid: SheetGrid,
  notes: readonly CountNote[],
  {sourceRow, targetRow}: {sourceRow: SheetRow; targetRow: SheetRow},
  createId: () => string,
): CopyPlan {
  const sources = groupNotesByRow(grid, notes)[sourceRow.index] ?? [];
  const unusedTargets = notes
    .map(note => positionNote(grid, note))
    .filter(({row}) => row.index === targetRow.index);
  const replacedCount = unusedTargets.filter(({note}) => hasText(note)).length;

  const copies = sources.flatMap(source => {
    const position = findMatchingPosition(source, targetRow);
    if (!position) {
      return [];
    }
    const target = unusedTargets.find(
      ({step}) => step?.index === position.step?.index,
    );
    pull(unusedTargets, target);
    const note = target?.note ?? createNoteAt(position, createId());
    return {...note, text: source.note.text};
  });

  return {
    changedNotes: [
      ...copies,
      ...unusedTargets.map(({note}) => ({...note, text: ''})),
    ],
    copiedCount: copies.length,
    replacedCount,
    skippedCount: sources.length - copies.length,
  };
}

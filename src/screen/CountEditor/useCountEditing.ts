import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {clearBeatDetection, getDetectionStatus} from '../../core/beat';
import {
  isRoutine,
  updateCounts,
  type CountedRecord,
  type CountOwner,
  type Counts,
} from '../../core/counts/countOwner';
import type {EditableGrid} from '../../domain/count/beatEdits';
import {hasRenumberedEights} from '../../domain/count/eights';
import {createSteadySections} from '../../domain/count/section';
import type {SectionEdit} from '../../domain/count/sectionEdits';
import {DEFAULT_BPM, type CountSection} from '../../domain/count/types';
import {
  retimeRoutine,
  type RetimeConflict,
  type RoutineTiming,
} from '../../domain/routine/retimeRoutine';
import {useAppDispatch} from '../../hooks/useStore';
import {useUndoHistory} from '../../hooks/useUndoHistory';
import {showToast} from '../../utils/toast';
import type {Playback} from '../../widgets/Player';

type EditedFields = Counts & Partial<RoutineTiming>;

/** One undo step. Each edit in it starts from `record`, and replaces the last. */
export interface Transaction {
  record: CountedRecord;
  grid: EditableGrid;
  hasUndoStep: boolean;
}

export interface PendingEdit {
  conflict: RetimeConflict;
  /** Applies the new sections, and leaves the choreography at its times. */
  leaveInTime(): void;
  cancel(): void;
}

export interface CountEditing {
  grid: EditableGrid;
  /** An edit that awaits an answer, because it would break a timeline rule. */
  pendingEdit: PendingEdit | null;
  canUndo: boolean;
  canRedo: boolean;
  /** Applies `edit`, or displays why it was refused. */
  submitEdit(edit: SectionEdit, transaction?: Transaction): void;
  beginTransaction(): Transaction;
  /** False once another edit, an undo or a redo has followed `transaction`. */
  isTransactionOpen(transaction: Transaction): boolean;
  replaceCounts(counts: Counts): void;
  undo(): void;
  redo(): void;
}

function getEditedFields(record: CountedRecord): EditedFields {
  const counts = pick(record, 'sections', 'countSource');
  return isRoutine(record)
    ? {
        ...counts,
        ...pick(record, 'musicDurationMs', 'clips', 'cues', 'countNotes'),
      }
    : counts;
}

function useEditableGrid(
  {sections, countSource}: CountedRecord,
  durationMs: number,
  {range: {startMs}, source, error}: Playback,
): EditableGrid {
  const isFreeClock = source.kind === 'silent' || error === 'notMedia';
  return useMemo(
    () => ({
      sections:
        sections.length > 0
          ? sections
          : createSteadySections(DEFAULT_BPM, startMs),
      durationMs,
      isPlaceholder: sections.length === 0 || countSource === 'default',
      isFreeClock,
    }),
    [countSource, durationMs, isFreeClock, sections, startMs],
  );
}

export function useCountEditing(
  owner: CountOwner,
  record: CountedRecord,
  playback: Playback,
): CountEditing {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const durationMs = isRoutine(record)
    ? record.musicDurationMs
    : playback.durationMs || Infinity;
  const grid = useEditableGrid(record, durationMs, playback);
  const history = useUndoHistory(getEditedFields(record), writeFields);
  const [pendingEdit, setPendingEdit] = useState<PendingEdit | null>(null);
  const openTransactionRef = useRef<Transaction | null>(null);

  function writeFields(fields: EditedFields): void {
    dispatch(updateCounts(owner, fields));
  }

  /** Its message asks for the counts that have now been set. */
  function dismissDetectionFailure(): void {
    if (dispatch(getDetectionStatus(owner))?.phase === 'failed') {
      dispatch(clearBeatDetection(owner));
    }
  }

  function closeTransaction(): void {
    openTransactionRef.current = null;
    setPendingEdit(null);
  }

  function beginTransaction(): Transaction {
    openTransactionRef.current = {record, grid, hasUndoStep: false};
    return openTransactionRef.current;
  }

  function commitChanges(
    transaction: Transaction,
    changes: Partial<RoutineTiming>,
  ): void {
    const fields: EditedFields = {
      ...getEditedFields(transaction.record),
      ...changes,
      countSource: 'manual',
    };
    setPendingEdit(null);
    if (isEqual(fields, getEditedFields(record))) {
      return;
    }
    if (hasRenumberedEights(record.sections, fields.sections)) {
      showToast('info', t('countEditor.renumbered'));
    }
    if (transaction.hasUndoStep) {
      writeFields(fields);
    } else {
      transaction.hasUndoStep = true;
      history.applyEdit(fields);
      dismissDetectionFailure();
    }
  }

  function undo(): void {
    closeTransaction();
    history.undo();
  }

  function deferEdit(
    transaction: Transaction,
    sections: CountSection[],
    conflict: RetimeConflict,
  ): void {
    setPendingEdit({
      conflict,
      leaveInTime: () => commitChanges(transaction, {sections}),
      cancel: transaction.hasUndoStep ? undo : closeTransaction,
    });
  }

  function submitEdit(
    edit: SectionEdit,
    transaction: Transaction = beginTransaction(),
  ): void {
    if (!edit.ok) {
      showToast('error', t(`countEditor.refusal.${edit.reason}`));
      return;
    }
    if (!isRoutine(transaction.record)) {
      commitChanges(transaction, {sections: edit.sections});
      return;
    }
    const result = retimeRoutine(transaction.record, edit);
    if (result.ok) {
      commitChanges(transaction, result.timing);
    } else {
      deferEdit(transaction, edit.sections, result.conflict);
    }
  }

  return {
    grid,
    pendingEdit,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    submitEdit,
    beginTransaction,
    isTransactionOpen: transaction =>
      transaction === openTransactionRef.current,
    replaceCounts(counts) {
      closeTransaction();
      history.applyEdit({...getEditedFields(record), ...counts});
    },
    undo,
    redo() {
      closeTransaction();
      history.redo();
    },
  };
}

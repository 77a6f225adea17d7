import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import {useCallback, useEffect, useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {retainMedia} from '../../core/media';
import {updateRoutine} from '../../core/slices/routines.slice';
import type {EditResult} from '../../domain/routine/editResult';
import {revertEdit} from '../../domain/routine/revertEdit';
import type {Routine} from '../../domain/routine/types';
import {useAppDispatch, useAppStore} from '../../hooks/useStore';
import {useUndoHistory, type UndoStep} from '../../hooks/useUndoHistory';
import {showToast} from '../../utils/toast';

/** Applies `edit` to the latest routine as an undo step, or displays its refusal. */
export type EditRoutine = (
  edit: (routine: Routine) => EditResult,
) => EditResult;

export interface RoutineEditor {
  editRoutine: EditRoutine;
  /** For use after an `await`, when the rendered routine may be stale. */
  getRoutine(): Routine;
  canUndo: boolean;
  canRedo: boolean;
  undo(): void;
  redo(): void;
}

export function useRoutineEditor(routine: Routine): RoutineEditor {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();

  function revertStep(step: UndoStep<Routine>): Routine | null {
    const {moves} = store.getState();
    const reverted = revertEdit(routine, step, moveId => moveId in moves);
    if (!reverted) {
      showToast('info', t('timeline.undoConflict'));
    }
    return reverted;
  }

  const {past, future, applyEdit, undo, redo} = useUndoHistory(
    routine,
    value => dispatch(updateRoutine(value.id, value)),
    revertStep,
  );

  // Includes the current music, so that the lease precedes the write that drops it.
  useEffect(() => {
    const stepPaths = [...past, ...future].map(step => step.before.musicPath);
    return dispatch(retainMedia(compact([routine.musicPath, ...stepPaths])));
  }, [dispatch, future, past, routine.musicPath]);

  const latestRef = useRef({routine, applyEdit});
  useLayoutEffect(() => {
    latestRef.current = {routine, applyEdit};
  });

  const getRoutine = useCallback(
    () => store.getState().routines[routine.id] ?? latestRef.current.routine,
    [routine.id, store],
  );

  const editRoutine = useCallback<EditRoutine>(
    edit => {
      const storedRoutine = getRoutine();
      const result = edit(storedRoutine);
      if (!result.ok) {
        showToast('error', t(`timeline.violation.${result.reason}`));
      } else if (!isEqual(result.routine, storedRoutine)) {
        latestRef.current.applyEdit(result.routine, storedRoutine);
      }
      return result;
    },
    [getRoutine, t],
  );

  return {
    editRoutine,
    getRoutine,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    undo,
    redo,
  };
}

import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteMove} from '../core/actions';
import {countMoveUsage, type MoveUsage} from '../domain/move/moveUsage';
import type {Move} from '../domain/move/types';
import {useCommitAction} from './useCommitAction';
import {useConfirm} from './useConfirm';
import {useAppStore} from './useStore';

function describeUsage(
  {setItemCount, clipCount}: MoveUsage,
  t: TFunction,
): string {
  const sets = t('library.deleteMove.setUsage', {count: setItemCount});
  const routines = t('library.deleteMove.routineUsage', {count: clipCount});
  if (setItemCount > 0 && clipCount > 0) {
    return t('library.deleteMove.usedInBoth', {
      total: setItemCount + clipCount,
      sets,
      routines,
    });
  }
  if (setItemCount > 0 || clipCount > 0) {
    return t('library.deleteMove.used', {
      usage: clipCount > 0 ? routines : sets,
    });
  }
  return t('library.deleteMove.unused');
}

/** The returned function asks first, and resolves to true once `move` is deleted. */
export function useDeleteMove(): (
  move: Pick<Move, 'id' | 'name'>,
) => Promise<boolean> {
  const {t} = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const commitAction = useCommitAction();

  return useCallback(
    async ({id, name}) => {
      const {sets, routines} = store.getState();
      const usage = countMoveUsage(
        id,
        Object.values(sets),
        Object.values(routines),
      );
      const isConfirmed = await requestConfirmation({
        title: t('library.deleteMove.title', {name}),
        message: describeUsage(usage, t),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && commitAction(deleteMove(id));
    },
    [commitAction, requestConfirmation, store, t],
  );
}

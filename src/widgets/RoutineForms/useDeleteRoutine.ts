import {useTranslation} from 'react-i18next';
import {deleteRoutine} from '../../core/actions';
import type {Routine} from '../../domain/routine/types';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useConfirm} from '../../hooks/useConfirm';

/** Returns a function that confirms, and resolves to whether it deleted. */
export function useDeleteRoutine(): (routine: Routine) => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const commitAction = useCommitAction();

  return async ({id, name}) => {
    const isConfirmed = await requestConfirmation({
      title: t('routines.deleteTitle', {name}),
      message: t('routines.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && commitAction(deleteRoutine(id));
  };
}

import type {UnknownAction} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCommitAction} from '../hooks/useCommitAction';
import {useConfirm} from '../hooks/useConfirm';
import {Button} from './Button';

interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage?: string;
  deleteAction: UnknownAction;
  /** Called once the deletion is written. */
  onDeleted(): void;
}

/** Asks for confirmation, then commits `deleteAction`. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  deleteAction,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const {t} = useTranslation();
  const commitAction = useCommitAction();
  const requestConfirmation = useConfirm();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: confirmTitle,
      message: confirmMessage ?? t('common.cannotBeUndone'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await commitAction(deleteAction))) {
      onDeleted();
    }
  }

  return (
    <Button
      variant="plainDanger"
      icon="trash-can-outline"
      label={label}
      onPress={confirmDelete}
    />
  );
}

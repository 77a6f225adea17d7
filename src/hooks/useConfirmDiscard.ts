import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** The returned function resolves to true when unsaved changes may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

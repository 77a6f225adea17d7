import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from './useAppNavigation';
import {useConfirm} from './useConfirm';

/**
 * Asks before the screen closes with unsaved changes. Returns a function that
 * closes it without asking, for use after a save or a deletion.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isGuardBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canClose =
      isGuardBypassedRef.current ||
      (await requestConfirmation({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isGuardBypassedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}

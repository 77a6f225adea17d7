import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useAppNavigation} from './useAppNavigation';
import {useConfirmDiscard} from './useConfirmDiscard';

/**
 * Asks before the screen closes with unsaved changes. Returns a function that
 * closes it without asking, for use after a save or a deletion.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isGuardBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canClose = isGuardBypassedRef.current || (await confirmDiscard());
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isGuardBypassedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}

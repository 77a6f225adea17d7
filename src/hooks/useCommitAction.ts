import type {UnknownAction} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {commitAction, StorageFullError} from '../core/persistence/confirmSaved';
import {showToast} from '../utils/toast';
import {useAppDispatch} from './useStore';

/**
 * Returns a function that resolves to true once `action` is written. On failure
 * it shows the cause, leaves the state unchanged and resolves to false.
 */
export function useCommitAction(): (action: UnknownAction) => Promise<boolean> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(
    async action => {
      try {
        await dispatch(commitAction(action));
        return true;
      } catch (error) {
        showToast(
          'error',
          t(
            error instanceof StorageFullError
              ? 'common.notEnoughStorage'
              : 'common.saveFailed',
          ),
        );
        return false;
      }
    },
    [dispatch, t],
  );
}

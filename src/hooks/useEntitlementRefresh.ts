import {useCallback, useEffect} from 'react';
import useAppState from 'react-native-appstate-hook';
import {refreshEntitlement} from '../core/plan/billingThunks';
import {useAppDispatch} from './useStore';

/** Queries the store at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const queryStore = useCallback(() => {
    dispatch(refreshEntitlement());
  }, [dispatch]);

  useEffect(queryStore, [queryStore]);
  useAppState({onForeground: queryStore});
}

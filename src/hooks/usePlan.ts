import {useCallback} from 'react';
import {selectIsPro} from '../core/slices/entitlement.slice';
import {
  getRemainingQuota,
  type LimitedItem,
  type PaidFeature,
} from '../domain/plan/access';
import {useAppNavigation} from './useAppNavigation';
import {useAppSelector, useAppStore} from './useStore';

interface Plan {
  isPro: boolean;
  /** Returns false, and opens the Paywall, on the free tier. */
  requirePro(feature: PaidFeature): boolean;
  /** Returns how many items may be added, and opens the Paywall at 0. */
  requireQuota(item: LimitedItem): number;
}

export function usePlan(): Plan {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);

  const requirePro = useCallback(
    (feature: PaidFeature) => {
      const isAllowed = selectIsPro(store.getState());
      if (!isAllowed) {
        navigation.navigate('Paywall', {reason: feature});
      }
      return isAllowed;
    },
    [navigation, store],
  );

  const requireQuota = useCallback(
    (item: LimitedItem) => {
      const state = store.getState();
      const quota = getRemainingQuota(
        item,
        Object.keys(state[item]).length,
        selectIsPro(state),
      );
      if (quota === 0) {
        navigation.navigate('Paywall', {reason: item});
      }
      return quota;
    },
    [navigation, store],
  );

  return {isPro, requirePro, requireQuota};
}

import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useAppState from 'react-native-appstate-hook';
import {refreshEntitlement} from '../core/plan/billingThunks';
import {isInOfflineGrace} from '../domain/plan/entitlement';
import {useServices} from '../services/ServicesContext';
import {showToast} from '../utils/toast';
import {useAppStore} from './useStore';

/**
 * Queries the store at launch, on each return to the foreground and when it
 * reports a change. A failure is shown only when the plan is about to lapse.
 */
export function useEntitlementRefresh(): void {
  const {t} = useTranslation();
  const {billing} = useServices();
  const store = useAppStore();

  const checkEntitlement = useCallback(async () => {
    const outcome = await store.dispatch(refreshEntitlement());
    if (
      outcome === 'unavailable' &&
      isInOfflineGrace(store.getState().entitlement, Date.now())
    ) {
      showToast('info', t('paywall.renewalUnconfirmed'));
    }
  }, [store, t]);

  useEffect(() => {
    checkEntitlement();
    return billing.subscribeToPurchases(checkEntitlement);
  }, [billing, checkEntitlement]);
  useAppState({onForeground: checkEntitlement});
}

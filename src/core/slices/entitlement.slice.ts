import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  isPlanActive,
  NO_SUBSCRIPTION,
  type Entitlement,
} from '../../domain/plan/entitlement';

const initialState: Entitlement = NO_SUBSCRIPTION;

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** Dispatched only with an answer from the billing service. */
    cacheEntitlement: (_previous, {payload}: PayloadAction<Entitlement>) =>
      payload,
  },
  selectors: {
    selectIsPro: entitlement => isPlanActive(entitlement, Date.now()),
    selectActivePlan: entitlement =>
      isPlanActive(entitlement, Date.now()) ? entitlement.plan : 'none',
  },
});

export const {cacheEntitlement} = entitlementSlice.actions;
export const {selectActivePlan, selectIsPro} = entitlementSlice.selectors;

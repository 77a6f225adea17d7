import {DAY_MS} from '../timeUnits';

export const PLAN_IDS = ['annual', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Subscription {
  isPro: boolean;
  plan: PlanId | 'none';
  expiresAt?: string;
}

export interface Entitlement extends Subscription {
  /** Absent until the store has answered once. */
  lastCheckedAt?: string;
}

export const NO_SUBSCRIPTION: Subscription = {isPro: false, plan: 'none'};

const OFFLINE_GRACE_MS = 3 * DAY_MS;

/** A cached entitlement is honoured until `expiresAt` plus three days. */
export function isPlanActive(entitlement: Entitlement, nowMs: number): boolean {
  return (
    entitlement.isPro &&
    entitlement.expiresAt !== undefined &&
    nowMs <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS
  );
}

/** True when `expiresAt` has passed but the plan is still honoured. */
export function isInOfflineGrace(
  entitlement: Entitlement,
  nowMs: number,
): boolean {
  return (
    isPlanActive(entitlement, nowMs) &&
    !isPlanActive(entitlement, nowMs + OFFLINE_GRACE_MS)
  );
}

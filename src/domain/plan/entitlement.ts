export type PlanId = 'monthly' | 'annual';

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

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** A cached entitlement is honoured until `expiresAt` plus three days. */
export function isPlanActive(entitlement: Entitlement, nowMs: number): boolean {
  return (
    entitlement.isPro &&
    entitlement.expiresAt !== undefined &&
    nowMs <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS
  );
}

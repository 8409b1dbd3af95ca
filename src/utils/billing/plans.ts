import type { Entitlement } from '../api/types';

export interface Plan {
  /** The same in both stores. The server's `billing/plans.py` must list it too. */
  productId: string;
  /** Members per property, besides the owner. */
  seatCount: number;
}

/** In ascending order of seats. */
export const PLANS: readonly Plan[] = [
  { productId: 'app.clearwell.pro', seatCount: 0 },
  { productId: 'app.clearwell.pro.seats5', seatCount: 5 },
  { productId: 'app.clearwell.pro.seats25', seatCount: 25 },
];

export function findPlan(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => plan.productId === productId);
}

export function hasLargerPlan(seatLimit: number): boolean {
  return PLANS.some((plan) => plan.seatCount > seatLimit);
}

/** Returns `entitlement` if its Pro period has not ended, and otherwise null. */
export function getActiveEntitlement(entitlement: Entitlement | null, nowMs: number): Entitlement | null {
  return entitlement?.proUntil && Date.parse(entitlement.proUntil) > nowMs ? entitlement : null;
}

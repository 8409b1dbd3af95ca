import type { NativePurchase, Spec } from 'clearwell-billing';
import { findPlan, PLANS } from '../../billing/plans';
import type { Billing, BillingStore, Offer, PurchaseResult, Receipt } from '../ports';

const DEFAULT_REFUSAL = 'The store could not complete the purchase. Try again later.';

const RESULTS_BY_ERROR_CODE: Record<string, PurchaseResult> = {
  cancelled: { status: 'cancelled' },
  pending: { status: 'pending' },
  network: { status: 'offline' },
  not_allowed: {
    status: 'refused',
    message: 'This phone cannot make purchases. Check your store account and payment method.',
  },
  unavailable: { status: 'refused', message: 'This plan is not available in your store.' },
  already_owned: {
    status: 'refused',
    message: 'You already have this plan. Choose Restore purchases to use it here.',
  },
};

function getErrorCode(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : '';
}

function getSeatCount(productId: string): number {
  return findPlan(productId)?.seatCount ?? 0;
}

/** Drops unpaid purchases, and the duplicate that StoreKit lists as both unfinished and active. */
function toReceipts(store: BillingStore, purchases: NativePurchase[]): Receipt[] {
  const receiptsById = new Map<string, Receipt>();
  for (const { productId, token, transactionId, isPending } of purchases) {
    if (!isPending) {
      receiptsById.set(transactionId, { store, productId, token, transactionId });
    }
  }
  return [...receiptsById.values()];
}

async function getOffers(nativeModule: Spec): Promise<Offer[]> {
  const offers = await nativeModule.getOffers(PLANS.map((plan) => plan.productId));
  return offers.sort((left, right) => getSeatCount(left.productId) - getSeatCount(right.productId));
}

/** Play has no subscription groups: unless the old purchase is named, it bills for both. */
async function startPurchase(
  nativeModule: Spec,
  productId: string,
  userId: string,
): Promise<NativePurchase[]> {
  const current = (await nativeModule.getPurchases()).find(
    (purchase) => !purchase.isPending && purchase.productId !== productId,
  );
  if (!current) {
    return nativeModule.purchase(productId, userId);
  }
  const isUpgrade = getSeatCount(productId) > getSeatCount(current.productId);
  const purchases = await nativeModule.replacePurchase(
    productId,
    userId,
    current.productId,
    current.token,
    isUpgrade,
  );
  // A downgrade starts at the next renewal, so Play may report no new purchase.
  return purchases.length > 0 ? purchases : [current];
}

/** Implements `Billing` on the native module of `store`. */
export function createStoreBilling(nativeModule: Spec, store: BillingStore): Billing {
  const getReceipts = async (): Promise<Receipt[]> => toReceipts(store, await nativeModule.getPurchases());

  return {
    store,
    getOffers: () => getOffers(nativeModule),
    async purchase(productId, userId) {
      try {
        const [receipt] = toReceipts(store, await startPurchase(nativeModule, productId, userId));
        return receipt ? { status: 'purchased', receipt } : { status: 'pending' };
      } catch (error) {
        const result = RESULTS_BY_ERROR_CODE[getErrorCode(error)];
        return result ?? { status: 'refused', message: DEFAULT_REFUSAL };
      }
    },
    async restore() {
      try {
        await nativeModule.syncPurchases();
      } catch (error) {
        // A dismissed credentials prompt leaves the purchases that the device already knows.
        if (getErrorCode(error) !== 'cancelled') {
          throw error;
        }
      }
      return getReceipts();
    },
    currentEntitlement: getReceipts,
    finish: (receipt) => nativeModule.finishTransaction(receipt.transactionId),
    subscribe(listener) {
      const subscription = nativeModule.onPurchaseUpdated((purchase) => {
        toReceipts(store, [purchase]).forEach((receipt) => listener(receipt));
      });
      nativeModule.startObserving();
      return () => subscription.remove();
    },
    openManagement: () => nativeModule.openManagement(),
  };
}

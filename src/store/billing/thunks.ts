import { getResponseData } from '../../utils/api/client';
import { describeApiError, hasErrorCode } from '../../utils/api/errors';
import type { Entitlement } from '../../utils/api/types';
import { getActiveEntitlement } from '../../utils/billing/plans';
import type { PurchaseResult, Receipt } from '../../utils/platform/ports';
import { saveProfile } from '../session/accountThunks';
import { selectEntitlement, selectUser } from '../session/selectors';
import { selectServerOffsetMs } from '../sync/selectors';
import { runSync } from '../sync/thunks';
import type { AppThunk } from '../types';

export type PurchaseOutcome =
  | Exclude<PurchaseResult, { status: 'purchased' }>
  | { status: 'active' }
  /** A downgrade, which starts at the next renewal. */
  | { status: 'deferred' }
  /** Paid, but the server has not recorded it yet. */
  | { status: 'unverified' };

function isFinalRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_receipt') || hasErrorCode(error, 'purchase_of_other_account');
}

/** The store keeps a purchase unfinished until the server has it, so a failure here loses nothing. */
function verifyReceipt(receipt: Receipt): AppThunk<Promise<Entitlement>> {
  return async (dispatch, _getState, { api, platform }) => {
    const { store, productId, token } = receipt;
    const entitlement = await getResponseData(
      api.POST('/billing/verify', { body: { store, productId, token } }),
    );
    await dispatch(saveProfile({ entitlement }));
    await platform.billing.finish(receipt);
    return entitlement;
  };
}

export function purchasePlan(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { platform }) => {
    const user = selectUser(getState());
    if (!user) {
      throw new Error('purchasePlan needs a signed-in user');
    }
    const result = await platform.billing.purchase(productId, user.id);
    if (result.status !== 'purchased') {
      return result;
    }
    try {
      const entitlement = await dispatch(verifyReceipt(result.receipt));
      // The new seat limit is stamped on the user's properties.
      void dispatch(runSync());
      if (!getActiveEntitlement(entitlement, platform.clock.now() + selectServerOffsetMs(getState()))) {
        return { status: 'pending' };
      }
      return { status: entitlement.productId === productId ? 'active' : 'deferred' };
    } catch (error) {
      return isFinalRefusal(error)
        ? { status: 'refused', message: describeApiError(error) }
        : { status: 'unverified' };
    }
  };
}

/** Resolves to true if the account has Pro afterwards. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { platform }) => {
    for (const receipt of await platform.billing.restore()) {
      await dispatch(verifyReceipt(receipt));
    }
    const nowMs = platform.clock.now() + selectServerOffsetMs(getState());
    return getActiveEntitlement(selectEntitlement(getState()), nowMs) !== null;
  };
}

/**
 * Sends the server each purchase that the store knows and `settledTokens` lacks, and adds those that were
 * recorded or finally refused. It never throws: the next call retries the rest.
 */
export function verifyStorePurchases(settledTokens: Set<string>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    const receipts = await platform.billing.currentEntitlement().catch(() => []);
    for (const receipt of receipts.filter(({ token }) => !settledTokens.has(token))) {
      // Added before the request, so that a concurrent call does not send it too.
      settledTokens.add(receipt.token);
      await dispatch(verifyReceipt(receipt)).catch((error: unknown) => {
        if (!isFinalRefusal(error)) {
          settledTokens.delete(receipt.token);
        }
      });
    }
  };
}

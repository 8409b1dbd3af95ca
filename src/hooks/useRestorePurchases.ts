import { restorePurchases } from '../store/billing/thunks';
import { describeApiError } from '../utils/api/errors';
import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** Restores purchases from the store, and tells the user the outcome. */
export function useRestorePurchases(onRestored?: () => void): { run: () => void; isRunning: boolean } {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useAsyncAction(async () => {
    try {
      if (await dispatch(restorePurchases())) {
        showToast('Pro is restored');
        onRestored?.();
      } else {
        showToast('No active subscription was found for this store account', 'error');
      }
    } catch (error) {
      showToast(describeApiError(error), 'error');
    }
  });
}

import { useEffect, useState } from 'react';
import { verifyStorePurchases } from '../store/billing/thunks';
import { selectSyncStatus } from '../store/sync/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { usePlatform } from './usePlatform';

/** Verifies unrecorded purchases at start-up, after each sync, and when the store reports one. */
export function usePurchaseVerification(): void {
  const dispatch = useAppDispatch();
  const { billing } = usePlatform();
  const lastSyncedAt = useAppSelector((state) => selectSyncStatus(state).lastSyncedAt);
  const [settledTokens] = useState(() => new Set<string>());

  useEffect(() => {
    void dispatch(verifyStorePurchases(settledTokens));
  }, [dispatch, settledTokens, lastSyncedAt]);

  useEffect(
    () => billing.subscribe(() => void dispatch(verifyStorePurchases(settledTokens))),
    [billing, dispatch, settledTokens],
  );
}

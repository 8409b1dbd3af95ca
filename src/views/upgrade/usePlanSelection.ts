import { useCallback, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../hooks/usePlatform';
import { useRequest } from '../../hooks/useRequest';
import { useTimeContext } from '../../hooks/useTimeContext';
import { selectEntitlement } from '../../store/session/selectors';
import { findPlan, getActiveEntitlement } from '../../utils/billing/plans';
import type { BillingStore, Offer } from '../../utils/platform/ports';

export interface PlanSelection {
  /** Null while loading. Empty when the store did not answer. */
  offers: Offer[] | null;
  reloadOffers: () => void;
  selectedOffer: Offer | undefined;
  selectProduct: (productId: string) => void;
  currentProductId: string | null;
  /** Set when another store bills the account: a purchase here would bill it twice. */
  otherStore: BillingStore | null;
}

export function usePlanSelection(needsSeats: boolean): PlanSelection {
  const { billing } = usePlatform();
  const { now } = useTimeContext();
  const entitlement = useAppSelector(selectEntitlement);
  const loadOffers = useCallback(() => billing.getOffers(), [billing]);
  const { data, error, reload } = useRequest(loadOffers, useIsOnline());
  const [chosenProductId, setChosenProductId] = useState<string | null>(null);

  const active = getActiveEntitlement(entitlement, now.at);
  const offers = data ?? (error === null ? null : []);
  const suggestedOffer = needsSeats
    ? offers?.find((offer) => (findPlan(offer.productId)?.seatCount ?? 0) > (active?.seatLimit ?? 0))
    : undefined;
  const findOffer = (productId?: string | null): Offer | undefined =>
    offers?.find((offer) => offer.productId === productId);
  return {
    offers,
    reloadOffers: reload,
    selectedOffer:
      findOffer(chosenProductId) ?? suggestedOffer ?? findOffer(active?.productId) ?? offers?.[0],
    selectProduct: setChosenProductId,
    currentProductId: active?.productId ?? null,
    otherStore: active?.store && active.store !== billing.store ? active.store : null,
  };
}

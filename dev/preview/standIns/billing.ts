import type { Billing, Offer, Receipt } from '../../../src/utils/platform/ports';
import { API_URL } from '../apiUrl';
import { readSetting, writeSetting } from '../deviceSettings';
import { isOnline } from './network';

const OFFERS: Offer[] = [
  { productId: 'app.clearwell.pro', price: '$4.99', period: 'P1M' },
  { productId: 'app.clearwell.pro.seats5', price: '$14.99', period: 'P1M' },
  { productId: 'app.clearwell.pro.seats25', price: '$39.99', period: 'P1M' },
];

/** The development server acts as the store: it issues receipts that its own verifier accepts. */
async function issueReceipt(productId: string, userId: string): Promise<Receipt> {
  const response = await fetch(`${API_URL}/dev/store/purchases`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ productId, userId }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/store/purchases returned status ${response.status}`);
  }
  return (await response.json()) as Receipt;
}

function resolveWhenOnline<Value>(value: Value): Promise<Value> {
  return isOnline() ? Promise.resolve(value) : Promise.reject(new Error('The store is unreachable'));
}

/** A store that takes no payment. The `purchaseOutcome` setting decides how a purchase ends. */
export const billing: Billing = {
  store: 'apple',
  getOffers: () => resolveWhenOnline(OFFERS),
  async purchase(productId, userId) {
    const outcome = isOnline() ? readSetting('purchaseOutcome') : 'offline';
    if (outcome === 'refused') {
      return { status: 'refused', message: 'Your payment method was declined.' };
    }
    if (outcome !== 'purchased') {
      return { status: outcome };
    }
    const receipt = await issueReceipt(productId, userId);
    writeSetting('receipts', [receipt]);
    return { status: 'purchased', receipt };
  },
  restore: () => resolveWhenOnline(readSetting('receipts')),
  currentEntitlement: () => Promise.resolve(readSetting('receipts')),
  finish: () => Promise.resolve(),
  subscribe: () => () => undefined,
  openManagement: () => Promise.resolve(alert('On a phone, the store’s subscription page opens here.')),
};

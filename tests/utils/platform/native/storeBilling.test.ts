import type { NativePurchase } from 'clearwell-billing';
import { createStoreBilling } from '../../../../src/utils/platform/native/storeBilling';

const USER_ID = '7b0c3a52-55f4-4b6e-9d58-0c1f6a3e9b11';
const PRO = 'app.clearwell.pro';
const SEATS_5 = 'app.clearwell.pro.seats5';
const SEATS_25 = 'app.clearwell.pro.seats25';

function buildPurchase(productId: string, isPending = false): NativePurchase {
  return { productId, token: `token-${productId}`, transactionId: `id-${productId}`, isPending };
}

function buildReceipt(productId: string) {
  const { token, transactionId } = buildPurchase(productId);
  return { store: 'google', productId, token, transactionId };
}

function buildNativeError(code: string) {
  return Object.assign(new Error('responseCode 6'), { code });
}

function createBilling(ownedPurchases: NativePurchase[] = []) {
  const listeners = new Set<(purchase: NativePurchase) => void>();
  const nativeModule = {
    getOffers: jest.fn(),
    purchase: jest.fn(async (productId: string) => [buildPurchase(productId)]),
    replacePurchase: jest.fn(async (productId: string) => [buildPurchase(productId)]),
    getPurchases: jest.fn(async () => ownedPurchases),
    syncPurchases: jest.fn(),
    finishTransaction: jest.fn(),
    openManagement: jest.fn(),
    startObserving: jest.fn(),
    onPurchaseUpdated: jest.fn().mockImplementation((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
  };
  const emitPurchase = (purchase: NativePurchase) => listeners.forEach((listener) => listener(purchase));
  return { billing: createStoreBilling(nativeModule, 'google'), nativeModule, emitPurchase };
}

it('orders offers by seat count', async () => {
  const { billing, nativeModule } = createBilling();
  nativeModule.getOffers.mockResolvedValue(
    [SEATS_25, PRO, SEATS_5].map((productId) => ({ productId, price: '$1', period: 'P1M' })),
  );

  const offers = await billing.getOffers();

  expect(offers.map((offer) => offer.productId)).toEqual([PRO, SEATS_5, SEATS_25]);
});

describe('purchase', () => {
  it('binds the purchase to the user and returns its receipt', async () => {
    const { billing, nativeModule } = createBilling();

    const result = await billing.purchase(PRO, USER_ID);

    expect(nativeModule.purchase).toHaveBeenCalledWith(PRO, USER_ID);
    expect(result).toEqual({ status: 'purchased', receipt: buildReceipt(PRO) });
  });

  it('returns pending for an unpaid purchase', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue([buildPurchase(PRO, true)]);

    expect(await billing.purchase(PRO, USER_ID)).toEqual({ status: 'pending' });
  });

  it.each([
    [SEATS_25, true],
    [PRO, false],
  ])('replaces the current plan with %s, isUpgrade %s', async (productId, isUpgrade) => {
    const current = buildPurchase(SEATS_5);
    const { billing, nativeModule } = createBilling([current]);

    await billing.purchase(productId, USER_ID);

    expect(nativeModule.replacePurchase.mock.calls).toEqual([
      [productId, USER_ID, SEATS_5, current.token, isUpgrade],
    ]);
  });

  it('returns the current receipt when a deferred downgrade reports no purchase', async () => {
    const { billing, nativeModule } = createBilling([buildPurchase(SEATS_5)]);
    nativeModule.replacePurchase.mockResolvedValue([]);

    const result = await billing.purchase(PRO, USER_ID);

    expect(result).toEqual({ status: 'purchased', receipt: buildReceipt(SEATS_5) });
  });

  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['pending', { status: 'pending' }],
    ['network', { status: 'offline' }],
    ['already_owned', { status: 'refused', message: expect.stringContaining('Restore') }],
    ['refused', { status: 'refused', message: expect.not.stringContaining('responseCode') }],
  ])('maps the error code %s', async (code, expected) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockRejectedValue(buildNativeError(code));

    expect(await billing.purchase(PRO, USER_ID)).toEqual(expected);
  });
});

describe('restore', () => {
  it('returns the known receipts when the credentials prompt is dismissed', async () => {
    const { billing, nativeModule } = createBilling([buildPurchase(PRO)]);
    nativeModule.syncPurchases.mockRejectedValue(buildNativeError('cancelled'));

    expect(await billing.restore()).toEqual([buildReceipt(PRO)]);
  });

  it('rejects when the store is unreachable', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.syncPurchases.mockRejectedValue(buildNativeError('network'));

    await expect(billing.restore()).rejects.toMatchObject({ code: 'network' });
  });
});

it('lists each paid purchase once, without a prompt', async () => {
  const owned = [buildPurchase(PRO), buildPurchase(PRO), buildPurchase(SEATS_5, true)];
  const { billing, nativeModule } = createBilling(owned);

  expect(await billing.currentEntitlement()).toEqual([buildReceipt(PRO)]);
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

it('reports paid purchases until the listener unsubscribes', () => {
  const { billing, emitPurchase } = createBilling();
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  emitPurchase(buildPurchase(PRO, true));
  emitPurchase(buildPurchase(SEATS_5));
  unsubscribe();
  emitPurchase(buildPurchase(SEATS_25));

  expect(listener.mock.calls).toEqual([[buildReceipt(SEATS_5)]]);
});

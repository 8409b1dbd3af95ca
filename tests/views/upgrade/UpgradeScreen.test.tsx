import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpError } from '../../../dev/fakeServer/routing';
import { findPlan } from '../../../src/utils/billing/plans';
import { selectEntitlement } from '../../../src/store/session/selectors';
import { createSignedInStore, OWNER_EMAIL, restartApp } from '../../support/createSignedInStore';
import { renderApp, renderScreen } from '../../support/renderApp';

const PRO_RECEIPT = { store: 'apple', productId: 'app.clearwell.pro', token: 'token', transactionId: '1' };

async function createDevice(options = {}) {
  const device = await createSignedInStore(options);
  device.server.addRoute('POST', '/billing/verify', ({ body }) => {
    device.server.grantPro(OWNER_EMAIL, findPlan(body.productId).seatCount);
    return device.server.setEntitlement(OWNER_EMAIL, {});
  });
  return device;
}

async function subscribe(device, reason = 'general') {
  const navigation = await renderScreen(device, 'Upgrade', { reason });
  await screen.findByText(/^Renews at/);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /Subscribe|Change plan/ })));
  return navigation;
}

const getProductId = ({ store }) => selectEntitlement(store.getState()).productId;

it('grants the plan that the server has verified', async () => {
  const device = await createDevice();

  await subscribe(device);

  await waitFor(() => expect(getProductId(device)).toBe('app.clearwell.pro'));
});

it('suggests the next larger plan to an owner who needs seats', async () => {
  const device = await createDevice({ isPro: true });

  await subscribe(device, 'seats');

  await waitFor(() => expect(getProductId(device)).toBe('app.clearwell.pro.seats25'));
});

it('changes nothing when the purchase is cancelled', async () => {
  const device = await createDevice();
  device.platform.billing.purchaseResult = { status: 'cancelled' };

  await subscribe(device);

  expect(getProductId(device)).toBeNull();
});

it.each([
  [{ status: 'pending' }, 'Waiting for approval'],
  [{ status: 'offline' }, 'The store couldn’t be reached'],
  [{ status: 'refused', message: 'The card was declined.' }, 'The card was declined.'],
])('explains the store result %j', async (purchaseResult, expectedText) => {
  const device = await createDevice();
  device.platform.billing.purchaseResult = purchaseResult;

  await subscribe(device);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('leaves a purchase unfinished while the server has not recorded it', async () => {
  const device = await createDevice();
  device.server.failNextRequest('timeout', '/billing/verify');

  await subscribe(device);

  await screen.findByText('Paid, but not confirmed yet');
  expect(device.platform.billing.finishedReceipts).toEqual([]);
});

it('verifies a paid purchase at the next start', async () => {
  const device = await restartApp(await createDevice());
  device.platform.billing.receipts = [PRO_RECEIPT];

  await renderApp(device);

  await waitFor(() => expect(device.platform.billing.finishedReceipts).toEqual([PRO_RECEIPT]));
});

it('says when a restored purchase belongs to another account', async () => {
  const device = await createDevice();
  device.platform.billing.receipts = [PRO_RECEIPT];
  device.server.addRoute('POST', '/billing/verify', () => {
    throw new HttpError(409, 'purchase_of_other_account');
  });
  await renderScreen(device, 'Subscription');

  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText(/another Clearwell account/)).toBeOnTheScreen();
});

it('blocks a purchase while the other store bills the account', async () => {
  const device = await createDevice({ isPro: true });
  device.server.setEntitlement(OWNER_EMAIL, { store: 'google' });

  await renderScreen(await restartApp(device), 'Upgrade', { reason: 'seats' });

  await screen.findByText(/^Renews at/);
  expect(screen.getByRole('button', { name: 'Change plan' })).toBeDisabled();
});

it('leaves another screen open when a purchase finishes late', async () => {
  const device = await createDevice();
  let finishPurchase;
  device.platform.billing.purchase = () => new Promise((resolve) => (finishPurchase = resolve));
  const navigation = await subscribe(device);
  await act(async () => navigation.goBack());
  await act(async () => navigation.navigate('SafetyNotes'));

  await act(async () => finishPurchase({ status: 'purchased', receipt: PRO_RECEIPT }));

  await screen.findByText('Your plan is active');
  expect(navigation.getCurrentRoute().name).toBe('SafetyNotes');
});

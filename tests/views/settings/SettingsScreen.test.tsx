import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveReading } from '../../../src/store/records/readingThunks';
import { selectProperty } from '../../../src/store/records/selectors';
import { runSync } from '../../../src/store/sync/thunks';
import { buildReadingContent } from '../../support/builders';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { renderScreen } from '../../support/renderApp';

async function createDeviceWithPendingReading(options = {}) {
  const device = await createStoreWithPool(options);
  await device.store.dispatch(
    saveReading({ poolId: device.pool.id, content: buildReadingContent({ ph: 7.3 }) }),
  );
  return device;
}

async function createDeviceWithRejectedReading() {
  const device = await createDeviceWithPendingReading({ role: 'editor' });
  device.server.setMembership({
    propertyId: device.property.id,
    email: 'editor@example.com',
    role: 'viewer',
  });
  await device.store.dispatch(runSync());
  return device;
}

const renderSettings = (device) => renderScreen(device, 'Tabs', { screen: 'Settings' });
const pressLastButton = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

it('sends pending changes on "Sync now"', async () => {
  await renderSettings(await createDeviceWithPendingReading());

  await pressLastButton('Sync now');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('warns before signing out with a pending change', async () => {
  await renderSettings(await createDeviceWithPendingReading());

  await pressLastButton('Sign out');

  expect(await screen.findByText('Sign out with 1 pending change?')).toBeOnTheScreen();
});

it.each([
  ['Switch properties', 'metric'],
  ['Keep as they are', 'us'],
])('after a change to metric and "%s", the own property is in %s units', async (answer, expectedUnits) => {
  const device = await createStoreWithPool();
  await renderSettings(device);
  fireEvent.press(screen.getByRole('radio', { name: /^Metric/ }));

  await pressLastButton(answer);
  await act(() => device.store.dispatch(runSync()));

  await waitFor(() =>
    expect(selectProperty(device.store.getState(), device.property.id).units).toBe(expectedUnits),
  );
});

it('lists a rejected reading with the value that was typed', async () => {
  await renderSettings(await createDeviceWithRejectedReading());

  await pressLastButton('1 change couldn’t be synced');

  expect(await screen.findByText('7.3')).toBeOnTheScreen();
});

it('removes a rejected change once its dismissal is confirmed', async () => {
  await renderScreen(await createDeviceWithRejectedReading(), 'RejectedChanges');
  await pressLastButton('Dismiss');
  await screen.findByText('Dismiss this change?');

  await pressLastButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectPoolSummary } from '../../../src/store/records/selectors';
import { runSync } from '../../../src/store/sync/thunks';
import { createStoreWithPool, OWNER_EMAIL, signIn } from '../../support/createSignedInStore';
import { renderApp } from '../../support/renderApp';

async function expireSessionWhileTyping() {
  const device = await createStoreWithPool({ readings: [{ ph: 7.5, takenAt: '2027-03-14T08:00:00.000Z' }] });
  await renderApp(device);
  fireEvent.press(await screen.findByRole('button', { name: 'Log Main pool, Harbor Hotel' }));
  fireEvent.changeText(await screen.findByLabelText('pH'), '7.3');
  device.server.revokeAllSessions();
  await act(() => device.store.dispatch(runSync()));
  return device;
}

it('keeps the typed values when the session expires', async () => {
  await expireSessionWhileTyping();

  expect(screen.getByLabelText('pH')).toHaveDisplayValue('7.3');
});

it('has the reading that was saved after the expiry at the next sign-in', async () => {
  const device = await expireSessionWhileTyping();
  fireEvent.press(screen.getByRole('button', { name: 'Save reading' }));
  await screen.findByText('Sign in again to keep syncing');

  await act(() => signIn(device, OWNER_EMAIL));

  expect(selectPoolSummary(device.store.getState(), device.pool.id).latestReading.ph).toBe(7.3);
});

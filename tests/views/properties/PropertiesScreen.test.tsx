import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { remindersToggled } from '../../../src/store/preferences/slice';
import { saveReading } from '../../../src/store/records/readingThunks';
import { signOut } from '../../../src/store/session/thunks';
import { runSync } from '../../../src/store/sync/thunks';
import { buildReadingContent } from '../../support/builders';
import { addMemberDevice, createStoreWithPool } from '../../support/createSignedInStore';
import { renderApp, renderScreen } from '../../support/renderApp';

const WARNING = 'Keep swimmers out of Main pool, Harbor Hotel';
const LATER = '2027-03-14T09:44:00.000Z';

function logReading({ store }, pool, values) {
  return act(() => store.dispatch(saveReading({ poolId: pool.id, content: buildReadingContent(values) })));
}

async function renderWithReminders(testTimes) {
  const device = await createStoreWithPool({ pool: { testTimes } });
  device.store.dispatch(remindersToggled(true));
  await renderApp(device);
  await waitFor(() => expect(device.platform.notifications.scheduled).not.toEqual([]));
  return device;
}

it('keeps a closure warning when a later reading lacks that parameter', async () => {
  const device = await createStoreWithPool({ readings: [{ fc: 0 }] });
  await renderApp(device);

  await logReading(device, device.pool, { ph: 7.5, takenAt: LATER });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it('clears a closure warning when a later reading is within the limit', async () => {
  const device = await createStoreWithPool({ readings: [{ fc: 0 }] });
  await renderApp(device);
  await screen.findByText(WARNING);

  await logReading(device, device.pool, { fc: 3, takenAt: LATER });

  expect(screen.queryByText(WARNING)).toBeNull();
});

it('offers a viewer nothing to log', async () => {
  await renderApp(await createStoreWithPool({ role: 'viewer' }));

  await screen.findByText('Harbor Hotel');
  expect(screen.queryByText('Test next')).toBeNull();
});

it('cancels a reminder when a colleague’s reading arrives', async () => {
  const device = await renderWithReminders(['10:00']);
  const editor = await addMemberDevice(device, 'editor');
  await logReading(editor, device.pool, { fc: 3 });
  await editor.store.dispatch(runSync());

  await act(() => device.store.dispatch(runSync()));

  await waitFor(() =>
    expect(device.platform.notifications.scheduled[0].fireAtMs).toBe(Date.parse('2027-03-15T10:00:00Z')),
  );
});

it('cancels every reminder at sign-out', async () => {
  const device = await renderWithReminders(['10:00']);

  await act(() => device.store.dispatch(signOut()));

  expect(device.platform.notifications.scheduled).toEqual([]);
});

it('keeps the property form when the save fails', async () => {
  const device = await createStoreWithPool();
  await renderScreen(device, 'PropertyForm', {});
  fireEvent.changeText(screen.getByLabelText('Name'), 'Oak Ridge HOA');
  device.platform.disk.failAccess('write');

  fireEvent.press(screen.getByRole('button', { name: 'Save property' }));

  await screen.findByText(/Couldn’t save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oak Ridge HOA');
});

it('returns to an empty list after the only property is deleted', async () => {
  const device = await createStoreWithPool();
  await renderScreen(device, 'PropertyForm', { propertyId: device.property.id });
  fireEvent.press(screen.getByRole('button', { name: 'Delete property' }));
  await screen.findByText(/This removes Main pool/);

  fireEvent.press(screen.getAllByRole('button', { name: 'Delete property' }).at(-1));

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

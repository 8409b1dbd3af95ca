import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { usePoolRecords } from '../../src/hooks/usePoolRecords';
import { useReading } from '../../src/hooks/useReading';
import { MONTH } from '../support/builders';
import {
  addMemberDevice,
  createStoreWithPool,
  restartApp,
  type TestDevice,
} from '../support/createSignedInStore';
import { changeReading, logReading, syncDevices } from '../support/storeActions';

async function renderLoadedHook<Result extends { status: string }>(
  { store }: TestDevice,
  useQuery: () => Result,
) {
  const wrapper = ({ children }: { children: ReactNode }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(useQuery, { wrapper });
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return result;
}

it('shows a reading that a pull brings', async () => {
  const owner = await createStoreWithPool();
  const viewer = await addMemberDevice(owner, 'viewer');
  const result = await renderLoadedHook(viewer, () => usePoolRecords(owner.pool.id, MONTH, MONTH));
  await logReading(owner, owner.pool.id);

  await act(() => syncDevices(owner, viewer));

  await waitFor(() => expect(result.current.records.readings).toHaveLength(1));
});

it('reports a failed read, and loads on retry', async () => {
  const first = await createStoreWithPool({ readings: [{ ph: 7.5 }] });
  const device = await restartApp(first);
  device.platform.disk.failAccess('read');
  const result = await renderLoadedHook(device, () => usePoolRecords(first.pool.id, MONTH, MONTH));
  expect(result.current.status).toBe('error');
  device.platform.disk.repair();

  act(() => result.current.retry());

  await waitFor(() => expect(result.current.records.readings).toHaveLength(1));
});

it('follows a reading that is edited into another month', async () => {
  const device = await createStoreWithPool();
  const reading = await logReading(device, device.pool.id);
  const result = await renderLoadedHook(device, () =>
    useReading({ poolId: reading.poolId, readingId: reading.id }),
  );
  const takenAt = '2027-01-10T08:00:00.000Z';

  await act(() => changeReading(device, reading, { takenAt }));

  await waitFor(() => expect(result.current.reading?.takenAt).toBe(takenAt));
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { initialsRemembered } from '../../../src/store/preferences/slice';
import { getReadingLocator } from '../../../src/utils/readings/readingLocator';
import { createStoreWithPool, type PoolDevice, type PoolOptions } from '../../support/createSignedInStore';
import { pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { readAllReadings } from '../../support/storeActions';

/** Opens the form on a phone that remembers the initials "RK". With `isEdit`, it edits the first reading. */
export async function openEntry({ isEdit = false, ...options }: PoolOptions & { isEdit?: boolean } = {}) {
  const device = await createStoreWithPool(options);
  device.store.dispatch(initialsRemembered('RK'));
  const edit = isEdit ? getReadingLocator(device.readings[0]) : undefined;
  const navigation = await renderScreen(device, 'ReadingEntry', { poolId: device.pool.id, edit });
  await screen.findByLabelText('pH');
  return { ...device, navigation };
}

/** Saves the form, and returns the pool's stored readings. */
export async function saveForm(device: PoolDevice) {
  await pressControl(/^Save (reading|changes)$/);
  await screen.findByText(/^(Reading|Changes) saved$/);
  return readAllReadings(device, device.pool.id);
}

export async function pickTime(valueMs: number) {
  await pressControl(/^Time of test/);
  await act(async () => fireEvent(screen.getByLabelText('Date picker'), 'confirm', valueMs));
}

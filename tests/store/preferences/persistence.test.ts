import {
  selectHasSeenSafetyNotes,
  selectProductStrengths,
  selectUnitSystem,
} from '../../../src/store/preferences/selectors';
import {
  productStrengthChanged,
  safetyNotesAcknowledged,
  regionDetected,
  unitSystemChanged,
} from '../../../src/store/preferences/slice';
import { retryStorage } from '../../../src/store/session/thunks';
import { POOL_ID } from '../../support/builders';
import { createSignedInStore, restartApp } from '../../support/createSignedInStore';

async function createDeviceWithPreferences() {
  const device = await createSignedInStore();
  const { disk } = device.platform;
  device.store.dispatch(unitSystemChanged('metric'));
  device.store.dispatch(safetyNotesAcknowledged());
  device.store.dispatch(
    productStrengthChanged({ poolId: POOL_ID, productId: 'liquidChlorine', strengthPercent: 10 }),
  );
  while (![...disk.getValues('preferences').values()].join().includes('liquidChlorine')) {
    await new Promise(setImmediate);
  }
  return device;
}

it('keeps preferences across a restart, but shows the safety notes again', async () => {
  const { store } = await restartApp(await createDeviceWithPreferences());

  expect(selectUnitSystem(store.getState())).toBe('metric');
  expect(selectProductStrengths(store.getState(), POOL_ID)).toEqual({ liquidChlorine: 10 });
  expect(selectHasSeenSafetyNotes(store.getState())).toBe(false);
});

it('does not replace preferences by defaults after a failed read', async () => {
  const device = await createDeviceWithPreferences();
  device.platform.disk.failAccess('read', 'preferences');
  const { store } = await restartApp(device);
  store.dispatch(regionDetected('us'));
  device.platform.disk.repair();

  await store.dispatch(retryStorage());

  expect(selectUnitSystem(store.getState())).toBe('metric');
});

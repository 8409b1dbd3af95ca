import { act, screen } from '@testing-library/react-native';
import { deletePool } from '../../../src/store/records/poolThunks';
import { createStoreWithPool, type PoolOptions } from '../../support/createSignedInStore';
import { pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { logReading } from '../../support/storeActions';

async function openPool(options: PoolOptions = {}) {
  const device = await createStoreWithPool(options);
  const navigation = await renderScreen(device, 'PoolDetail', { poolId: device.pool.id });
  return { ...device, navigation };
}

it('replaces the empty state with a reading when it is saved', async () => {
  const device = await openPool();
  await screen.findByRole('heading', { name: 'No readings yet' });

  await act(() => logReading(device, device.pool.id, { ph: 7.4 }));

  expect(await screen.findByRole('button', { name: /9:40 AM · JM/ })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'No readings yet' })).toBeNull();
});

it('continues past months without readings at the end of the list', async () => {
  await openPool({ readings: [{ ph: 7.2, takenAt: '2026-11-03T08:00:00.000Z' }, { ph: 7.4 }] });

  expect(await screen.findByRole('heading', { name: 'Nov 3, 2026' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

it('dates a latest value that is older than the latest reading', async () => {
  await openPool({ readings: [{ ta: 90, takenAt: '2027-03-08T08:00:00.000Z' }, { ph: 7.4 }] });

  await screen.findByRole('heading', { name: 'Mar 8' });

  expect(screen.getAllByText('Mar 8')).toHaveLength(2);
});

it.each([
  ['owner', ['Pool settings', 'Log reading', 'Record a closure', 'Report contamination', 'See trends']],
  ['editor', ['Log reading', 'Record a closure', 'Report contamination', 'See trends']],
  ['viewer', ['See trends']],
] as const)('offers the %s %j', async (role, expected) => {
  await openPool({ role, readings: [{ ph: 7.4 }] });
  await screen.findByRole('heading', { name: 'Today' });

  const names = ['Pool settings', 'Log reading', 'Record a closure', 'Report contamination', 'See trends'];

  expect(names.filter((name) => screen.queryByRole('button', { name }))).toEqual(expected);
});

it('opens the trends of the pool', async () => {
  const { navigation, pool } = await openPool({ readings: [{ ph: 7.4 }] });

  await pressControl('See trends');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Trends', params: { poolId: pool.id } });
});

it('says so when the pool is deleted while it is open', async () => {
  const { store, pool } = await openPool();

  await act(() => store.dispatch(deletePool(pool.id)));

  expect(await screen.findByText('This pool isn’t available')).toBeVisible();
});

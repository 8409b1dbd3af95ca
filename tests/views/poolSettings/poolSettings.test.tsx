import { screen } from '@testing-library/react-native';
import { memberViewToggled } from '../../../src/store/preferences/slice';
import { selectPool, selectPools, selectTargetRanges } from '../../../src/store/records/selectors';
import { createStoreWithPool, type PoolOptions } from '../../support/createSignedInStore';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';

async function openSettingsRow(name: RegExp, options: PoolOptions = {}) {
  const device = await createStoreWithPool(options);
  await renderScreen(device, 'PoolSettings', { poolId: device.pool.id });
  await pressControl(name);
  return device;
}

async function openNewPool(options: PoolOptions = {}) {
  const device = await createStoreWithPool(options);
  await renderScreen(device, 'PoolForm', { propertyId: device.property.id });
  return device;
}

describe('pool form', () => {
  it('adds a bromine spa with its volume in gallons', async () => {
    const { store, property } = await openNewPool({ units: 'metric' });
    await fillInputs({ Name: ' Spa ', Volume: '2,500' });
    await pressControl('Spa', 'radio');
    await pressControl('Bromine', 'radio');

    await pressControl('Add spa');

    await screen.findByText('Spa added');
    const spa = selectPools(store.getState(), property.id).find(({ name }) => name === 'Spa');
    expect(spa).toMatchObject({
      kind: 'spa',
      volumeGallons: expect.closeTo(660.43),
      fields: expect.arrayContaining(['bromine']),
    });
  });

  it.each([
    [{ Volume: '650' }, 'Enter a name'],
    [{ Name: 'Spa' }, 'Enter the volume'],
    [{ Name: 'Spa', Volume: '0' }, 'Enter a volume above 0'],
    [{ Name: 'Spa', Volume: '5000001' }, 'Enter at most 5,000,000 gal'],
  ])('refuses %j', async (texts, message) => {
    await openNewPool();
    await fillInputs(texts);

    await pressControl('Add pool');

    expect(await screen.findByRole('alert', { name: message })).toBeVisible();
  });

  it('fills in the volume from the calculator', async () => {
    await openNewPool();
    await pressControl('Work it out from the size');
    await pressControl('Round', 'radio');
    await fillInputs({ Diameter: '24', 'Shallow end': '4' });

    await pressControl('Use this volume');

    expect(await screen.findByLabelText('Volume')).toHaveDisplayValue('13536');
  });

  it('renames a pool and keeps its other settings', async () => {
    const settings = { fields: ['fc' as const, 'ph' as const], testTimes: ['08:00'] };
    const { store, pool } = await openSettingsRow(/^Details/, { units: 'metric', pool: settings });
    await fillInputs({ Name: 'Lap pool' });

    await pressControl('Save changes');

    await screen.findByText('Changes saved');
    expect(selectPool(store.getState(), pool.id)).toMatchObject({
      ...settings,
      name: 'Lap pool',
      volumeGallons: 20_000,
    });
  });
});

describe('targets', () => {
  it('saves a target for a parameter that had none', async () => {
    const { store, pool } = await openSettingsRow(/^Targets/);
    await fillInputs({ 'Flow min': '50', 'Flow max': '70' });

    await pressControl('Save targets');

    await screen.findByText('Targets saved');
    expect(selectTargetRanges(store.getState(), pool.id).flowGpm).toEqual({ min: 50, ideal: 60, max: 70 });
  });

  it('refuses a maximum below the minimum', async () => {
    await openSettingsRow(/^Targets/);
    await fillInputs({ 'pH max': '7' });

    await pressControl('Save targets');

    expect(
      await screen.findByRole('alert', { name: 'The maximum can’t be below the minimum' }),
    ).toBeVisible();
  });

  it('fills in the default targets', async () => {
    await openSettingsRow(/^Targets/);
    await fillInputs({ 'pH max': '7.6' });

    await pressControl('Use the usual targets');

    expect(screen.getByLabelText('pH max')).toHaveDisplayValue('7.8');
  });
});

it('saves the fields of the reading form in display order', async () => {
  const { store, pool } = await openSettingsRow(/^Reading form/, {
    pool: { fields: ['fc', 'ph', 'tds', 'flowGpm'] },
  });
  await pressControl('Salt', 'switch');
  await pressControl('TDS', 'switch');

  await pressControl('Save fields');

  await screen.findByText('Reading form saved');
  expect(selectPool(store.getState(), pool.id)?.fields).toEqual(['fc', 'ph', 'salt', 'flowGpm']);
});

it('deletes the pool after a confirmation that names it', async () => {
  const { store, property } = await openSettingsRow(/^Delete pool/);
  await screen.findByText('Delete Main pool?');

  await pressControl('Delete');

  await screen.findByText('Main pool deleted');
  expect(selectPools(store.getState(), property.id)).toEqual([]);
});

it.each(['PoolSettings', 'PoolForm', 'Targets', 'PoolFields', 'DeletedReadings'] as const)(
  'locks %s for an owner in Member view',
  async (name) => {
    const device = await createStoreWithPool();
    device.store.dispatch(memberViewToggled(device.property.id));

    await renderScreen(device, name, { poolId: device.pool.id, propertyId: device.property.id });

    expect(screen.getByText('Only the owner can change this')).toBeVisible();
  },
);

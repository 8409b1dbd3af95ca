import { screen } from '@testing-library/react-native';
import { saveAddition } from '../../../src/store/records/eventThunks';
import { getAdditionFields } from '../../../src/utils/dosing/additionForm';
import { getReadingLocator } from '../../../src/utils/readings/readingLocator';
import { NOW, NOW_MS } from '../../support/builders';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { selectOption } from '../../support/selectOption';
import { readAllRecords } from '../../support/storeActions';

const ACID = { productId: 'muriaticAcid', amount: 26.04, strengthPercent: 31.45 };

async function openForm({ dose, ...options } = {}) {
  const device = await createStoreWithPool({ readings: [{ ph: 7.9 }], ...options });
  const locator = getReadingLocator(device.readings[0]);
  const fields = dose && getAdditionFields(dose, { at: NOW_MS, utcOffsetMinutes: 0 }, 'RK');
  const addition =
    fields &&
    (await device.store.dispatch(
      saveAddition({ ...fields, poolId: locator.poolId, readingId: locator.readingId }),
    ));
  await renderScreen(device, 'AdditionForm', { ...locator, additionId: addition?.id });
  return { ...device, readAdditions: async () => (await readAllRecords(device, device.pool.id)).additions };
}

it('logs an addition without Pro, in the product’s base unit', async () => {
  const { readAdditions } = await openForm({ units: 'metric' });
  await selectOption('Product', 'Sodium bicarbonate');

  await fillInputs({ Amount: '1,250', Initials: 'ab' });
  await pressControl('kg', 'radio');
  await pressControl('Log as added');

  expect(await readAdditions()).toMatchObject([
    {
      productId: 'sodiumBicarbonate',
      amountBase: expect.closeTo(44.09),
      unit: 'oz',
      strengthPercent: null,
      addedAt: NOW,
      initials: 'AB',
    },
  ]);
});

it('shows the effect of the amount at the typed strength', async () => {
  await openForm();

  await fillInputs({ Amount: '42.8', Strength: '6.25' });

  expect(screen.getByText('In 20,000 gal: +1 ppm chlorine')).toBeVisible();
});

it('shows each error beside its field, and stores nothing', async () => {
  const { readAdditions } = await openForm();

  await fillInputs({ Amount: '0', Strength: '125', Initials: '' });
  await pressControl('Log as added');

  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Enter an amount above 0',
    'Enter 3 to 16%',
    'Enter initials, 1 to 4 letters',
  ]);
  expect(await readAdditions()).toEqual([]);
});

it('asks before it logs more than the ceiling', async () => {
  const { readAdditions } = await openForm();
  await fillInputs({ Amount: '428' });

  await pressControl('Log as added');
  expect(await screen.findByText(/^3\.34 gal is more than the usual limit of 1\.67 gal/)).toBeOnTheScreen();
  expect(await readAdditions()).toEqual([]);
  await pressControl('Yes, log it');

  await screen.findByText('Addition logged');
  expect(await readAdditions()).toHaveLength(1);
});

it('keeps the exact amount when another field is edited', async () => {
  const { readAdditions } = await openForm({ dose: ACID, role: 'editor' });

  await fillInputs({ Strength: '14.5' });
  await pressControl('Save changes');

  expect(await readAdditions()).toMatchObject([{ amountBase: 26.04, strengthPercent: 14.5, initials: 'RK' }]);
});

it('lets an owner delete an addition after a question', async () => {
  const { readAdditions } = await openForm({ dose: ACID });

  await pressControl('Delete addition');
  await pressControl('Delete');

  await screen.findByText('Addition deleted');
  expect(await readAdditions()).toEqual([]);
});

it('does not let an editor delete', async () => {
  await openForm({ dose: ACID, role: 'editor' });

  await screen.findByRole('button', { name: 'Save changes' });

  expect(screen.queryByRole('button', { name: 'Delete addition' })).toBeNull();
});

it('shows a viewer no form', async () => {
  await openForm({ role: 'viewer' });

  expect(await screen.findByText('You have read-only access')).toBeVisible();
});

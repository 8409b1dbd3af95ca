import { act, screen } from '@testing-library/react-native';
import { unitSystemChanged } from '../../../src/store/preferences/slice';
import { deleteAddition, saveAddition } from '../../../src/store/records/eventThunks';
import { savePool } from '../../../src/store/records/poolThunks';
import { MINUTE_MS } from '../../../src/utils/time/localTime';
import { createSignedInStore, createStoreWithPool } from '../../support/createSignedInStore';
import { BALANCED_WATER, buildProductAddition, formatMinutesFromNow } from '../../support/dosingBuilders';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { selectOption } from '../../support/selectOption';
import { readAllRecords } from '../../support/storeActions';

const ANY_AMOUNT = /^[\d.,]+ (fl oz|oz|lb|gal|mL|L|g|kg)$/;

async function openWithVolume(volume, { units = 'us', isPro = true } = {}) {
  const device = await createSignedInStore({ isPro });
  device.store.dispatch(unitSystemChanged(units));
  const navigation = await renderScreen(device, 'Tabs', { screen: 'Calculator' });
  await fillInputs({ Volume: volume });
  return navigation;
}

async function openWithPool(values, options = {}) {
  const device = await createStoreWithPool({
    isPro: true,
    readings: [{ ...BALANCED_WATER, ...values }],
    ...options,
  });
  await renderScreen(device, 'Tabs', { screen: 'Calculator' });
  return device;
}

describe('with a typed volume', () => {
  it('gives liquid chlorine to a free user, in milliliters and with the volume', async () => {
    await openWithVolume('37854', { units: 'metric', isPro: false });

    await fillInputs({ Current: '1', Target: '3' });

    expect(screen.getByText('633 mL')).toBeVisible();
    expect(screen.getByText('Add to 37,854 L')).toBeVisible();
  });

  it('offers a free user the upgrade in place of another product’s dose', async () => {
    const navigation = await openWithVolume('20000', { isPro: false });
    await fillInputs({ Current: '1' });

    await selectOption('Product', 'Dichlor 56%');
    expect(screen.queryByText(ANY_AMOUNT)).toBeNull();
    await pressControl('See Pro');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'calculator' } });
  });

  it('keeps two significant digits for a spa', async () => {
    await openWithVolume('400');

    await fillInputs({ Current: '2' });
    await selectOption('Product', 'Dichlor 56%');

    expect(screen.getByText('0.096 oz')).toBeVisible();
  });

  it('asks for a product that raises the value, and switches to one', async () => {
    await openWithVolume('10000');
    await pressControl('Lower', 'radio');

    await fillInputs({ Current: '1' });
    expect(screen.getByText('Choose a product that raises this value')).toBeVisible();
    await pressControl('Switch to Raise');

    expect(screen.getByText('21.4 fl oz')).toBeVisible();
  });

  it('labels an acid dose as an estimate, and names its assumptions', async () => {
    await openWithVolume('12000');
    await pressControl('pH', 'radio');

    await fillInputs({ Current: '7.8' });
    expect(screen.getByText('Enter the alkalinity')).toBeVisible();
    await fillInputs({ 'Current alkalinity': '70', 'Current stabilizer': '70' });

    expect(screen.getByText('Estimate: pH 7.5, alkalinity 66')).toBeVisible();
    expect(screen.getByText(/assumes temperature 82 °F, calcium 250 ppm and TDS 1000 ppm/)).toBeVisible();
  });

  it.each([
    [{ Current: '7', Target: '6', 'Current alkalinity': '0' }, 'Retest the water'],
    [{ Current: '7.5', Target: '6', 'Current alkalinity': '100' }, 'Choose a target from 7.2 to 7.8.'],
    [{ Current: '79', 'Current alkalinity': '100' }, 'Enter 0 to 14'],
    [{ Current: '7.9', 'Current alkalinity': '100', 'Current stabilizer': '3o' }, 'Enter a number'],
  ])('gives no acid for %j', async (texts, message) => {
    await openWithVolume('40000', { units: 'metric' });
    await pressControl('pH', 'radio');

    await fillInputs(texts);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByText(ANY_AMOUNT)).toBeNull();
  });

  it('splits a dose above the ceiling', async () => {
    await openWithVolume('10000');

    await fillInputs({ Current: '0', Target: '15' });

    expect(screen.getByText('107 fl oz')).toBeVisible();
    expect(screen.getByText(/^Part 1 of about 2\. The whole change takes 1\.25 gal/)).toBeVisible();
  });

  it('hides a dose above five ceilings until it is confirmed, and asks again after a change', async () => {
    await openWithVolume('10000');

    await fillInputs({ Current: '0', Target: '60' });
    expect(screen.queryByText(ANY_AMOUNT)).toBeNull();
    await pressControl('I checked, show the dose');
    expect(screen.getByText('107 fl oz')).toBeVisible();
    await fillInputs({ Target: '600' });

    expect(screen.queryByText(ANY_AMOUNT)).toBeNull();
  });

  it('lowers stabilizer by replacing water', async () => {
    await openWithVolume('10000');
    await pressControl('Stabilizer', 'radio');
    await pressControl('Lower', 'radio');

    await fillInputs({ Current: '50' });

    expect(screen.getByText('Drain and refill 2,000 gal')).toBeVisible();
  });
});

describe('with a saved pool', () => {
  it('shows the date of a value that is carried over', async () => {
    const readings = [
      { ...BALANCED_WATER, takenAt: formatMinutesFromNow(-24 * 60) },
      { fc: 3, ph: 7.9, ta: 100 },
    ];
    await openWithPool({}, { readings });

    await pressControl('Stabilizer', 'radio');

    expect(await screen.findByText('From yesterday, 9:40 AM')).toBeVisible();
  });

  it('does not ask for a logged dose again, even from a typed value', async () => {
    const device = await openWithPool({ fc: 2.5 });
    await fillInputs({ Current: '1' });
    act(() => device.clock.advance(MINUTE_MS));

    await pressControl('Log as added');
    await pressControl('Yes, I added it');

    expect(await screen.findByText('Nothing to add')).toBeVisible();
    expect((await readAllRecords(device, device.pool.id)).additions).toMatchObject([
      { productId: 'liquidChlorine', amountBase: 42.8 },
    ]);
  });

  it('shows the wait beside chlorine after logged acid', async () => {
    await openWithPool({ fc: 1, ph: 7.9 });
    await pressControl('pH', 'radio');
    await pressControl('Log as added');
    await pressControl('Yes, I added it');

    await pressControl('Chlorine', 'radio');

    expect(await screen.findByText('Not before today, 10:40 AM.')).toBeVisible();
  });

  it('uses the strength on the container', async () => {
    await openWithPool({ fc: 1 });

    await pressControl('Strength: 12.5%');
    await fillInputs({ Strength: '10' });
    await pressControl('Use this strength');

    expect(screen.getByText('53.5 fl oz')).toBeVisible();
  });

  it('asks for a retest after the dose for a value below the kit’s range', async () => {
    await openWithPool({ cya: 30, bounds: { cya: 'below' } });

    await pressControl('Stabilizer', 'radio');

    expect(await screen.findByText(/^The test was beyond the kit’s range/)).toBeVisible();
  });

  it('refuses trichlor in a spa', async () => {
    await openWithPool({ fc: 1 }, { pool: { kind: 'spa', volumeGallons: 400 } });

    await selectOption('Product', 'Trichlor 90%');

    expect(await screen.findByText(/^Trichlor is too acidic/)).toBeVisible();
  });

  it('has no chlorine for a bromine pool', async () => {
    await openWithPool({}, { pool: { sanitizer: 'bromine' } });

    expect(await screen.findByRole('radio', { name: 'pH' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Chlorine' })).toBeNull();
  });

  it('lets a viewer calculate, but not log', async () => {
    await openWithPool({ fc: 1 }, { role: 'viewer' });

    expect(await screen.findByText('42.8 fl oz')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Log as added' })).toBeNull();
  });
});

describe('with an addition in the month before', () => {
  /** Calcium was 200, and 200 oz has raised it by 50 ppm in 20,000 gal. */
  async function openAfterCalcium() {
    const device = await openWithPool({ ch: 200, takenAt: '2027-02-27T09:00:00.000Z' });
    const fields = buildProductAddition('calciumChloride77', 200, 0, {
      id: undefined,
      poolId: device.pool.id,
      readingId: device.readings[0].id,
      strengthPercent: null,
      addedAt: '2027-02-28T23:50:00.000Z',
    });
    const addition = await act(() => device.store.dispatch(saveAddition(fields)));
    await pressControl('Calcium', 'radio');
    await screen.findByDisplayValue('250');
    return { ...device, addition };
  }

  it('counts its edited amount', async () => {
    const { store, addition } = await openAfterCalcium();

    await act(() => store.dispatch(saveAddition({ ...addition, amountBase: 320 })));

    expect(await screen.findByText('5 lb')).toBeVisible();
  });

  it('stops counting it once it is deleted', async () => {
    const { store, addition } = await openAfterCalcium();

    await act(() => store.dispatch(deleteAddition(addition)));

    expect(await screen.findByDisplayValue('200')).toBeVisible();
  });

  it('counts it at the corrected volume', async () => {
    const { store, pool } = await openAfterCalcium();

    await act(() => store.dispatch(savePool({ ...pool, volumeGallons: 40_000 })));

    expect(await screen.findByDisplayValue('225')).toBeVisible();
  });
});

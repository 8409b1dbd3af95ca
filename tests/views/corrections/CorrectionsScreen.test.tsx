import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { selectProductChoices, selectRetestReminders } from '../../../src/store/preferences/selectors';
import { safetyNotesAcknowledged } from '../../../src/store/preferences/slice';
import { getReadingLocator } from '../../../src/utils/readings/readingLocator';
import { HOUR_MS } from '../../../src/utils/time/localTime';
import { NOW, NOW_MS } from '../../support/builders';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { BALANCED_WATER, formatMinutesFromNow } from '../../support/dosingBuilders';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { selectOption } from '../../support/selectOption';
import { readAllRecords } from '../../support/storeActions';

/** In an indoor pool without stabilizer, 1 ppm is low but not a closure. */
const LOW_CHLORINE_HIGH_PH = { fc: 1, ph: 7.9, cya: 0 };

async function openCorrections(values, { hasSeenNotes = true, laterReadings = [], ...options } = {}) {
  const readings = [{ ...BALANCED_WATER, ...values }, ...laterReadings];
  const device = await createStoreWithPool({
    isPro: true,
    pool: { isIndoor: values.cya === 0 },
    readings,
    ...options,
  });
  if (hasSeenNotes) {
    device.store.dispatch(safetyNotesAcknowledged());
  }
  const navigation = await renderScreen(device, 'Corrections', getReadingLocator(device.readings[0]));
  const readAdditions = async () => (await readAllRecords(device, device.pool.id)).additions;
  return { ...device, navigation, readAdditions };
}

async function findStep(stepNumber) {
  return within(await screen.findByLabelText(`Step ${stepNumber}`));
}

it('shows the safety notes until they are acknowledged', async () => {
  const { store } = await openCorrections({}, { hasSeenNotes: false });

  expect(await screen.findByText('Never mix chemicals')).toBeOnTheScreen();
  await pressControl('Got it');

  expect(store.getState().preferences.hasSeenSafetyNotes).toBe(true);
});

it('shows the steps with their volume and wait, and the expected result', async () => {
  await openCorrections(LOW_CHLORINE_HIGH_PH);

  expect((await findStep(1)).getByText('Lower pH from 7.9 to 7.5')).toBeVisible();
  expect(screen.getByText('Circulate for 1 hour before step 2')).toBeVisible();
  expect((await findStep(2)).getByText('42.8 fl oz')).toBeVisible();
  expect(screen.getAllByText('For 20,000 gal')).toHaveLength(2);
  expect(screen.getByLabelText('Chlorine 3.0, from 1.0')).toBeVisible();
});

it('puts a wait between the dose to the chlorine minimum and acid', async () => {
  await openCorrections({ fc: 0, ph: 7.9 });

  expect(
    await screen.findByText('Leave 1 hour between the chlorine above and any product below'),
  ).toBeVisible();
});

it('says why the dose to the chlorine minimum is higher with much stabilizer', async () => {
  await openCorrections({ fc: 0, cya: 135 });

  expect(await screen.findByText('Bring chlorine to 3.0 ppm')).toBeVisible();
  expect(screen.getByText(/because stabilizer may be at most 45 times the chlorine/)).toBeVisible();
});

it('says so when nothing needs correcting', async () => {
  await openCorrections({});

  expect(await screen.findByText('Nothing to correct')).toBeVisible();
});

it('gives advice for a value that no product corrects', async () => {
  await openCorrections({ tempF: 70 });

  expect(await screen.findByText('Check the heater and its thermostat.')).toBeVisible();
});

it('names the values that it carries over and assumes', async () => {
  const laterReadings = [{ ta: 100, cya: 40, takenAt: formatMinutesFromNow(-3 * 24 * 60) }];
  await openCorrections({ ph: 7.9, ta: null, cya: null, tds: null }, { laterReadings });

  expect(
    await screen.findByText(
      'From Mar 11, 9:40 AM: alkalinity 100 ppm and stabilizer 40 ppm. The pH estimate assumes TDS 1000 ppm.',
    ),
  ).toBeVisible();
});

describe('logging', () => {
  it('stores nothing until the sheet is confirmed', async () => {
    const { readAdditions } = await openCorrections(LOW_CHLORINE_HIGH_PH);

    await pressControl('Log as added: step 1');
    await pressControl('Not yet');

    expect(await readAdditions()).toEqual([]);
  });

  it('stores one addition for repeated taps', async () => {
    const { readAdditions, readings } = await openCorrections(LOW_CHLORINE_HIGH_PH);
    await pressControl('Log as added: step 2');
    const button = await screen.findByRole('button', { name: 'Yes, I added it' });

    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
    await screen.findByText('Added 9:40 AM');
    await act(async () => fireEvent.press(button));

    expect(await readAdditions()).toMatchObject([
      {
        readingId: readings[0].id,
        productId: 'liquidChlorine',
        amountBase: 42.8,
        strengthPercent: 12.5,
        addedAt: NOW,
        initials: 'JM',
      },
    ]);
  });

  it('replaces the step with its record, and starts the wait', async () => {
    await openCorrections(LOW_CHLORINE_HIGH_PH);

    await pressControl('Log as added: step 1');
    await pressControl('Yes, I added it');

    expect(await screen.findByText('Circulate until today, 10:40 AM before step 2')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Log as added: step 1' })).toBeNull();
  });

  it('keeps the sheet after a failed write', async () => {
    const { platform } = await openCorrections(LOW_CHLORINE_HIGH_PH);
    await pressControl('Log as added: step 1');
    platform.disk.failAccess('write');

    await pressControl('Yes, I added it');

    expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  });

  it('is not offered to a viewer', async () => {
    await openCorrections(LOW_CHLORINE_HIGH_PH, { role: 'viewer' });

    await findStep(1);

    expect(screen.queryByRole('button', { name: /^Log as added/ })).toBeNull();
  });

  it('schedules the retest for when the acid has mixed', async () => {
    const { store, pool } = await openCorrections(LOW_CHLORINE_HIGH_PH);

    await pressControl('Remind me to retest');

    expect(selectRetestReminders(store.getState())).toEqual({ [pool.id]: NOW_MS + 4 * HOUR_MS });
  });
});

describe('changing the plan', () => {
  it('recalculates for another product, and remembers it', async () => {
    const { store, pool } = await openCorrections(LOW_CHLORINE_HIGH_PH);

    await selectOption('Product for step 2', 'Cal-hypo 67%');

    expect((await findStep(2)).getByText('8 oz')).toBeVisible();
    expect(selectProductChoices(store.getState(), pool.id)).toEqual({ raiseFc: 'calHypo' });
  });

  it('refuses an amount above the ceiling, and takes a smaller one', async () => {
    await openCorrections({ fc: 1, cya: 0 });
    await pressControl('Options for step 1');
    await pressControl('Change amount');

    await fillInputs({ Amount: '400' });
    expect(screen.getByText('At most 1.67 gal is safe in one addition')).toBeOnTheScreen();
    await fillInputs({ Amount: '64' });
    await pressControl('Use this amount');

    expect(await screen.findByText('Raise chlorine from 1.0 to 4.0')).toBeOnTheScreen();
  });

  it('removes a step, and restores it', async () => {
    await openCorrections(LOW_CHLORINE_HIGH_PH);
    await pressControl('Options for step 1');

    await pressControl('Remove step');
    expect(await screen.findByLabelText('pH 7.9, from 7.9')).toBeOnTheScreen();
    await pressControl('Restore the suggested plan');

    expect(screen.getByLabelText('pH 7.5, from 7.9')).toBeOnTheScreen();
  });

  it('counts an added step in the suggested ones', async () => {
    await openCorrections({ fc: 1, cya: 0 });
    await pressControl('Add a step');

    await fillInputs({ Amount: '10.7' });
    await pressControl('Add to the plan');

    expect((await findStep(2)).getByText('32.1 fl oz')).toBeOnTheScreen();
  });

  it('hides a breakpoint dose above the ceiling until it is confirmed', async () => {
    await openCorrections({ cc: 1.5 });

    expect((await findStep(1)).queryByText('2.01 gal')).toBeNull();
    await pressControl('I checked, show the dose');

    expect(screen.getByText('2.01 gal')).toBeVisible();
  });
});

describe('an outdated reading', () => {
  it('offers a retest after a day', async () => {
    const { navigation } = await openCorrections({ ph: 7.9, takenAt: formatMinutesFromNow(-25 * 60) });

    expect(await screen.findByText('This reading is over a day old')).toBeVisible();
    await pressControl('Retest now');

    expect(navigation.getCurrentRoute().name).toBe('ReadingEntry');
  });

  it('leads to the newer reading', async () => {
    await openCorrections({ ph: 7.9, takenAt: formatMinutesFromNow(-60) }, { laterReadings: [{ ph: 7.5 }] });

    await pressControl('Use the newest reading');

    expect(await screen.findByText('Nothing to correct')).toBeOnTheScreen();
  });
});

describe('without Pro', () => {
  it('shows the offer in place of the steps', async () => {
    const { navigation } = await openCorrections(LOW_CHLORINE_HIGH_PH, { isPro: false });

    await screen.findByText('Guided corrections are part of Pro');
    expect(screen.queryByLabelText('Step 1')).toBeNull();
    await pressControl('See Pro');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'corrections' },
    });
  });

  it('shows the closure notice with the dose to the minimum, once', async () => {
    await openCorrections({ fc: 0 }, { isPro: false });
    expect(await screen.findByText('Keep swimmers out')).toBeVisible();
    expect(await screen.findByText('42.8 fl oz')).toBeVisible();

    await pressControl('Log as added');
    await pressControl('Yes, I added it');

    expect(await screen.findByText('No more chlorine is needed for now')).toBeOnTheScreen();
  });

  it('offers no chlorine below pH 6.5', async () => {
    await openCorrections({ fc: 0, ph: 6.4 }, { isPro: false });

    await screen.findByText('Keep swimmers out');

    expect(screen.queryByText(/^Bring chlorine to/)).toBeNull();
  });
});

import { DAY_MS } from '../../src/utils/time/localTime';
import { createOwnerWithPool } from '../e2e/support/account';
import { fillInputs, getButton } from '../e2e/support/controls';
import { logStep, openCorrections } from '../e2e/support/dosingActions';
import { createAccount, expect, test } from '../e2e/support/fixtures';
import { openTab } from '../e2e/support/navigation';
import { captureState } from './support/capture';

const FULL_TEST = { fc: 3, ph: 7.5, cc: 0.2, tempF: 82, ta: 100, ch: 300, cya: 30, tds: 1000 };
const FULL_LENGTH = { isFullLength: true };

async function createOwner(readings, { isPro = true, pool = {} } = {}) {
  const { owner } = await createOwnerWithPool({ isPro, pool, readings });
  return owner;
}

test('calculator', async ({ openDevice }) => {
  const device = await openDevice(await createOwner([{ ...FULL_TEST, fc: 1, ph: 7.6 }]));
  const { page } = device;
  await openTab(page, 'Calculator');
  await page.getByLabel('Product').selectOption({ label: 'Dichlor 56%' });
  await captureState(device, 'calculator-dose', FULL_LENGTH);

  await fillInputs(page, { Current: '5' });
  await captureState(device, 'calculator-wrong-direction');

  await page.getByRole('radio', { name: 'Alkalinity' }).click();
  await page.getByRole('radio', { name: 'Lower' }).click();
  await fillInputs(page, { Current: '180' });
  await captureState(device, 'calculator-confirm');
  await getButton(page, 'I checked, show the dose').click();
  await captureState(device, 'calculator-split', FULL_LENGTH);

  await page.getByRole('radio', { name: 'Calcium' }).click();
  await page.getByRole('radio', { name: 'Lower' }).click();
  await fillInputs(page, { Current: '500' });
  await captureState(device, 'calculator-drain');
});

test('calculator on the free plan', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openTab(device.page, 'Calculator');
  await captureState(device, 'calculator-empty');

  await device.page.getByRole('radio', { name: 'pH' }).click();
  await fillInputs(device.page, { Current: '79' });
  await captureState(device, 'calculator-locked');
});

test('corrections', async ({ openDevice }) => {
  const device = await openDevice(
    await createOwner([{ ...FULL_TEST, fc: 1, ph: 7.9, cya: 0 }], { pool: { isIndoor: true } }),
  );
  const { page } = device;
  await openCorrections(page, () => captureState(device, 'corrections-safety-notes'));
  await captureState(device, 'corrections-plan');

  await getButton(page, 'Log as added: step 1').click();
  await captureState(device, 'corrections-log-sheet');
  await getButton(page, 'Not yet').click();
  await logStep(page, 1);
  await expect(page.getByText('Addition logged')).toBeHidden({ timeout: 10_000 });
  await captureState(device, 'corrections-logged', FULL_LENGTH);

  await getButton(page, 'Add a step').click();
  await fillInputs(page, { Amount: '900' });
  await captureState(device, 'corrections-add-step');
});

test('corrections for neglected water', async ({ openDevice }) => {
  const earlierReading = { ch: 450, takenAt: new Date(Date.now() - 5 * DAY_MS).toISOString() };
  const reading = { fc: 0, ph: 7.9, ta: 180, cya: 100, bounds: { cya: 'above' }, tempF: 90 };
  const pool = { name: 'Rooftop infinity pool and hydrotherapy area, north tower' };
  const device = await openDevice(await createOwner([earlierReading, reading], { pool }));
  await openCorrections(device.page);
  await captureState(device, 'corrections-closure', FULL_LENGTH);
});

test('corrections on the free plan', async ({ openDevice }) => {
  const device = await openDevice(await createOwner([{ fc: 0, ph: 7.9 }], { isPro: false }));
  await openCorrections(device.page);
  await captureState(device, 'corrections-locked');
});

test('corrections from an old reading, and the addition form', async ({ openDevice }) => {
  const takenAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
  const device = await openDevice(await createOwner([{ ...FULL_TEST, fc: 6, ta: 60, ch: 150, takenAt }]));
  const { page } = device;
  await openCorrections(page);
  await captureState(device, 'corrections-outdated', FULL_LENGTH);

  await getButton(page, 'Back').click();
  await getButton(page, 'Log a chemical addition').click();
  await fillInputs(page, { Amount: '64', Initials: 'JM' });
  await captureState(device, 'addition-form');
  await getButton(page, 'Log as added').click();
  await getButton(page, /^64 fl oz liquid chlorine/).click();
  await fillInputs(page, { Amount: '0', Strength: '125' });
  await getButton(page, 'Save changes').click();
  await captureState(device, 'addition-form-invalid');
});

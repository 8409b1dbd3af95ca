import { DAY_MS, HOUR_MS } from '../../src/utils/time/localTime';
import { createOwnerWithPool } from '../e2e/support/account';
import { fillInputs, getButton, getInput } from '../e2e/support/controls';
import { createAccount, expect, test } from '../e2e/support/fixtures';
import { openPool, openReading } from '../e2e/support/navigation';
import { captureState } from './support/capture';

const FULL_TEST = { fc: 2.5, ph: 7.5, cc: 0.2, tempF: 82, ta: 100, ch: 300, cya: 30, tds: 1000 };

const getTimeAgo = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

async function createOwnerWithReadings() {
  const readings = [
    { ...FULL_TEST, takenAt: getTimeAgo(40 * DAY_MS), source: 'import' },
    { ...FULL_TEST, takenAt: getTimeAgo(2 * DAY_MS) },
    { fc: 3, ph: 7.4, takenAt: getTimeAgo(DAY_MS), createdAt: getTimeAgo(HOUR_MS), initials: 'RK' },
    { ...FULL_TEST, fc: 4.5, ph: 7.8, takenAt: getTimeAgo(HOUR_MS) },
  ];
  return createOwnerWithPool({ isPro: true, readings });
}

test('reading entry', async ({ openDevice }) => {
  const device = await openDevice((await createOwnerWithReadings()).owner);
  const { page } = device;
  await getButton(page, /^Log Main pool/).click();
  await captureState(device, 'reading-entry-empty');

  await fillInputs(page, {
    'Free chlorine': '1.0',
    pH: '7.9',
    'Combined chlorine': '0.2',
    Temperature: '82',
  });
  await fillInputs(page, {
    Alkalinity: '100',
    Calcium: '300',
    Stabilizer: '30',
    Initials: 'JM',
    TDS: '1000',
  });
  await captureState(device, 'reading-entry-filled', { isFullLength: true });

  await getButton(page, /^Time of test/).click();
  await device.pickDateTime({ date: getTimeAgo(3 * DAY_MS).slice(0, 10) });
  await getButton(page, 'Enter total instead').click();
  await fillInputs(page, { 'Total chlorine': '0.5', pH: '79', Stabilizer: '<30', Initials: '' });
  await getButton(page, 'Save reading').click();
  await captureState(device, 'reading-entry-invalid');
});

test('reading entry for a viewer', async ({ openDevice }) => {
  const owner = await createAccount({ isPro: true });
  const viewer = await createAccount();
  const name = 'Rooftop infinity pool and hydrotherapy area, north tower';
  const pool = await owner.seedPool({
    name,
    sanitizer: 'bromine',
    fields: ['bromine', 'ph', 'isDrainVisible', 'isBackwashed'],
  });
  await owner.addMember(pool.propertyId, viewer, 'viewer');
  const device = await openDevice(viewer);
  await getButton(device.page, /^Harbor Hotel/).click();
  await getButton(device.page, /^Log reading/).click();
  await expect(getInput(device.page, 'Bromine')).toBeDisabled();
  await captureState(device, 'reading-entry-read-only');
});

test('reading detail, history and deletion', async ({ openDevice }) => {
  const device = await openDevice((await createOwnerWithReadings()).owner);
  const { page } = device;
  await openPool(page);
  await openReading(page);
  await getButton(page, 'Edit').click();
  await fillInputs(page, { pH: '7.9', 'Edited by': 'RK' });
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await expect(page.getByText('Changes saved')).toBeHidden();
  await captureState(device, 'reading-detail', { isFullLength: true });

  await getButton(page, /^History/).click();
  await captureState(device, 'reading-history');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete reading').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Pool settings').click();
  await getButton(page, /^Deleted readings/).click();
  await captureState(device, 'reading-deleted');
});

test('reading detail without a saturation index', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedReadings(await owner.seedPool(), [
    { fc: 0, ph: 6.7, ta: 18, cya: 75, ch: 65, flowGpm: 60, isDrainVisible: true, note: 'After the storm.' },
  ]);
  const device = await openDevice(owner);
  await openPool(device.page);
  await openReading(device.page);
  await captureState(device, 'reading-detail-corrosive', { isFullLength: true });
});

test('pool detail and settings', async ({ openDevice }) => {
  const device = await openDevice((await createOwnerWithReadings()).owner);
  const { page } = device;
  await getButton(page, /^Harbor Hotel/).click();
  await captureState(device, 'pool-card');
  await getButton(page, /^Main pool/).click();
  await captureState(device, 'pool-detail');

  await getButton(page, 'Pool settings').click();
  await captureState(device, 'pool-settings');
  await getButton(page, /^Reading form/).click();
  await captureState(device, 'pool-fields');
  await getButton(page, 'Close').click();
  await getButton(page, /^Targets/).click();
  await fillInputs(page, { 'pH max': '7' });
  await getButton(page, 'Save targets').click();
  await captureState(device, 'pool-targets');
});

test('new pool', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedProperty();
  const device = await openDevice(owner);
  const { page } = device;
  await getButton(page, /^Harbor Hotel/).click();
  await getButton(page, 'Add a pool or spa').click();
  await captureState(device, 'pool-form');

  await fillInputs(page, { Name: 'Main pool' });
  await getButton(page, 'Work it out from the size').click();
  await fillInputs(page, { Length: '40', Width: '20', 'Shallow end': '3', 'Deep end': '8' });
  await captureState(device, 'pool-volume');

  await getButton(page, 'Use this volume').click();
  await getButton(page, 'Add pool').click();
  await getButton(page, /^Main pool/).click();
  await captureState(device, 'pool-detail-empty');
});

import { createOwnerWithPool } from '../e2e/support/account';
import { fillInputs, getButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openPool, openTab } from '../e2e/support/navigation';
import { captureState } from './support/capture';

const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString();

async function createOwnerWithReading(values: object, poolOverrides = {}) {
  const { owner } = await createOwnerWithPool({
    pool: { createdAt: YESTERDAY, ...poolOverrides },
    readings: [values],
  });
  return owner;
}

test('closure', async ({ openDevice }) => {
  const device = await openDevice(
    await createOwnerWithReading({ fc: 0, ph: 8.2, takenAt: YESTERDAY }, { testTimes: ['00:00', '12:00'] }),
  );
  const { page } = device;
  await expect(getButton(page, 'Record a closure')).toBeVisible();
  await captureState(device, 'properties-unsafe');

  await getButton(page, 'Record a closure').click();
  await fillInputs(page, { Initials: 'JM' });
  await captureState(device, 'closePool');

  await getButton(page, 'Close pool').click();
  await getButton(page, /^Harbor Hotel/).click();
  await captureState(device, 'propertyDetail-closed');

  await getButton(page, 'Reopen').click();
  await captureState(device, 'reopenPool-unsafe');

  await getButton(page, 'Log a retest').click();
  await fillInputs(page, { 'Free chlorine': '3', pH: '7.5' });
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Reopen').click();
  await captureState(device, 'reopenPool');
});

test('contamination', async ({ openDevice }) => {
  const device = await openDevice(await createOwnerWithReading({ fc: 3, ph: 7.4, cya: 0 }));
  const { page } = device;
  await openPool(page);
  await getButton(page, 'Report contamination').click();
  await page.getByRole('radio', { name: /^Diarrhea/ }).click();
  await fillInputs(page, { Initials: 'JM' });
  await captureState(device, 'incident-report', { isFullLength: true });

  await getButton(page, 'Close pool and respond').click();
  await expect(getButton(page, 'Log a reading')).toBeVisible();
  await captureState(device, 'incident-dose', { isFullLength: true });

  await getButton(page, 'Log a reading').click();
  await fillInputs(page, { 'Free chlorine': '20', pH: '7.4' });
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Start the hold').click();
  await captureState(device, 'incident-hold');

  await getButton(page, 'Log a reading').click();
  await fillInputs(page, { 'Free chlorine': '12', pH: '7.4' });
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Chlorine fell below the level')).toBeVisible();
  await captureState(device, 'incident-interrupted');
});

test('contamination of stabilized water', async ({ openDevice }) => {
  const device = await openDevice(await createOwnerWithReading({ fc: 3, ph: 7.4, cya: 40 }));
  const { page } = device;
  await openPool(page);
  await getButton(page, 'Report contamination').click();
  await page.getByRole('radio', { name: /^Diarrhea/ }).click();
  await fillInputs(page, { Initials: 'JM' });
  await getButton(page, 'Close pool and respond').click();
  await expect(getButton(page, 'Log a reading')).toBeVisible();
  await captureState(device, 'incident-dilute');
});

test('limits and schedule', async ({ openDevice }) => {
  const device = await openDevice(await createOwnerWithReading({ fc: 3 }));
  const { page } = device;
  await openPool(page);
  await getButton(page, 'Pool settings').click();
  await getButton(page, /^Test schedule/).click();
  await captureState(device, 'testSchedule-empty');

  await page.getByRole('radio', { name: 'Every 4 hours' }).click();
  await captureState(device, 'testSchedule');

  await getButton(page, 'Save schedule').click();
  await getButton(page, /^Closure limits/).click();
  await fillInputs(page, { 'pH: Minimum': '9' });
  await captureState(device, 'closureLimits-invalid');
});

test('reminders', async ({ openDevice }) => {
  const device = await openDevice(await createOwnerWithReading({ fc: 3 }, { testTimes: ['08:00', '16:00'] }));
  const { page } = device;
  await openTab(page, 'Settings');
  await getButton(page, /^Test reminders/).click();
  await captureState(device, 'reminders');

  await device.setSetting('notificationPromptAnswer', 'denied');
  await page.getByRole('switch', { name: 'Remind me on this phone' }).click();
  await captureState(device, 'reminders-denied');
});

import type { Page } from '@playwright/test';
import { fillInputs, getButton } from './support/controls';
import { createAccount, expect, test } from './support/fixtures';
import { openPool, openTab } from './support/navigation';
import { readPdfText } from './support/pdf';

const LOG_BUTTON = 'Log Main pool, Harbor Hotel';
const LAST_YEAR = new Date(Date.now() - 365 * 86_400_000).toISOString();

async function saveReading(page: Page, texts: Record<string, string>) {
  await fillInputs(page, { ...texts, Initials: 'JM' });
  await getButton(page, 'Save reading').click();
}

test('a day with no chlorine: due, closed, dosed, retested, reopened and printed', async ({ openDevice }) => {
  const owner = await createAccount({ isPro: true });
  await owner.seedPool({ testTimes: ['00:00'], createdAt: LAST_YEAR });
  const device = await openDevice(owner);
  const { page } = device;
  await expect(page.getByText(/due since/)).toBeVisible();
  await device.goOffline();

  await getButton(page, LOG_BUTTON).click();
  await saveReading(page, { 'Free chlorine': '0', pH: '7.5' });
  await expect(page.getByText('Keep swimmers out', { exact: true })).toBeVisible();

  await getButton(page, 'Record a closure').click();
  await getButton(page, 'Close pool').click();

  await getButton(page, 'Correct').click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await getButton(page, /^Log as added/)
    .last()
    .click();
  await getButton(page, 'Yes, I added it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();

  await getButton(page, 'Reopen').click();
  await getButton(page, 'Log a retest').click();
  await saveReading(page, { 'Free chlorine': '3', pH: '7.5' });
  await getButton(page, 'Reopen').click();
  await fillInputs(page, { 'Corrective action (optional)': 'Feeder refilled' });
  await getButton(page, 'Reopen pool').click();
  await expect(page.getByText('Main pool is open')).toBeVisible();

  await device.restart();
  await expect(getButton(page, /^Harbor Hotel.*On target/)).toBeVisible();
  await openTab(page, 'Logbook');
  const { path } = await device.receiveSharedFile(() => getButton(page, 'Export PDF').click());
  const text = (await readPdfText(path)).replace(/\s+/g, ' ');
  expect(text).toContain('No free chlorine');
  expect(text).toContain('Closed: Free chlorine is 0.0 ppm');
  expect(text).toMatch(/Added .* liquid chlorine/);
  expect(text).toContain('Reopened: Feeder refilled (JM)');
});

test('the hold timer of a contamination survives a restart', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedPool({ isIndoor: true });
  const device = await openDevice(owner);
  const { page } = device;
  await openPool(page);
  await getButton(page, 'Report contamination').click();
  await page.getByRole('radio', { name: /^Formed stool/ }).click();
  await fillInputs(page, { Initials: 'JM' });
  await getButton(page, 'Close pool and respond').click();
  await getButton(page, 'Log a reading').click();
  await saveReading(page, { 'Free chlorine': '2.5', pH: '7.4' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Start the hold').click();
  await expect(page.getByText(/^2[45]:\d\d$/)).toBeVisible();

  await device.restart();

  await getButton(page, 'Open the response').click();
  await expect(page.getByText(/^24:\d\d$/)).toBeVisible();
});

test('a contamination: dosed, held, finished and reopened, with no stale screen behind', async ({
  openDevice,
}) => {
  const owner = await createAccount();
  await owner.seedReadings(await owner.seedPool({ isIndoor: true }), [{ fc: 1, ph: 7.4 }]);
  const device = await openDevice(owner);
  const { page } = device;
  await openPool(page);
  await device.goOffline();
  await getButton(page, 'Report contamination').click();
  await page.getByRole('radio', { name: /^Vomit/ }).click();
  await fillInputs(page, { Initials: 'JM' });
  await getButton(page, 'Close pool and respond').click();

  await getButton(page, 'Log as added').click();
  await expect(page.getByRole('dialog')).toContainText('21.4 fl oz');
  await getButton(page, 'Yes, I added it').click();
  await getButton(page, 'Log a reading').click();
  await saveReading(page, { 'Free chlorine': '2', pH: '7.4' });
  await getButton(page, 'Open the response').click();
  await getButton(page, 'Start the hold').click();
  await expect(page.getByText(/^2[45]:\d\d$/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 26 * 60_000);
  await getButton(page, 'Finish the response').click();
  await getButton(page, 'Reopen').click();
  await getButton(page, 'Reopen pool').click();

  await expect(page.getByText('Main pool is open')).toBeVisible();
  await expect(getButton(page, 'Pool settings')).toBeVisible();
});

test('a tap on a reminder opens the entry form of its pool', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedPool({ testTimes: ['08:00'] });
  const device = await openDevice(owner);
  const { page } = device;
  await openTab(page, 'Settings');
  await getButton(page, /^Test reminders/).click();
  await page.getByRole('switch', { name: 'Remind me on this phone' }).click();
  await expect.poll(() => device.getSetting('scheduledNotifications')).not.toEqual([]);

  const [reminder] = await device.getSetting('scheduledNotifications');
  await device.tapNotification(reminder.id);

  await expect(page.getByRole('heading', { name: 'New reading' })).toBeVisible();
});

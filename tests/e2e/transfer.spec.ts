import { createAccount, expect, test } from './support/fixtures';
import { openTab } from './support/navigation';
import { chooseCsvFile, openTransfer } from './support/transferActions';

const CSV = [
  'Harbor Hotel pool log',
  'Date;Time;Free chlorine;pH;CYA;Notes',
  '03/04/2025;9:40 AM;2,5;7,4;<30;=1+1',
  '05/04/2025;5:05 PM;1,5;7,9;;',
  '06/04/2025;8:00 AM;3;74;;',
].join('\r\n');

test('imports a file offline, finds it in Trends and on a second device, and exports it', async ({
  openDevice,
}) => {
  const owner = await createAccount();
  await owner.seedPool();
  const device = await openDevice(owner);
  const { page } = device;
  await expect(page.getByText('Harbor Hotel').first()).toBeVisible();
  await device.goOffline();

  await openTransfer(device, 'Import a CSV file');
  await chooseCsvFile(device, CSV);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await expect(page.getByText('pH “74” is outside 0 to 14.')).toBeVisible();
  await page.getByRole('textbox', { name: /Initials/ }).fill('jm');
  await page.getByRole('button', { name: 'Import 2 readings' }).click();
  await page.getByRole('button', { name: 'View in Trends' }).click();
  await expect(page.getByText(/2 readings/).first()).toBeVisible();

  await device.goOnline();
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const secondDevice = await openDevice(owner, { timezoneId: 'America/New_York' });
  await openTransfer(secondDevice, 'Export a CSV file');
  await expect(secondDevice.page.getByText('2 readings')).toBeVisible();
  const { fileName, bytes } = await secondDevice.receiveSharedFile(() =>
    secondDevice.page.getByRole('button', { name: 'Export CSV' }).click(),
  );

  expect(fileName).toBe('Harbor Hotel 2025-04-03 to 2025-04-05.csv');
  expect(bytes.toString()).toMatch(
    /\r\nMain pool,2025-04-03,09:40:00,UTC\+00:00,JM,2\.5,,7\.4,.*<30,.*'=1\+1\r\n/,
  );

  await secondDevice.page.getByRole('button', { name: 'Back' }).click();
  await secondDevice.page.getByRole('button', { name: 'Import a CSV file' }).click();
  await chooseCsvFile(secondDevice, bytes);
  await expect(secondDevice.page.getByText('2 already present')).toBeVisible();
});

test('stores each reading once when two offline devices import the same file', async ({ openDevice }) => {
  const owner = await createAccount();
  const pool = await owner.seedPool();
  const devices = [await openDevice(owner), await openDevice(owner, { timezoneId: 'Europe/Berlin' })];
  for (const device of devices) {
    await expect(device.page.getByText('Harbor Hotel').first()).toBeVisible();
    await device.goOffline();
    await openTransfer(device, 'Import a CSV file');
    await chooseCsvFile(device, 'Date,pH,Initials\n2025-04-03,7.4,JM\n2025-04-04,7.5,JM');
    await device.page.getByRole('button', { name: 'Import 2 readings' }).click();
    await device.page.getByRole('button', { name: 'View in Trends' }).click();
    await openTab(device.page, 'Settings');
  }

  for (const device of devices) {
    await device.goOnline();
    await expect(device.page.getByText('Everything is synced')).toBeVisible();
  }

  const { records } = await owner.call('GET', `/sync/pull?propertyId=${pool.propertyId}&since=0`);
  expect(records.readings).toMatchObject([{ source: 'import' }, { source: 'import' }]);
});

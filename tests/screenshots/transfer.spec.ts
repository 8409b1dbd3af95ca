import { readFileSync } from 'node:fs';
import { createAccount, expect, test, TEST_LOGINS } from '../e2e/support/fixtures';
import { chooseCsvFile, openTransfer } from '../e2e/support/transferActions';
import { captureState } from './support/capture';

const HOTEL_LOG = readFileSync('tests/fixtures/csv/hotel-log.csv');
const AMBIGUOUS_LOG = 'Pool,Date,pH,Temp,By\nRoof spa,03/04/2025,7.4,38,JM\nLap pool,05/04/2025,7.5,37,JM';

function createHourlyLog(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const time = new Date(Date.UTC(2018, 0, 1, index)).toISOString().slice(0, 16);
    return `${time},7.${index % 9},JM`;
  });
  return ['Date,pH,Initials', ...rows].join('\n');
}

test('import', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedPool();
  const device = await openDevice(owner);
  const { page } = device;
  await openTransfer(device);
  await expect(page.getByRole('button', { name: 'Import a CSV file' })).toBeVisible();
  await captureState(device, 'transfer');

  await page.getByRole('button', { name: 'Import a CSV file' }).click();
  await captureState(device, 'import-start');

  await chooseCsvFile(device, 'PK\u0003\u0004', 'Pool log.xlsx');
  await expect(page.getByText('Couldn’t open this file')).toBeVisible();
  await captureState(device, 'import-refused');

  await chooseCsvFile(device, 'Wann,Wert A,Wert B\n2025-07-07,7.4,2');
  await expect(page.getByText(/No date column was found/)).toBeVisible();
  await captureState(device, 'import-unknown-columns');

  await chooseCsvFile(device, AMBIGUOUS_LOG);
  await expect(page.getByText('Answer below to continue')).toBeVisible();
  await captureState(device, 'import-questions', { isFullLength: true });

  await page.getByRole('radio', { name: /Day first/ }).click();
  await page.getByRole('radio', { name: /Celsius/ }).click();
  await page.getByLabel('Rows of').selectOption({ label: 'Roof spa' });
  await expect(page.getByRole('button', { name: 'Import 1 reading' })).toBeEnabled();
  await captureState(device, 'import-answered', { isFullLength: true });

  await chooseCsvFile(
    device,
    HOTEL_LOG,
    'Harbor Hotel main pool daily chemistry log, summer 2025 (final).csv',
  );
  await page.getByRole('button', { name: 'Import 3 readings' }).click();
  await expect(page.getByText('Enter initials, 1 to 4 letters')).toBeVisible();
  await captureState(device, 'import-review', { isFullLength: true });

  await page.getByRole('textbox', { name: /Initials/ }).fill('JM');
  await page.getByRole('button', { name: 'Import 3 readings' }).click();
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  await captureState(device, 'import-finished');
});

test('import progress', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedPool();
  const device = await openDevice(owner);
  await expect(device.page.getByText('Harbor Hotel').first()).toBeVisible();
  await device.goOffline();
  await openTransfer(device, 'Import a CSV file');
  await chooseCsvFile(device, createHourlyLog(50_000));
  await device.page.getByRole('button', { name: 'Import 50,000 readings' }).click({ timeout: 60_000 });
  await expect(device.page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await captureState(device, 'import-progress');
});

test('export', async ({ openDevice }) => {
  const device = await openDevice(TEST_LOGINS.viewer);
  const { page } = device;
  await openTransfer(device);
  await expect(page.getByText('Only a property’s owner can import readings.')).toBeVisible();
  await captureState(device, 'transfer-member');

  await page.getByRole('button', { name: 'Export a CSV file' }).click();
  await expect(page.getByText(/chemical addition/)).toBeVisible();
  await captureState(device, 'export');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: /^To: / }).click();
  await device.pickDateTime({ date: '2015-01-31' });
  await expect(page.getByText('Choose other dates')).toBeVisible();
  await captureState(device, 'export-empty');
});

test('no pools', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openTransfer(device);
  await expect(device.page.getByText('No pools yet')).toBeVisible();
  await captureState(device, 'transfer-empty');
});

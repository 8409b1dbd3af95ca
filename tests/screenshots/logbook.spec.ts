import { addDays, addMonths } from '../../src/utils/time/localTime';
import { createAccount, expect, test, TEST_LOGINS } from '../e2e/support/fixtures';
import { openTab } from '../e2e/support/navigation';
import { buildAddition, buildClosure, buildIncident } from '../support/builders';
import { buildDailyReadings } from '../support/logbookBuilders';
import { captureState } from './support/capture';

const TODAY = new Date().toISOString().slice(0, 10);
const LAST_MONTH = addMonths(TODAY.slice(0, 7), -1);

function getLastMonthInstant(day: number, time: string) {
  return `${LAST_MONTH}-${day}T${time}:00.000Z`;
}

async function seedDailyReadings(
  account,
  pool,
  firstDay: string,
  dayCount: number,
  editReadings,
  readingsPerDay = 2,
) {
  const readings = buildDailyReadings(firstDay, dayCount, readingsPerDay).map((reading) => ({
    ...reading,
    poolId: pool.id,
  }));
  return account.seedReadings(pool, editReadings(readings));
}

test('tabs with demo data', async ({ openDevice }) => {
  const device = await openDevice(TEST_LOGINS.owner);
  const { page } = device;
  await openTab(device.page, 'Trends');
  await expect(page.getByRole('img', { name: /^pH chart/ })).toBeVisible();
  await captureState(device, 'trends-week');

  await page.getByRole('checkbox', { name: 'LSI' }).click();
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByRole('img', { name: /^Saturation index chart/ })).toBeVisible();
  await captureState(device, 'trends-90-days', { isFullLength: true });

  await openTab(device.page, 'Logbook');
  await expect(page.getByText(/^Tested/)).toBeVisible();
  await captureState(device, 'logbook-month');

  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(
    page
      .getByTitle(/^Logbook for/)
      .contentFrame()
      .getByText('Water chemistry logbook')
      .first(),
  ).toBeVisible();
  await captureState(device, 'logbook-preview');
});

test('a year of readings, an outlier and a single point', async ({ openDevice }) => {
  const account = await createAccount();
  const pool = await account.seedPool({ name: 'Rooftop infinity pool and children’s splash area' });
  const editReadings = (readings) =>
    readings.map((reading, index) => ({
      ...reading,
      fc: { 300: 1, 900: 900, 901: 0, 1200: 6 }[index] ?? reading.fc,
      ta: index === 700 ? 100 : null,
    }));
  await seedDailyReadings(account, pool, addDays(TODAY, -364), 364, editReadings, 4);
  const device = await openDevice(account);
  await openTab(device.page, 'Trends');
  await device.page.getByRole('radio', { name: 'Custom' }).click();
  await device.page.getByRole('checkbox', { name: 'Alkalinity' }).click();
  await expect(device.page.getByRole('img', { name: /^Free chlorine chart. 1,456 readings/ })).toBeVisible();
  await captureState(device, 'trends-custom', { isFullLength: true });
});

test('a month with a closure, an incident and long names', async ({ openDevice }) => {
  const account = await createAccount();
  const property = await account.seedProperty({
    name: 'Hôtel Côte d’Azur 東京ベイリゾート and Conference Center',
    units: 'metric',
  });
  const pool = await account.seedPool({ propertyId: property.id });
  const changesByIndex = {
    8: { fc: 0, note: 'The feeder was empty.' },
    9: { ch: 150, cya: 30, bounds: { cya: 'below' }, isDrainVisible: false },
    14: { source: 'import' },
    15: { createdAt: getLastMonthInstant(28, '09:00') },
  };
  const editReadings = (readings) =>
    readings
      .map((reading, index) => ({ ...reading, ...changesByIndex[index] }))
      .filter((_, index) => index < 10 || index > 13);
  const readings = await seedDailyReadings(account, pool, `${LAST_MONTH}-20`, 8, editReadings);
  const poolId = pool.id;
  const stamps = { poolId, createdAt: pool.createdAt, updatedAt: pool.createdAt };
  const reopening = {
    reopenedAt: getLastMonthInstant(27, '07:30'),
    reopenedUtcOffsetMinutes: 0,
    reopenedInitials: 'RK',
  };
  await account.push(property.id, 'closure', [
    buildClosure({ ...stamps, closedAt: getLastMonthInstant(24, '08:05'), ...reopening }),
  ]);
  await account.push(property.id, 'incident', [
    buildIncident({ ...stamps, occurredAt: getLastMonthInstant(22, '11:00') }),
  ]);
  await account.push(property.id, 'addition', [
    buildAddition({ ...stamps, readingId: readings[8].id, addedAt: getLastMonthInstant(25, '08:00') }),
  ]);
  const device = await openDevice(account);
  await openTab(device.page, 'Logbook');
  await expect(device.page.getByText('No readings recorded')).toBeVisible();
  await captureState(device, 'logbook-empty-month');

  await device.page.getByRole('button', { name: 'Previous month' }).click();
  await expect(device.page.getByText('Imported')).toBeVisible();
  await captureState(device, 'logbook-events', { isFullLength: true });

  await device.page
    .getByRole('button', { name: /^Show / })
    .first()
    .click();
  await device.page.getByText('Imported').hover();
  await device.page.mouse.wheel(0, 600);
  await captureState(device, 'logbook-more-columns');
});

test('empty states', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await openTab(device.page, 'Trends');
  await expect(device.page.getByRole('heading', { name: 'No pools yet' })).toBeVisible();
  await captureState(device, 'trends-no-pools');

  await openTab(device.page, 'Logbook');
  await captureState(device, 'logbook-no-pools');

  await account.seedPool();
  await device.restart();
  await openTab(device.page, 'Trends');
  await expect(device.page.getByText('No readings in this range')).toBeVisible();
  await captureState(device, 'trends-empty');
});

test('a failed read', async ({ openDevice }) => {
  const device = await openDevice(TEST_LOGINS.owner);
  await openTab(device.page, 'Logbook');
  await expect(device.page.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  await device.goOffline();
  await device.restart();
  await expect(device.page.getByRole('heading', { name: 'Properties' })).toBeVisible();
  await device.setSetting('storageFault', 'read');
  await openTab(device.page, 'Logbook');
  await expect(device.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(device, 'logbook-error');
});

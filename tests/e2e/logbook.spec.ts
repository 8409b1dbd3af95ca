import { addDays } from '../../src/utils/time/localTime';
import { createAccount, expect, test } from './support/fixtures';
import { openTab } from './support/navigation';
import { readPdfPages } from './support/pdf';

const YEAR = new Date().getUTCFullYear() - 1;
const MARCH = `March ${YEAR}`;

function buildPastReading(takenAt: string, values) {
  return { takenAt, createdAt: takenAt, ...values };
}

async function openLogbook({ page }, month: string) {
  await openTab(page, 'Logbook');
  await page.getByRole('combobox', { name: 'Month' }).selectOption({ label: month });
}

async function seedMarch({ isPro }) {
  const account = await createAccount({ isPro });
  const pool = await account.seedPool({ createdAt: `${YEAR}-01-01T00:00:00.000Z` });
  const spa = await account.seedPool({
    propertyId: pool.propertyId,
    name: 'Spa',
    kind: 'spa',
    volumeGallons: 650,
  });
  const note = '<script>document.title = "injected"</script>';
  await account.seedReadings(pool, [
    buildPastReading(`${YEAR}-03-01T08:00:00.000Z`, { fc: 1.4, ph: 7.5, note }),
    buildPastReading(`${YEAR}-04-01T06:30:00.000Z`, { fc: 3.3, utcOffsetMinutes: -420, initials: 'RK' }),
  ]);
  await account.seedReadings(spa, [buildPastReading(`${YEAR}-03-31T09:15:00.000Z`, { tempF: 102 })]);
  return { account, note };
}

test('exports March offline as a PDF with one table for each pool', async ({ openDevice }) => {
  const { account, note } = await seedMarch({ isPro: true });
  const device = await openDevice(account);
  await openLogbook(device, MARCH);
  const exportButton = device.page.getByRole('button', { name: 'Export PDF' });
  await expect(exportButton).toBeEnabled();
  await device.goOffline();

  const file = await device.receiveSharedFile(() => exportButton.click());

  const pages = readPdfPages(file.path);
  const [poolText, spaText] = ['Main pool 20,000 gal', 'Spa 650 gal'].map((heading) =>
    pages.flatMap(({ text }) => (text.includes(heading) ? [text] : [])).join(' '),
  );
  expect(file.fileName).toBe(`Harbor Hotel ${YEAR}-03.pdf`);
  expect(pages.map(({ width }) => width)).toEqual([792, 792, 792]);
  expect(poolText).toContain(MARCH);
  expect(poolText).toContain('Day Time Free Cl pH By Additions and notes Target 2–4 7.2–7.8');
  expect(poolText).toContain(`8:00 AM ↓ 1.4 7.5 JM ${note}`);
  expect(poolText).toContain('31 11:30 PM 3.3 RK');
  expect(poolText.match(/No test recorded/g)).toHaveLength(29);
  expect(poolText).toContain('Operator signature');
  expect(spaText).toContain('Day Time °F By');
  expect(spaText).toContain('9:15 AM 102 JM');
  expect(spaText).toContain('Operator signature');
});

test('offers the upgrade to a free account, and creates no file', async ({ openDevice }) => {
  const { account } = await seedMarch({ isPro: false });
  const device = await openDevice(account);
  const downloads = [];
  device.page.on('download', (download) => downloads.push(download));
  await openLogbook(device, MARCH);

  await device.page.getByRole('button', { name: 'Export PDF' }).click();

  await expect(device.page.getByRole('heading', { name: 'Clearwell Pro' })).toBeVisible();
  expect(downloads).toEqual([]);
});

test('previews the month for a free account, with a note as text', async ({ openDevice }) => {
  const { account, note } = await seedMarch({ isPro: false });
  const device = await openDevice(account);
  await openLogbook(device, MARCH);

  await device.page.getByRole('button', { name: 'Preview' }).click();

  const preview = device.page.getByTitle(`Logbook for ${MARCH}`).contentFrame();
  await expect(preview.getByText(note)).toBeVisible();
  await expect(preview.locator('script')).toHaveCount(0);
});

test('shows a reading at 23:30 on the last day in its month, from another time zone', async ({
  openDevice,
}) => {
  const { account } = await seedMarch({ isPro: false });
  const device = await openDevice(account, { timezoneId: 'Asia/Tokyo' });
  await openLogbook(device, MARCH);

  await device.page.getByRole('button', { name: /^\w+ 31, 11:30 PM, Free chlorine 3\.3/ }).click();

  await expect(device.page.getByRole('button', { name: /^Edit/ })).toBeVisible();
});

test('plots only the last week of pH over its target band, and opens a tapped point', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const pool = await account.seedPool();
  const today = new Date().toISOString().slice(0, 10);
  const phByAge = { 13: 7.0, 11: 7.1, 10: 8.1, 8: 8.2, 7: 8.3, 6: 7.3, 4: 7.4, 3: 7.9, 1: 7.6, 0: 7.5 };
  await account.seedReadings(
    pool,
    Object.entries(phByAge).map(([age, ph]) =>
      buildPastReading(`${addDays(today, -age)}T00:00:00.000Z`, { ph, note: `Age ${age}` }),
    ),
  );
  const { page } = await openDevice(account);

  await openTab(page, 'Trends');
  await page.getByRole('checkbox', { name: 'Chlorine' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();

  const chart = page.getByRole('img', {
    name: 'pH chart. 5 readings from 7.3 to 7.9. Target 7.2 to 7.8. 1 out of target.',
  });
  const excursion = chart.locator('path[fill="#F0646A"]');
  await expect(chart.locator('path[fill="#066B86"]')).toHaveCount(4);
  await expect(excursion).toHaveCount(1);
  const band = await chart.locator('rect[fill="#E2F4E9"]').boundingBox();
  const point = await excursion.boundingBox();
  expect(point.y).toBeLessThan(band.y);

  await page.touchscreen.tap(point.x + 16, point.y - 4);

  await expect(page.getByText('Age 3')).toBeVisible();
});

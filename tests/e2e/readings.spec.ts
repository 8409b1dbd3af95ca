import { setTextScale } from '../screenshots/support/textScale';
import { createOwnerWithPool } from './support/account';
import { fillInputs, getButton, getInput } from './support/controls';
import { createAccount, expect, test } from './support/fixtures';
import { openPool, openReading, openTab } from './support/navigation';
import { setScreen, SMALL_SCREEN } from './support/screens';

const KEYPAD_HEIGHT = 216;
const LOG_BUTTON = 'Log Main pool, Harbor Hotel';

test('a new pool is listed with no readings', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount());

  await getButton(page, 'Add property').click();
  await fillInputs(page, { Name: 'Harbor Hotel' });
  await getButton(page, 'Save property').click();
  await getButton(page, 'Add a pool or spa').click();
  await fillInputs(page, { Name: 'Main pool', Volume: '20,000' });
  await getButton(page, 'Add pool').click();

  await expect(getButton(page, 'Main pool 20,000 gal · Plaster')).toBeVisible();
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('the gauge shows the saturation index while values are typed', async ({ openDevice }) => {
  const { page } = await openDevice((await createOwnerWithPool()).owner);
  await getButton(page, LOG_BUTTON).click();

  await fillInputs(page, {
    pH: '7.5',
    Temperature: '82',
    Calcium: '300',
    Alkalinity: '100',
    Stabilizer: '0',
    TDS: '1000',
  });

  await expect(page.getByRole('img', { name: 'Saturation index, +0.04, Balanced' })).toBeInViewport();
});

test('a reading saved offline reaches a second device after reconnecting', async ({ openDevice }) => {
  const { owner } = await createOwnerWithPool();
  const firstDevice = await openDevice(owner);
  const { page } = firstDevice;
  const { page: secondPage } = await openDevice(owner);
  await expect(getButton(page, LOG_BUTTON)).toBeVisible();

  await firstDevice.goOffline();
  await getButton(page, LOG_BUTTON).click();
  await fillInputs(page, { 'Free chlorine': '2.5', pH: '7,4', Initials: 'JM' });
  await getButton(page, 'Save reading').click();
  await expect(page.getByRole('group', { name: /^pH 7\.4/ })).toBeVisible();
  await expect(page.getByText('Offline · 1 pending change').last()).toBeVisible();

  await firstDevice.goOnline();
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(page.getByText('· 0 pending')).toBeVisible();

  await secondPage.reload();
  await openPool(secondPage);
  await expect(getButton(secondPage, /M · JM Chlorine 2\.5 pH 7\.4$/)).toBeVisible();
});

test('a reading saved offline is there once after a restart', async ({ openDevice }) => {
  const device = await openDevice((await createOwnerWithPool()).owner);
  const { page } = device;
  await getButton(page, LOG_BUTTON).click();
  await device.goOffline();
  await fillInputs(page, { pH: '7.4', Initials: 'JM' });
  await getButton(page, 'Save reading').dblclick();
  await expect(page.getByText('Reading saved')).toBeVisible();

  await device.restart();

  await expect(page.getByText('Offline · 1 pending change')).toBeVisible();
  await openPool(page);
  await expect(getButton(page, /M · JM pH 7\.4$/)).toHaveCount(1);
});

test('chlorine and pH take three taps besides the digits', async ({ openDevice }) => {
  const { page } = await openDevice((await createOwnerWithPool()).owner);
  // The first reading on a phone also asks for the initials.
  await getButton(page, LOG_BUTTON).click();
  await fillInputs(page, { pH: '7.2', Initials: 'JM' });
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Back').click();

  await getButton(page, LOG_BUTTON).tap();
  await expect(getInput(page, 'Free chlorine')).toBeFocused();
  await page.keyboard.type('3');
  await getButton(page, 'Next').tap();
  await page.keyboard.type('7.5');
  await getButton(page, 'Save reading').tap();

  await expect(page.getByRole('group', { name: /^Free chlorine 3\.0 ppm/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^pH 7\.5/ })).toBeVisible();
});

test('a test-kit bound is entered with the toolbar and digits alone', async ({ openDevice }) => {
  const { page } = await openDevice((await createOwnerWithPool()).owner);
  await getButton(page, LOG_BUTTON).click();
  await fillInputs(page, { Initials: 'JM' });

  await getInput(page, 'Stabilizer').tap();
  await page.getByRole('checkbox', { name: 'Below the kit’s range' }).tap();
  await page.keyboard.type('30');
  await getButton(page, 'Save reading').tap();

  await expect(page.getByRole('group', { name: /^Stabilizer <30 ppm, Low/ })).toBeVisible();
});

test('the history keeps an edit that lost a conflict', async ({ openDevice }) => {
  const { owner, pool } = await createOwnerWithPool();
  await owner.seedReadings(pool, [{ ph: 7.7 }]);
  const devices = [await openDevice(owner), await openDevice(owner)];

  for (const [device, ph, initials] of [
    [devices[0], '7.6', 'AL'],
    [devices[1], '7.5', 'RK'],
  ] as const) {
    await openPool(device.page);
    await openReading(device.page);
    await device.goOffline();
    await getButton(device.page, 'Edit').click();
    await fillInputs(device.page, { pH: ph, 'Edited by': initials });
    await getButton(device.page, 'Save changes').click();
    await expect(device.page.getByText('Changes saved')).toBeVisible();
  }
  await devices[1].goOnline();
  await devices[0].goOnline();

  const { page } = devices[0];
  await expect(async () => {
    await devices[0].restart();
    await openPool(page);
    await openReading(page);
    await expect(getButton(page, /conflicting edit/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await getButton(page, /^History/).click();
  await expect(page.getByRole('heading', { name: / by / })).toHaveText([
    'Edited by RK',
    'Conflicting edit by AL',
    'Logged by JM',
  ]);
});

test('Save and the gauge fit above the keypad on a small screen with large text', async ({ openDevice }) => {
  const device = await openDevice((await createOwnerWithPool()).owner);
  const { page } = device;
  await getButton(page, LOG_BUTTON).click();

  await setScreen(page, { ...SMALL_SCREEN, height: SMALL_SCREEN.height - KEYPAD_HEIGHT });
  await setTextScale(device, 2);

  await expect(getButton(page, 'Save reading')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: /^Saturation index/ })).toBeInViewport({ ratio: 1 });
});

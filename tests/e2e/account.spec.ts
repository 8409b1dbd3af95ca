import type { Page } from '@playwright/test';
import { receiveCode } from './support/api';
import { fillInputs, getButton } from './support/controls';
import { createAccount, createEmail, expect, test } from './support/fixtures';
import { openTab } from './support/navigation';

async function signInAtProvider(page: Page, { isVerified }: { isVerified: boolean }) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Use single sign-on').click(),
  ]);
  await popup.getByLabel('Email', { exact: true }).fill(createEmail());
  await popup.getByLabel('Email is verified').setChecked(isVerified);
  await popup.getByRole('button', { name: 'Continue' }).click();
}

test('single sign-on opens a new account', async ({ openDevice }) => {
  const { page } = await openDevice();

  await signInAtProvider(page, { isVerified: true });

  await expect(page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
});

test('single sign-on refuses an unverified email', async ({ openDevice }) => {
  const { page } = await openDevice();

  await signInAtProvider(page, { isVerified: false });

  await expect(page.getByText(/hasn’t verified your email/)).toBeVisible();
});

test('the display name is saved on the server', async ({ openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice(account);
  await openTab(page, 'Settings');
  await getButton(page, /^Your account/).click();

  await fillInputs(page, { Name: 'Pool staff' });
  await getButton(page, 'Save name').click();

  await expect(getButton(page, /^Pool staff/)).toBeVisible();
  expect((await account.call('GET', '/sync/status')).user.displayName).toBe('Pool staff');
});

test('an account is deleted with an emailed code', async ({ openDevice }) => {
  const account = await createAccount();
  await account.seedReadings(await account.seedPool(), [{ fc: 3 }]);
  const { page } = await openDevice(account);
  await openTab(page, 'Settings');
  await getButton(page, /^Your account/).click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('1 pool or spa · 1 reading')).toBeVisible();

  const code = await receiveCode(account.email, () => getButton(page, 'Email me a code to confirm').click());
  await fillInputs(page, { '6-digit code': code });
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  expect((await account.send('GET', '/sync/status')).status).toBe(401);
});

test('the deletion screen lists ten properties and counts the rest', async ({ openDevice }) => {
  const account = await createAccount();
  await Promise.all(Array.from({ length: 12 }, () => account.seedProperty()));
  const { page } = await openDevice(account);
  await openTab(page, 'Settings');
  await getButton(page, /^Your account/).click();

  await getButton(page, 'Delete account').click();

  await expect(page.getByText('2 more properties')).toBeVisible();
  await expect(page.getByText('0 pools and spas · 0 readings')).toHaveCount(10);
});

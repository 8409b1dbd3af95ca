import { createAccount, expect, test } from './support/fixtures';

test('shows the emailed code beside the phone on a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.route('**/dev/mailbox', async (route) => {
    // Other tests send mail at the same time, so the panel sees this account's mail only.
    await route.continue({ url: `${route.request().url()}?email=wide-window@example.com` });
  });
  await page.goto(process.env.E2E_PREVIEW_URL!);
  const phone = page.getByTitle('Clearwell').contentFrame();
  await phone.getByRole('textbox', { name: 'Email' }).fill('wide-window@example.com');
  await phone.getByRole('button', { name: 'Email me a code' }).click();

  const code = await page.getByText(/^\d{6}$/).innerText();
  await phone.getByRole('textbox', { name: /code/i }).fill(code);

  await expect(phone.getByRole('heading', { name: 'Properties' })).toBeVisible();
});

test('keeps the session and the records across a restart in airplane mode', async ({ openDevice }) => {
  const account = await createAccount();
  const pool = await account.seedPool();
  await account.seedReadings(pool, [{ fc: 3, ph: 7.5 }]);
  const device = await openDevice(account);
  const property = device.page.getByRole('button', { name: /^Harbor Hotel/ });
  await expect(property).toBeVisible();

  await device.goOffline();
  await device.restart();

  await expect(property).toBeVisible();
  await expect(device.page.getByText(/^Offline/)).toBeVisible();
});

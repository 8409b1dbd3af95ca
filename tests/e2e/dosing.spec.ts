import { fillInputs, getButton } from './support/controls';
import { logStep, openCorrections } from './support/dosingActions';
import { createAccount, expect, test } from './support/fixtures';
import { openTab } from './support/navigation';

const UNBALANCED_TEST = { fc: 1, ph: 7.9, ta: 100, ch: 300, cya: 0, tds: 1000, tempF: 82 };

async function calculateDichlorDose(page) {
  await openTab(page, 'Calculator');
  await fillInputs(page, { Volume: '20,000', Current: '1', Target: '3' });
  await page.getByLabel('Product').selectOption({ label: 'Dichlor 56%' });
}

test('20,000 gal from 1 to 3 ppm takes 9.6 oz of dichlor, which adds 1.8 ppm CYA', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount({ isPro: true }));

  await calculateDichlorDose(page);

  await expect(page.getByText('9.6 oz', { exact: true })).toBeVisible();
  await expect(page.getByText('+1.8 ppm CYA')).toBeVisible();
  await expect(page.getByText('Add to 20,000 gal')).toBeVisible();
});

test('the same dose in metric units is 272 g, with the volume in liters', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount({ isPro: true }));
  await calculateDichlorDose(page);

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: /^Metric/ }).click();
  await openTab(page, 'Calculator');

  await expect(page.getByText('272 g', { exact: true })).toBeVisible();
  await expect(page.getByText('Add to 75,708 L')).toBeVisible();
});

test('liquid chlorine from 5 to 3 ppm asks for a product that lowers it', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount());
  await openTab(page, 'Calculator');

  await fillInputs(page, { Volume: '20000', Current: '5', Target: '3' });

  await expect(page.getByText('Choose a product that lowers this value')).toBeVisible();
  await expect(page.getByText(/fl oz/)).toBeHidden();
});

test('a step logged offline survives a restart, and counts in a colleague’s plan', async ({ openDevice }) => {
  const owner = await createAccount({ isPro: true });
  const editor = await createAccount();
  const pool = await owner.seedPool({ isIndoor: true });
  await owner.seedReadings(pool, [UNBALANCED_TEST]);
  await owner.addMember(pool.propertyId, editor, 'editor');
  const editorDevice = await openDevice(editor);
  await openCorrections(editorDevice.page);

  await editorDevice.goOffline();
  await logStep(editorDevice.page, 1);
  await editorDevice.restart();
  await expect(editorDevice.page.getByText(/1 (pending )?change/).first()).toBeVisible();
  await editorDevice.goOnline();
  await expect(editorDevice.page.getByText(/1 (pending )?change/)).toBeHidden();

  const { page } = await openDevice(owner);
  await openCorrections(page);
  await expect(page.getByRole('group', { name: 'Step 1' })).toContainText(/Muriatic acid 31\.45%Added/);
  await expect(page.getByText(/^Circulate until .* before step 2$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Log as added/ })).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /fl oz muriatic acid/)).toBeVisible();
});

test('a new free account gets from its first test to a logged chlorine dose', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount());
  await getButton(page, 'Add property').click();
  await fillInputs(page, { Name: 'Home' });
  await getButton(page, 'Save property').click();
  await getButton(page, 'Add a pool or spa').click();
  await fillInputs(page, { Name: 'Backyard', Volume: '15,000' });
  await getButton(page, 'Add pool').click();
  await getButton(page, /^Log /).click();
  await fillInputs(page, { 'Free chlorine': '0', pH: '7.6', Stabilizer: '40', Initials: 'JM' });
  await getButton(page, 'Save reading').click();

  await getButton(page, 'Correct').click();
  await getButton(page, 'Got it').click();
  await getButton(page, 'Log as added').click();
  await getButton(page, 'Yes, I added it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^32.1 fl oz liquid chlorine/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Calculator');

  await expect(page.getByText('16.1 fl oz', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Not before /)).toBeVisible();
});

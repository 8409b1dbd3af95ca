import { getButton } from '../e2e/support/controls';
import { createAccount, expect, test, TEST_LOGINS } from '../e2e/support/fixtures';
import { openProperty, openTab } from '../e2e/support/navigation';
import { createTeam } from '../e2e/support/teamActions';
import { captureState } from './support/capture';

test('members', async ({ openDevice }) => {
  const device = await openDevice(TEST_LOGINS.owner);
  const { page } = device;
  await openProperty(page);
  await getButton(page, 'Members').click();
  await expect(page.getByText(/seats used/)).toBeVisible();
  await captureState(device, 'members');

  await getButton(page, /editor@example.com/).click();
  await captureState(device, 'members-actions');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Invite').click();
  await getButton(page, 'Send invite').click();
  await captureState(device, 'invite-invalid');

  await getButton(page, 'Close').click();
  await device.goOffline();
  await captureState(device, 'members-offline');
});

test('invitation and a member’s property', async ({ openDevice }) => {
  const { owner, member } = await createTeam('viewer');
  const { id: propertyId } = await owner.seedProperty({ name: 'Oak Ridge HOA' });
  await owner.call('POST', `/properties/${propertyId}/invites`, { email: member.email, role: 'editor' });
  const device = await openDevice(member);
  await expect(getButton(device.page, /^Harbor Hotel/)).toBeVisible();
  await captureState(device, 'properties-invite');

  await openProperty(device.page);
  await captureState(device, 'propertyDetail-readOnly');
});

test('upgrade', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  const { page } = device;
  await openTab(page, 'Settings');
  await getButton(page, /^Subscription/).click();
  await captureState(device, 'subscription-free');

  await getButton(page, 'Upgrade to Pro').click();
  await expect(page.getByText(/^Renews at/)).toBeVisible();
  await captureState(device, 'upgrade');

  for (const outcome of ['pending', 'refused'] as const) {
    await device.setSetting('purchaseOutcome', outcome);
    await getButton(page, 'Subscribe').click();
    await captureState(device, `upgrade-${outcome}`);
  }

  await device.setSetting('purchaseOutcome', 'purchased');
  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, 'Manage or cancel')).toBeVisible();
  await captureState(device, 'subscription-pro');
});

test('account', async ({ openDevice }) => {
  const { owner } = await createTeam('editor');
  const device = await openDevice(owner);
  const { page } = device;
  await openTab(page, 'Settings');
  await getButton(page, /^Your account/).click();
  await captureState(device, 'account');

  await getButton(page, 'Delete account').click();
  await expect(page.getByText('Deleted for good')).toBeVisible();
  await captureState(device, 'deleteAccount');

  await getButton(page, 'Email me a code to confirm').click();
  await expect(getButton(page, 'Delete my account')).toBeVisible();
  await captureState(device, 'deleteAccount-code');
});

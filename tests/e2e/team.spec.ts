import { randomUUID } from 'node:crypto';
import { buildReading } from '../support/builders';
import { readMailbox } from './support/api';
import { fillInputs, getButton, getInput } from './support/controls';
import { createAccount, expect, test } from './support/fixtures';
import { openPool, openProperty, openReading } from './support/navigation';
import { createTeam, removeMember } from './support/teamActions';

const LOG_BUTTON = 'Log Main pool, Harbor Hotel';

test('an invited viewer gets the history, disabled inputs and a 403', async ({ openDevice }) => {
  const owner = await createAccount({ isPro: true });
  const viewer = await createAccount();
  const pool = await owner.seedPool();
  await owner.seedReadings(pool, [{ fc: 2.5 }]);
  const { page: ownerPage } = await openDevice(owner);
  await openProperty(ownerPage);
  await getButton(ownerPage, 'Members').click();
  await getButton(ownerPage, 'Invite').click();
  await fillInputs(ownerPage, { Email: viewer.email.toUpperCase() });
  await ownerPage.getByRole('radio', { name: /^Read-only/ }).click();
  await getButton(ownerPage, 'Send invite').click();
  await expect(ownerPage.getByText('1 of 5 seats used')).toBeVisible();

  const { page } = await openDevice(viewer);
  await getButton(page, 'Accept').click();
  await openProperty(page);
  await expect(page.getByText('2.5')).toBeVisible();
  await getButton(page, 'Log reading for Main pool').click();

  await expect(getInput(page, 'Free chlorine')).not.toBeEditable();
  const change = {
    changeId: randomUUID(),
    type: 'reading',
    baseUpdatedAt: null,
    record: buildReading({ poolId: pool.id, fc: 1 }),
  };
  const response = await viewer.send('POST', '/sync/push', {
    propertyId: pool.propertyId,
    changes: [change],
  });
  expect(response.status).toBe(403);
});

test('member view hides the Members button and the delete controls', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedReadings(await owner.seedPool(), [{ fc: 3 }]);
  const { page } = await openDevice(owner);
  await openProperty(page);
  await expect(getButton(page, 'Members')).toBeVisible();

  await page.getByRole('switch', { name: 'View as member' }).click();

  await expect(getButton(page, 'Members')).toBeHidden();
  await expect(getButton(page, 'Property settings')).toBeHidden();
  await getButton(page, /^Main pool/).click();
  await expect(getButton(page, 'Pool settings')).toBeHidden();
  await openReading(page);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getButton(page, 'Delete reading')).toBeHidden();
});

test('a reading appears on a second device without a manual sync', async ({ openDevice }) => {
  const { owner, member } = await createTeam('editor');
  const { page: ownerPage } = await openDevice(owner);
  await openPool(ownerPage);
  const { page } = await openDevice(member);

  await getButton(page, LOG_BUTTON).click();
  await fillInputs(page, { pH: '7.3', Initials: 'RK' });
  await getButton(page, 'Save reading').click();

  await expect(getButton(ownerPage, /M · RK pH 7\.3$/)).toBeVisible();
});

test('a removed member loses the property and is told', async ({ openDevice }) => {
  const { owner, member, pool } = await createTeam('editor');
  const { page } = await openDevice(member);
  await expect(getButton(page, LOG_BUTTON)).toBeVisible();

  await removeMember(owner, pool.propertyId, member.email);

  await expect(page.getByText('You no longer have access to Harbor Hotel')).toBeVisible();
  await expect(getButton(page, LOG_BUTTON)).toBeHidden();
});

test('the owner changes a role', async ({ openDevice }) => {
  const { owner, member } = await createTeam('editor');
  const { page } = await openDevice(owner);
  await openProperty(page);
  await getButton(page, 'Members').click();

  await getButton(page, new RegExp(member.email)).click();
  await getButton(page, /^Make read-only/).click();

  await expect(getButton(page, new RegExp(`${member.email}.*Read-only`))).toBeVisible();
});

test('the owner resends an invite', async ({ openDevice }) => {
  const owner = await createAccount({ isPro: true });
  const { id: propertyId } = await owner.seedProperty();
  const email = `invitee-${randomUUID()}@example.com`;
  await owner.call('POST', `/properties/${propertyId}/invites`, { email, role: 'editor' });
  const { page } = await openDevice(owner);
  await openProperty(page);
  await getButton(page, 'Members').click();

  await getButton(page, new RegExp(email)).click();
  await getButton(page, 'Resend invite').click();

  await expect.poll(async () => (await readMailbox(email)).length).toBe(2);
});

test('a member leaves a property', async ({ openDevice }) => {
  const { member } = await createTeam('editor');
  const { page } = await openDevice(member);
  await openProperty(page);

  await getButton(page, 'Leave property').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave property' }).click();

  await expect(page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
});

test('a free owner buys seats and can then invite', async ({ openDevice }) => {
  const owner = await createAccount();
  await owner.seedProperty();
  const { page } = await openDevice(owner);
  await openProperty(page);
  await getButton(page, 'Members').click();

  await getButton(page, 'Add seats').click();
  await getButton(page, 'Subscribe').click();

  await expect(page.getByText('0 of 5 seats used')).toBeVisible();
});

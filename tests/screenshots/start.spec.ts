import { fillInputs, getButton } from '../e2e/support/controls';
import { createAccount, createEmail, expect, test, TEST_LOGINS } from '../e2e/support/fixtures';
import { openProperty, openTab } from '../e2e/support/navigation';
import { createTeam, removeMember } from '../e2e/support/teamActions';
import { captureState } from './support/capture';

const LONG_NAME = 'The Grand Harborview Resort, Conference Center and Wellness Club of Saint-Étienne'.slice(
  0,
  80,
);

test('sign-in', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await expect(getButton(page, 'Use single sign-on')).toBeVisible();
  await captureState(device, 'signIn');

  await device.goOffline();
  await getButton(page, 'Email me a code').click();
  await captureState(device, 'signIn-offlineInvalid');

  await device.goOnline();
  await fillInputs(page, { Email: createEmail() });
  await getButton(page, 'Email me a code').click();
  await fillInputs(page, { '6-digit code': '000000' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(device, 'signIn-wrongCode');
});

test('properties of the demo owner', async ({ openDevice }) => {
  const device = await openDevice(TEST_LOGINS.owner);
  const { page } = device;
  await expect(getButton(page, /^Westside Fitness.*target/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureState(device, 'properties');

  await openProperty(page);
  await captureState(device, 'propertyDetail', { isFullLength: true });

  await getButton(page, 'Property settings').click();
  await captureState(device, 'propertyForm-edit');

  await getButton(page, 'Delete property').click();
  await captureState(device, 'propertyForm-delete');
});

test('many properties', async ({ openDevice }) => {
  const owner = await createAccount();
  for (const name of [
    'Alder Court',
    'Birch Club',
    'Cedar Inn',
    'Harbor Hotel',
    'Oak Ridge HOA',
    'Westside Fitness',
  ]) {
    const { id: propertyId } = await owner.seedProperty({ name });
    await owner.seedPool({ propertyId, testTimes: ['00:00'], createdAt: '2020-01-01T00:00:00.000Z' });
  }
  const device = await openDevice(owner);
  await expect(getButton(device.page, 'Show 1 more due test')).toBeVisible();
  await captureState(device, 'properties-many');

  await fillInputs(device.page, { 'Find a property or pool': 'oak' });
  await captureState(device, 'properties-search');

  await fillInputs(device.page, { 'Find a property or pool': 'lagoon' });
  await captureState(device, 'properties-noMatch');
});

test('first use', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  const { page } = device;
  await expect(page.getByText('Add your first property')).toBeVisible();
  await captureState(device, 'properties-empty');

  await getButton(page, 'Add property').click();
  await getButton(page, 'Save property').click();
  await captureState(device, 'propertyForm-invalid');

  await device.goOffline();
  await fillInputs(page, { Name: LONG_NAME });
  await getButton(page, 'Save property').click();
  await captureState(device, 'propertyDetail-emptyOfflineLongName');
});

test('first sync', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.route('**/sync/pull*', () => undefined);
  await device.signIn(TEST_LOGINS.owner);
  await captureState(device, 'properties-firstSync');
});

test('first sync fails', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.route('**/sync/status', (route) => route.abort());
  await device.signIn(await createAccount());
  await expect(getButton(device.page, 'Try again')).toBeVisible();
  await captureState(device, 'properties-error');
});

test('storage error', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.setSetting('storageFault', 'read');
  await device.restart();
  await expect(getButton(device.page, 'Try again')).toBeVisible();
  await captureState(device, 'storageError');
});

test('settings', async ({ openDevice }) => {
  const device = await openDevice(TEST_LOGINS.owner);
  const { page } = device;
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureState(device, 'settings');

  await getButton(page, 'Safety notes').click();
  await captureState(device, 'safetyNotes');
});

test('rejected changes', async ({ openDevice }) => {
  const { owner, member, pool } = await createTeam('editor');
  const device = await openDevice(member);
  const { page } = device;
  await getButton(page, 'Log Main pool, Harbor Hotel').click();
  await device.goOffline();
  await fillInputs(page, { 'Free chlorine': '3', pH: '7.4', Initials: 'RK' });
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Back').click();
  await captureState(device, 'properties-offline');

  await removeMember(owner, pool.propertyId, member.email);
  await device.goOnline();
  await expect(getButton(page, 'Got it')).toBeVisible();
  await captureState(device, 'properties-revoked');

  await getButton(page, /couldn’t be synced/).click();
  await captureState(device, 'rejectedChanges');
});

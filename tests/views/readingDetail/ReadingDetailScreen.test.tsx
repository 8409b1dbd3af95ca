import { act, screen } from '@testing-library/react-native';
import { memberViewToggled } from '../../../src/store/preferences/slice';
import { deleteReading } from '../../../src/store/records/readingThunks';
import { getReadingLocator } from '../../../src/utils/readings/readingLocator';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time/localTime';
import { NOW_MS } from '../../support/builders';
import { createStoreWithPool, type PoolOptions, restartApp } from '../../support/createSignedInStore';
import { pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { changeReading, readAllReadings, syncDevices } from '../../support/storeActions';

async function openDetail(options: PoolOptions = {}) {
  const device = await createStoreWithPool({ readings: [{ ph: 7.7 }], ...options });
  const [reading] = device.readings;
  const navigation = await renderScreen(device, 'ReadingDetail', getReadingLocator(reading));
  await screen.findByRole('button', { name: /^History/ });
  return { ...device, reading, navigation };
}

function listActions() {
  return ['Edit', 'Correct', 'Log a chemical addition', 'Delete reading'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

describe('reading detail', () => {
  it('counts the values that are out of target', async () => {
    await openDetail({ readings: [{ fc: 4.5, ph: 7.9, ta: 100 }] });

    expect(screen.getByRole('heading', { name: '2 out of target' })).toBeVisible();
    expect(screen.getByLabelText('pH 7.9, High, Target 7.2–7.8')).toBeVisible();
  });

  it('states the assumptions of the index', async () => {
    await openDetail({ readings: [{ ph: 7.5, tempF: 82, ta: 100, ch: 300 }] });

    expect(screen.getByText(/assumes 1,000 ppm\. Stabilizer wasn’t tested/)).toBeVisible();
  });

  it('warns of corrosive water in place of an index', async () => {
    await openDetail({ readings: [{ ph: 6.7, ta: 18, cya: 75, ch: 65 }] });

    expect(
      screen.getByText(/^Alkalinity is too low to calculate the index\. This water is corrosive/),
    ).toBeVisible();
  });

  it.each([
    ['owner', ['Edit', 'Correct', 'Log a chemical addition', 'Delete reading']],
    ['editor', ['Edit', 'Correct', 'Log a chemical addition']],
    ['viewer', []],
  ] as const)('offers the %s %j', async (role, expected) => {
    await openDetail({ role });

    expect(listActions()).toEqual(expected);
  });

  it('hides Delete from an owner in Member view', async () => {
    const { store, property } = await openDetail();

    await act(async () => store.dispatch(memberViewToggled(property.id)));

    expect(listActions()).not.toContain('Delete reading');
  });

  it('follows a reading that is edited into another month', async () => {
    const device = await openDetail();

    await act(() => changeReading(device, device.reading, { takenAt: '2027-02-10T08:00:00.000Z' }));

    expect(await screen.findByText('Feb 10, 8:00 AM · JM')).toBeVisible();
  });

  it('deletes the reading after a confirmation that names it', async () => {
    const device = await openDetail();

    await pressControl('Delete reading');
    await screen.findByText(/reading of Main pool from today, 9:40 AM/);
    await pressControl('Delete');

    await screen.findByText('Reading deleted');
    expect(await readAllReadings(device, device.pool.id)).toEqual([]);
  });

  it('offers a retry after a failed read', async () => {
    const firstRun = await createStoreWithPool({ readings: [{ ph: 7.7 }] });
    const device = await restartApp(firstRun);
    device.platform.disk.failAccess('read');
    await renderScreen(device, 'ReadingDetail', getReadingLocator(firstRun.readings[0]));
    await screen.findByText('Couldn’t open these readings');
    device.platform.disk.repair();

    await pressControl('Try again');

    expect(await screen.findByLabelText(/^pH 7\.7/)).toBeVisible();
  });
});

describe('reading history', () => {
  it('shows who changed what', async () => {
    const device = await openDetail();
    await act(() => changeReading(device, device.reading, { ph: 7.5 }));

    await pressControl('History: Edited today, 9:40 AM by AB · pH 7.7 to 7.5');

    expect(await screen.findByRole('heading', { name: 'Edited by AB' })).toBeVisible();
    expect(screen.getByText('7.7 to 7.5')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Logged by JM' })).toBeVisible();
  });

  it('shows a test time that is ahead of the upload', async () => {
    await openDetail({ readings: [{ ph: 7.7, takenAt: new Date(NOW_MS + 2 * HOUR_MS).toISOString() }] });

    await pressControl(/^History/);

    expect(await screen.findByText(/^It is 2 hours later than/)).toBeVisible();
  });
});

describe('deleted readings', () => {
  async function openDeletedReadings(ageMs: number) {
    const device = await createStoreWithPool({ readings: [{ ph: 7.7 }] });
    device.clock.advance(HOUR_MS);
    await device.store.dispatch(deleteReading(device.readings[0]));
    await syncDevices(device);
    device.platform.connectivity.setOnline(false);
    device.clock.advance(ageMs);
    await renderScreen(device, 'DeletedReadings', { poolId: device.pool.id });
    return device;
  }

  it('restores a reading on its last day', async () => {
    const device = await openDeletedReadings(89 * DAY_MS);
    await screen.findByText('1 day left to restore');

    await pressControl(/^Restore reading/);

    await screen.findByText('Reading restored');
    expect(await readAllReadings(device, device.pool.id)).toMatchObject([{ ph: 7.7 }]);
  });

  it('does not list a reading deleted 90 days ago', async () => {
    await openDeletedReadings(90 * DAY_MS);

    expect(await screen.findByText('Nothing to restore')).toBeVisible();
  });
});

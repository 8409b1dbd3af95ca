import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { saveTargets } from '../../../src/store/records/poolThunks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time/localTime';
import { NOW, NOW_MS } from '../../support/builders';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';
import { readAllReadings } from '../../support/storeActions';
import { openEntry, pickTime, saveForm } from './openEntry';

describe('saving', () => {
  it('stores the values with the remembered initials, and opens the reading', async () => {
    const device = await openEntry();
    await fillInputs({ 'Free chlorine': '3', pH: '7,4', Note: 'Clear' });

    const readings = await saveForm(device);

    expect(readings).toMatchObject([
      { fc: 3, ph: 7.4, ta: null, initials: 'RK', note: 'Clear', takenAt: NOW },
    ]);
    expect(device.navigation.getCurrentRoute()?.name).toBe('ReadingDetail');
  });

  it('stores one reading when Save is pressed twice', async () => {
    const device = await openEntry();
    await fillInputs({ pH: '7.4' });
    const button = screen.getByRole('button', { name: 'Save reading' });

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    await screen.findByText('Reading saved');
    expect(await readAllReadings(device, device.pool.id)).toHaveLength(1);
  });

  it('keeps the form after a failed write, and saves on the next attempt', async () => {
    const device = await openEntry();
    await fillInputs({ pH: '7.4' });
    device.platform.disk.failAccess('write');

    await pressControl('Save reading');
    await screen.findByText(/^Couldn’t save/);
    device.platform.disk.repair();

    expect(await saveForm(device)).toMatchObject([{ ph: 7.4 }]);
  });

  it('refuses a reading without a value', async () => {
    await openEntry();

    await pressControl('Save reading');

    expect(await screen.findByRole('alert', { name: 'Enter at least one test result' })).toBeVisible();
  });

  it('asks for initials on a phone that remembers none', async () => {
    const device = await createStoreWithPool();
    await renderScreen(device, 'ReadingEntry', { poolId: device.pool.id });
    await fillInputs({ pH: '7.4' });

    await pressControl('Save reading');

    expect(await screen.findByRole('alert', { name: 'Enter initials, 1 to 4 letters' })).toBeVisible();
  });

  it('asks before it discards typed values', async () => {
    await openEntry();
    await fillInputs({ pH: '7.4' });

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('pH')).toHaveDisplayValue('7.4');
  });

  it('shows chlorine 0 with a closure warning, and leaves pH blank', async () => {
    const device = await openEntry();
    await fillInputs({ 'Free chlorine': '0' });

    expect(await saveForm(device)).toMatchObject([{ fc: 0, ph: null }]);
    expect(await screen.findByLabelText(/^Free chlorine 0\.0 ppm, Low/)).toBeVisible();
    expect(screen.getByText(/Keep swimmers out/)).toBeVisible();
  });

  it('stores total chlorine as combined chlorine', async () => {
    const device = await openEntry();

    await pressControl('Enter total instead');
    await fillInputs({ 'Free chlorine': '3', 'Total chlorine': '3.5' });

    expect(await saveForm(device)).toMatchObject([{ fc: 3, cc: 0.5 }]);
  });

  it('stores an answered check, and leaves the other one null', async () => {
    const device = await openEntry({ pool: { fields: ['fc', 'ph', 'isDrainVisible', 'isBackwashed'] } });
    await fillInputs({ pH: '7.4' });

    fireEvent.press(within(screen.getByLabelText('Main drain visible')).getByRole('radio', { name: 'No' }));

    expect(await saveForm(device)).toMatchObject([{ isDrainVisible: false, isBackwashed: null }]);
  });
});

describe('time', () => {
  it('refuses a reading dated two days ahead', async () => {
    const device = await openEntry();
    await fillInputs({ pH: '7.4' });
    await pickTime(NOW_MS + 2 * DAY_MS);

    await pressControl('Save reading');

    expect(screen.getByRole('alert', { name: /in the future/ })).toBeVisible();
    expect(await readAllReadings(device, device.pool.id)).toEqual([]);
  });

  it('marks a reading dated three days ago as entered late', async () => {
    const device = await openEntry();
    await fillInputs({ pH: '7.4' });
    await pickTime(NOW_MS - 3 * DAY_MS);

    await saveForm(device);

    expect(await screen.findByText('Entered late')).toBeVisible();
  });

  it('judges the future by the server’s clock when the phone is an hour ahead', async () => {
    await openEntry({ clockSkewMs: HOUR_MS });

    await pickTime(NOW_MS + 30 * MINUTE_MS);

    expect(await screen.findByRole('alert', { name: /in the future/ })).toBeVisible();
  });

  it('stamps the moment of saving, not of opening', async () => {
    const device = await openEntry();
    await fillInputs({ pH: '7.4' });
    device.clock.advance(2 * MINUTE_MS);

    const [reading] = await saveForm(device);

    expect(Date.parse(reading.takenAt)).toBe(NOW_MS + 2 * MINUTE_MS);
  });
});

describe('metric units', () => {
  it('stores 28 °C in °F', async () => {
    const device = await openEntry({ units: 'metric' });
    await fillInputs({ Temperature: '28' });

    expect(await saveForm(device)).toMatchObject([{ tempF: 82.4 }]);
  });

  it('refuses 82 °C with the limits in °C', async () => {
    await openEntry({ units: 'metric' });

    await fillInputs({ Temperature: '82' });

    expect(await screen.findByRole('alert', { name: 'Enter 0 to 50 °C' })).toBeVisible();
  });

  it.each(['26', '28'])('shows %s °C as on target for a target of 26 to 28 °C', async (text) => {
    const device = await openEntry({ units: 'metric' });
    await act(() =>
      device.store.dispatch(saveTargets(device.pool.id, { tempF: { min: 78.8, ideal: 80.6, max: 82.4 } })),
    );
    await fillInputs({ Temperature: text });

    await saveForm(device);

    expect(await screen.findByLabelText(`Temperature ${text} °C, On target, Target 26–28`)).toBeVisible();
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { savePool } from '../../../src/store/records/poolThunks';
import { saveProperty } from '../../../src/store/records/propertyThunks';
import { saveReading } from '../../../src/store/records/readingThunks';
import { buildReadingContent, MONTH } from '../../support/builders';
import {
  createSignedInStore,
  createStartedStore,
  createStoreWithPool,
  OWNER_EMAIL,
  restartApp,
  signIn,
} from '../../support/createSignedInStore';
import { pressControl } from '../../support/formActions';
import { buildDailyReadings, getMarchInstant } from '../../support/logbookBuilders';
import { renderScreen } from '../../support/renderApp';
import { selectOption } from '../../support/selectOption';

const READINGS = [
  { takenAt: getMarchInstant(12), fc: 3, ph: 7.5 },
  { fc: 1, ph: 7.5 },
];

async function openLogbook(options = {}) {
  const device = await createStoreWithPool({ readings: READINGS, ...options });
  const navigation = await renderScreen(device, 'Tabs', { screen: 'Logbook' });
  return { ...device, navigation };
}

describe('table', () => {
  it('shows the tested days and a day without a test', async () => {
    await openLogbook();

    expect(await screen.findByText('Tested 2 of 3 days so far')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sat 13, No test recorded')).toBeOnTheScreen();
  });

  it('leads from an empty month to the last one with readings', async () => {
    await openLogbook({ readings: [{ takenAt: '2025-07-31T12:00:00.000Z', ph: 7.4 }] });

    await pressControl('Show July 2025');

    expect(await screen.findByText('Tested 1 of 1 day')).toBeOnTheScreen();
  });

  it('opens the reading of a row', async () => {
    const { navigation, readings } = await openLogbook();

    await pressControl('Sun 14, 9:40 AM, Free chlorine 1.0 low, pH 7.5, by JM');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ReadingDetail',
      params: { readingId: readings[1].id },
    });
  });

  it('shows a reading that is saved while it is open', async () => {
    const { store, pool } = await openLogbook();

    await act(() =>
      store.dispatch(
        saveReading({
          poolId: pool.id,
          content: buildReadingContent({ takenAt: getMarchInstant(13), fc: 3 }),
        }),
      ),
    );

    expect(await screen.findByText('Tested 3 of 3 days so far')).toBeOnTheScreen();
  });

  it('reaches the columns that do not fit', async () => {
    const values = {
      fc: 3,
      bromine: 4,
      ph: 7.5,
      cc: 0,
      tempF: 82,
      orp: 700,
      ta: 100,
      ch: 300,
      cya: 40,
      tds: 1000,
    };
    await openLogbook({
      readings: [{ ...values, salt: 3200, borate: 30, flowGpm: 85, batherCount: 17, isBackwashed: true }],
    });
    await screen.findByText('3.0');
    expect(screen.queryByText('Yes')).toBeNull();

    // The list renders its sticky header a second time.
    fireEvent.press(screen.getAllByRole('button', { name: /^Show .*Filter backwashed$/ })[0]);

    expect(screen.getByText('Yes')).toBeOnTheScreen();
  });

  it('says that an earlier month is empty, and offers no future month', async () => {
    await openLogbook();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

    await pressControl('Previous month');

    expect(await screen.findByText('No readings recorded')).toBeOnTheScreen();
  });

  it('offers a retry after a failed read', async () => {
    const device = await restartApp(await createStoreWithPool({ readings: READINGS }));
    device.platform.disk.failAccess('read');
    await renderScreen(device, 'Tabs', { screen: 'Logbook' });
    await screen.findByText('Couldn’t open these readings');
    device.platform.disk.repair();

    await pressControl('Try again');

    expect(await screen.findByText('Tested 2 of 3 days so far')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('asks for a pool when there is none', async () => {
    await renderScreen(await createSignedInStore(), 'Tabs', { screen: 'Logbook' });

    expect(screen.getByText('No pools yet')).toBeOnTheScreen();
  });

  it('switches to a property without pools, and back', async () => {
    const { store } = await openLogbook();
    await act(() => store.dispatch(saveProperty({ name: 'Lake Club', units: 'us' })));

    await selectOption('Property', 'Lake Club');
    expect(await screen.findByText('No pools yet')).toBeOnTheScreen();
    await selectOption('Property', 'Harbor Hotel');

    expect(await screen.findByRole('radio', { name: 'Main pool' })).toBeChecked();
  });

  it('keeps the chosen pool after a visit to another tab', async () => {
    const device = await createStoreWithPool();
    const { property, store } = device;
    await store.dispatch(
      savePool({ propertyId: property.id, name: 'Spa', kind: 'spa', volumeGallons: 650, surface: 'vinyl' }),
    );
    await renderScreen(device, 'Tabs', {
      screen: 'Logbook',
      params: { propertyId: property.id, poolId: device.pool.id },
    });
    fireEvent.press(screen.getByRole('radio', { name: 'Spa' }));

    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    fireEvent.press(screen.getByRole('tab', { name: 'Logbook' }));

    expect(await screen.findByRole('radio', { name: 'Spa' })).toBeChecked();
  });
});

describe('export', () => {
  it('shares the document that the preview shows', async () => {
    const device = await createStoreWithPool({ readings: READINGS, isPro: true, role: 'viewer' });
    const { pdfExporter, sharing } = device.platform;
    await renderScreen(device, 'LogbookPreview', { propertyId: device.property.id, month: MONTH });
    const { html } = (await screen.findByLabelText('Logbook for March 2027')).props;

    await pressControl('Export PDF');

    await waitFor(() =>
      expect(sharing.sharedFiles).toMatchObject([{ fileName: 'Harbor Hotel 2027-03.pdf' }]),
    );
    expect(html).toContain('↓ 1.0');
    expect(pdfExporter.requests).toMatchObject([{ html, paperSize: 'letter' }]);
  });

  it('opens the upgrade offer without Pro, and renders nothing', async () => {
    const { navigation, platform } = await openLogbook();

    await pressControl('Export PDF');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'pdf' } });
    expect(platform.pdfExporter.requests).toEqual([]);
  });

  it('is off while the first download of the property is unfinished', async () => {
    const { server, property, pool } = await createStoreWithPool({ isPro: true });
    const readings = buildDailyReadings('2026-01-01', 100, 12);
    server.seedRecords(
      property.id,
      readings.map((reading) => ({ type: 'reading', record: { ...reading, poolId: pool.id } })),
    );
    const device = await createStartedStore({ server });
    server.delayNextResponse('/sync/pull', async () => device.platform.connectivity.setOnline(false));
    await signIn(device, OWNER_EMAIL);

    await renderScreen(await restartApp(device), 'Tabs', { screen: 'Logbook' });

    expect(await screen.findByText('Downloading your logbook')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('says so when rendering fails', async () => {
    const { platform } = await openLogbook({ isPro: true });
    jest.spyOn(platform.pdfExporter, 'renderPdf').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Export PDF');

    expect(await screen.findByText(/^Couldn’t export the PDF/)).toBeOnTheScreen();
  });

  it('shows no error when the share is cancelled', async () => {
    const { platform } = await openLogbook({ isPro: true });
    platform.sharing.result = 'cancelled';

    await pressControl('Export PDF');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Export PDF' })).not.toBeBusy());
    expect(platform.sharing.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(/^Couldn’t export/)).toBeNull();
  });
});

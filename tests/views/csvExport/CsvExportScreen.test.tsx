import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveAddition } from '../../../src/store/records/eventThunks';
import { savePool } from '../../../src/store/records/poolThunks';
import { parseReadingsCsv } from '../../../src/utils/csv/parseReadingsCsv';
import { buildAddition } from '../../support/builders';
import { createStoreWithPool, type PoolDevice, restartApp } from '../../support/createSignedInStore';
import { renderScreen } from '../../support/renderApp';
import { selectOption } from '../../support/selectOption';
import { logReading } from '../../support/storeActions';

const READINGS = [
  { takenAt: '2025-07-07T09:00:00.000Z', ph: 7.2 },
  { takenAt: '2027-03-01T09:00:00.000Z', ph: 7.4 },
];

async function exportFile({ platform }: PoolDevice, expectedCount: string) {
  await screen.findByText(expectedCount);
  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
  await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
  const { fileName, text } = platform.sharing.writtenFiles[0]!;
  return { fileName, text, rows: parseReadingsCsv(text, { units: 'us' }).rows };
}

function chooseLastDay(day: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Custom' }));
  fireEvent.press(screen.getByRole('button', { name: /^To: / }));
  fireEvent(screen.getByLabelText('Date picker'), 'confirm', Date.parse(day));
}

async function addSpa(device: PoolDevice, name: string) {
  const fields = { name, kind: 'spa', volumeGallons: 400, surface: 'plaster' } as const;
  const spa = await device.store.dispatch(savePool({ propertyId: device.property.id, ...fields }));
  await logReading(device, spa.id, { takenAt: '2026-01-01T09:00:00.000Z', ph: 7.8 });
}

it('lets a read-only member share every reading', async () => {
  const device = await createStoreWithPool({ role: 'viewer', readings: READINGS });
  await renderScreen(device, 'CsvExport', {});

  expect(await exportFile(device, '2 readings')).toMatchObject({
    fileName: 'Harbor Hotel 2025-07-07 to 2027-03-01.csv',
    rows: [{ ph: 7.2 }, { ph: 7.4 }],
  });
});

it('exports one pool', async () => {
  const device = await createStoreWithPool({ readings: READINGS });
  await addSpa(device, 'Spa');
  await renderScreen(device, 'CsvExport', {});

  await selectOption('Pool', 'Spa');

  expect((await exportFile(device, '1 reading')).rows).toMatchObject([{ poolName: 'Spa', ph: 7.8 }]);
});

it('tells pools of the same name apart', async () => {
  const device = await createStoreWithPool({ readings: READINGS });
  await addSpa(device, 'Main pool');
  await renderScreen(device, 'CsvExport', {});

  const { rows } = await exportFile(device, '3 readings');

  expect(rows.map(({ poolName }) => poolName)).toEqual(['Main pool (1)', 'Main pool (2)', 'Main pool (1)']);
});

it('includes both ends of a custom span', async () => {
  const device = await createStoreWithPool({ readings: READINGS });
  await renderScreen(device, 'CsvExport', {});

  chooseLastDay('2025-07-07');

  expect((await exportFile(device, '1 reading')).rows).toMatchObject([{ ph: 7.2 }]);
});

it('includes an addition of the month after the span with its reading', async () => {
  const device = await createStoreWithPool({ readings: [{ takenAt: '2027-01-31T23:50:00.000Z', ph: 7.9 }] });
  const addition = {
    poolId: device.pool.id,
    readingId: device.readings[0]!.id,
    addedAt: '2027-02-01T00:10:00.000Z',
  };
  await device.store.dispatch(saveAddition({ ...buildAddition(addition), id: undefined }));
  await renderScreen(device, 'CsvExport', {});

  chooseLastDay('2027-01-31');

  expect((await exportFile(device, '1 reading')).text).toContain(
    '26 fl oz muriatic acid (2027-02-01 00:10, JM)',
  );
});

it('includes a reading that arrives while the screen is open', async () => {
  const device = await createStoreWithPool({ readings: READINGS });
  await renderScreen(device, 'CsvExport', {});
  await screen.findByText('2 readings');

  await act(() => logReading(device, device.pool.id));

  expect((await exportFile(device, '3 readings')).rows).toHaveLength(3);
});

it('has nothing to export without readings', async () => {
  await renderScreen(await createStoreWithPool(), 'CsvExport', {});

  expect(await screen.findByText('0 readings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

it('reports a file that could not be written', async () => {
  const device = await createStoreWithPool({ readings: READINGS });
  device.platform.sharing.writeTextFile = () => Promise.reject(new Error('Disk full'));
  await renderScreen(device, 'CsvExport', {});
  await screen.findByText('2 readings');

  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

it('retries a failed read', async () => {
  const device = await restartApp(await createStoreWithPool({ readings: READINGS }));
  device.platform.disk.failAccess('read');
  await renderScreen(device, 'CsvExport', {});
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  device.platform.disk.repair();
  fireEvent.press(retryButton);

  expect(await screen.findByText('2 readings')).toBeOnTheScreen();
});

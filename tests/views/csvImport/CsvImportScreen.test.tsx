import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { savePool } from '../../../src/store/records/poolThunks';
import { FILE_REFUSALS } from '../../../src/utils/csv/limits';
import type { PickedFile } from '../../../src/utils/platform/ports';
import { createStoreWithPool, type PoolDevice } from '../../support/createSignedInStore';
import { renderScreen } from '../../support/renderApp';
import { selectOption } from '../../support/selectOption';
import { readAllReadings } from '../../support/storeActions';

const TWO_ROWS = ['Date,pH,Initials', '2025-07-07,7.4,JM', '2025-08-22,7.6,RK'];

async function pickFile(device: PoolDevice, result: PickedFile) {
  device.platform.filePicker.result = result;
  await renderScreen(device, 'CsvImport', { poolId: device.pool.id });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

async function openLines(lines: string[], existingDevice?: PoolDevice) {
  const device = existingDevice ?? (await createStoreWithPool());
  await pickFile(device, { status: 'picked', fileName: 'log.csv', text: lines.join('\n') });
  return device;
}

async function pressImport(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name }));
}

async function confirmImport(device: PoolDevice, name: string, poolId = device.pool.id) {
  await pressImport(name);
  await screen.findByRole('heading', { name: 'Import finished' });
  return readAllReadings(device, poolId);
}

it('shows the counts and invalid rows', async () => {
  const device = await createStoreWithPool({ readings: [{ takenAt: '2025-07-07T12:00:00.000Z', ph: 7.4 }] });

  await openLines([...TWO_ROWS, '2025-08-23,74,JM', '2099-01-01,7,JM'], device);

  expect(await screen.findByText('1 new reading')).toBeOnTheScreen();
  expect(screen.getByText('1 already present')).toBeOnTheScreen();
  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('pH “74” is outside 0 to 14.')).toBeOnTheScreen();
  expect(screen.getByText(/is in the future/)).toBeOnTheScreen();
});

it('writes nothing before the confirmation', async () => {
  const device = await openLines(TWO_ROWS);

  await screen.findByText('2 new readings');

  expect(await readAllReadings(device, device.pool.id)).toEqual([]);
});

it('saves the readings as imported', async () => {
  const device = await openLines(TWO_ROWS);

  expect(await confirmImport(device, 'Import 2 readings')).toMatchObject([
    { ph: 7.4, initials: 'JM', source: 'import' },
    { ph: 7.6, initials: 'RK', source: 'import' },
  ]);
});

it('has nothing to import from the same file again', async () => {
  const device = await openLines(TWO_ROWS);
  await confirmImport(device, 'Import 2 readings');
  screen.unmount();

  await openLines(TWO_ROWS, device);

  expect(await screen.findByText('2 already present')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import readings' })).toBeDisabled();
});

it('requires initials for the rows that have none', async () => {
  const device = await openLines([...TWO_ROWS, '2025-08-23,7.5,']);
  await pressImport('Import 3 readings');
  expect(screen.getByRole('alert', { name: 'Enter initials, 1 to 4 letters' })).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Initials'), 'a.b.');

  const readings = await confirmImport(device, 'Import 3 readings');
  expect(readings.map(({ initials }) => initials)).toEqual(['JM', 'RK', 'AB']);
});

it('asks for the date order and the temperature unit before it imports any row', async () => {
  const device = await openLines(['Date,Temp,By', '03/04/2025,38,JM', '05/05/2025,39 °C,JM']);
  const dayFirst = await screen.findByRole('radio', { name: /is Apr 3, 2025/ });
  expect(screen.getByRole('button', { name: 'Import readings' })).toBeDisabled();

  fireEvent.press(dayFirst);
  fireEvent.press(await screen.findByRole('radio', { name: /Celsius/ }));

  expect(await confirmImport(device, 'Import 2 readings')).toMatchObject([
    { takenAt: '2025-04-03T12:00:00.000Z', tempF: 100.4 },
    { tempF: 102.2 },
  ]);
});

it('lets the user say what a column holds', async () => {
  const device = await openLines(['Date,Gauge,By', '2025-07-07,1.2,JM']);
  await screen.findByText(/No column of test results was found/);

  await selectOption('Meaning of Gauge', 'Filter pressure (bar)');

  const [reading] = await confirmImport(device, 'Import 1 reading');
  expect(reading?.filterPsi).toBeCloseTo(17.4, 1);
});

describe('a file of several pools', () => {
  const listLines = (poolName: string) => [
    'Pool,Date,pH,By',
    `${poolName},2025-07-07,7.4,JM`,
    'Spa,2025-07-07,7.6,JM',
  ];

  it('gives a pool only the rows with its name', async () => {
    const device = await openLines(listLines('MAIN POOL'));

    expect(await confirmImport(device, 'Import 1 reading')).toMatchObject([{ ph: 7.4 }]);
  });

  it('asks which rows to import when no name matches', async () => {
    const device = await openLines(listLines('Lap pool'));
    await screen.findByText('Answer below to continue');

    await selectOption('Rows of', 'Spa');

    expect(await confirmImport(device, 'Import 1 reading')).toMatchObject([{ ph: 7.6 }]);
  });

  it('returns to the review for the rows of another pool', async () => {
    const device = await openLines(listLines('Main pool'));
    await confirmImport(device, 'Import 1 reading');

    fireEvent.press(screen.getByRole('button', { name: 'Import more from this file' }));

    expect(await screen.findByText('1 already present')).toBeOnTheScreen();
  });

  it('forgets the chosen rows when the receiving pool changes', async () => {
    const device = await createStoreWithPool();
    const spaFields = { name: 'Spa', kind: 'spa', volumeGallons: 400, surface: 'plaster' } as const;
    const spa = await device.store.dispatch(savePool({ propertyId: device.property.id, ...spaFields }));
    await openLines(listLines('Lap pool'), device);
    await selectOption('Rows of', 'Lap pool');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Done' })).toBeNull());

    await selectOption('Into pool', 'Spa');

    expect(await confirmImport(device, 'Import 1 reading', spa.id)).toMatchObject([{ ph: 7.6 }]);
  });
});

it('takes a missing date from the row above on request', async () => {
  const device = await openLines(['Date,Time,pH,By', '2025-07-07,08:00,7.4,JM', ',16:00,7.6,JM']);

  fireEvent.press(await screen.findByRole('switch', { name: /Use the date of the row above/ }));

  expect(await confirmImport(device, 'Import 2 readings')).toMatchObject([
    { takenAt: '2025-07-07T08:00:00.000Z' },
    { takenAt: '2025-07-07T16:00:00.000Z' },
  ]);
});

it('names the skipped columns that have values', async () => {
  await openLines(['Date,Sanitizer,Weather,pH', '2025-07-07,3,,7.4']);

  expect(await screen.findByText('1 column skipped')).toBeOnTheScreen();
  expect(screen.getByText(/^Sanitizer\. /)).toBeOnTheScreen();
});

it('warns when the file names another pool', async () => {
  await openLines(['Pool,Date,pH', 'Spa,2025-07-07,7.4']);

  expect(await screen.findByText(/from “Spa”. They will be added to Main pool/)).toBeOnTheScreen();
});

it.each(['tooLarge', 'notUtf8'] as const)('explains the refusal %s', async (status) => {
  await pickFile(await createStoreWithPool(), { status });

  expect(await screen.findByText(FILE_REFUSALS[status])).toBeOnTheScreen();
});

it('keeps the file when a change of file is cancelled', async () => {
  const { platform } = await openLines(TWO_ROWS);
  await screen.findByText('2 new readings');
  platform.filePicker.result = { status: 'cancelled' };

  fireEvent.press(screen.getByRole('button', { name: 'Change file' }));

  expect(await screen.findByText('2 new readings')).toBeOnTheScreen();
});

it('continues after a failed write', async () => {
  const device = await openLines(TWO_ROWS);
  device.platform.disk.failAccess('write');
  await pressImport('Import 2 readings');
  await screen.findByText('Couldn’t save the rest');

  device.platform.disk.repair();

  expect(await confirmImport(device, 'Import the rest')).toHaveLength(2);
});

it('is closed to an editor', async () => {
  const device = await createStoreWithPool({ role: 'editor' });

  await renderScreen(device, 'CsvImport', { poolId: device.pool.id });

  expect(screen.getByRole('heading', { name: 'For owners only' })).toBeOnTheScreen();
});

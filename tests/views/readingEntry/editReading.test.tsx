import { act, screen } from '@testing-library/react-native';
import { deleteReading } from '../../../src/store/records/readingThunks';
import { HOUR_MS } from '../../../src/utils/time/localTime';
import { fillInputs, pressControl } from '../../support/formActions';
import { readAllReadings } from '../../support/storeActions';
import { openEntry, pickTime, saveForm } from './openEntry';

it('stamps the editor and keeps the earlier version', async () => {
  const device = await openEntry({ isEdit: true, readings: [{ ph: 7.7 }] });
  await fillInputs({ pH: '7.5' });

  expect(await saveForm(device)).toMatchObject([
    { ph: 7.5, initials: 'JM', editorInitials: 'RK', history: [{ ph: 7.7 }] },
  ]);
});

it('keeps untouched metric values, bounds and fields that the pool hides', async () => {
  const untouched = {
    tempF: 83,
    filterPsi: 13,
    salt: 3200,
    cya: 30,
    bounds: { cya: 'below' as const },
    isBackwashed: true,
  };
  const device = await openEntry({
    isEdit: true,
    units: 'metric',
    pool: { fields: ['fc', 'ph'] },
    readings: [untouched],
  });
  await fillInputs({ pH: '7.5' });

  expect(await saveForm(device)).toMatchObject([untouched]);
});

it('adds no version when nothing changed', async () => {
  const device = await openEntry({ isEdit: true, readings: [{ ph: 7.7 }] });

  await pressControl('Save changes');

  await screen.findByRole('heading', { name: 'Properties' });
  expect(await readAllReadings(device, device.pool.id)).toMatchObject([
    { history: [], editorInitials: null },
  ]);
});

it('keeps the form and names the cause when the reading was deleted meanwhile', async () => {
  const { store, readings } = await openEntry({ isEdit: true, readings: [{ ph: 7.7 }] });
  await fillInputs({ pH: '7.5' });
  await act(() => store.dispatch(deleteReading(readings[0])));

  await pressControl('Save changes');

  expect(await screen.findByRole('alert', { name: /^This reading was deleted/ })).toBeVisible();
  expect(screen.getByLabelText('pH')).toHaveDisplayValue('7.5');
});

it('keeps the zone of a reading whose time is edited from another zone', async () => {
  const device = await openEntry({
    isEdit: true,
    utcOffsetMinutes: 0,
    readings: [{ ph: 7.7, utcOffsetMinutes: -300 }],
  });

  await pickTime(Date.parse('2027-03-14T04:40:00.000Z') - HOUR_MS);

  expect(await saveForm(device)).toMatchObject([
    { takenAt: '2027-03-14T08:40:00.000Z', utcOffsetMinutes: -300 },
  ]);
});

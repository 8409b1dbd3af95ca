import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { getMarchInstant } from '../../support/logbookBuilders';
import { renderScreen } from '../../support/renderApp';

const READINGS = [
  { takenAt: getMarchInstant(1), fc: 2, ph: 7.2 },
  { takenAt: getMarchInstant(8), fc: 3, ph: 7.4 },
  { fc: 1, ph: 7.6 },
];

async function openTrends(options = {}, params = {}) {
  const device = await createStoreWithPool({ readings: READINGS, ...options });
  const navigation = await renderScreen(device, 'Tabs', {
    screen: 'Trends',
    params: { poolId: device.pool.id, ...params },
  });
  return { ...device, navigation };
}

function findChart(name: RegExp) {
  return screen.findByRole('img', { name });
}

it('starts with a week of chlorine and pH', async () => {
  await openTrends();

  expect(await findChart(/^Free chlorine chart\. 2 readings/)).toBeOnTheScreen();
  expect(await findChart(/^pH chart\. 2 readings/)).toBeOnTheScreen();
  expect(screen.getByText('50% on target · 2 readings')).toBeOnTheScreen();
});

it('starts with bromine for a bromine pool', async () => {
  await openTrends({ pool: { sanitizer: 'bromine' }, readings: [{ bromine: 4 }] });

  expect(await findChart(/^Bromine chart/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Chlorine' })).toBeNull();
});

it('includes earlier readings in a longer range', async () => {
  await openTrends();

  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(await findChart(/^pH chart\. 3 readings/)).toBeOnTheScreen();
});

it('leads from an empty range to the latest readings', async () => {
  await openTrends({ readings: [{ takenAt: '2025-07-07T12:00:00.000Z', ph: 7.4 }] });

  fireEvent.press(await screen.findByRole('button', { name: 'Show latest readings' }));

  expect(await findChart(/^pH chart\. 1 reading /)).toBeOnTheScreen();
});

it('limits the charts to a custom span', async () => {
  await openTrends();
  fireEvent.press(screen.getByRole('radio', { name: 'Custom' }));
  fireEvent.press(screen.getByRole('button', { name: /^To:/ }));

  fireEvent(screen.getByLabelText('Date picker'), 'confirm', Date.parse(getMarchInstant(1)));

  expect(await findChart(/^pH chart\. 1 reading /)).toBeOnTheScreen();
});

it('opens the span of the route, until the user picks another', async () => {
  await openTrends({}, { span: { fromDay: '2027-03-01', toDay: '2027-03-02' } });
  await findChart(/^pH chart\. 1 reading /);

  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(await findChart(/^pH chart\. 2 readings/)).toBeOnTheScreen();
});

it('says that a selected parameter was not measured', async () => {
  await openTrends();

  fireEvent.press(screen.getByRole('checkbox', { name: 'LSI' }));

  expect(await screen.findByText('Not measured in this range')).toBeOnTheScreen();
});

it('opens the reading nearest to a tap', async () => {
  const { navigation, readings } = await openTrends();
  const chart = await findChart(/^Free chlorine chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } });

  await fireEventAsync(chart, 'responderRelease', { nativeEvent: { locationX: 50, locationY: 60 } });

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ReadingDetail',
    params: { readingId: readings[1].id },
  });
});

it('shows the empty state, with no action for a viewer', async () => {
  await openTrends({ role: 'viewer', readings: [READINGS[0]] });

  expect(await screen.findByText('No readings in this range')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log reading' })).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { savePool } from '../../../src/store/records/poolThunks';
import { saveProperty } from '../../../src/store/records/propertyThunks';
import { DAY_MS } from '../../../src/utils/time/localTime';
import { createSignedInStore } from '../../support/createSignedInStore';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderApp } from '../../support/renderApp';

const PROPERTY_NAMES = [
  'Alder Court',
  'Birch Club',
  'Cedar Inn',
  'Harbor Hotel',
  'Oak Ridge',
  'St. Étienne’s',
];
const SPA = { name: 'Spa', kind: 'spa', volumeGallons: 650, surface: 'plaster', testTimes: ['08:00'] };

/** Each property has one spa, whose test is due. */
async function renderProperties() {
  const device = await createSignedInStore();
  for (const name of PROPERTY_NAMES) {
    const property = await device.store.dispatch(saveProperty({ name, units: 'us' }));
    await device.store.dispatch(savePool({ ...SPA, propertyId: property.id }));
  }
  device.clock.advance(DAY_MS);
  await renderApp(device);
}

const getLogButtons = () => screen.getAllByRole('button', { name: /^Log Spa/ });

it('finds a pool by words of its own name and its property’s', async () => {
  await renderProperties();

  await fillInputs({ 'Find a property or pool': "spa etienne's " });

  expect(getLogButtons()).toEqual([screen.getByRole('button', { name: 'Log Spa, St. Étienne’s' })]);
});

it('says so when nothing matches the search', async () => {
  await renderProperties();

  await fillInputs({ 'Find a property or pool': 'lagoon' });

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

it('lists every due test on request', async () => {
  await renderProperties();

  await pressControl('Show 1 more due test');

  expect(getLogButtons()).toHaveLength(PROPERTY_NAMES.length);
});

it('names the property in the reading form', async () => {
  await renderProperties();

  await pressControl('Log Spa, Birch Club');

  expect(await screen.findByText('Spa · Birch Club')).toBeOnTheScreen();
});

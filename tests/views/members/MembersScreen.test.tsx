import { screen } from '@testing-library/react-native';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { pressControl } from '../../support/formActions';
import { renderScreen } from '../../support/renderApp';

async function renderFullTeam(seatLimit: number) {
  const device = await createStoreWithPool();
  const propertyId = device.property.id;
  const memberList = { members: [], seatLimit, usedSeatCount: seatLimit };
  device.server.addRoute('GET', `/properties/${propertyId}/members`, () => memberList);
  const navigation = await renderScreen(device, 'Members', { propertyId });
  await screen.findByText(/frees a seat/);
  return navigation;
}

it('offers a larger plan when every seat is used', async () => {
  const navigation = await renderFullTeam(5);

  await pressControl('Invite');

  expect(navigation.getCurrentRoute().name).toBe('Upgrade');
});

it('disables inviting when the largest plan is full', async () => {
  await renderFullTeam(25);

  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});

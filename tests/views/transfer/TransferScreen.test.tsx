import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInStore, createStoreWithPool } from '../../support/createSignedInStore';
import { renderScreen } from '../../support/renderApp';

it('leads an owner to the import', async () => {
  await renderScreen(await createStoreWithPool(), 'Transfer');

  fireEvent.press(screen.getByRole('button', { name: 'Import a CSV file' }));

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it.each(['editor', 'viewer'] as const)('offers only the export to the role %s', async (role) => {
  await renderScreen(await createStoreWithPool({ role }), 'Transfer');

  expect(screen.getByRole('button', { name: 'Export a CSV file' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import a CSV file' })).toBeNull();
});

it('asks for a pool first', async () => {
  await renderScreen(await createSignedInStore(), 'Transfer');

  expect(screen.getByRole('heading', { name: 'No pools yet' })).toBeOnTheScreen();
});

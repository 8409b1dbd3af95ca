import { act, fireEvent, screen } from '@testing-library/react-native';
import { runSync } from '../../../src/store/sync/thunks';
import { createSignedInStore, createStartedStore, OWNER_EMAIL } from '../../support/createSignedInStore';
import { renderApp } from '../../support/renderApp';

function requestCode(email = OWNER_EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode(getCode) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), getCode());
}

it('signs in with a code that was pasted with a space', async () => {
  const device = await createStartedStore();
  await renderApp(device);
  requestCode();

  await enterCode(() => device.server.getSignInCode(OWNER_EMAIL).replace(/^\d{3}/, '$& '));

  expect(await screen.findByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
});

it('shows a refused code beside its field', async () => {
  const device = await createStartedStore();
  await renderApp(device);
  requestCode();

  await enterCode(() => (device.server.getSignInCode(OWNER_EMAIL) === '000000' ? '111111' : '000000'));

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('refuses an address without a domain', async () => {
  await renderApp(await createStartedStore());

  requestCode('owner@hotel');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
});

it('asks for a connection on a first launch offline', async () => {
  await renderApp(await createStartedStore({ isOnline: false }));

  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  const device = await createStartedStore();
  await renderApp(device);
  device.server.failNextRequest('timeout', '/auth/code');
  requestCode();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
});

it('hides single sign-on when the server has no provider', async () => {
  await renderApp(await createStartedStore());

  expect(screen.queryByRole('button', { name: 'Use single sign-on' })).toBeNull();
});

it('returns with the address filled in when the session has expired', async () => {
  const { store, server, ...device } = await createSignedInStore();
  await renderApp({ store, server, ...device });
  server.revokeAllSessions();

  await act(() => store.dispatch(runSync()));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
});

import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createStoreWithPool } from '../../support/createSignedInStore';
import { fillInputs, pressControl } from '../../support/formActions';
import { renderApp } from '../../support/renderApp';

it('opens the reading form for a notification tap that launched the app', async () => {
  const device = await createStoreWithPool();
  device.platform.notifications.subscribeToTaps = (listener) => {
    listener(device.pool.id);
    return () => {};
  };

  await renderApp(device);

  expect(await screen.findByText('New reading')).toBeOnTheScreen();
});

it('asks before Android’s back button discards a reading', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(await createStoreWithPool());
  await pressControl(/^Log Main pool/);
  await fillInputs({ pH: '7.4' });

  await act(async () => addListener.mock.calls.findLast(([, handleBack]) => handleBack()));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/components/AppProviders';
import { AppNavigator } from '../../src/views/navigation/AppNavigator';
import { RootNavigator } from '../../src/views/navigation/RootNavigator';
import type { RootStackParamList } from '../../src/views/navigation/routes';
import type { TestDevice } from './createSignedInStore';

/** Renders `element` inside every provider, and lets its first storage reads finish. */
async function renderWithProviders({ platform, store }: TestDevice, element: ReactElement): Promise<void> {
  render(
    <AppProviders platform={platform} store={store}>
      {element}
    </AppProviders>,
  );
  await act(() => Promise.resolve());
}

/** Renders the app as the user finds it: sign-in, or the Properties tab. */
export function renderApp(device: TestDevice): Promise<void> {
  return renderWithProviders(device, <AppNavigator />);
}

/**
 * Renders a screen of the real navigator, above the tabs. For a tab, pass `'Tabs', { screen: 'Trends' }`.
 * Returns the navigator, whose `getCurrentRoute()` tells where an action led.
 */
export async function renderScreen<Name extends keyof RootStackParamList>(
  device: TestDevice,
  name: Name,
  params?: RootStackParamList[Name],
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const routes = [...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]), { name, params }];
  await renderWithProviders(
    device,
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <RootNavigator />
    </NavigationContainer>,
  );
  return navigation;
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PlatformContext } from '../hooks/usePlatform';
import type { AppStore } from '../store/createAppStore';
import type { Platform } from '../utils/platform/ports';
import { ConfirmProvider } from './ConfirmProvider';
import { DARK_THEME, LIGHT_THEME } from './theme/themes';
import { ToastProvider } from './ToastProvider';

interface AppProvidersProps {
  platform: Platform;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ platform, store, children }: AppProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <PlatformContext value={platform}>
        <StoreProvider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider theme={theme}>
                <ToastProvider>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </ToastProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

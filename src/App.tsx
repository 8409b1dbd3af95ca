import { type ReactElement, useEffect, useState } from 'react';
import { AppProviders } from './components/AppProviders';
import { createAppStore } from './store/createAppStore';
import { startApp } from './store/session/thunks';
import type { Platform } from './utils/platform/ports';
import { AppNavigator } from './views/navigation/AppNavigator';

export function App({ platform }: { platform: Platform }): ReactElement {
  const [store] = useState(() => createAppStore(platform));

  useEffect(() => {
    void store.dispatch(startApp());
  }, [store]);

  return (
    <AppProviders platform={platform} store={store}>
      <AppNavigator />
    </AppProviders>
  );
}

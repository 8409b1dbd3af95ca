import { AppState } from 'react-native';
import type { Lifecycle } from '../ports';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a system prompt or the app switcher, while the app still runs.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

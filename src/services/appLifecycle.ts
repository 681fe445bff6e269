import { AppState } from 'react-native';

import type { AppLifecycle } from './types';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      // iOS is `inactive` under a system prompt or Control Center, with the app still running.
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}

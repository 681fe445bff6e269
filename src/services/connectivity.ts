import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import { createHealthMonitor } from './healthMonitor';
import type { Connectivity } from './types';

const HEALTH_TIMEOUT_MS = 5_000;

/**
 * NetInfo reports network changes, and `GET /health` decides. NetInfo's own reachability check is
 * off: `refresh()` resolves before it finishes, and on Android the system's value overrides it.
 */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const monitor = createHealthMonitor(() =>
    axios.get('/health', { baseURL: apiUrl, timeout: HEALTH_TIMEOUT_MS }).then(
      () => true,
      () => false,
    ),
  );

  return {
    checkIsOnline: monitor.checkIsOnline,
    subscribe(listener) {
      const unsubscribeFromMonitor = monitor.subscribe(listener);
      const unsubscribeFromNetInfo = NetInfo.addEventListener(() => void monitor.checkIsOnline());
      return () => {
        unsubscribeFromNetInfo();
        unsubscribeFromMonitor();
      };
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './connectivity-service';

export function createNativeConnectivityService(): ConnectivityService {
  // The reachability probe polls a third-party host, and the app reads only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not disable the app.
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

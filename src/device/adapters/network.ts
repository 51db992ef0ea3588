import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../deviceServices';

/** Call before anything else subscribes to NetInfo: `configure` discards its listeners. */
export function createNetworkService(apiUrl: string): NetworkService {
  // iOS probes this URL, which is Google's by default. Any status proves a connection.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });

  return {
    watchOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

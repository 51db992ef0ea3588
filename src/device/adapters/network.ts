import NetInfo from '@react-native-community/netinfo';

import type { LifecycleService, NetworkService } from '../deviceServices';

/** Call before anything else subscribes to NetInfo: `configure` discards its listeners. */
export function createNetworkService(apiUrl: string, lifecycle: LifecycleService): NetworkService {
  // iOS probes this URL, which is Google's by default. Any status proves a connection.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    reachabilityShouldRun: () => lifecycle.isForeground(),
  });
  // NetInfo evaluates reachabilityShouldRun only when its state is updated.
  lifecycle.watchForeground(() => void NetInfo.refresh());

  return {
    watchOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // While the probe is off, NetInfo reports the internet as unreachable.
        const isUnreachable = isInternetReachable === false && lifecycle.isForeground();
        listener(isConnected !== false && !isUnreachable);
      }),
  };
}

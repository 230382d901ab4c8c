import { addEventListener, configure } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { useConnectivityStore } from '@/stores/connectivity';

/** Call once, before any other use of NetInfo: `configure` drops existing listeners. */
export function startConnectivityMonitor(apiUrl: string): void {
  // The default probe goes to a Google host.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null until they are known.
    const isNetworkDown = isConnected === false || isInternetReachable === false;
    useConnectivityStore.setState({ isNetworkDown });
  });
  useConnectivityStore.subscribe((state) => onlineManager.setOnline(!state.isNetworkDown));
}

import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../AppServices';

export function createNetworkStatus(apiUrl: string): NetworkStatus {
  NetInfo.configure({
    // The default checks go to a third party, which a school network may block.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    // Any status, 503 included, proves that the network works.
    reachabilityTest: async () => true,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Each is null until it is known.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

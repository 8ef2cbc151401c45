import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../appAdapters';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The system's own check reports "no internet" during a scheduled block, when our server is still reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
  });
  return {
    // Both values are null until known, and unknown must not disable Open.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}

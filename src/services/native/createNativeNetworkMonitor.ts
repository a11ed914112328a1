// The NetworkMonitor on NetInfo.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { NetworkMonitor } from '../NetworkMonitor';

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachabilityUrl belongs to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

// An unknown state (null) counts as online: a failed request is retried, but offline stops sync.
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  // On Android, isInternetReachable is the system's own probe, which can fail on a network that
  // still reaches our server.
  if (Platform.OS === 'android') {
    return isConnected !== false;
  }
  return isConnected !== false && isInternetReachable !== false;
}

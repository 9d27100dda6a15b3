import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import type { NetworkService } from '@/services/device/network';
import { createNetworkService } from '@/services/device/reachability';
import type { Unsubscribe } from '@/services/device/subscription';

function watchConnection(listener: (isConnected: boolean) => void): Unsubscribe {
  let previousLink: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also emits for details such as signal strength. A null isConnected means unknown.
    const link = `${type}:${isConnected}`;
    if (link !== previousLink) listener(isConnected !== false);
    previousLink = link;
  });
}

export function createNativeNetwork(serverUrl: string): NetworkService {
  // NetInfo's own probe stays off: it cannot be awaited, and on Android each connection event
  // overwrites its result with the system's, which says nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return createNetworkService({
    serverUrl,
    // Expo's fetch rejects the `{uri}` form parts that uploads use.
    httpAdapter: (config) => getAdapter('xhr')(config),
    watchConnection,
  });
}

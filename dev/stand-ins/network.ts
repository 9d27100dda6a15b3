import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import { getDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';
import type { NetworkService } from '@/services/device/network';
import { createNetworkService } from '@/services/device/reachability';

function assertOnline(config: InternalAxiosRequestConfig): void {
  if (getDeviceState().isOffline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

export function createBrowserNetwork(serverUrl: string): NetworkService {
  return createNetworkService({
    serverUrl,
    async httpAdapter(config) {
      assertOnline(config);
      const response = await getAdapter('xhr')(config);
      // Going offline during a request loses its response.
      assertOnline(config);
      return response;
    },
    watchConnection: (listener) =>
      useDeviceStore.subscribe((state, previous) => {
        if (state.isOffline !== previous.isOffline) listener(!state.isOffline);
      }),
  });
}

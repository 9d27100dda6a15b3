import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand';
import { getDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';
import type { NetworkService } from '@/services/device/network';

const PROBE_INTERVAL_MS = 5_000;
const PROBE_TIMEOUT_MS = 15_000;

function assertOnline(config: InternalAxiosRequestConfig): void {
  if (getDeviceState().isOffline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

async function probeServer(serverUrl: string): Promise<boolean> {
  if (getDeviceState().isOffline) return false;
  try {
    const response = await fetch(`${serverUrl}/health`, {
      cache: 'no-store',
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    });
    return response.ok && !getDeviceState().isOffline;
  } catch {
    return false;
  }
}

export function createBrowserNetwork(serverUrl: string): NetworkService {
  const reachability = createStore<{ isOnline: boolean | null }>(() => ({ isOnline: null }));
  const sendRequest = getAdapter('xhr');

  async function refreshReachability(): Promise<void> {
    const isOnline = await probeServer(serverUrl);
    if (isOnline !== reachability.getState().isOnline) reachability.setState({ isOnline });
  }

  useDeviceStore.subscribe((state, previous) => {
    if (state.isOffline !== previous.isOffline) void refreshReachability();
  });
  setInterval(refreshReachability, PROBE_INTERVAL_MS);
  void refreshReachability();

  return {
    async httpAdapter(config) {
      assertOnline(config);
      const response = await sendRequest(config);
      // Going offline during a request loses its response.
      assertOnline(config);
      return response;
    },
    watchReachability(listener) {
      function reportReachability(): void {
        const { isOnline } = reachability.getState();
        if (isOnline !== null) listener(isOnline);
      }
      reportReachability();
      return reachability.subscribe(reportReachability);
    },
    refreshReachability,
  };
}

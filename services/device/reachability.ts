import axios, { type AxiosAdapter } from 'axios';
import type { NetworkService } from '@/services/device/network';
import type { Unsubscribe } from '@/services/device/subscription';

type NetworkOptions = {
  readonly serverUrl: string;
  readonly httpAdapter: AxiosAdapter;
  /** Reports whether the phone has a network link, whether or not that link reaches the server. */
  readonly watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

const PROBE_TIMEOUT_MS = 15_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

async function probeServer({ serverUrl, httpAdapter }: NetworkOptions): Promise<boolean> {
  try {
    const { status, headers } = await axios.get(`${serverUrl}/health`, {
      adapter: httpAdapter,
      timeout: PROBE_TIMEOUT_MS,
    });
    // A captive portal also answers 200, with its sign-in page.
    return status === 200 && !String(headers['content-type']).includes('html');
  } catch {
    return false;
  }
}

/** Probes `/health` on each connection change and on a timer, for as long as it has a listener. */
export function createNetworkService(options: NetworkOptions): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let lastResult: boolean | null = null;
  let latestProbe: Promise<boolean> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeConnection: Unsubscribe | undefined;

  async function updateReachability(isConnected = true): Promise<void> {
    clearTimeout(timer);
    const probe = isConnected ? probeServer(options) : Promise.resolve(false);
    latestProbe = probe;
    const isOnline = await probe;
    if (probe !== latestProbe || listeners.size === 0) return;

    const intervalMs = isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
    timer = setTimeout(() => updateReachability(), intervalMs);
    if (isOnline === lastResult) return;
    lastResult = isOnline;
    listeners.forEach((listener) => listener(isOnline));
  }

  function startProbing(): void {
    void updateReachability();
    unsubscribeConnection = options.watchConnection(updateReachability);
  }

  function stopProbing(): void {
    clearTimeout(timer);
    unsubscribeConnection?.();
    lastResult = null;
  }

  return {
    httpAdapter: options.httpAdapter,
    watchReachability(listener) {
      listeners.add(listener);
      if (listeners.size === 1) startProbing();
      if (lastResult !== null) listener(lastResult);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) stopProbing();
      };
    },
    refreshReachability: () => updateReachability(),
  };
}

import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from '@/services/device/subscription';

export type NetworkService = {
  /** The transport of every API request. */
  readonly httpAdapter: AxiosAdapter;
  /** Reports whether our server is reachable: once when that is known, then on each change. */
  watchReachability(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Probes the server now, and reports a change to the listeners. */
  refreshReachability(): Promise<void>;
};

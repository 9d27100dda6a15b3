import type { Unsubscribe } from '@/services/device/subscription';

export type SystemService = {
  /** The server's base address, without a trailing slash. */
  readonly serverUrl: string;
  readonly appVersion: string;
  /** The phone's clock in epoch milliseconds. It may be wrong by days. */
  getTimeMs(): number;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
};

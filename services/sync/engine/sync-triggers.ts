import type { DeviceServices } from '@/services/device/device-services';
import type { Unsubscribe } from '@/services/device/subscription';
import type { SyncEngine } from '@/services/sync/engine/sync-engine';
import type { LocalStore } from '@/services/sync/local-store';

const SAVE_DELAY_MS = 1000;
/** A burst of outbox changes shares one count of the queue. */
const COUNT_DELAY_MS = 150;
const POLL_INTERVAL_MS = 60_000;

/** Syncs now, on reconnect, on foreground, after a save, on a push notification and on a timer. */
export function startSyncTriggers(
  sync: SyncEngine,
  store: LocalStore,
  { network, push, system }: Pick<DeviceServices, 'network' | 'push' | 'system'>,
): Unsubscribe {
  let isForeground = true;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let countTimer: ReturnType<typeof setTimeout> | undefined;

  function syncIfOnline(): void {
    if (sync.status.getState().isOnline) {
      void sync.requestSync();
    }
  }

  const subscriptions = [
    network.watchReachability((isOnline) => {
      if (isOnline !== sync.status.getState().isOnline) {
        sync.status.setState({ isOnline });
        syncIfOnline();
      }
    }),
    system.watchForeground((isNowForeground) => {
      isForeground = isNowForeground;
      // Timers stop in the background, so a save just before leaving is sent at once.
      if (isForeground || saveTimer !== undefined) {
        void sync.requestSync();
      }
    }),
    push.watchReceived(() => void sync.requestSync()),
    store.database.watchChanges((topics) => {
      if (topics.has('outbox')) {
        countTimer ??= setTimeout(() => {
          countTimer = undefined;
          void sync.refreshCounts();
        }, COUNT_DELAY_MS);
      }
      if (topics.has('queuedItem')) {
        // Without delay, so that the badge does not report new work as synced.
        void sync.refreshCounts();
        saveTimer ??= setTimeout(() => {
          saveTimer = undefined;
          syncIfOnline();
        }, SAVE_DELAY_MS);
      }
    }),
  ];
  const pollTimer = setInterval(() => isForeground && syncIfOnline(), POLL_INTERVAL_MS);
  syncIfOnline();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(pollTimer);
    clearTimeout(saveTimer);
    clearTimeout(countTimer);
  };
}

import { useEffect } from 'react';
import { useSession } from '@/hooks/useSession';

const FAST_POLL_INTERVAL_MS = 3000;

/** Syncs every few seconds while the component is mounted, for a live view such as a message thread. */
export function useFastPolling(isEnabled = true): void {
  const { sync } = useSession();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = setInterval(() => {
      // After an error the engine's backoff decides when to try again.
      const { isOnline, lastError } = sync.status.getState();
      if (isOnline && lastError === null) {
        void sync.requestSync();
      }
    }, FAST_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, sync]);
}

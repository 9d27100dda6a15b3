import { useSyncExternalStore } from 'react';
import { useSession } from '@/hooks/useSession';

const TICK_INTERVAL_MS = 30_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Text derived from the corrected clock, such as a date. The component renders when it changes. */
export function useClock(formatNow: (now: string) => string): string {
  const { store } = useSession();
  return useSyncExternalStore(subscribeToTicks, () => formatNow(store.getNow()));
}

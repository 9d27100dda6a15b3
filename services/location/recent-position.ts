import type { GpsFix } from '@/domain/geo/gps-fix';
import { getDistanceM } from '@/domain/geo/point';
import type { Unsubscribe } from '@/services/device/subscription';
import { createStore } from 'zustand/vanilla';
import { watchFix, type FixState, type LocationDevice } from '@/services/location/watch-fix';

export const MAX_RECENT_POSITION_AGE_MS = 120_000;
const MIN_REPORTED_CHANGE_M = 5;

export const recentPositionStore = createStore<{ readonly fix: GpsFix | null }>(() => ({
  fix: null,
}));

let subscriberCount = 0;
let subscriptions: readonly Unsubscribe[] = [];
let renewedAtMs = 0;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;

function clearRecentPosition(): void {
  recentPositionStore.setState({ fix: null });
}

/** `expiryTimer` may not run while the phone sleeps, such as on the drive to the next site. */
function clearExpiredPosition(): void {
  if (Math.abs(Date.now() - renewedAtMs) > MAX_RECENT_POSITION_AGE_MS) {
    clearRecentPosition();
  }
}

function isSimilarFix(first: GpsFix, second: GpsFix): boolean {
  return (
    getDistanceM(first, second) < MIN_REPORTED_CHANGE_M &&
    Math.abs(first.accuracyM - second.accuracyM) < MIN_REPORTED_CHANGE_M
  );
}

export function updateRecentPosition(state: FixState): void {
  if (state.status === 'denied') {
    clearRecentPosition();
  }
  if (state.status !== 'ready') {
    return;
  }
  renewedAtMs = Date.now();
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(clearRecentPosition, MAX_RECENT_POSITION_AGE_MS);
  const { fix } = recentPositionStore.getState();
  if (!fix || !isSimilarFix(fix, state.fix)) {
    recentPositionStore.setState({ fix: state.fix });
  }
}

/** Keeps `recentPositionStore` current. All subscribers share one GPS watch. */
export function trackRecentPosition(device: LocationDevice): Unsubscribe {
  subscriberCount += 1;
  if (subscriberCount === 1) {
    clearExpiredPosition();
    subscriptions = [
      watchFix(device, updateRecentPosition),
      device.system.watchForeground(clearExpiredPosition),
    ];
  }
  return () => {
    subscriberCount -= 1;
    if (subscriberCount === 0) {
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
  };
}

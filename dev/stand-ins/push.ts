import { getDeviceState } from '@/dev/stand-ins/device-store';
import { createBrowserPermission } from '@/dev/stand-ins/permission';
import { nativeRandom } from '@/services/device/native/random';
import type { PushData, PushService } from '@/services/device/push';

type PushListener = (data: PushData) => void;

const TOKEN_KEY = 'mastline-push-token';

const permission = createBrowserPermission('notifications');
const receiveListeners = new Set<PushListener>();
const tapListeners = new Set<PushListener>();
let pendingTap: PushData | null = null;

export function receivePush(data: PushData): void {
  receiveListeners.forEach((listener) => listener(data));
}

/** A tap before the app listens is kept for the first listener, as on a cold start. */
export function tapPush(data: PushData): void {
  pendingTap = tapListeners.size === 0 ? data : null;
  tapListeners.forEach((listener) => listener(data));
}

export const browserPush: PushService = {
  async requestToken() {
    if ((await permission.request()) !== 'granted') return null;
    if (getDeviceState().isOffline) throw new TypeError('Network request failed');
    const token =
      localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${nativeRandom.createId()}]`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  watchReceived(listener) {
    receiveListeners.add(listener);
    return () => receiveListeners.delete(listener);
  },
  watchTapped(listener) {
    tapListeners.add(listener);
    if (pendingTap) tapPush(pendingTap);
    return () => tapListeners.delete(listener);
  },
};

import { getDeviceState, setDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';
import type { DeviceState } from '@/dev/stand-ins/device-state';
import { createNativeSystem } from '@/services/device/native/system';
import type { SystemService } from '@/services/device/system';

/** The part of the state that a user can change only in the phone's settings. */
function serializeSettings({ permissions, isApproximate, isLocationEnabled }: DeviceState): string {
  const denials = Object.values(permissions).map((status) => status === 'denied');
  return JSON.stringify([denials, isApproximate, isLocationEnabled]);
}

export function createBrowserSystem(serverUrl: string): SystemService {
  const system = createNativeSystem(serverUrl);
  return {
    ...system,
    watchForeground(listener) {
      const unsubscribeVisibility = system.watchForeground(listener);
      // On a phone, a change of settings ends with a return to the app.
      const unsubscribeSettings = useDeviceStore.subscribe((state, previous) => {
        if (serializeSettings(state) !== serializeSettings(previous)) listener(true);
      });
      return () => {
        unsubscribeVisibility();
        unsubscribeSettings();
      };
    },
    async openSettings() {
      setDeviceState({ settingsOpenCount: getDeviceState().settingsOpenCount + 1 });
    },
  };
}

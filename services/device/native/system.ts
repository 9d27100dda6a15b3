import Constants from 'expo-constants';
import { AppState, Linking } from 'react-native';
import type { SystemService } from '@/services/device/system';

export function createNativeSystem(serverUrl: string): SystemService {
  return {
    serverUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    getTimeMs: () => Date.now(),
    watchForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
  };
}

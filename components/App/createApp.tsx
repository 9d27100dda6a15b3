import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { DeviceContext } from '@/context/DeviceContext';
import type { DeviceServices } from '@/services/device/device-services';

/** The root component, for an entry point to register. */
export function createApp(services: DeviceServices): ComponentType {
  // RootNavigator hides it once the session is known.
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('../../app');
  return function App() {
    return (
      <DeviceContext value={services}>
        <ExpoRoot context={routes} />
      </DeviceContext>
    );
  };
}

import { NativeModulesProxy } from 'expo-modules-core';
import { NativeModules } from 'react-native';

// Native modules that libraries require at import and that jest-expo does not provide.
Object.assign(globalThis.expo.modules, {
  ExpoLightSensor: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
});
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNMapsAirModule: {},
});

// jest-expo provides this module, which makes libraries behave as they do in Expo Go.
delete NativeModulesProxy.ExpoGo;

// jest-expo's version of this synchronous function returns a promise.
globalThis.expo.modules.ExpoNotificationsEmitter = {
  getLastNotificationResponse: () => null,
  removeListeners: jest.fn(),
};

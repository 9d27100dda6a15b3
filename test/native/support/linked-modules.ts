import { NativeModules } from 'react-native';

// Native modules that libraries require at import and that jest-expo does not provide.
globalThis.expo.modules.ExpoLightSensor = {};
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNMapsAirModule: {},
});

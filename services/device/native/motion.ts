import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionService } from '@/services/device/motion';
import { createPermission } from '@/services/device/native/permission';
import type { Permission } from '@/services/device/permission';

const UPDATE_INTERVAL_MS = 100;

// On Android the library would ask for activity recognition, which these sensors do not need.
const ANDROID_PERMISSION: Permission = {
  getStatus: async () => 'granted',
  request: async () => 'granted',
};

const IOS_PERMISSION = createPermission(
  () => DeviceMotion.getPermissionsAsync(),
  () => DeviceMotion.requestPermissionsAsync(),
);

export const nativeMotion: MotionService = {
  permission: Platform.OS === 'android' ? ANDROID_PERMISSION : IOS_PERMISSION,
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  watchGravity(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener((measurement) => {
      const { accelerationIncludingGravity: total, acceleration: linear } = measurement;
      // Android omits each value until its sensor has reported once.
      if (total && linear) listener([total.x - linear.x, total.y - linear.y, total.z - linear.z]);
    });
    return () => subscription.remove();
  },
};

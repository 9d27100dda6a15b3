import { createBrowserPermission } from '@/dev/stand-ins/permission';
import { sampleSensor } from '@/dev/stand-ins/sample-sensor';
import { toRadians } from '@/domain/geo/point';
import { STANDARD_GRAVITY, type MotionService } from '@/services/device/motion';

export const browserMotion: MotionService = {
  permission: createBrowserPermission('motion'),
  isAvailable: async () => true,
  watchGravity(listener) {
    return sampleSensor(({ downtiltDegrees }) => {
      const tilt = toRadians(downtiltDegrees);
      listener([0, -STANDARD_GRAVITY * Math.cos(tilt), -STANDARD_GRAVITY * Math.sin(tilt)]);
    });
  },
};

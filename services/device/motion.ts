import type { Vector3 } from '@/domain/ar/ray';
import type { Permission } from '@/services/device/permission';
import type { Unsubscribe } from '@/services/device/subscription';

/** In m/s². */
export const STANDARD_GRAVITY = 9.80665;

export type MotionService = {
  readonly permission: Permission;
  isAvailable(): Promise<boolean>;
  /**
   * Reports gravity in m/s², pointing down, in the phone's axes: x to the right, y to the top and
   * z out of the screen. An upright phone reads about [0, -9.81, 0].
   */
  watchGravity(listener: (gravity: Vector3) => void): Unsubscribe;
};

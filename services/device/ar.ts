import type { ComponentType, Ref } from 'react';
import type { Ray, Vector3 } from '@/domain/ar/ray';

export type ArTrackingState = 'unavailable' | 'limited' | 'normal';

export type ArRaycast = {
  /** From the camera through the screen point. */
  readonly ray: Ray;
  /** Where the ray meets a detected plane. Null against the sky. */
  readonly planeHit: Vector3 | null;
};

export type ArSceneHandle = {
  /** `x` and `y` are layout points from the scene's top left. Rejects on a timeout. */
  castRay(x: number, y: number): Promise<ArRaycast>;
};

export type ArSceneProps = {
  readonly ref?: Ref<ArSceneHandle>;
  /** Drawn as dots joined by a line. */
  readonly points: readonly Vector3[];
  readonly onTrackingChange: (state: ArTrackingState) => void;
  readonly onPlaneDetected: () => void;
};

export type ArService = {
  isSupported(): Promise<boolean>;
  /** Fills its parent with the camera image and the detected planes. */
  readonly Scene: ComponentType<ArSceneProps>;
};

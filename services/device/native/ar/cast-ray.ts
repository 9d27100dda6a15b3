import type { ViroARHitTestResult } from '@reactvision/react-viro';
import { PixelRatio } from 'react-native';
import type { Vector3 } from '@/domain/ar/ray';
import type { ArRaycast } from '@/services/device/ar';

/** The `arSceneNavigator` prop that Viro passes to a scene. */
export type SceneNavigator = {
  unproject(point: Vector3): Promise<{ position: Vector3 }>;
};

type RaycastSource = {
  readonly navigator: SceneNavigator;
  readonly scene: {
    performARHitTestWithPoint(x: number, y: number): Promise<ViroARHitTestResult[]>;
  };
};

const RAYCAST_TIMEOUT_MS = 2_000;

/** Feature points and estimated planes are too inaccurate to measure from. */
function selectPlaneHit(results: readonly ViroARHitTestResult[]): Vector3 | null {
  const hitInsidePlane = results.find(({ type }) => type === 'ExistingPlaneUsingExtent');
  if (hitInsidePlane) return hitInsidePlane.transform.position;
  // Beyond their detected extents the ray meets every plane, and the lowest one is the ground.
  const [lowestHit] = results
    .filter(({ type }) => type === 'ExistingPlane')
    .map(({ transform }) => transform.position)
    .sort((first, second) => first[1] - second[1]);
  return lowestHit ?? null;
}

function getDirection(from: Vector3, to: Vector3): Vector3 {
  const [x, y, z] = [to[0] - from[0], to[1] - from[1], to[2] - from[2]];
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

async function queryScene(
  { navigator, scene }: RaycastSource,
  x: number,
  y: number,
): Promise<ArRaycast> {
  const pixelX = PixelRatio.getPixelSizeForLayoutSize(x);
  const pixelY = PixelRatio.getPixelSizeForLayoutSize(y);
  const [near, far, results] = await Promise.all([
    navigator.unproject([pixelX, pixelY, 0]),
    navigator.unproject([pixelX, pixelY, 1]),
    scene.performARHitTestWithPoint(pixelX, pixelY),
  ]);
  return {
    ray: { origin: near.position, direction: getDirection(near.position, far.position) },
    planeHit: selectPlaneHit(results),
  };
}

/** `x` and `y` are layout points. Has a timeout because an iOS hit test may never settle. */
export function castRay(source: RaycastSource, x: number, y: number): Promise<ArRaycast> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`castRay timed out after ${RAYCAST_TIMEOUT_MS} ms`)),
      RAYCAST_TIMEOUT_MS,
    );
    queryScene(source, x, y)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

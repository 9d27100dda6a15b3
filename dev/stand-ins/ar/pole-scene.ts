import type { Vector3 } from '@/domain/ar/ray';
import type { ArRaycast } from '@/services/device/ar';

export type ScreenPoint = { readonly x: number; readonly y: number };
export type SceneSize = { readonly width: number; readonly height: number };

/** A pinhole camera above the origin that faces -z and is pitched up by `pitch` radians. */
export type SceneCamera = {
  readonly pitch: number;
  readonly focalLengthPx: number;
  readonly principalPoint: ScreenPoint;
};

export const POLE_HEIGHT_M = 7.5;
/** Fractions of the scene's size. The camera zooms to keep them at any distance. */
export const POLE_BASE_POSITION: ScreenPoint = { x: 0.5, y: 0.6 };
export const POLE_TOP_POSITION: ScreenPoint = { x: 0.5, y: 0.28 };

const CAMERA_HEIGHT_M = 1.5;

export function createSceneCamera(size: SceneSize, poleDistanceM: number): SceneCamera {
  const baseElevation = Math.atan2(-CAMERA_HEIGHT_M, poleDistanceM);
  const topElevation = Math.atan2(POLE_HEIGHT_M - CAMERA_HEIGHT_M, poleDistanceM);
  const baseY = POLE_BASE_POSITION.y * size.height;
  const topY = POLE_TOP_POSITION.y * size.height;
  return {
    pitch: (baseElevation + topElevation) / 2,
    focalLengthPx: (baseY - topY) / 2 / Math.tan((topElevation - baseElevation) / 2),
    principalPoint: { x: POLE_BASE_POSITION.x * size.width, y: (baseY + topY) / 2 },
  };
}

export function getHorizonY({ pitch, focalLengthPx, principalPoint }: SceneCamera): number {
  return principalPoint.y + focalLengthPx * Math.tan(pitch);
}

export function projectPoint(camera: SceneCamera, [x, y, z]: Vector3): ScreenPoint {
  const { pitch, focalLengthPx, principalPoint } = camera;
  const rise = y - CAMERA_HEIGHT_M;
  const depth = rise * Math.sin(pitch) - z * Math.cos(pitch);
  const up = rise * Math.cos(pitch) + z * Math.sin(pitch);
  return {
    x: principalPoint.x + (focalLengthPx * x) / depth,
    y: principalPoint.y - (focalLengthPx * up) / depth,
  };
}

export function castSceneRay(camera: SceneCamera, point: ScreenPoint): ArRaycast {
  const { pitch, focalLengthPx, principalPoint } = camera;
  const right = (point.x - principalPoint.x) / focalLengthPx;
  const up = (principalPoint.y - point.y) / focalLengthPx;
  const length = Math.hypot(right, up, 1);
  const x = right / length;
  const y = (up * Math.cos(pitch) + Math.sin(pitch)) / length;
  const z = (up * Math.sin(pitch) - Math.cos(pitch)) / length;
  const groundDistanceM = -CAMERA_HEIGHT_M / y;
  return {
    ray: { origin: [0, CAMERA_HEIGHT_M, 0], direction: [x, y, z] },
    planeHit: y < 0 ? [x * groundDistanceM, 0, z * groundDistanceM] : null,
  };
}

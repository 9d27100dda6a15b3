import type { Ray, Vector3 } from '@/domain/ar/ray';
import { toRadians } from '@/domain/geo/point';
import { MAX_HEIGHT_M } from '@/domain/limits';
import type { UnitSystem } from '@/domain/records/org';
import { roundTo } from '@/domain/units/decimal';
import { METRES_PER_INCH } from '@/domain/units/length';

/** About four layout points on a phone's screen. */
const AIM_ERROR_RADIANS = toRadians(0.3);
const PLANE_HEIGHT_ERROR_M = 0.02;
const MAX_ELEVATION_RADIANS = toRadians(60);
const MAX_UNCERTAINTY_M = 2;
/** How far beside the vertical the top may be: a side-mounted device, plus a leaning pole. */
const MAX_OFFSET_M = 0.75;
const MAX_LEAN_RATIO = 0.1;

export type BasePoint = { readonly position: Vector3; readonly cameraPosition: Vector3 };

export type HeightMeasurement = {
  readonly heightM: number;
  readonly uncertaintyM: number;
  readonly top: Vector3;
};

export type HeightProblem = 'tooSteep' | 'tooFar' | 'offTarget' | 'belowBase';

/** Combines the effects on the height of both taps' aim and of the detected plane's height. */
function estimateUncertaintyM(base: BasePoint, topDistanceM: number, slope: number): number {
  const [baseX, baseY, baseZ] = base.position;
  const [cameraX, cameraY, cameraZ] = base.cameraPosition;
  const baseDistanceM = Math.hypot(baseX - cameraX, baseZ - cameraZ);
  const cameraHeightM = cameraY - baseY;
  // The base ray grazes the ground, so a small error in it moves the base a long way.
  const baseShiftM =
    (AIM_ERROR_RADIANS * (baseDistanceM ** 2 + cameraHeightM ** 2)) / cameraHeightM;
  return Math.hypot(
    baseShiftM * slope,
    AIM_ERROR_RADIANS * topDistanceM * (1 + slope ** 2),
    PLANE_HEIGHT_ERROR_M * (1 + (slope * baseDistanceM) / cameraHeightM),
  );
}

/**
 * A top against the sky hits no plane, so it is taken where `topRay` passes the vertical through
 * `base`. The camera may move between the two taps.
 */
export function measureHeight(
  base: BasePoint,
  topRay: Ray,
): HeightMeasurement | { readonly problem: HeightProblem } {
  const [baseX, baseY, baseZ] = base.position;
  const [cameraX, cameraY, cameraZ] = topRay.origin;
  const [directionX, directionY, directionZ] = topRay.direction;
  const horizontalLength = Math.hypot(directionX, directionZ);
  if (Math.atan2(Math.abs(directionY), horizontalLength) > MAX_ELEVATION_RADIANS) {
    return { problem: 'tooSteep' };
  }

  const [deltaX, deltaZ] = [baseX - cameraX, baseZ - cameraZ];
  const distanceM = (deltaX * directionX + deltaZ * directionZ) / horizontalLength;
  const offsetM = Math.abs(deltaX * directionZ - deltaZ * directionX) / horizontalLength;
  const slope = directionY / horizontalLength;
  const heightM = cameraY + distanceM * slope - baseY;
  if (distanceM <= 0 || offsetM > MAX_OFFSET_M + MAX_LEAN_RATIO * Math.abs(heightM)) {
    return { problem: 'offTarget' };
  }
  if (heightM <= 0) {
    return { problem: 'belowBase' };
  }

  const uncertaintyM = estimateUncertaintyM(base, distanceM, slope);
  return heightM <= MAX_HEIGHT_M && uncertaintyM <= MAX_UNCERTAINTY_M
    ? { heightM, uncertaintyM, top: [baseX, baseY + heightM, baseZ] }
    : { problem: 'tooFar' };
}

/** Rounds to whole centimetres or inches, because finer digits would overstate AR's precision. */
export function roundMeasurement(metres: number, units: UnitSystem): number {
  return units === 'metric'
    ? roundTo(metres, 2)
    : roundTo(Math.round(metres / METRES_PER_INCH) * METRES_PER_INCH, 4);
}

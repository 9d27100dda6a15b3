import type { Vector3 } from '@/domain/ar/ray';
import { toDegrees } from '@/domain/geo/point';

/** In whole degrees, as a SAS takes them. */
export type AngleReading = { readonly degrees: number; readonly accuracyDegrees: number };

/** The usual offset of an uncalibrated accelerometer. */
const TILT_SENSOR_ERROR_DEGREES = 1;

/** A true heading as a whole number from 0 to 359. */
export function toAzimuth(trueHeadingDegrees: number): number {
  return Math.round(trueHeadingDegrees) % 360;
}

/** How far below the horizon the phone's back faces, however the phone is turned about that axis. */
function getDowntiltDegrees([x, y, z]: Vector3): number {
  return toDegrees(Math.atan2(-z, Math.hypot(x, y)));
}

/** The mean of `gravitySamples`. The accuracy grows with their spread, as when a hand shakes. */
export function measureDowntilt(gravitySamples: readonly Vector3[]): AngleReading | null {
  if (gravitySamples.length === 0) {
    return null;
  }
  const angles = gravitySamples.map(getDowntiltDegrees);
  const mean = angles.reduce((sum, angle) => sum + angle) / angles.length;
  const spread = Math.max(...angles.map((angle) => Math.abs(angle - mean)));
  return {
    // Adding 0 turns -0 into 0.
    degrees: Math.round(mean) + 0,
    accuracyDegrees: Math.round(TILT_SENSOR_ERROR_DEGREES + spread),
  };
}

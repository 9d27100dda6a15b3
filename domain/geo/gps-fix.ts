import { MAX_GPS_ACCURACY_M } from '@/domain/geo/geofence';
import type { Point } from '@/domain/geo/point';

export const MAX_FIX_AGE_MS = 15_000;

/** A position that is recent and accurate enough to record. */
export type GpsFix = Point & { readonly accuracyM: number; readonly isMocked: boolean };

export type ReceivedReading = Point & {
  readonly accuracyM: number | null;
  readonly isMocked: boolean;
  /** When the position was measured. Android may give satellite time instead of the phone's. */
  readonly timestampMs: number;
  /** When the app received it, by the phone's clock. */
  readonly receivedAtMs: number;
};

export type ReadingEvaluation =
  | { readonly status: 'cached' }
  | { readonly status: 'inaccurate'; readonly accuracyM: number | null }
  | { readonly status: 'ready'; readonly fix: GpsFix };

/**
 * Under a wrong phone clock every reading looks old. Live readings are then recognized by
 * timestamps that advance at the rate at which they arrive, which cached ones never do.
 */
function isFresh(reading: ReceivedReading, previous: ReceivedReading | null): boolean {
  if (Math.abs(reading.receivedAtMs - reading.timestampMs) <= MAX_FIX_AGE_MS) {
    return true;
  }
  if (!previous) {
    return false;
  }
  const measuredIntervalMs = reading.timestampMs - previous.timestampMs;
  const receivedIntervalMs = reading.receivedAtMs - previous.receivedAtMs;
  return Math.abs(measuredIntervalMs - receivedIntervalMs) < measuredIntervalMs / 2;
}

/** `previous` is the reading before `reading` in the same watch. */
export function evaluateReading(
  reading: ReceivedReading,
  previous: ReceivedReading | null,
): ReadingEvaluation {
  const { lat, lng, accuracyM, isMocked } = reading;
  if (!isFresh(reading, previous)) {
    return { status: 'cached' };
  }
  if (accuracyM === null || accuracyM > MAX_GPS_ACCURACY_M) {
    return { status: 'inaccurate', accuracyM };
  }
  return { status: 'ready', fix: { lat, lng, accuracyM, isMocked } };
}

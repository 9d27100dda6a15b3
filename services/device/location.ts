import type { Point } from '@/domain/geo/point';
import type { Permission } from '@/services/device/permission';
import type { Unsubscribe } from '@/services/device/subscription';

export type PositionReading = Point & {
  /** Null if the platform reports no usable accuracy. */
  readonly accuracyM: number | null;
  /** When the position was measured, in epoch milliseconds. A cached position is old. */
  readonly timestampMs: number;
  readonly isMocked: boolean;
};

export type HeadingReading = {
  /** Clockwise from true north in [0, 360), or null while the declination is unknown. */
  readonly trueHeadingDegrees: number | null;
  /** The sensor's uncertainty, or null if it is not calibrated. */
  readonly accuracyDegrees: number | null;
};

export type LocationService = {
  readonly permission: Permission;
  /** Whether the user granted only an approximate location. */
  isApproximate(): Promise<boolean>;
  /** Whether location is switched on for the whole phone. */
  isEnabled(): Promise<boolean>;
  watchPosition(listener: (reading: PositionReading) => void): Promise<Unsubscribe>;
  /**
   * The direction of the phone's top edge, so the phone must lie roughly flat. Android reports
   * only changes of about 2° or more.
   */
  watchHeading(listener: (reading: HeadingReading) => void): Promise<Unsubscribe>;
};

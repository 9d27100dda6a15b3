import type { Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import { createToolRoute } from '@/hooks/createToolRoute';

export type PointPickerInput = {
  readonly initialPoint: Point | null;
  /** Shown with its geofence, for orientation. */
  readonly site?: Site | null;
};

export const pointPickerRoute = createToolRoute<PointPickerInput, Point>('/tools/pick-point');

import { z } from 'zod';
import { parseCoordinate, type CoordinateTexts } from '@/domain/geo/parse-coordinate';
import type { Point } from '@/domain/geo/point';
import { latitudeSchema, longitudeSchema } from '@/domain/records/fields';
import { fromTypedText } from '@/domain/typed-text';

export const plannedPointFormSchema = z.object({
  plannedLat: fromTypedText(latitudeSchema, (text) => parseCoordinate(text, 'lat')),
  plannedLng: fromTypedText(longitudeSchema, (text) => parseCoordinate(text, 'lng')),
});

export type PlannedPointTexts = z.input<typeof plannedPointFormSchema>;

/** Decimal degrees to about 0.1 m. */
export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(6);
}

export function toCoordinateTexts({ lat, lng }: Point): CoordinateTexts {
  return { lat: formatCoordinate(lat), lng: formatCoordinate(lng) };
}

/** Not rounded, so that saving other fields does not move the point. */
export function toPlannedPointTexts(
  record: z.output<typeof plannedPointFormSchema> | null,
): PlannedPointTexts {
  return {
    plannedLat: String(record?.plannedLat ?? ''),
    plannedLng: String(record?.plannedLng ?? ''),
  };
}

import { acceptValue, type Validation } from '@/domain/problems';
import type { UnitSystem } from '@/domain/records/org';
import { METRES_PER_FOOT, parseLength } from '@/domain/units/length';

/** Reads a typed geofence radius into whole metres. */
export function parseRadius(text: string, units: UnitSystem): Validation<number> {
  const length = parseLength(text, units);
  return length.isValid ? acceptValue(Math.round(length.value)) : length;
}

/** Whole metres or feet, without the unit. `parseRadius` reads it back to `radiusM`. */
export function formatRadius(radiusM: number, units: UnitSystem): string {
  return String(units === 'metric' ? radiusM : Math.round(radiusM / METRES_PER_FOOT));
}

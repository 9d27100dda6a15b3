import { acceptValue, type Validation } from '@/domain/problems';
import type { UnitSystem } from '@/domain/records/org';
import { parseLength } from '@/domain/units/length';

/** Reads a typed geofence radius, which is stored in whole metres. */
export function parseRadius(text: string, units: UnitSystem): Validation<number> {
  const length = parseLength(text, units);
  return length.isValid ? acceptValue(Math.round(length.value)) : length;
}

import type { UnitSystem } from '@/domain/records/org';
import { METRES_PER_FOOT } from '@/domain/units/length';

/** Whole metres or feet, without the unit. `parseRadius` reads it back to `radiusM`. */
export function formatRadius(radiusM: number, units: UnitSystem): string {
  return String(units === 'metric' ? radiusM : Math.round(radiusM / METRES_PER_FOOT));
}

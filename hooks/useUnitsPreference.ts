import type { UnitSystem } from '@/domain/records/org';
import { useLocalValue } from '@/hooks/useLocalValue';

/** The user's own choice of units. Null follows the org's. */
export function useUnitsPreference(): ReturnType<typeof useLocalValue<UnitSystem | null>> {
  return useLocalValue<UnitSystem | null>('units', null);
}

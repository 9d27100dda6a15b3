import type { UnitSystem } from '@/domain/records/org';
import { useOrg } from '@/hooks/useOrg';
import { useUnitsPreference } from '@/hooks/useUnitsPreference';

export function useUnits(): UnitSystem {
  const [preference] = useUnitsPreference();
  const org = useOrg();
  return preference ?? org?.units ?? 'metric';
}

import type { MapLayer } from '@/domain/map/map-pin';
import { useLocalValue } from '@/hooks/useLocalValue';

export type MapPreferences = Readonly<Record<MapLayer | 'satellite', boolean>>;

const DEFAULT_PREFERENCES: MapPreferences = {
  site: true,
  candidate: true,
  asset: true,
  violation: true,
  satellite: false,
};

/** Which layers the user has switched on. */
export function useMapPreferences(): ReturnType<typeof useLocalValue<MapPreferences>> {
  return useLocalValue('mapLayers', DEFAULT_PREFERENCES);
}

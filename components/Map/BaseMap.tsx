import type { ReactElement } from 'react';
import { useMapPreferences } from '@/hooks/map/useMapPreferences';
import type { SiteOverlay } from '@/hooks/map/useSiteOverlay';
import { useTileSource } from '@/hooks/map/useTileSource';
import { useDevice } from '@/hooks/useDevice';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { MapViewProps } from '@/services/device/map';

type BaseMapProps = Omit<MapViewProps, 'baseLayer' | 'tiles' | 'circles' | 'lines'> & {
  readonly overlay?: SiteOverlay | null;
};

/** The phone's map with the user's base layer and the org's tiles. Fills its parent. */
export function BaseMap({ overlay, ...props }: BaseMapProps): ReactElement {
  const { map } = useDevice();
  const [{ satellite }] = useMapPreferences();
  const tileSource = useTileSource();
  const isOnline = useSyncStatus((status) => status.isOnline);
  // The org's tiles would cover the imagery, and offline they are all there is.
  const isSatellite = satellite && isOnline;
  return (
    <map.View
      {...props}
      baseLayer={isSatellite ? 'satellite' : 'standard'}
      tiles={tileSource && !isSatellite ? { ...tileSource, isOffline: !isOnline } : null}
      circles={overlay ? [overlay.geofence, ...overlay.plannedDots] : []}
      lines={overlay?.lines ?? []}
    />
  );
}

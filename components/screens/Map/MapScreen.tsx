import type { ReactElement } from 'react';
import { FullScreenMap } from '@/components/screens/Map/FullScreenMap';
import { NearbySitesScreen } from '@/components/screens/Map/NearbySitesScreen';
import { useMapAvailability } from '@/hooks/map/useMapAvailability';
import { usePermission } from '@/hooks/usePermission';

export function MapScreen(): ReactElement {
  usePermission('location');
  const availability = useMapAvailability(null);
  return availability === 'available' ? (
    <FullScreenMap />
  ) : (
    <NearbySitesScreen reason={availability} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapNotice } from '@/components/Map/MapNotice';
import type { Point } from '@/domain/geo/point';
import { useMapAvailability } from '@/hooks/map/useMapAvailability';
import { useSyncStatus } from '@/hooks/useSyncStatus';

type CoverageNoticeProps = { readonly center: Point; readonly zoom: number };

/** While offline, says whether the cached tiles cover the centre of the view. */
export function CoverageNotice({ center, zoom }: CoverageNoticeProps): ReactElement | null {
  const { t } = useTranslation('map');
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isCovered = useMapAvailability(center, zoom) === 'available';
  if (isOnline) {
    return null;
  }
  return (
    <MapNotice
      icon="cloud-offline-outline"
      text={t(isCovered ? 'notice.cached' : 'unavailable.offline')}
    />
  );
}

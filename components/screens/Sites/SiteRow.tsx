import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/List/ListRow';
import { Avatar } from '@/components/Status/Avatar';
import { getDistanceM, getPlannedPoint, type Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import { formatDistance } from '@/domain/units/length';
import { useOpenSite } from '@/hooks/sites/useOpenSite';
import { useUnits } from '@/hooks/useUnits';

type SiteRowProps = { readonly site: Site; readonly position: Point | null };

export function SiteRow({ site, position }: SiteRowProps): ReactElement {
  const { t } = useTranslation('sites');
  const units = useUnits();
  const openSite = useOpenSite();
  const distance = position && formatDistance(getDistanceM(position, getPlannedPoint(site)), units);
  return (
    <ListRow
      leading={<Avatar icon="business-outline" />}
      title={site.name}
      subtitle={distance ? `${site.code} · ${t('distanceAway', { distance })}` : site.code}
      onPress={() => openSite(site.id)}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { ListHeading } from '@/components/List/ListHeading';
import { ListRow } from '@/components/List/ListRow';
import { QueryList } from '@/components/List/QueryList';
import { EmptyState } from '@/components/State/EmptyState';
import { Banner } from '@/components/Status/Banner';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { AppText } from '@/components/Text/AppText';
import { getPlannedPoint, type Point } from '@/domain/geo/point';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { useDirectionText } from '@/hooks/map/useDirectionText';
import type { MapUnavailableReason } from '@/hooks/map/useMapAvailability';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listNearbySites, type NearbySite } from '@/services/queries/map-sites';
import { requestPosition } from '@/store/position-request-store';

function NearbySiteRow({
  site,
  status,
  position,
}: NearbySite & { readonly position: Point | null }): ReactElement {
  const formatDirection = useDirectionText();
  return (
    <ListRow
      title={site.name}
      subtitle={site.code}
      onPress={() => router.navigate(`/site/${site.id}`)}
    >
      {position && (
        <AppText variant="bodyStrong" color="accent">
          {formatDirection(position, getPlannedPoint(site))}
        </AppText>
      )}
      {status && <JobStatusPill status={status} />}
    </ListRow>
  );
}

type NearbySitesScreenProps = {
  /** Set when the list stands in for the Map tab. */
  readonly reason?: MapUnavailableReason;
};

export function NearbySitesScreen({ reason }: NearbySitesScreenProps): ReactElement {
  const { t } = useTranslation('map');
  const position = useRecentPosition();
  const { query, loadMore } = usePagedQuery({
    key: ['nearbySites', position?.lat, position?.lng],
    entities: ['site', 'job'],
    query: (db, limit) => listNearbySites(db, position, limit),
  });
  const explanation = t(position ? 'nearby.byDistance' : 'nearby.noPosition');
  const banner = (
    <ListControls>
      <Banner
        tone="info"
        icon="compass-outline"
        title={reason ? t(`unavailable.${reason}`) : explanation}
        message={reason && explanation}
      >
        {!position && (
          <Button
            variant="secondary"
            icon="locate"
            label={t('nearby.getPosition')}
            onPress={() => requestPosition()}
          />
        )}
      </Banner>
    </ListControls>
  );
  return (
    <Screen isTab={reason !== undefined} title={t('nearby.title')}>
      <QueryList
        query={query}
        keyExtractor={({ site }) => site.id}
        renderItem={({ item }) => <NearbySiteRow {...item} position={position} />}
        onEndReached={loadMore}
        ListHeaderComponent={
          reason || !position ? banner : <ListHeading title={t('nearby.heading')} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="business-outline"
            title={t('nearby.emptyTitle')}
            message={t('nearby.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

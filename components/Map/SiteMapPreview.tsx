import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BaseMap } from '@/components/Map/BaseMap';
import { buildPinMarker, buildSiteMarkers } from '@/components/Map/build-markers';
import { MapCard } from '@/components/Map/MapCard';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import { getPlannedPoint, offsetPoint, type Point } from '@/domain/geo/point';
import { fitRegion } from '@/domain/map/viewport';
import type { Site } from '@/domain/records/site';
import { useSiteOverlay, type SiteOverlay } from '@/hooks/map/useSiteOverlay';

const HEIGHT = 168;
const PADDING_FACTOR = 1.15;

type SiteMapPreviewProps = { readonly site: Site; readonly submitPosition?: Point | null };

function SiteMap({
  site,
  submitPosition,
  overlay,
}: SiteMapPreviewProps & { readonly overlay: SiteOverlay }): ReactElement {
  const { t } = useTranslation('map');
  const markers = buildSiteMarkers(site, overlay.candidates, t);
  if (submitPosition) {
    markers.push(
      buildPinMarker('submission', submitPosition, t('submitPosition'), {
        ...JOB_STATUS_APPEARANCES.submitted,
        layer: 'candidate',
        isSelected: true,
      }),
    );
  }
  const { center, radiusM } = overlay.geofence;
  const fenceCorners = [-radiusM, radiusM].map((offsetM) => offsetPoint(center, offsetM, offsetM));
  const region = fitRegion(
    [...fenceCorners, ...markers.map(({ point }) => point)],
    0,
    PADDING_FACTOR,
  );
  return (
    <View style={styles.map}>
      <BaseMap
        key={JSON.stringify(region)}
        isInteractive={false}
        initialRegion={region}
        markers={markers}
        overlay={overlay}
      />
    </View>
  );
}

/** A small fixed map of a site: its geofence, candidates and planned-to-surveyed lines. */
export function SiteMapPreview(props: SiteMapPreviewProps): ReactElement {
  const overlay = useSiteOverlay(props.site);
  return (
    <MapCard center={getPlannedPoint(props.site)} height={HEIGHT}>
      {overlay && <SiteMap {...props} overlay={overlay} />}
    </MapCard>
  );
}

// A drag that starts on the map must scroll the page.
const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });

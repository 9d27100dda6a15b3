import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { Screen } from '@/components/Layout/Screen';
import { BaseMap } from '@/components/Map/BaseMap';
import {
  buildPinMarker,
  buildPositionMarker,
  buildSiteMarkers,
} from '@/components/Map/build-markers';
import { MapNotice } from '@/components/Map/MapNotice';
import { LocateButton } from '@/components/screens/Map/LocateButton';
import { MapControls } from '@/components/screens/Map/MapControls';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { AppText } from '@/components/Text/AppText';
import { formatPoint, getPlannedPoint, type Point } from '@/domain/geo/point';
import { fitRegion } from '@/domain/map/viewport';
import { pointPickerRoute, type PointPickerInput } from '@/hooks/map/pointPickerRoute';
import { useInitialRegion } from '@/hooks/map/useInitialRegion';
import { useMapAvailability } from '@/hooks/map/useMapAvailability';
import { useMapPreferences } from '@/hooks/map/useMapPreferences';
import { useSiteOverlay } from '@/hooks/map/useSiteOverlay';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import type { MapHandle } from '@/services/device/map';
import { requestPosition } from '@/store/position-request-store';

const START_RADIUS_M = 120;
const PICKED_SYMBOL = { layer: 'site', fill: 'red', icon: 'locate', isSelected: true } as const;

type PickerMapProps = PointPickerInput & {
  readonly point: Point | null;
  readonly onPick: (point: Point) => void;
};

function PickerMap({ initialPoint, site, point, onPick }: PickerMapProps): ReactElement {
  const { t } = useTranslation('map');
  const mapRef = useRef<MapHandle>(null);
  const position = useRecentPosition();
  const overlay = useSiteOverlay(site);
  const regionQuery = useInitialRegion(position);
  const [preferences, setPreferences] = useMapPreferences();
  const startPoint = initialPoint ?? (site && getPlannedPoint(site));
  const markers = [
    ...(site ? buildSiteMarkers(site, overlay?.candidates ?? [], t) : []),
    ...(position ? [buildPositionMarker(position, t)] : []),
    ...(point ? [buildPinMarker('picked', point, t('picker.pickedPoint'), PICKED_SYMBOL)] : []),
  ];
  return (
    <QueryView query={regionQuery}>
      {(defaultRegion) => (
        <View style={styles.map}>
          <BaseMap
            ref={mapRef}
            isInteractive
            initialRegion={startPoint ? fitRegion([startPoint], START_RADIUS_M) : defaultRegion}
            // A native marker takes the taps on it, so such a tap picks the marker's own point.
            markers={markers.map((marker) => ({ ...marker, onPress: () => onPick(marker.point) }))}
            overlay={overlay}
            onPress={onPick}
          />
          <MapControls notice={<MapNotice icon="hand-left-outline" text={t('picker.hint')} />}>
            <IconButton
              variant="floating"
              icon="earth-outline"
              label={t('layers.satellite')}
              isActive={preferences.satellite}
              onPress={() => setPreferences({ ...preferences, satellite: !preferences.satellite })}
            />
            <LocateButton mapRef={mapRef} position={position} />
          </MapControls>
        </View>
      )}
    </QueryView>
  );
}

export function PointPickerScreen(): ReactElement | null {
  const { t } = useTranslation('map');
  const request = pointPickerRoute.useRequest();
  const availability = useMapAvailability(null);
  const [point, setPoint] = useState(request?.input.initialPoint ?? null);
  if (!request) {
    return null;
  }

  function completePick(pickedPoint: Point | null): void {
    if (pickedPoint) {
      request?.complete({ lat: pickedPoint.lat, lng: pickedPoint.lng });
    }
  }

  if (availability !== 'available') {
    return (
      <Screen
        title={t('picker.title')}
        footer={
          <Button
            icon="locate"
            label={t('picker.usePosition')}
            onPress={async () => completePick(await requestPosition())}
          />
        }
      >
        <EmptyState
          icon="map-outline"
          title={t(`unavailable.${availability}`)}
          message={t('picker.fallback')}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <AppText variant="mono" aria-live="polite" style={styles.coordinates}>
        {point ? formatPoint(point) : '—'}
      </AppText>
      <Button label={t('picker.confirm')} isDisabled={!point} onPress={() => completePick(point)} />
    </>
  );
  return (
    <Screen title={t('picker.title')} width="full" footer={footer}>
      <PickerMap {...request.input} point={point} onPick={setPoint} />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 }, coordinates: { textAlign: 'center' } });

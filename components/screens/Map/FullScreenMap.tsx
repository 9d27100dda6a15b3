import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button/IconButton';
import { MapNotice } from '@/components/Map/MapNotice';
import { InboxButton } from '@/components/Menu/InboxButton';
import { CoverageNotice } from '@/components/screens/Map/CoverageNotice';
import { LayersSheet } from '@/components/screens/Map/LayersSheet';
import { LocateButton } from '@/components/screens/Map/LocateButton';
import { MapControls } from '@/components/screens/Map/MapControls';
import { PinLayersMap } from '@/components/screens/Map/PinLayersMap';
import { QueryView } from '@/components/State/QueryView';
import type { Point } from '@/domain/geo/point';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { useInitialRegion } from '@/hooks/map/useInitialRegion';
import { useMapPreferences } from '@/hooks/map/useMapPreferences';
import { usePinIndexes } from '@/hooks/map/usePinIndexes';
import { useTileDownload } from '@/hooks/map/useTileDownload';
import type { MapHandle } from '@/services/device/map';

export function FullScreenMap(): ReactElement {
  const { t } = useTranslation('map');
  const router = useRouter();
  const mapRef = useRef<MapHandle>(null);
  const position = useRecentPosition();
  const regionQuery = useInitialRegion(position);
  const [preferences] = useMapPreferences();
  const { indexes, status } = usePinIndexes(preferences);
  const download = useTileDownload();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);

  function renderControls(center: Point, zoom: number): ReactElement {
    const { percent } = download;
    const notices = (
      <>
        <CoverageNotice center={center} zoom={zoom} />
        {status !== 'ready' && (
          <MapNotice icon="information-circle-outline" text={t(`notice.${status}`)} />
        )}
        {percent !== null && !isLayersSheetOpen && (
          <MapNotice icon="download-outline" text={t('tiles.progress', { percent })} />
        )}
      </>
    );
    return (
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.controls}>
        <MapControls notice={notices}>
          <InboxButton isFloating />
          <IconButton
            variant="floating"
            icon="layers-outline"
            label={t('layers.title')}
            onPress={() => setIsLayersSheetOpen(true)}
          />
          <IconButton
            variant="floating"
            icon="list"
            label={t('nearby.title')}
            onPress={() => router.navigate('/nearby')}
          />
          <LocateButton mapRef={mapRef} position={position} />
        </MapControls>
      </SafeAreaView>
    );
  }

  return (
    <>
      <QueryView query={regionQuery}>
        {(initialRegion) => (
          <PinLayersMap
            mapRef={mapRef}
            indexes={indexes}
            initialRegion={initialRegion}
            position={position}
            renderControls={renderControls}
          />
        )}
      </QueryView>
      {isLayersSheetOpen && (
        <LayersSheet download={download} onClose={() => setIsLayersSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { pointerEvents: 'box-none' } });

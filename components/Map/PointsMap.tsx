import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClusteredMap } from '@/components/Map/ClusteredMap';
import { MapCard } from '@/components/Map/MapCard';
import { MapNotice } from '@/components/Map/MapNotice';
import { SPACING } from '@/constants/theme';
import type { Point } from '@/domain/geo/point';
import type { MapPin } from '@/domain/map/map-pin';
import { PinIndex } from '@/domain/map/pin-index';
import { OVERVIEW_RADIUS_M, fitRegion } from '@/domain/map/viewport';
import type { MapHandle } from '@/services/device/map';

const HEIGHT = 240;
const MAX_SHOWN_NAME_COUNT = 5;

type PointsMapProps = { readonly points: readonly (Point & { readonly name: string })[] };

/** A small clustered map of sites that are not saved yet. A tap on a pin shows its name. */
export function PointsMap({ points }: PointsMapProps): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const [selectedPins, setSelectedPins] = useState<readonly MapPin[]>([]);
  const region = useMemo(() => fitRegion(points, OVERVIEW_RADIUS_M), [points]);
  const indexes = useMemo(() => {
    const pins = points.map(({ lat, lng, name }, index): MapPin => {
      return { id: String(index), layer: 'site', variant: null, lat, lng, name };
    });
    return [new PinIndex(pins)];
  }, [points]);
  const selectedNames = selectedPins
    .slice(0, MAX_SHOWN_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  return (
    <MapCard center={region} height={HEIGHT}>
      <ClusteredMap
        key={JSON.stringify(region)}
        mapRef={mapRef}
        indexes={indexes}
        initialRegion={region}
        selectedPinId={selectedPins[0]?.id}
        onSelectPin={(pin) => setSelectedPins([pin])}
        onListPins={setSelectedPins}
        onDeselect={() => setSelectedPins([])}
      />
      {!!selectedNames && (
        <View style={styles.notice}>
          <MapNotice icon="business-outline" text={selectedNames} />
        </View>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.sm, pointerEvents: 'none' } });

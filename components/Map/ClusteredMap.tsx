import { useMemo, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { BaseMap } from '@/components/Map/BaseMap';
import { buildClusterMarker, buildPositionMarker } from '@/components/Map/build-markers';
import type { Point } from '@/domain/geo/point';
import type { Region } from '@/domain/geo/region';
import {
  findExpansionRegion,
  findRepresentativePin,
  listClusterPins,
} from '@/domain/map/cluster-members';
import { clusterPins, type Cluster } from '@/domain/map/cluster-pins';
import type { MapPin } from '@/domain/map/map-pin';
import type { PinIndex } from '@/domain/map/pin-index';
import { getZoom, toViewport, type Size } from '@/domain/map/viewport';
import type { SiteOverlay } from '@/hooks/map/useSiteOverlay';
import type { MapHandle } from '@/services/device/map';

export type ClusteredMapProps = {
  readonly mapRef: RefObject<MapHandle | null>;
  readonly indexes: readonly PinIndex<MapPin>[];
  readonly initialRegion: Region;
  /** `markerPins` holds `pin` and the others that its marker stands for. */
  readonly onSelectPin: (pin: MapPin, markerPins: readonly MapPin[]) => void;
  /** Called for a cluster that zooming cannot separate. */
  readonly onListPins: (pins: readonly MapPin[]) => void;
  readonly onDeselect: () => void;
  readonly selectedPinId?: string;
  readonly position?: Point | null;
  readonly overlay?: SiteOverlay | null;
  /** Renders over the map, for the current view. */
  readonly renderControls?: (center: Point, zoom: number) => ReactNode;
};

/** A map that mounts a marker for each cluster in view. Fills its parent. */
export function ClusteredMap({
  mapRef,
  indexes,
  initialRegion,
  onSelectPin,
  onListPins,
  onDeselect,
  selectedPinId,
  position,
  overlay,
  renderControls,
}: ClusteredMapProps): ReactElement {
  const { t } = useTranslation('map');
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState<Size | null>(null);
  const viewport = useMemo(() => size && toViewport(region, size), [region, size]);
  const clusterMarkers = useMemo(
    () =>
      (viewport ? clusterPins(indexes, viewport) : []).map((cluster) => ({
        cluster,
        marker: buildClusterMarker(cluster, selectedPinId, t),
      })),
    [indexes, viewport, selectedPinId, t],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handleClusterPress(cluster: Cluster<MapPin>): void {
    const pin = findRepresentativePin(cluster);
    if (pin) {
      onSelectPin(pin, listClusterPins(cluster));
      return;
    }
    const expansionRegion = viewport && findExpansionRegion(cluster, viewport);
    if (expansionRegion) {
      mapRef.current?.moveTo(expansionRegion);
    } else {
      onListPins(listClusterPins(cluster));
    }
  }

  const markers = clusterMarkers.map(({ cluster, marker }) => ({
    ...marker,
    onPress: () => handleClusterPress(cluster),
  }));
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <BaseMap
        ref={mapRef}
        isInteractive
        initialRegion={initialRegion}
        markers={position ? [...markers, buildPositionMarker(position, t)] : markers}
        overlay={overlay}
        onRegionChange={setRegion}
        onPress={onDeselect}
      />
      {viewport && renderControls?.(region, getZoom(viewport))}
    </View>
  );
}

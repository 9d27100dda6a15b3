import type { Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { createLeafletMap, getVisibleRegion, showRegion } from '@/dev/stand-ins/map/leaflet-map';
import type { Point } from '@/domain/geo/point';
import type { MapViewProps } from '@/services/device/map';

/** Creates the map once its container has a size, which a region needs to become a zoom. */
export function useLeafletMap(
  containerRef: RefObject<HTMLElement | null>,
  { ref, initialRegion, isInteractive, onRegionChange, onPress }: MapViewProps,
): LeafletMap | null {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const startRegionRef = useRef(initialRegion);

  useImperativeHandle(ref, () => ({
    moveTo(region) {
      if (map) showRegion(map, region);
      else startRegionRef.current = region;
    },
  }));

  const reportRegion = useEffectEvent((source: LeafletMap) =>
    onRegionChange?.(getVisibleRegion(source)),
  );
  const reportPress = useEffectEvent(({ lat, lng }: Point) => onPress?.({ lat, lng }));
  const mountMap = useEffectEvent((container: HTMLElement) => {
    const created = createLeafletMap(container, startRegionRef.current, isInteractive);
    created.on('moveend', () => reportRegion(created));
    created.on('click', ({ latlng }) => reportPress(latlng.wrap()));
    setMap(created);
    reportRegion(created);
    return created;
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let mounted: LeafletMap | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      mounted ??= mountMap(container);
      mounted.invalidateSize();
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      mounted?.remove();
    };
  }, [containerRef]);

  return map;
}

import type { Layer, Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';

export function useMapLayer(map: LeafletMap | null, layer: Layer | null): void {
  useEffect(() => {
    if (!map || !layer) return;
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

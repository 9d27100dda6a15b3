import { circle, layerGroup, polyline, type Layer } from 'leaflet';
import { useMemo, useRef, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { FILL_STYLE } from '@/dev/stand-ins/fill-style';
import { MAP_PALETTES } from '@/dev/stand-ins/map/draw-base-tile';
import { LeafletMarker } from '@/dev/stand-ins/map/LeafletMarker';
import { DrawnTileLayer, OrgTileLayer } from '@/dev/stand-ins/map/tile-layers';
import { useLeafletMap } from '@/dev/stand-ins/map/useLeafletMap';
import { useMapLayer } from '@/dev/stand-ins/map/useMapLayer';
import type { MapCircle, MapLine, MapViewProps } from '@/services/device/map';

function createCircleLayer({ center, radiusM, strokeColor, fillColor }: MapCircle): Layer {
  return circle(center, {
    radius: radiusM,
    color: strokeColor,
    weight: 2,
    fillColor,
    fillOpacity: 1,
    interactive: false,
  });
}

function createLineLayer({ points, color }: MapLine): Layer {
  return polyline([...points], { color, weight: 2, interactive: false });
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { baseLayer, tiles, markers, circles, lines } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(containerRef, props);

  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = MAP_PALETTES[baseLayer === 'satellite' ? 'satellite' : colorScheme];
  const drawnLayer = useMemo(() => new DrawnTileLayer(palette), [palette]);
  useMapLayer(map, drawnLayer);

  const { urlTemplate, cachePath, isOffline = false } = tiles ?? {};
  const orgLayer = useMemo(
    () =>
      urlTemplate && cachePath ? new OrgTileLayer({ urlTemplate, cachePath, isOffline }) : null,
    [urlTemplate, cachePath, isOffline],
  );
  useMapLayer(map, orgLayer);

  const shapeLayer = useMemo(
    () => layerGroup([...circles.map(createCircleLayer), ...lines.map(createLineLayer)]),
    [circles, lines],
  );
  useMapLayer(map, shapeLayer);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        data-base-layer={baseLayer}
        style={{ ...FILL_STYLE, background: palette.land }}
      />
      {map && markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}

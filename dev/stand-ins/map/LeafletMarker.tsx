import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '@/services/device/map';

type LeafletMarkerProps = { readonly map: LeafletMap; readonly marker: MapMarker };

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function LeafletMarker({ map, marker }: LeafletMarkerProps): ReactElement {
  const { point, sizePx, zIndex, accessibilityLabel, content, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => onPress?.());
  const isPressable = onPress !== undefined;

  useEffect(() => {
    const layer = createMarker([point.lat, point.lng], {
      icon: divIcon({ html: element, className: '', iconSize: [sizePx, sizePx] }),
      interactive: isPressable,
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    });
    layer.on('click', () => reportPress()).addTo(map);
    return () => void layer.remove();
  }, [map, element, point.lat, point.lng, sizePx, zIndex, isPressable]);

  const style = { ...markerStyle, width: sizePx, height: sizePx };
  return createPortal(
    isPressable ? (
      <button type="button" role="button" aria-label={accessibilityLabel} style={style}>
        {content}
      </button>
    ) : (
      <div role="img" aria-label={accessibilityLabel} style={style}>
        {content}
      </div>
    ),
    element,
  );
}

const markerStyle: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'inherit',
};

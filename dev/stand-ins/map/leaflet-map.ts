import { control, map as createMap, type Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import type { Region } from '@/domain/geo/region';

export function showRegion(map: LeafletMap, { lat, lng, latDelta, lngDelta }: Region): void {
  map.fitBounds(
    [
      [lat - latDelta / 2, lng - lngDelta / 2],
      [lat + latDelta / 2, lng + lngDelta / 2],
    ],
    { animate: false },
  );
}

export function getVisibleRegion(map: LeafletMap): Region {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter().wrap();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

export function createLeafletMap(
  container: HTMLElement,
  region: Region,
  isInteractive: boolean,
): LeafletMap {
  const map = createMap(container, {
    attributionControl: false,
    zoomControl: false,
    minZoom: 2,
    maxZoom: 21,
    zoomSnap: 0.25,
    // The animation's timer throws if the map is removed before it fires.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
    worldCopyJump: true,
    boxZoom: isInteractive,
    doubleClickZoom: isInteractive,
    dragging: isInteractive,
    keyboard: isInteractive,
    scrollWheelZoom: isInteractive,
    touchZoom: isInteractive,
  });
  showRegion(map, region);
  control.scale({ imperial: false }).addTo(map);
  return map;
}

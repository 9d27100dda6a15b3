import type { LatLng, Region as MapRegion } from 'react-native-maps';
import type { Point } from '@/domain/geo/point';
import type { Region } from '@/domain/geo/region';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

/** MapKit throws for a span that is larger than the globe. */
export function toMapRegion(region: Region): MapRegion {
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.latDelta, 180),
    longitudeDelta: Math.min(region.lngDelta, 360),
  };
}

/** Android reports a negative `longitudeDelta` for a view across the antimeridian. */
export function fromMapRegion(region: MapRegion): Region {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...fromLatLng(region),
    latDelta: latitudeDelta,
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

import { toRadians, type Point } from '@/domain/geo/point';

// Web Mercator coordinates run from 0 to 1: x eastward from the antimeridian, y southward.

export const MAX_MERCATOR_LAT = 85.051;

/** The equivalent of `lng` in [-180, 180). */
export function wrapLng(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

export function toMercatorX(lng: number): number {
  return lng / 360 + 0.5;
}

export function toMercatorY(lat: number): number {
  const sine = Math.sin(toRadians(Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat))));
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export function fromMercator(x: number, y: number): Point {
  return {
    lat: (360 / Math.PI) * Math.atan(Math.exp(Math.PI * (1 - 2 * y))) - 90,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

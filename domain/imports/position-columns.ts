import type { ColumnMapping, ImportField } from '@/domain/imports/protocol';

export const POSITION_LAYOUT_NAMES = ['separate', 'latLng', 'lngLat'] as const;
export type PositionLayout = (typeof POSITION_LAYOUT_NAMES)[number];

export function getPositionLayout({ latLng, lngLat }: ColumnMapping): PositionLayout {
  if (latLng !== null) {
    return 'latLng';
  }
  return lngLat === null ? 'separate' : 'lngLat';
}

export function listPositionFields(layout: PositionLayout): ImportField[] {
  return layout === 'separate' ? ['plannedLat', 'plannedLng'] : [layout];
}

/** `mapping` without the position columns that `layout` does not use. */
export function applyPositionLayout(mapping: ColumnMapping, layout: PositionLayout): ColumnMapping {
  const pairIndex = mapping.latLng ?? mapping.lngLat;
  const withoutPair = { ...mapping, latLng: null, lngLat: null };
  return layout === 'separate'
    ? withoutPair
    : { ...withoutPair, plannedLat: null, plannedLng: null, [layout]: pairIndex };
}

export function swapCoordinateColumns(mapping: ColumnMapping): ColumnMapping {
  const { plannedLat, plannedLng, latLng, lngLat } = mapping;
  return {
    ...mapping,
    plannedLat: plannedLng,
    plannedLng: plannedLat,
    latLng: lngLat,
    lngLat: latLng,
  };
}

import { expect, it } from 'vitest';
import { applyPositionLayout, swapCoordinateColumns } from '@/domain/imports/position-columns';
import { EMPTY_MAPPING } from '@/domain/imports/resolve-mapping';

const SEPARATE = { ...EMPTY_MAPPING, plannedLat: 0, plannedLng: 1 };
const COMBINED = { ...EMPTY_MAPPING, latLng: 0 };

it('swaps two columns', () => {
  expect(swapCoordinateColumns(SEPARATE)).toMatchObject({ plannedLat: 1, plannedLng: 0 });
});

it('swaps the order within one column', () => {
  expect(swapCoordinateColumns(COMBINED)).toEqual({ ...EMPTY_MAPPING, lngLat: 0 });
});

it('keeps the column when only its order changes', () => {
  expect(applyPositionLayout(COMBINED, 'lngLat')).toEqual({ ...EMPTY_MAPPING, lngLat: 0 });
});

it.each([
  [SEPARATE, 'latLng'],
  [COMBINED, 'separate'],
] as const)('drops the columns of the previous layout (%#)', (mapping, layout) => {
  expect(applyPositionLayout(mapping, layout)).toEqual(EMPTY_MAPPING);
});

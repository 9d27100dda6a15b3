import type { Point } from '@/domain/geo/point';

/** A map viewport: its centre and its full span in degrees. */
export type Region = Point & { readonly latDelta: number; readonly lngDelta: number };

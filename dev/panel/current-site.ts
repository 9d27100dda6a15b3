import type { Point } from '@/domain/geo/point';

/** Finds the site of the open screen. */
export type FindCurrentSite = () => Promise<(Point & { readonly name: string }) | null>;

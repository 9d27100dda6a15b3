import type { Point } from '@/domain/geo/point';
import type { AssetType } from '@/domain/records/asset';
import type { Candidate } from '@/domain/records/candidate';
import type { JobStatus } from '@/domain/records/job';
import type { Severity } from '@/domain/records/violation';

/** In order of precedence: a marker that holds several layers stands at the first one's pins. */
export const MAP_LAYERS = ['site', 'candidate', 'asset', 'violation'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

/** A site with several jobs takes the first of these statuses that any of them has. */
export const SITE_STATUS_PRECEDENCE = [
  'returned',
  'in_progress',
  'assigned',
  'submitted',
  'approved',
  'cancelled',
] as const satisfies readonly JobStatus[];

/** What decides how a pin looks. */
export type PinKind =
  | { readonly layer: 'site'; readonly variant: JobStatus | null }
  | { readonly layer: 'candidate'; readonly variant: Candidate['kind'] }
  | { readonly layer: 'asset'; readonly variant: AssetType }
  | { readonly layer: 'violation'; readonly variant: Severity };

export type MapPin = PinKind &
  Point & {
    readonly id: string;
    /** An asset's make and model, or else the name of the site. */
    readonly name: string;
  };

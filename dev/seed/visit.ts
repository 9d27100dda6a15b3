import type { SeedClient } from '@/dev/seed/seed-client';
import type { Point } from '@/domain/geo/point';

/** A crew's work at one site. */
export type Visit = {
  /** The site's index in the seed, from which its values vary. */
  readonly siteIndex: number;
  readonly siteId: string;
  readonly candidateId: string;
  readonly jobId: string;
  readonly crew: SeedClient;
  readonly position: Point;
  readonly date: Date;
};

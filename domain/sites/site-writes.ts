import { PRIMARY_LABEL } from '@/domain/records/candidate';
import type { Site } from '@/domain/records/site';
import { buildCreate, type Write } from '@/domain/sync/write';

type SiteFields = Pick<Site, 'code' | 'name' | 'plannedLat' | 'plannedLng' | 'geofenceRadiusM'>;

/** One group: the site, and its primary candidate at the planned point. */
export function buildNewSiteWrites(
  siteId: string,
  candidateId: string,
  fields: SiteFields,
): Write[] {
  const { plannedLat, plannedLng } = fields;
  return [
    buildCreate('site', siteId, fields),
    buildCreate('candidate', candidateId, {
      siteId,
      kind: 'primary',
      label: PRIMARY_LABEL,
      plannedLat,
      plannedLng,
    }),
  ];
}

import { getDistanceM, type Point } from '@/domain/geo/point';
import {
  buildImportProblem,
  isImportProblem,
  type ImportProblem,
  type ImportProblemCode,
} from '@/domain/imports/problems';
import type { SiteRow } from '@/domain/imports/read-site-row';
import { toComparisonKey } from '@/domain/records/fields';

export type ListedSite = SiteRow & { readonly point: Point };

export type SiteList = {
  readonly sites: readonly ListedSite[];
  readonly problems: readonly ImportProblem[];
};

/** Covers the rounding of one position to five decimals or to a tenth of a second. */
const SAME_POSITION_TOLERANCE_M = 3;

function findConflict(site: SiteRow, row: SiteRow): ImportProblemCode | null {
  if (site.point && row.point && getDistanceM(site.point, row.point) > SAME_POSITION_TOLERANCE_M) {
    return 'conflicting_position';
  }
  const hasOtherDetails = (['name', 'geofenceRadiusM'] as const).some(
    (field) => site[field] && row[field] && site[field] !== row[field],
  );
  return hasOtherDetails ? 'conflicting_details' : null;
}

function hasPoint(site: SiteRow): site is ListedSite {
  return site.point !== null;
}

/** Collapses the rows of a file, one or more for each site, into one entry for each code. */
export class SiteListBuilder {
  private readonly sitesByKey = new Map<string, SiteRow>();
  private readonly conflictingKeys = new Set<string>();
  private readonly problems: ImportProblem[] = [];

  addRow(row: SiteRow | ImportProblem): void {
    if (isImportProblem(row)) {
      this.problems.push(row);
      return;
    }
    const key = toComparisonKey(row.code);
    const site = this.sitesByKey.get(key) ?? row;
    const conflict = findConflict(site, row);
    if (!conflict) {
      this.sitesByKey.set(key, {
        ...site,
        name: site.name || row.name,
        point: site.point ?? row.point,
        geofenceRadiusM: site.geofenceRadiusM ?? row.geofenceRadiusM,
      });
      return;
    }
    // Neither row is known to be the right one, so both are reported and the site is left out.
    const { code } = site;
    if (!this.conflictingKeys.has(key)) {
      this.conflictingKeys.add(key);
      this.problems.push(buildImportProblem(site.row, conflict, { code, otherRow: row.row }));
    }
    this.problems.push(buildImportProblem(row.row, conflict, { code, otherRow: site.row }));
  }

  buildList(): SiteList {
    const sites: ListedSite[] = [];
    const problems = [...this.problems];
    for (const [key, site] of this.sitesByKey) {
      if (!hasPoint(site)) {
        problems.push(buildImportProblem(site.row, 'missing_position'));
      } else if (!this.conflictingKeys.has(key)) {
        sites.push(site);
      }
    }
    return { sites, problems };
  }
}

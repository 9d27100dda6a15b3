import { getDistanceM, getPlannedPoint } from '@/domain/geo/point';
import {
  buildFileProblem,
  buildImportProblem,
  type ImportProblem,
  type ImportProblemCode,
} from '@/domain/imports/problems';
import type { ImportedSite, ImportedSiteFields, ImportOptions } from '@/domain/imports/protocol';
import type { ListedSite, SiteList } from '@/domain/imports/site-list';
import { normalizeText } from '@/domain/imports/source-row';
import {
  findRegionCenter,
  findUnusualPosition,
  isUsualLatitude,
} from '@/domain/imports/unusual-position';
import { toComparisonKey } from '@/domain/records/fields';
import type { Site } from '@/domain/records/site';

export type StoredSite = Pick<Site, 'id' | 'code' | keyof ImportedSiteFields>;

export type ImportPlan = {
  readonly sites: readonly ImportedSite[];
  readonly problems: readonly ImportProblem[];
  /** The id of the stored site that each updated site changes. */
  readonly storedIds: ReadonlyMap<ImportedSite, string>;
};

/** Covers the rounding of a stored position to six decimals by another program. */
const UNMOVED_TOLERANCE_M = 0.08;
const SAME_SITE_TOLERANCE_M = 100;

/** When most rows have one of `rowCodes`, the columns are at fault and the rest is suspect too. */
const COLUMN_FAULTS: readonly {
  rowCodes: readonly ImportProblemCode[];
  fileCode: ImportProblemCode;
}[] = [
  { rowCodes: ['row_projected'], fileCode: 'columns_projected' },
  { rowCodes: ['row_looks_swapped'], fileCode: 'columns_look_swapped' },
  { rowCodes: ['row_swapped', 'row_looks_swapped'], fileCode: 'columns_swapped' },
];

function buildRefusal(problems: readonly ImportProblem[]): ImportPlan {
  return { sites: [], problems, storedIds: new Map() };
}

function compareSite(listed: ListedSite, stored: StoredSite | undefined): ImportedSite {
  const { row, code, name, point, geofenceRadiusM } = listed;
  if (!stored) {
    return {
      code,
      name: name || code,
      plannedLat: point.lat,
      plannedLng: point.lng,
      geofenceRadiusM,
      row,
      outcome: 'created',
    };
  }
  const isRenamed = name !== '' && name !== stored.name && name !== normalizeText(stored.name);
  const isMoved = getDistanceM(point, getPlannedPoint(stored)) > UNMOVED_TOLERANCE_M;
  const isResized = geofenceRadiusM !== undefined && geofenceRadiusM !== stored.geofenceRadiusM;
  const isUpdated = isRenamed || isMoved || isResized;
  const previous = {
    ...(isRenamed && { name: stored.name }),
    ...(isMoved && { plannedLat: stored.plannedLat, plannedLng: stored.plannedLng }),
    ...(isResized && { geofenceRadiusM: stored.geofenceRadiusM }),
  };
  return {
    code: stored.code,
    name: isRenamed ? name : stored.name,
    plannedLat: isMoved ? point.lat : stored.plannedLat,
    plannedLng: isMoved ? point.lng : stored.plannedLng,
    geofenceRadiusM,
    row,
    outcome: isUpdated ? 'updated' : 'unchanged',
    previous: isUpdated ? previous : undefined,
  };
}

function findColumnFault(
  problems: readonly ImportProblem[],
  siteCount: number,
): ImportProblem | null {
  for (const { rowCodes, fileCode } of COLUMN_FAULTS) {
    const faults = problems.filter(({ code }) => rowCodes.includes(code));
    const example = faults.find(({ code }) => code === rowCodes[0]);
    if (example && faults.length > (siteCount + problems.length) / 2) {
      return buildFileProblem(fileCode, example.params);
    }
  }
  return null;
}

/** Decides what importing `list` does to an org that has `storedSites`. */
export function planImport(
  list: SiteList,
  storedSites: readonly StoredSite[],
  { acceptUnusualPositions }: Pick<ImportOptions, 'acceptUnusualPositions'>,
): ImportPlan {
  const storedByKey = new Map<string, StoredSite>();
  const storedByUnpaddedCode = new Map<string, StoredSite>();
  for (const site of storedSites) {
    // Of two codes that differ only in invisible characters, the one without them is matched.
    const code = normalizeText(site.code);
    if (code === site.code || !storedByKey.has(toComparisonKey(code))) {
      storedByKey.set(toComparisonKey(code), site);
    }
    if (/^0\d+$/.test(site.code)) {
      storedByUnpaddedCode.set(site.code.replace(/^0+/, ''), site);
    }
  }
  // A file that lists 00417 has kept its zeros, so its 417 is another site.
  for (const { code } of list.sites.filter((site) => site.code.startsWith('0'))) {
    storedByUnpaddedCode.delete(code.replace(/^0+/, ''));
  }
  const center = findRegionCenter(
    storedSites.length > 0
      ? storedSites.map(getPlannedPoint)
      : list.sites.map(({ point }) => point).filter(({ lat }) => isUsualLatitude(lat)),
  );

  function findNewPositionProblem(
    { row, code, point }: ListedSite,
    isNew: boolean,
  ): ImportProblem | null {
    if (point.lat === 0 && point.lng === 0) {
      return buildImportProblem(row, 'zero_position');
    }
    const padded = isNew ? storedByUnpaddedCode.get(code) : undefined;
    if (padded && getDistanceM(point, getPlannedPoint(padded)) <= SAME_SITE_TOLERANCE_M) {
      return buildImportProblem(row, 'lost_leading_zeros', { code, existingCode: padded.code });
    }
    const problemCode = acceptUnusualPositions ? null : findUnusualPosition(point, center);
    return problemCode && buildImportProblem(row, problemCode, point);
  }

  const sites: ImportedSite[] = [];
  const problems = [...list.problems];
  const storedIds = new Map<ImportedSite, string>();
  for (const listed of list.sites) {
    const stored = storedByKey.get(toComparisonKey(listed.code));
    const site = compareSite(listed, stored);
    const hasNewPosition = !stored || site.previous?.plannedLat !== undefined;
    const problem = hasNewPosition ? findNewPositionProblem(listed, !stored) : null;
    if (problem) {
      problems.push(problem);
      continue;
    }
    sites.push(site);
    if (stored && site.outcome === 'updated') {
      storedIds.set(site, stored.id);
    }
  }

  if (sites.length + problems.length === 0) {
    return buildRefusal([buildFileProblem('no_sites')]);
  }
  problems.sort((first, second) => first.row - second.row);
  const columnFault = findColumnFault(problems, sites.length);
  return columnFault ? buildRefusal([columnFault]) : { sites, problems, storedIds };
}

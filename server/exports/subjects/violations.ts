import { and, eq, isNull } from 'drizzle-orm';
import { getPlannedPoint, toPoint, type Point } from '@/domain/geo/point';
import type { Candidate } from '@/domain/records/candidate';
import type { Violation } from '@/domain/records/violation';
import type { Database } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { users } from '@/server/database/schema/orgs';
import { candidates, sites, violations } from '@/server/database/schema/sites';
import { isAnyOf, isInScope, type ExportScope } from '@/server/exports/export-scope';
import {
  buildExportTable,
  type ColumnDefinition,
  type ExportTable,
} from '@/server/exports/export-table';
import {
  PARENT_SITE_COLUMNS,
  SITE_SELECTION,
  type SelectedSite,
} from '@/server/exports/subjects/sites';

type ViolationRow = Violation & {
  readonly site: SelectedSite;
  readonly candidate: Candidate | null;
  readonly authorName: string;
};

function getViolationPoint({ candidate, site }: ViolationRow): Point {
  const surveyedPoint = candidate && toPoint(candidate.surveyedLat, candidate.surveyedLng);
  return surveyedPoint ?? getPlannedPoint(candidate ?? site);
}

const COLUMNS: readonly ColumnDefinition<ViolationRow>[] = [
  ...PARENT_SITE_COLUMNS,
  ['candidate', 'Candidate', ({ candidate }) => candidate?.label],
  ['category', 'Category', (violation) => violation.category],
  ['severity', 'Severity', (violation) => violation.severity],
  ['reference', 'Reference', (violation) => violation.reference],
  ['description', 'Description', (violation) => violation.description],
  ['lat', 'Latitude', (violation) => getViolationPoint(violation).lat],
  ['lng', 'Longitude', (violation) => getViolationPoint(violation).lng],
  ['loggedBy', 'Logged by', (violation) => violation.authorName],
  ['createdAt', 'Logged (UTC)', (violation) => new Date(violation.createdAt)],
  ['id', 'Record ID', (violation) => violation.id],
];

export async function openViolationTable(
  database: Database,
  scope: ExportScope,
): Promise<ExportTable> {
  return buildExportTable<ViolationRow>(database, {
    title: 'Violations',
    columns: COLUMNS,
    ids: await database
      .select({ id: violations.id })
      .from(violations)
      .innerJoin(sites, eq(sites.id, violations.siteId))
      .where(and(isInScope(violations, scope), isNull(violations.voidReason)))
      .orderBy(sites.codeKey, violations.createdAt),
    loadRows: (transaction, ids) =>
      transaction
        .select({
          ...getRecordColumns(violations),
          site: SITE_SELECTION,
          candidate: getRecordColumns(candidates),
          authorName: users.name,
        })
        .from(violations)
        .innerJoin(sites, eq(sites.id, violations.siteId))
        .innerJoin(users, eq(users.id, violations.createdBy))
        .leftJoin(candidates, eq(candidates.id, violations.candidateId))
        .where(isAnyOf(violations.id, ids)),
    getTitle: (violation) => violation.reference || violation.site.code,
    getPoint: getViolationPoint,
  });
}

import { inArray, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ALTERNATE_LABELS, CANDIDATE_KINDS } from '@/domain/records/candidate';
import { SEVERITIES, VIOLATION_CATEGORIES } from '@/domain/records/violation';
import { createStampIndex, instant, isPosition, recordColumns } from '@/server/database/columns';
import { orgs, users } from '@/server/database/schema/orgs';

export const candidateKind = pgEnum('candidate_kind', CANDIDATE_KINDS);
export const violationCategory = pgEnum('violation_category', VIOLATION_CATEGORIES);
export const severity = pgEnum('severity', SEVERITIES);

export const sites = pgTable(
  'sites',
  {
    ...recordColumns,
    code: text().notNull(),
    /** Unique within the org: see the deferred constraints migration. */
    codeKey: text().notNull(),
    name: text().notNull(),
    plannedLat: doublePrecision().notNull(),
    plannedLng: doublePrecision().notNull(),
    geofenceRadiusM: integer(),
  },
  (table) => [
    createStampIndex(table, 'sites'),
    foreignKey({ columns: [table.orgId], foreignColumns: [orgs.id] }),
    check('sites_planned_position', isPosition(table.plannedLat, table.plannedLng)),
    check('sites_geofence_radius', sql`${table.geofenceRadiusM} > 0`),
  ],
);

/** A site has one primary and unique labels: see the deferred constraints migration. */
export const candidates = pgTable(
  'candidates',
  {
    ...recordColumns,
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    label: text().notNull(),
    kind: candidateKind().notNull(),
    plannedLat: doublePrecision().notNull(),
    plannedLng: doublePrecision().notNull(),
    surveyedLat: doublePrecision(),
    surveyedLng: doublePrecision(),
    gpsAccuracyM: doublePrecision(),
    gpsMocked: boolean().notNull(),
    surveyedAt: instant(),
  },
  (table) => [
    createStampIndex(table, 'candidates'),
    check('candidates_planned_position', isPosition(table.plannedLat, table.plannedLng)),
    check('candidates_surveyed_position', isPosition(table.surveyedLat, table.surveyedLng)),
    check(
      'candidates_alternate_label',
      sql`(${table.kind} = 'alternate') = (${inArray(table.label, [...ALTERNATE_LABELS])})`.inlineParams(),
    ),
  ],
);

export const violations = pgTable(
  'violations',
  {
    ...recordColumns,
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    candidateId: uuid().references(() => candidates.id),
    category: violationCategory().notNull(),
    severity: severity().notNull(),
    reference: text().notNull(),
    description: text().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    voidReason: text(),
  },
  (table) => [
    createStampIndex(table, 'violations'),
    index('violations_site_index').on(table.siteId),
  ],
);

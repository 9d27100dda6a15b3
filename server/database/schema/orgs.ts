import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { UNIT_SYSTEMS, type Org } from '@/domain/records/org';
import { ROLES } from '@/domain/records/user';
import { createStampIndex, recordColumns } from '@/server/database/columns';

export const unitSystem = pgEnum('unit_system', UNIT_SYSTEMS);
export const userRole = pgEnum('user_role', ROLES);

export const orgs = pgTable(
  'orgs',
  {
    ...recordColumns,
    name: text().notNull(),
    geofenceRadiusM: integer().notNull(),
    units: unitSystem().notNull(),
    clearanceMinimumsM: json().$type<Org['clearanceMinimumsM']>().notNull(),
    tileUrlTemplate: text(),
    sasUserId: text(),
  },
  (table) => [
    createStampIndex(table, 'orgs'),
    check('orgs_own_id', sql`${table.orgId} = ${table.id}`),
    check('orgs_geofence_radius', sql`${table.geofenceRadiusM} > 0`),
  ],
);

/** Every write locks its org's row until commit, which puts the org's stamps in commit order. */
export const orgClocks = pgTable('org_clocks', {
  orgId: uuid().primaryKey(),
  /** The org's latest stamp. */
  stamp: bigint({ mode: 'number' }).notNull().default(0),
  epochSeed: uuid().notNull().defaultRandom(),
});

export const users = pgTable(
  'users',
  {
    ...recordColumns,
    name: text().notNull(),
    email: text().notNull(),
    role: userRole().notNull(),
    authorized: boolean().notNull(),
    /** Unique: see the deferred constraints migration. */
    pushToken: text(),
  },
  (table) => [
    createStampIndex(table, 'users'),
    unique('users_email_unique').on(table.email, table.orgId),
    index('users_role_index').on(table.role),
    foreignKey({ columns: [table.orgId], foreignColumns: [orgs.id] }),
    check('users_email_lower_case', sql`${table.email} = lower(${table.email})`),
  ],
);

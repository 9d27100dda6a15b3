import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  customType,
  index,
  text,
  uuid,
  type IndexBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads as records hold it, in `Date.toISOString` form. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Columns of every record table that clients never receive. */
export const serverColumns = {
  /** Microseconds since 1970, unique and in commit order within the org. */
  stamp: bigint({ mode: 'number' }).notNull(),
  /** The result of `getAudience`. */
  audience: text().array(),
  receivedAt: instant()
    .notNull()
    .default(sql`statement_timestamp()`),
};

/**
 * A table with a foreign key to another record table declares none on `orgId`: its parent already
 * keeps the org from being deleted, and each foreign key costs a query for each inserted row.
 */
export const recordColumns = {
  id: uuid().primaryKey(),
  orgId: uuid().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  ...serverColumns,
};

export function createStampIndex(
  table: { orgId: PgColumn; stamp: PgColumn },
  name: string,
): IndexBuilder {
  return index(`${name}_stamp_index`).on(table.orgId, table.stamp);
}

export function isBetween(column: PgColumn, min: number, max: number): SQL {
  return sql`${column} between ${min} and ${max}`.inlineParams();
}

/** Both coordinates are in range, or both are null. */
export function isPosition(lat: PgColumn, lng: PgColumn): SQL {
  return sql`(${lat} is null) = (${lng} is null) and ${isBetween(lat, -90, 90)} and ${isBetween(lng, -180, 180)}`;
}

/** The database's current time plus `seconds`, which may be negative. */
export function offsetNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

import type { TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Audience } from '@/domain/sync/audience';
import type { Payload } from '@/domain/sync/protocol';
import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { RECORD_SQL } from '@/server/records/record-sql';

export type Change = TaggedRecord & { readonly isNew: boolean; readonly audience: Audience };

type Batch = { readonly entity: EntityName; readonly isNew: boolean; readonly rows: object[] };

/** Reserves `$2` stamps. They follow the database's time, and still ascend if that steps back. */
const ADVANCE_CLOCK = `update org_clocks
  set stamp = greatest(stamp, (extract(epoch from clock_timestamp()) * 1000000)::bigint) + $2
  where org_id = $1 returning stamp - $2 as base_stamp`;

/** Takes the stamps after `$2`, and leaves the clock to the caller. */
const USE_RESERVED_STAMPS = 'select $1::uuid as org_id, $2::bigint as base_stamp';

/** Never an upsert: an id that another org has just taken must fail, not overwrite that org's row. */
function buildStatement({ entity, isNew }: Batch, rowsParameter: string): string {
  const { table, columns, inputFields, fieldDefinitions } = RECORD_SQL[entity];
  const targets = `${columns}, audience, stamp`;
  const values = `${inputFields}, input.audience, (select base_stamp from clock) + input.ordinal`;
  const input = `json_to_recordset(${rowsParameter})
    as input(${fieldDefinitions}, audience text[], ordinal integer)`;
  return isNew
    ? `insert into ${table} (${targets}) select ${values} from ${input}`
    : `update ${table} stored set (${targets}) = (${values}) from ${input}
       where stored.id = input.id and stored.org_id is not distinct from $1`;
}

/** Omits null fields: PostgreSQL reads a missing key as null, and parses each key that is present. */
function buildRow({ record, audience }: Change, ordinal: number): object {
  const row: Record<string, unknown> = { ordinal, audience: audience ?? undefined };
  for (const field in record) {
    const value = (record as Payload)[field];
    if (value !== null) {
      row[field] = value;
    }
  }
  return row;
}

function groupChanges(changes: readonly Change[]): Batch[] {
  const batches = new Map<string, Batch>();
  changes.forEach((change, index) => {
    const { entity, isNew } = change;
    const key = `${entity}/${isNew}`;
    const batch = batches.get(key) ?? { entity, isNew, rows: [] };
    batch.rows.push(buildRow(change, index + 1));
    batches.set(key, batch);
  });
  // The same set of batches gives the same prepared statement.
  return [...batches.keys()].sort().flatMap((key) => batches.get(key) ?? []);
}

/**
 * Stamps `changes` in order and writes them with one statement.
 * Requires the org's lock, unless the caller has reserved the stamps after `baseStamp`.
 */
export async function storeChanges(
  transaction: Transaction,
  orgId: string,
  changes: readonly Change[],
  baseStamp?: number,
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const batches = groupChanges(changes);
  const statements = batches.map(
    (batch, index) => `batch_${index} as (${buildStatement(batch, `$${index + 3}`)})`,
  );
  const clock = baseStamp === undefined ? ADVANCE_CLOCK : USE_RESERVED_STAMPS;
  await queryPrepared(transaction, `with clock as (${clock}), ${statements.join(', ')} select`, [
    orgId,
    baseStamp ?? changes.length,
    ...batches.map(({ rows }) => JSON.stringify(rows)),
  ]);
}

import type { EntityName } from '@/domain/records/entity-name';
import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { INPUT_COLUMNS, type Change } from '@/server/records/input-columns';
import { RECORD_SQL } from '@/server/records/record-sql';

type Batch = {
  readonly entity: EntityName;
  readonly isNew: boolean;
  readonly changes: Change[];
  /** The position of each of `changes` among those of all batches, from 1. */
  readonly ordinals: number[];
};

/** Reserves `$2` stamps. They follow the database's time, and still ascend if that steps back. */
const ADVANCE_CLOCK = `update org_clocks
  set stamp = greatest(stamp, (extract(epoch from clock_timestamp()) * 1000000)::bigint) + $2
  where org_id = $1 returning stamp - $2 as base_stamp`;

/** Takes the stamps after `$2`, and leaves the clock to the caller. */
const USE_RESERVED_STAMPS = 'select $1::uuid as org_id, $2::bigint as base_stamp';

/**
 * Never an upsert: an id that another org has just taken must fail, not overwrite that org's row.
 * `addParameter` returns the placeholder of the value that it adds.
 */
function buildStatement(
  { entity, isNew, changes, ordinals }: Batch,
  addParameter: (value: unknown) => string,
): string {
  const { table } = RECORD_SQL[entity];
  const columns = INPUT_COLUMNS[entity];
  const targets = `${columns.map(({ name }) => name).join(', ')}, stamp`;
  const values = [
    ...columns.map((column) => column.buildUnnest(addParameter(column.buildParameter(changes)))),
    `(select base_stamp from clock) + unnest(${addParameter(ordinals)}::integer[])`,
  ].join(', ');
  return isNew
    ? `insert into ${table} (org_id, ${targets}) select $1, ${values}`
    : `update ${table} stored set (${targets}) = (select input.*)
       from (select ${values}) input(${targets})
       where stored.id = input.id and stored.org_id is not distinct from $1`;
}

function groupChanges(changes: readonly Change[]): Batch[] {
  const batches = new Map<string, Batch>();
  changes.forEach((change, index) => {
    const { entity } = change;
    const isNew = !change.previous;
    const key = `${entity}/${isNew}`;
    const batch = batches.get(key) ?? { entity, isNew, changes: [], ordinals: [] };
    batch.changes.push(change);
    batch.ordinals.push(index + 1);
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
  const parameters: unknown[] = [orgId, baseStamp ?? changes.length];
  const statements = groupChanges(changes)
    .map((batch) => buildStatement(batch, (value) => `$${parameters.push(value)}`))
    .map((statement, index) => `batch_${index} as (${statement})`);
  const clock = baseStamp === undefined ? ADVANCE_CLOCK : USE_RESERVED_STAMPS;
  const text = `with clock as (${clock}), ${statements.join(', ')} select`;
  await queryPrepared(transaction, text, parameters);
}

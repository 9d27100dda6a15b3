import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import type { Actor } from '@/domain/records/user';
import { listPrincipals, redactUser } from '@/domain/sync/audience';
import type { Database } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { runTransaction } from '@/server/database/transaction';
import { RECORD_SQL } from '@/server/records/record-sql';
import { formatCursor } from '@/server/sync/cursor';
import { readOrgClock } from '@/server/sync/org-clock';

const MAX_PAGE_ROW_COUNT = 2000;
/** A page ends with the record that reaches this size. */
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

type PageRow = {
  readonly entity: EntityName;
  readonly json: string;
  readonly stamp: string;
  readonly fillsPage: boolean;
};

function buildEntitySelect(entity: EntityName): string {
  const { table, json } = RECORD_SQL[entity];
  return `(select '${entity}' as entity, stamp, ${json} as json from ${table} stored
    where org_id = $1 and stamp > $2 and (audience is null or audience && $3)
    order by stamp limit ${MAX_PAGE_ROW_COUNT})`;
}

/** PostgreSQL merges the tables' stamp indexes, and so builds JSON only for the rows of the page. */
const SELECT_PAGE = `select entity, json, stamp,
    row_count = ${MAX_PAGE_ROW_COUNT} or byte_count >= ${MAX_PAGE_BYTES} as "fillsPage"
  from (
    select *, row_number() over page as row_count, sum(octet_length(json)) over page as byte_count
    from (${ENTITY_NAMES.map(buildEntitySelect).join(' union all ')}
      order by stamp limit ${MAX_PAGE_ROW_COUNT}) changes
    window page as (order by stamp rows unbounded preceding)
  ) measured
  where byte_count - octet_length(json) < ${MAX_PAGE_BYTES}
  order by stamp`;

function serializeChanges(rows: readonly PageRow[], actor: Actor): string {
  const recordsByEntity = new Map(
    ENTITY_NAMES.map((entity): [EntityName, string[]] => [entity, []]),
  );
  for (const { entity, json } of rows) {
    recordsByEntity
      .get(entity)
      ?.push(entity === 'user' ? JSON.stringify(redactUser(JSON.parse(json), actor)) : json);
  }
  const members = [...recordsByEntity].map(
    ([entity, records]) => `"${entity}":[${records.join(',')}]`,
  );
  return `{${members.join(',')}}`;
}

/** The JSON text of the `PullResponse` with the first page of changes after `sinceStamp`. */
export async function pullChanges(
  database: Database,
  actor: Actor,
  sinceStamp: bigint,
): Promise<string> {
  // Every stamp up to the clock's is committed, and a transaction in flight gets later ones.
  const clock = await readOrgClock(database, actor);
  // `clock.stamp` is no upper bound: a record that has changed since then would be left out entirely.
  const parameters = [actor.orgId, sinceStamp, listPrincipals(actor)];
  const rows =
    sinceStamp < clock.stamp
      ? await runTransaction(database, (transaction) =>
          queryPrepared<PageRow>(transaction, SELECT_PAGE, parameters),
        )
      : [];
  const hasMore = rows.at(-1)?.fillsPage ?? false;
  const lastStamp = BigInt(rows.at(-1)?.stamp ?? 0);
  const endStamp = hasMore || lastStamp > clock.stamp ? lastStamp : clock.stamp;
  return (
    `{"changes":${serializeChanges(rows, actor)},"cursor":"${formatCursor(endStamp)}",` +
    `"hasMore":${hasMore},"epoch":"${clock.epoch}","serverTime":"${clock.serverTime}"}`
  );
}

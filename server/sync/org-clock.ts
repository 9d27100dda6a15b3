import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Actor } from '@/domain/records/user';
import type { Database } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { orgClocks } from '@/server/database/schema/orgs';

type OrgClock = { readonly stamp: bigint; readonly epoch: string; readonly serverTime: string };

/**
 * Each kind of restore changes one part of `identity`: a dump creates a new table file, a copied
 * database has a new OID, a new cluster has a new identifier, and point-in-time recovery or a
 * failover starts a new timeline (the first 8 characters of a WAL file name).
 */
const SELECT_CLOCK = `select stamp, clock_timestamp() as now, concat_ws('/',
    epoch_seed,
    pg_relation_filenode(tableoid),
    (select oid from pg_database where datname = current_database()),
    (pg_control_system()).system_identifier,
    left(pg_walfile_name(pg_current_wal_lsn()), 8)
  ) as identity
  from org_clocks where org_id = $1`;

const EPOCH_LENGTH = 16;

export async function readOrgClock(database: Database, actor: Actor): Promise<OrgClock> {
  const [clock] = await queryPrepared<{ stamp: string; now: Date; identity: string }>(
    database,
    SELECT_CLOCK,
    [actor.orgId],
  );
  if (!clock) {
    throw new Error(`No org has the id ${actor.orgId}.`);
  }
  return {
    stamp: BigInt(clock.stamp),
    epoch: hash('sha256', `${clock.identity}/${actor.role}`).slice(0, EPOCH_LENGTH),
    serverTime: clock.now.toISOString(),
  };
}

/** For a restore from a disk snapshot, which changes nothing in `identity`. Returns the org count. */
export async function resetEpochs(database: Database): Promise<number> {
  const { rowCount } = await database.update(orgClocks).set({ epochSeed: sql`default` });
  return rowCount ?? 0;
}

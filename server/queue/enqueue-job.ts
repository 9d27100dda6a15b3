import { sql } from 'drizzle-orm';
import type { Queryable } from '@/server/database/connection';
import type { TaskName } from '@/server/queue/task';

type JobOptions = {
  /** A waiting job with the same task and key is replaced. */
  readonly key: string;
  readonly payload?: object;
  readonly delaySeconds?: number;
};

/** Within a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(
  database: Queryable,
  task: TaskName,
  { key, payload = {}, delaySeconds = 0 }: JobOptions,
): Promise<void> {
  await database.execute(sql`select from graphile_worker.add_job(
    ${task},
    ${JSON.stringify(payload)}::json,
    job_key => ${`${task}:${key}`},
    run_at => clock_timestamp() + make_interval(secs => ${delaySeconds})
  )`);
}

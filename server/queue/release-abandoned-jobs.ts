import { sql } from 'drizzle-orm';
import { offsetNow } from '@/server/database/columns';
import type { Task } from '@/server/queue/task';

/** The SMTP and Expo timeouts end a live attempt of these tasks well before this. */
const MAX_LOCK_AGE_SECONDS = 120;

/** Unlocks the jobs that a killed process was running. Graphile Worker would wait 4 hours. */
export const releaseAbandonedJobs: Task = async ({ database }) => {
  await database.execute(sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs
    where task_identifier in ('send_code', 'check_push_receipts')
      and locked_at < ${offsetNow(-MAX_LOCK_AGE_SECONDS)}
  ))`);
};

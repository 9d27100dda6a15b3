import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { sendCode } from '@/server/mail/send-code';
import { checkPushReceipts } from '@/server/push/push-receipts';
import { sendPushes } from '@/server/push/send-pushes';
import { deleteExpiredData } from '@/server/queue/delete-expired-data';
import { releaseAbandonedJobs } from '@/server/queue/release-abandoned-jobs';
import type { Task, TaskContext, TaskName } from '@/server/queue/task';

const TASKS: Record<TaskName, Task> = {
  send_code: sendCode,
  send_pushes: sendPushes,
  check_push_receipts: checkPushReceipts,
  release_abandoned_jobs: releaseAbandonedJobs,
  delete_expired_data: deleteExpiredData,
};

/** The first entry picks up the pushes whose job was running in a process that was killed. */
export const CRONTAB = `
* * * * * send_pushes ?jobKey=send_pushes:pending
* * * * * release_abandoned_jobs ?jobKey=release_abandoned_jobs
17 3 * * * delete_expired_data ?jobKey=delete_expired_data
`;

const MAX_RETRY_DELAY_SECONDS = 15;
const MAX_OUTAGE_SECONDS = 3 * 24 * 60 * 60;
const MAX_FAILURE_COUNT = MAX_OUTAGE_SECONDS / MAX_RETRY_DELAY_SECONDS;

const payloadSchema = z.looseObject({ failureCount: z.number().default(0) });

/**
 * A failed task is queued again here. Graphile Worker's own backoff grows to hours and cannot be
 * capped, which would delay a message long after an outage has ended.
 */
export function createTaskList(context: TaskContext): TaskList {
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(TASKS)) {
    taskList[name] = async (jobPayload, { job, addJob }) => {
      const { failureCount, ...payload } = payloadSchema.parse(jobPayload);
      try {
        await task(context, payload);
      } catch (error) {
        const willRetry = failureCount < MAX_FAILURE_COUNT;
        context.logger.warn({ err: error, task: name, failureCount, willRetry }, 'task failed');
        if (willRetry) {
          const delaySeconds = Math.min(2 ** failureCount, MAX_RETRY_DELAY_SECONDS);
          await addJob(
            name,
            { ...payload, failureCount: failureCount + 1 },
            { jobKey: job.key ?? undefined, runAt: new Date(Date.now() + delaySeconds * 1000) },
          );
        }
      }
    };
  }
  return taskList;
}

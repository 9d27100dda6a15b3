import { listFlags } from '@/domain/review/list-findings';
import type { Db } from '@/services/database/local-database';
import { loadJobReviews } from '@/services/queries/job-reviews';
import { countJobs, listJobs, type JobListItem } from '@/services/queries/jobs';

/** Bounds the records in memory, and the time for which the JavaScript thread is busy. */
const BATCH_SIZE = 50;

export type ReviewQueueItem = JobListItem & { readonly flagCount: number };

function compareItems(first: ReviewQueueItem, second: ReviewQueueItem): number {
  return (
    Math.sign(second.flagCount) - Math.sign(first.flagCount) ||
    Date.parse(first.job.submittedAt ?? '') - Date.parse(second.job.submittedAt ?? '')
  );
}

/**
 * The submitted jobs: flagged ones first, and within each group the oldest submission first. An
 * abort of `signal` stops the reads, and gives no jobs.
 */
export async function listReviewQueue(db: Db, signal?: AbortSignal): Promise<ReviewQueueItem[]> {
  const filter = { statuses: ['submitted'] } as const;
  const items = await listJobs(db, filter, await countJobs(db, filter));

  const flagCounts = new Map<string, number>();
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (signal?.aborted) {
      return [];
    }
    const jobs = items.slice(index, index + BATCH_SIZE).map(({ job }) => job);
    for (const review of await loadJobReviews(db, jobs)) {
      flagCounts.set(review.job.id, listFlags(review).length);
    }
  }
  return items
    .map((item) => ({ ...item, flagCount: flagCounts.get(item.job.id) ?? 0 }))
    .sort(compareItems);
}

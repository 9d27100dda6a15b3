import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { JOB_REVIEW_ENTITIES } from '@/services/queries/job-reviews';
import { listReviewQueue, type ReviewQueueItem } from '@/services/queries/review-queue';

export function useReviewQueue(): UseQueryResult<ReviewQueueItem[]> {
  return useLocalQuery({
    key: ['reviewQueue'],
    entities: [...JOB_REVIEW_ENTITIES, 'user'],
    query: (db, { signal }) => listReviewQueue(db, signal),
  });
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readQueue, type QueueContent } from '@/services/sync/queue/queue-state';

export function useSyncQueue(): UseQueryResult<QueueContent> {
  return useLocalQuery({ key: ['syncQueue'], entities: ['outbox', 'photo'], query: readQueue });
}

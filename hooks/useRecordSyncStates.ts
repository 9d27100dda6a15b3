import { useCallback } from 'react';
import type { EntityName } from '@/domain/records/entity-name';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readSyncStates, type RecordSyncState } from '@/services/sync/queue/queue-state';

/** Returns a function from a record's id to its sync state. One query serves a whole list. */
export function useRecordSyncStates(entity: EntityName): (id: string) => RecordSyncState {
  const { data } = useLocalQuery({
    key: ['syncStates', entity],
    entities: ['outbox'],
    query: (db) => readSyncStates(db, entity),
  });
  return useCallback((id) => data?.[id] ?? 'synced', [data]);
}

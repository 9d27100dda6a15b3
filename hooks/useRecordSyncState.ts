import type { EntityName } from '@/domain/records/entity-name';
import { useRecordSyncStates } from '@/hooks/useRecordSyncStates';
import type { RecordSyncState } from '@/services/sync/queue/queue-state';

export function useRecordSyncState(entity: EntityName, id: string): RecordSyncState {
  return useRecordSyncStates(entity)(id);
}

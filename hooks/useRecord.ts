import type { UseQueryResult } from '@tanstack/react-query';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { useLocalQuery, type LocalQuery } from '@/hooks/useLocalQuery';
import { findRecord } from '@/services/database/records';

export function buildRecordQuery<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): LocalQuery<EntityRecord<Entity> | null> {
  return {
    key: ['record', entity, id],
    entities: [entity],
    query: async (db) => (id ? findRecord(db, entity, id) : null),
  };
}

/** `data` is null if there is no such record, or no `id`. */
export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): UseQueryResult<EntityRecord<Entity> | null> {
  return useLocalQuery(buildRecordQuery(entity, id));
}

import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { idSchema } from '@/domain/records/fields';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import { ApiError } from '@/server/http/api-error';

/** Throws a 404 unless the unvalidated `id` names a record of the reader's org. */
export async function loadRecord<Entity extends EntityName>(
  records: UnitOfWork,
  entity: Entity,
  id: string,
): Promise<EntityRecord<Entity>> {
  const validId = idSchema.safeParse(id).data;
  const record = validId ? await records.findRecord(entity, validId) : null;
  if (!record) {
    throw new ApiError('not_found', `No ${entity} has this id.`);
  }
  return record;
}

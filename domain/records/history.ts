import { z } from 'zod';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import { baseRecordSchema, idSchema } from '@/domain/records/fields';

export const HISTORY_ACTIONS = ['update', 'conflict'] as const;

/**
 * A change to a record, made at `createdAt` and received by the server at `updatedAt`.
 * A creation has no entry: the record holds that time and author.
 */
export const historySchema = baseRecordSchema.extend({
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  action: z.enum(HISTORY_ACTIONS),
  actorId: idSchema,
  /** What the record held in the changed fields. After a conflict it still holds them. */
  previousValues: z.record(z.string(), z.unknown()),
  /** What the actor wrote. After a conflict these are the losing values. */
  values: z.record(z.string(), z.unknown()),
});
export type HistoryEntry = z.infer<typeof historySchema>;

import { z } from 'zod';
import type { Problem } from '@/domain/problems';
import type { EntityRecord } from '@/domain/records/entities';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import { idSchema, identifierSchema, instantSchema } from '@/domain/records/fields';
import type { User } from '@/domain/records/user';

export const OPERATIONS = ['create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

export type Payload = Readonly<Record<string, unknown>>;

export const pushItemSchema = z.object({
  id: identifierSchema.nullish(),
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  op: z.enum(OPERATIONS),
  // An object schema would copy each payload, whose fields are validated with its record.
  payload: z
    .custom<Payload>((payload) => typeof payload === 'object' && !Array.isArray(payload))
    .nullish()
    .transform((payload): Payload => payload ?? {}),
  updatedAt: instantSchema,
  groupId: identifierSchema.nullish(),
});
export type PushItem = z.infer<typeof pushItemSchema>;

export type RejectionReason =
  | 'invalid'
  | 'forbidden'
  | 'not_found'
  | 'read_only'
  | 'bad_transition'
  | 'limit'
  | 'duplicate_serial'
  | 'group_failed';

export type PushResult = {
  readonly id?: string;
  readonly status: 'ok' | 'conflict' | 'rejected';
  /** The winning copy of a conflict, or the existing asset of a `duplicate_serial`. */
  readonly server?: EntityRecord;
  readonly reason?: RejectionReason;
  /** `problems` in English. */
  readonly message?: string;
  readonly problems?: readonly Problem[];
};

export type PushResponse = {
  readonly results: readonly PushResult[];
  readonly serverTime: string;
};

export type Changes = { readonly [Entity in EntityName]: readonly EntityRecord<Entity>[] };

export type PullResponse = {
  readonly changes: Changes;
  readonly cursor: string;
  readonly hasMore: boolean;
  readonly epoch: string;
  readonly serverTime: string;
};

export type LoginResponse = {
  readonly accessToken: string;
  readonly refreshToken: string;
  readonly user: User;
};

import type { z } from 'zod';
import { assetSchema } from '@/domain/records/asset';
import { candidateSchema } from '@/domain/records/candidate';
import type { EntityName } from '@/domain/records/entity-name';
import { formTemplateSchema } from '@/domain/records/form-template';
import { historySchema } from '@/domain/records/history';
import { jobSchema } from '@/domain/records/job';
import { jobAssetSchema } from '@/domain/records/job-asset';
import { messageSchema } from '@/domain/records/message';
import { notificationSchema } from '@/domain/records/notification';
import { orgSchema } from '@/domain/records/org';
import { photoSchema } from '@/domain/records/photo';
import { siteSchema } from '@/domain/records/site';
import { surveyResponseSchema } from '@/domain/records/survey-response';
import { userSchema } from '@/domain/records/user';
import { violationSchema } from '@/domain/records/violation';
import { wifiDetailSchema } from '@/domain/records/wifi-detail';

export const RECORD_SCHEMAS = {
  org: orgSchema,
  user: userSchema,
  site: siteSchema,
  candidate: candidateSchema,
  job: jobSchema,
  formTemplate: formTemplateSchema,
  surveyResponse: surveyResponseSchema,
  asset: assetSchema,
  wifiDetail: wifiDetailSchema,
  violation: violationSchema,
  message: messageSchema,
  photo: photoSchema,
  jobAsset: jobAssetSchema,
  notification: notificationSchema,
  history: historySchema,
} as const satisfies Record<EntityName, z.ZodType>;

type RecordsByEntity = { [Entity in EntityName]: z.infer<(typeof RECORD_SCHEMAS)[Entity]> };

export type EntityRecord<Entity extends EntityName = EntityName> = RecordsByEntity[Entity];

/** A record tagged with its entity name. Checking `entity` narrows `record`. */
export type TaggedRecord = {
  [Entity in EntityName]: { readonly entity: Entity; readonly record: EntityRecord<Entity> };
}[EntityName];

export function tagRecord<Entity extends EntityName>(
  entity: Entity,
  record: EntityRecord<Entity>,
): TaggedRecord {
  return { entity, record } as TaggedRecord;
}

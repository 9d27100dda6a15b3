import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Actor } from '@/domain/records/user';
import { assetRule } from '@/domain/rules/asset';
import { candidateRule } from '@/domain/rules/candidate';
import { formTemplateRule } from '@/domain/rules/form-template';
import { historyRule } from '@/domain/rules/history';
import { selectJobRule } from '@/domain/rules/job';
import { jobAssetRule } from '@/domain/rules/job-asset';
import { messageRule } from '@/domain/rules/message';
import { notificationRule } from '@/domain/rules/notification';
import { orgRule } from '@/domain/rules/org';
import { photoRule } from '@/domain/rules/photo';
import type { Rule } from '@/domain/rules/rule';
import { siteRule } from '@/domain/rules/site';
import { surveyResponseRule } from '@/domain/rules/survey-response';
import { selectUserRule } from '@/domain/rules/user';
import { violationRule } from '@/domain/rules/violation';
import { wifiDetailRule } from '@/domain/rules/wifi-detail';
import type { Payload } from '@/domain/sync/protocol';

type RuleSelector<Entity extends EntityName> = (
  payload: Payload,
  current: EntityRecord<Entity> | null,
  actor: Actor,
) => Rule<Entity>;

const RULE_SELECTORS: { [Entity in EntityName]: RuleSelector<Entity> } = {
  org: () => orgRule,
  user: selectUserRule,
  site: () => siteRule,
  candidate: () => candidateRule,
  job: selectJobRule,
  formTemplate: () => formTemplateRule,
  surveyResponse: () => surveyResponseRule,
  asset: () => assetRule,
  wifiDetail: () => wifiDetailRule,
  violation: () => violationRule,
  message: () => messageRule,
  photo: () => photoRule,
  jobAsset: () => jobAssetRule,
  notification: () => notificationRule,
  history: () => historyRule,
};

export function selectRule<Entity extends EntityName>(
  entity: Entity,
  payload: Payload,
  current: EntityRecord<Entity> | null,
  actor: Actor,
): Rule<Entity> {
  return RULE_SELECTORS[entity](payload, current, actor);
}

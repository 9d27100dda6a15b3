import { validateAnswers } from '@/domain/forms/validate-answers';
import { SUBMISSION_INPUT_FIELDS } from '@/domain/records/submission';
import { assertCompletePosition } from '@/domain/rules/position';
import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule } from '@/domain/rules/rule';
import { RuleError, assertNoProblems, assertValid } from '@/domain/rules/rule-error';
import { evaluateSubmission } from '@/domain/rules/submission';

export const surveyResponseRule: Rule<'surveyResponse'> = {
  isAllowed: ({ actor, current }) => current === null || current.authorId === actor.id,
  checkState(_, current) {
    if (current.status === 'submitted') {
      throw new RuleError('conflict', [{ code: 'survey_submitted' }]);
    }
  },
  immutableFields: ['jobId', 'candidateId', 'templateId', 'templateVersion'],
  mutableFields: [
    'status',
    'values',
    'repeatCounts',
    'heightMethods',
    'candidateKind',
    ...SUBMISSION_INPUT_FIELDS,
  ],
  getDefaults: ({ actor }) => ({ authorId: actor.id }),
  apply(request, next) {
    // The job's status is not checked: work for a cancelled or reassigned job is still accepted.
    const job = requireRecord(request, 'job', next.jobId, 'jobId');
    const candidate = requireRecord(request, 'candidate', next.candidateId, 'candidateId');
    const template = requireRecord(request, 'formTemplate', next.templateId, 'templateId');
    assertValid(candidate.siteId === job.siteId, { code: 'wrong_site', field: 'candidateId' });
    assertValid(template.type === job.type && template.version === next.templateVersion, {
      code: 'wrong_template',
      field: 'templateId',
    });
    // An edit that is newer than the draft's deletion restores the draft.
    const survey = { ...next, siteId: job.siteId, deletedAt: null };
    if (survey.status === 'draft') {
      assertCompletePosition(survey.lat, survey.lng, 'lat');
      return survey;
    }
    assertNoProblems(validateAnswers(template, survey));
    const submission = evaluateSubmission(request, job, survey);
    const flags = [...submission.flags];
    if (survey.candidateKind === 'primary' && candidate.kind !== 'primary') {
      flags.push('primary_changed');
    }
    if (job.status === 'approved') {
      flags.push('after_approval');
    }
    return { ...survey, ...submission, flags, submittedAt: request.item.updatedAt };
  },
  remove({ item, records }, current) {
    const deletedAt = item.updatedAt;
    records.putRecord('surveyResponse', { ...current, deletedAt, updatedAt: deletedAt });
    for (const photo of records.getRecords('photo', 'parentId', current.id)) {
      if (photo.parentType === 'survey') {
        records.putRecord('photo', { ...photo, deletedAt });
      }
    }
  },
  listLookups: (fields, records) => [
    ...buildIdLookup('org', 'id', fields.orgId),
    ...buildIdLookup('job', 'id', fields.jobId),
    ...buildIdLookup('candidate', 'id', fields.candidateId),
    ...buildIdLookup('formTemplate', 'id', fields.templateId),
    ...buildIdLookup('site', 'id', fields.siteId),
    ...buildIdLookup('job', 'id', fields.jobId).flatMap(({ value }) =>
      buildIdLookup('site', 'id', records.peekRecord('job', value)?.siteId),
    ),
  ],
};

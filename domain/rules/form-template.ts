import { validateForm } from '@/domain/forms/validate-form';
import type { Rule } from '@/domain/rules/rule';
import { assertNoProblems, assertValid } from '@/domain/rules/rule-error';

/** A published version never changes, because drafts and submissions refer to it. */
export const formTemplateRule: Rule<'formTemplate'> = {
  isAllowed: ({ actor }) => actor.role === 'admin',
  immutableFields: ['type', 'version', 'sections', 'fields', 'translations'],
  mutableFields: [],
  apply({ records }, next) {
    assertNoProblems(validateForm(next));
    const templates = records.getRecords('formTemplate', 'type', next.type);
    assertValid(
      templates.every(({ id, version }) => id === next.id || version !== next.version),
      { code: 'duplicate_template_version', field: 'version', params: { version: next.version } },
    );
    return next;
  },
};

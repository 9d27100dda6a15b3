import type { FormDefinition } from '@/domain/forms/layout';
import type { Problem } from '@/domain/problems';
import type { FieldCondition, FormField } from '@/domain/records/form-template';

function findDuplicateKeys(parts: readonly { key: string }[]): Problem[] {
  return parts
    .filter((part, index) => parts.findIndex(({ key }) => key === part.key) !== index)
    .map(({ key }) => ({ code: 'duplicate_form_key', field: key, params: { key } }));
}

export function validateFieldSettings(field: FormField): Problem[] {
  const subject = { field: field.key, params: { label: field.label } };
  if (field.kind === 'select' && !field.options?.length) {
    return [{ code: 'options_required', ...subject }];
  }
  if ((field.min ?? -Infinity) > (field.max ?? Infinity)) {
    return [{ code: 'invalid_range', ...subject }];
  }
  return [];
}

function validateField(field: FormField, form: FormDefinition): Problem[] {
  if (field.section !== undefined && !form.sections.some(({ key }) => key === field.section)) {
    return [{ code: 'unknown_section', field: field.key, params: { label: field.label } }];
  }
  return validateFieldSettings(field);
}

function canBeMet(condition: FieldCondition, field: FormField | undefined): boolean {
  if (field?.kind === 'select') {
    return condition.anyOf.every((value) => field.options?.some((option) => option === value));
  }
  const expectedType = field?.kind === 'bool' ? 'boolean' : 'string';
  return field !== undefined && condition.anyOf.every((value) => typeof value === expectedType);
}

function validateConditions(form: FormDefinition): Problem[] {
  const problems: Problem[] = [];
  const earlierFields = new Map<string, FormField>();

  function checkCondition(key: string, label: string, condition: FieldCondition | undefined): void {
    if (condition && !canBeMet(condition, earlierFields.get(condition.key))) {
      problems.push({ code: 'invalid_condition', field: key, params: { label } });
    }
  }

  for (const section of [null, ...form.sections]) {
    if (section) {
      checkCondition(section.key, section.title, section.showWhen);
    }
    for (const field of form.fields.filter((candidate) => candidate.section === section?.key)) {
      checkCondition(field.key, field.label, field.showWhen);
      checkCondition(field.key, field.label, field.requiredWhen);
      earlierFields.set(field.key, field);
    }
  }
  return problems;
}

/** The problems that keep a template from being published. */
export function validateForm(form: FormDefinition): Problem[] {
  return [
    ...findDuplicateKeys(form.sections),
    ...findDuplicateKeys(form.fields),
    ...form.fields.flatMap((field) => validateField(field, form)),
    ...validateConditions(form),
  ];
}

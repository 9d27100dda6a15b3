import { describe, expect, it } from 'vitest';
import { BUILT_IN_TEMPLATES } from '@/domain/forms/built-in/templates';
import { validateForm } from '@/domain/forms/validate-form';

describe.each(BUILT_IN_TEMPLATES)('$type', (template) => {
  it('passes the checks for publishing a template', () => {
    expect(validateForm(template)).toEqual([]);
  });

  it('has Spanish for every text that is not an acronym', () => {
    const texts = [
      ...template.sections.flatMap(({ title, repeatLabel }) => [title, repeatLabel]),
      ...template.fields.flatMap(({ label, hint, optionLabels = {} }) => [
        label,
        hint,
        ...Object.values(optionLabels),
      ]),
    ];
    const missingTexts = texts.filter(
      (text) => text && /[a-z]/.test(text) && !template.translations.es[text],
    );
    expect(missingTexts).toEqual([]);
  });
});

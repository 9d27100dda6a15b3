import { expect, it } from 'vitest';
import { BUILT_IN_TEMPLATES } from '@/domain/forms/built-in/templates';
import {
  createFieldSchema,
  toFieldValues,
  type FieldValues,
} from '@/domain/forms/editing/field-form';
import { validateSchema } from '@/domain/problems';
import type { FormField } from '@/domain/records/form-template';

const TEXT_FIELD: FormField = { key: 'gate', label: 'Gate', kind: 'text', required: false };

function editField(field: FormField, changes: Partial<FieldValues> = {}) {
  const values = toFieldValues({ field, spanishLabel: '' }, 'imperial');
  return validateSchema(createFieldSchema(field, 'imperial'), { ...values, ...changes });
}

it('returns each built-in field unchanged if nothing is edited', () => {
  for (const field of BUILT_IN_TEMPLATES.flatMap(({ fields }) => fields)) {
    expect(editField(field)).toEqual({ isValid: true, value: { field, spanishLabel: '' } });
  }
});

it("reads a length limit in the user's units", () => {
  expect(editField(TEXT_FIELD, { kind: 'height', max: '100' })).toMatchObject({
    value: { field: { max: 30.48 } },
  });
});

it('keeps the value of a renamed option, and drops a blank one', () => {
  const options = [
    { value: 'ac', label: 'Mains' },
    { value: '', label: 'Solar' },
    { value: '', label: ' ' },
  ];
  expect(editField(TEXT_FIELD, { kind: 'select', options })).toMatchObject({
    value: { field: { options: ['ac', 'Solar'], optionLabels: { ac: 'Mains' } } },
  });
});

it.each<[Partial<FieldValues>, string, string]>([
  [{ label: ' ' }, 'label', 'required'],
  [{ kind: 'select' }, 'options', 'options_required'],
  [{ kind: 'number', min: 'ten' }, 'min', 'not_a_number'],
  [{ kind: 'number', min: '10', max: '5' }, 'max', 'invalid_range'],
])('refuses %j', (changes, field, code) => {
  expect(editField(TEXT_FIELD, changes)).toMatchObject({ problems: [{ field, code }] });
});

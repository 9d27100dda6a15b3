import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CBRS_TEMPLATE, HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';
import { listConditionSources, listFieldUses } from '@/domain/forms/editing/field-dependencies';
import {
  createKey,
  listSectionFields,
  moveField,
  putField,
  removeSection,
} from '@/domain/forms/editing/form-edits';
import { validateForm } from '@/domain/forms/validate-form';
import { isFormKey } from '@/domain/records/form-template';

const getField = (fieldKey: string) => HMNO_TEMPLATE.fields.find(({ key }) => key === fieldKey)!;
const listKeys = (parts: readonly { key: string }[]) => parts.map(({ key }) => key);

it.each([
  ['Código del portón', 'codigoDelPorton'],
  ['Address', 'address2'],
  ['Constructor', 'constructor2'],
  ['高さ', 'field'],
])('makes the label %s into the key %s', (label, expected) => {
  expect(createKey(label, CBRS_TEMPLATE.fields)).toBe(expected);
});

it('makes a valid key from any label', () => {
  const labels = fc.string({ unit: 'grapheme', maxLength: 100 });
  fc.assert(
    fc.property(labels, (label) => isFormKey(createKey(label, []))),
    { seed: 1 },
  );
});

it('moves a field within its section', () => {
  const form = moveField(HMNO_TEMPLATE, getField('notes'), -1);
  expect(listKeys(listSectionFields(form, 'outcome'))).toEqual([
    'verdict',
    'notes',
    'verdictReason',
  ]);
});

it("does not move a section's first field up", () => {
  expect(moveField(HMNO_TEMPLATE, getField('verdict'), -1)).toEqual(HMNO_TEMPLATE);
});

it('puts a field that changes its section at the end of the new one', () => {
  const form = putField(HMNO_TEMPLATE, { ...getField('address'), section: 'outcome' });
  expect(listSectionFields(form, 'outcome').at(-1)?.key).toBe('address');
});

it.each(listKeys(HMNO_TEMPLATE.sections))('leaves a valid form without the section %s', (key) => {
  expect(validateForm(removeSection(HMNO_TEMPLATE, key))).toEqual([]);
});

it('names the clearance checks as a use of a removed field', () => {
  expect(listFieldUses('hmno_survey', HMNO_TEMPLATE, [getField('midSpanHeight')])).toEqual([
    { usedBy: 'clearances', labels: ['Mid-span height'] },
  ]);
});

it('names the fields whose condition reads a removed field', () => {
  expect(listFieldUses('hmno_survey', HMNO_TEMPLATE, [getField('verdict')])).toEqual([
    { usedBy: 'conditions', labels: ['Reason'] },
  ]);
});

it('offers only earlier choice fields for a condition', () => {
  const sources = listConditionSources(HMNO_TEMPLATE, 'mount', 'indoorDeployment');
  expect(listKeys(sources)).toEqual(['accessMethod', 'trafficControl', 'mountType']);
});

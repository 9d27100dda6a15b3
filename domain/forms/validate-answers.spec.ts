import { expect, it } from 'vitest';
import { CBRS_TEMPLATE, HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';
import { validateAnswers } from '@/domain/forms/validate-answers';
import { CBRS_ANSWERS, HMNO_ANSWERS } from '@/test/support/survey-answers';

function validateCbrs(changes: object, repeatCounts = {}) {
  return validateAnswers(CBRS_TEMPLATE, { values: { ...CBRS_ANSWERS, ...changes }, repeatCounts });
}

it('counts 0 and No as answers', () => {
  expect(validateCbrs({ antennaGain: 0, grounded: false })).toEqual([]);
});

it('does not block a value that is only implausible', () => {
  expect(validateCbrs({ antennaGain: 93 })).toEqual([]);
});

it.each([
  ['antennaHeight', 150.1, 'too_large'],
  ['antennaAzimuth', 360, 'too_large'],
  ['antennaDowntilt', -91, 'too_small'],
  ['antennaGain', '16', 'not_a_number'],
  ['cbsdSerialNumber', 'é'.repeat(33), 'too_many_bytes'],
  ['verdict', 'maybe', 'invalid_option'],
  ['mountPhoto', [], 'required'],
])('refuses %s = %j', (field, answer, code) => {
  expect(validateCbrs({ [field]: answer })).toMatchObject([{ field, code }]);
});

it('refuses a fraction in a count', () => {
  const state = { values: { ...HMNO_ANSWERS, sparePorts: 1.5 }, repeatCounts: {} };
  expect(validateAnswers(HMNO_TEMPLATE, state)).toMatchObject([{ code: 'not_integer' }]);
});

it('requires the antenna direction for Category B', () => {
  const fields = validateCbrs({ cbsdCategory: 'B' }).map(({ field }) => field);
  expect(fields).toEqual(['antennaAzimuth', 'antennaDowntilt', 'antennaBeamwidth']);
});

it('validates each instance of a repeating section', () => {
  expect(validateCbrs({}, { antenna: 2 })).toEqual([{ field: 'antennaGain__2', code: 'required' }]);
});

it('ignores the answers of a hidden section', () => {
  const values = { ...HMNO_ANSWERS, mountType: 'rooftop', poleTag: null, midSpanHeight: 999 };
  expect(validateAnswers(HMNO_TEMPLATE, { values, repeatCounts: {} })).toEqual([]);
});

import { expect, it } from 'vitest';
import { CBRS_TEMPLATE } from '@/domain/forms/built-in/templates';
import { evaluateForm } from '@/domain/forms/evaluate-form';
import type { Answers } from '@/domain/records/survey-response';

function getProgress(values: Answers) {
  return evaluateForm(CBRS_TEMPLATE, { values, repeatCounts: {} }, {}).progress;
}

it('counts 0 and No as completed', () => {
  expect(getProgress({ antennaGain: 0, grounded: false }).completedCount).toBe(2);
});

it('does not count an invalid answer as completed', () => {
  expect(getProgress({ antennaHeight: 151 }).completedCount).toBe(0);
});

it('counts the questions that an answer makes required', () => {
  expect(getProgress({ cbsdCategory: 'B' }).requiredCount).toBe(getProgress({}).requiredCount + 3);
});

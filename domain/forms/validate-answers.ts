import {
  listVisibleQuestions,
  type FormDefinition,
  type FormState,
  type Question,
} from '@/domain/forms/layout';
import { MAX_HEIGHT_M } from '@/domain/limits';
import type { Problem } from '@/domain/problems';
import { getByteLength, isMacAddress } from '@/domain/records/fields';
import type { FormField } from '@/domain/records/form-template';
import type { Answer } from '@/domain/records/survey-response';

/** 0 and `false` are answers. */
export function isAnswered(answer: Answer | undefined): answer is NonNullable<Answer> {
  if (typeof answer === 'string') {
    return answer.trim() !== '';
  }
  return Array.isArray(answer) ? answer.length > 0 : answer !== null && answer !== undefined;
}

function validateNumber(field: FormField, answer: Answer): Problem | null {
  if (typeof answer !== 'number') {
    return { code: 'not_a_number' };
  }
  const isHeight = field.kind === 'height';
  const min = Math.max(field.min ?? -Infinity, isHeight ? 0 : -Infinity);
  const max = Math.min(field.max ?? Infinity, isHeight ? MAX_HEIGHT_M : Infinity);
  if (answer < min) {
    return { code: 'too_small', params: { min } };
  }
  if (answer > max) {
    return { code: 'too_large', params: { max } };
  }
  return field.integer && !Number.isInteger(answer) ? { code: 'not_integer' } : null;
}

function validateText(field: FormField, answer: Answer): Problem | null {
  if (typeof answer !== 'string') {
    return { code: 'invalid_value' };
  }
  if (field.maxBytes !== undefined && getByteLength(answer) > field.maxBytes) {
    return { code: 'too_many_bytes', params: { max: field.maxBytes } };
  }
  return field.format === 'mac' && !isMacAddress(answer) ? { code: 'invalid_mac' } : null;
}

export function validateAnswer(question: Question, answer: Answer | undefined): Problem | null {
  const { field } = question;
  if (!isAnswered(answer)) {
    return question.isRequired ? { code: 'required' } : null;
  }
  switch (field.kind) {
    case 'number':
    case 'height':
      return validateNumber(field, answer);
    case 'text':
    case 'barcode':
      return validateText(field, answer);
    case 'select':
      return field.options?.some((option) => option === answer) ? null : { code: 'invalid_option' };
    case 'bool':
      return typeof answer === 'boolean' ? null : { code: 'invalid_value' };
    case 'photo':
      return Array.isArray(answer) || typeof answer === 'string' ? null : { code: 'invalid_value' };
  }
}

/** The problems that block a submission, in form order, each with its answer key as `field`. */
export function validateAnswers(form: FormDefinition, state: FormState): Problem[] {
  const problems: Problem[] = [];
  for (const question of listVisibleQuestions(form, state)) {
    const problem = validateAnswer(question, state.values[question.answerKey]);
    if (problem) {
      problems.push({ ...problem, field: question.answerKey });
    }
  }
  return problems;
}

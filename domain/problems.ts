import type { z } from 'zod';
import { interpolateMessage } from '@/domain/interpolate-message';
import englishMessages from '@/locales/en/rules.json';

type ProblemCode = keyof typeof englishMessages;

/** Why a rule refused a write. The app shows it as `t('rules:<code>', params)`. */
export type Problem = {
  readonly code: ProblemCode;
  /** The record field, or for a survey answer its answer key. */
  readonly field?: string;
  readonly params?: Readonly<Record<string, string | number>>;
};

/** Keeps a refusal, which the server stores with the item's receipt, small. */
const MAX_PROBLEM_COUNT = 100;

function isProblemCode(text: string): text is ProblemCode {
  return text in englishMessages;
}

function describeIssue(issue: z.core.$ZodIssue): Problem {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'array'
        ? { code: 'required' }
        : { code: 'too_small', params: { min: Number(issue.minimum) } };
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'too_long' : 'too_large',
        params: { max: Number(issue.maximum) },
      };
    case 'invalid_type':
      return { code: issue.expected === 'int' ? 'not_integer' : 'invalid_value' };
    case 'invalid_value':
      return { code: 'invalid_option' };
    case 'custom':
      return isProblemCode(issue.message)
        ? { code: issue.message, params: issue.params }
        : { code: 'invalid_value' };
    default:
      return { code: 'invalid_value' };
  }
}

export type Validation<Value> =
  | { readonly isValid: true; readonly value: Value }
  | { readonly isValid: false; readonly problems: readonly Problem[] };

export function acceptValue<Value>(value: Value): Validation<Value> {
  return { isValid: true, value };
}

export function rejectValue(problem: Problem): Validation<never> {
  return { isValid: false, problems: [problem] };
}

export function validateSchema<Value>(schema: z.ZodType<Value>, input: unknown): Validation<Value> {
  const result = schema.safeParse(input);
  if (result.success) {
    return acceptValue(result.data);
  }
  // Zod copies its options on each call, which costs as much as parsing a valid record.
  const { error = result.error } = schema.safeParse(input, { reportInput: true });
  const problems = error.issues.slice(0, MAX_PROBLEM_COUNT).map((issue) => ({
    ...describeIssue(issue),
    // An invalid key is itself unstorable input, so the problem names its parent.
    field: (issue.code === 'invalid_key' ? issue.path.slice(0, -1) : issue.path).join('.'),
  }));
  return { isValid: false, problems };
}

/** The English text of `problems`, for API clients and logs. */
export function formatProblems(problems: readonly Problem[]): string {
  return problems
    .map(({ code, field, params }) => {
      const message = interpolateMessage(englishMessages[code], params);
      return field ? `${field}: ${message}` : message;
    })
    .join(' ');
}

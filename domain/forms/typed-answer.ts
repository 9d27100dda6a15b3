import { isLengthField } from '@/domain/forms/format-answer';
import type { Problem, Validation } from '@/domain/problems';
import type { FormField } from '@/domain/records/form-template';
import type { UnitSystem } from '@/domain/records/org';
import type { Answer } from '@/domain/records/survey-response';
import { parseDecimal, roundTo } from '@/domain/units/decimal';
import { formatLength, parseLength } from '@/domain/units/length';

export function isNumericField({ kind }: Pick<FormField, 'kind'>): boolean {
  return kind === 'number' || kind === 'height';
}

function parseNumber(field: FormField, text: string, units: UnitSystem): Validation<number> {
  return isLengthField(field) ? parseLength(text, units) : parseDecimal(text);
}

/** Text that a numeric field cannot read is kept as it is, so that the draft loses no keystroke. */
export function parseTypedAnswer(field: FormField, text: string, units: UnitSystem): Answer {
  if (text === '') {
    return null;
  }
  const number = isNumericField(field) ? parseNumber(field, text, units) : null;
  return number?.isValid ? number.value : text;
}

/** The text with which an input shows a stored answer. */
export function formatTypedAnswer(field: FormField, answer: Answer, units: UnitSystem): string {
  if (typeof answer === 'number' && isLengthField(field)) {
    return units === 'metric' ? String(roundTo(answer, 3)) : formatLength(answer, units);
  }
  return String(answer ?? '');
}

/** Why a numeric field could not read the text that it holds, such as an ambiguous "1,250". */
export function findTypingProblem(
  field: FormField,
  answer: Answer,
  units: UnitSystem,
): Problem | undefined {
  if (!isNumericField(field) || typeof answer !== 'string' || answer.trim() === '') {
    return undefined;
  }
  const number = parseNumber(field, answer, units);
  return number.isValid ? undefined : number.problems[0];
}

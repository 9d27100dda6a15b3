import type { FormField } from '@/domain/records/form-template';
import type { Answer } from '@/domain/records/survey-response';

export type PlausibilityWarning = {
  readonly code: 'unusually_low' | 'unusually_high';
  readonly limit: number;
};

/** Checks `answer` against `warnMin` and `warnMax`, which never block a submission. */
export function checkPlausibility(
  { warnMin, warnMax }: FormField,
  answer: Answer | undefined,
): PlausibilityWarning | null {
  if (typeof answer !== 'number') {
    return null;
  }
  if (typeof warnMin === 'number' && answer < warnMin) {
    return { code: 'unusually_low', limit: warnMin };
  }
  if (typeof warnMax === 'number' && answer > warnMax) {
    return { code: 'unusually_high', limit: warnMax };
  }
  return null;
}

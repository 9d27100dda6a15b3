import type { FormField } from '@/domain/records/form-template';
import type { Answer } from '@/domain/records/survey-response';
import { listAnswers, type ReviewedSurvey } from '@/domain/review/job-review';

type AnswerComparison = {
  readonly answerKey: string;
  readonly label: string;
  /** By candidate id. Each has its own field, since template versions may differ. */
  readonly cells: Map<string, { readonly field: FormField; readonly answer: Answer }>;
};

/** The questions, other than photos, that `surveys` answer differently. */
export function listDifferingAnswers(surveys: readonly ReviewedSurvey[]): AnswerComparison[] {
  const comparisons = new Map<string, AnswerComparison>();
  for (const survey of surveys) {
    const answers = listAnswers({ ...survey, returnedSurvey: null }, []);
    for (const { answerKey, label, field, answer } of answers) {
      const comparison = comparisons.get(answerKey) ?? { answerKey, label, cells: new Map() };
      comparison.cells.set(survey.candidate.id, { field, answer });
      comparisons.set(answerKey, comparison);
    }
  }
  return [...comparisons.values()].filter(({ cells }) => {
    const answers = surveys.map(({ candidate }) => cells.get(candidate.id)?.answer);
    return new Set(answers).size > 1;
  });
}

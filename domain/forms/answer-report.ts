import isEqual from 'fast-deep-equal';
import {
  getAnswerKey,
  getInstanceCount,
  listVisibleQuestions,
  type FormDefinition,
  type FormState,
} from '@/domain/forms/layout';
import { isAnswered } from '@/domain/forms/validate-answers';
import type { FormField, FormSection } from '@/domain/records/form-template';
import type { Photo } from '@/domain/records/photo';
import type { Answer } from '@/domain/records/survey-response';

type SurveyVersion = FormState & { readonly photos: readonly Pick<Photo, 'fieldKey' | 'fileId'>[] };

export type ReportRow = {
  readonly field: FormField;
  readonly answerKey: string;
  /** Null only if the previous version had an answer. */
  readonly answer: Answer;
  readonly change: { readonly previousAnswer: Answer } | null;
};

type ReportSection = {
  readonly section: FormSection | null;
  readonly instanceIndex: number;
  readonly rows: readonly ReportRow[];
};

function getVisibleAnswers(form: FormDefinition, version: SurveyVersion): Map<string, Answer> {
  // A copied photo has a new id, so versions are compared by file.
  const listFileIds = (answerKey: string): string[] =>
    version.photos.flatMap(({ fieldKey, fileId }) => (fieldKey === answerKey ? fileId : [])).sort();
  return new Map(
    listVisibleQuestions(form, version).map(({ field, answerKey }) => {
      const answer = field.kind === 'photo' ? listFileIds(answerKey) : version.values[answerKey];
      return [answerKey, isAnswered(answer) ? answer : null];
    }),
  );
}

/** The answered questions of `current` by section, with those that differ from `previous` marked. */
export function buildAnswerReport(
  form: FormDefinition,
  current: SurveyVersion,
  previous: SurveyVersion = current,
): ReportSection[] {
  const answers = getVisibleAnswers(form, current);
  const previousAnswers = previous === current ? answers : getVisibleAnswers(form, previous);

  function buildRow(field: FormField, instanceIndex: number): ReportRow {
    const answerKey = getAnswerKey(field.key, instanceIndex);
    const answer = answers.get(answerKey) ?? null;
    const previousAnswer = previousAnswers.get(answerKey) ?? null;
    const change = isEqual(answer, previousAnswer) ? null : { previousAnswer };
    return { field, answerKey, answer, change };
  }

  return [null, ...form.sections]
    .flatMap((section) => {
      const fields = form.fields.filter((field) => field.section === section?.key);
      const length = Math.max(
        getInstanceCount(section, current),
        getInstanceCount(section, previous),
      );
      return Array.from({ length }, (_, instanceIndex) => ({
        section,
        instanceIndex,
        rows: fields
          .map((field) => buildRow(field, instanceIndex))
          .filter(({ answer, change }) => answer !== null || change),
      }));
    })
    .filter(({ rows }) => rows.length > 0);
}

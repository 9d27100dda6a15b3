import { omitPhotoAnswers } from '@/domain/forms/draft-copy';
import { listVisibleQuestions, type FormDefinition, type FormState } from '@/domain/forms/layout';
import { isAnswered, validateAnswer } from '@/domain/forms/validate-answers';
import type { HeightMethod } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import type { Answer, Answers, SurveyResponse } from '@/domain/records/survey-response';

/** The part of a survey that the form edits. */
export type DraftState = Pick<SurveyResponse, 'values' | 'repeatCounts' | 'heightMethods'>;

export const EMPTY_DRAFT: DraftState = { values: {}, repeatCounts: {}, heightMethods: {} };

export function pickDraftState({ values, repeatCounts, heightMethods }: DraftState): DraftState {
  return { values, repeatCounts, heightMethods };
}

function setEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  const { [key]: _, ...otherEntries } = record;
  return value === null ? otherEntries : { ...record, [key]: value };
}

/** A null `answer` clears the question. */
export function setAnswer(
  draft: DraftState,
  answerKey: string,
  answer: Answer,
  heightMethod: HeightMethod | null = null,
): DraftState {
  return {
    ...draft,
    values: setEntry(draft.values, answerKey, answer),
    heightMethods: setEntry(draft.heightMethods, answerKey, answer === null ? null : heightMethod),
  };
}

/** The values of `state`, with the photo ids of each visible photo field that has photos. */
export function addPhotoAnswers(
  form: FormDefinition,
  state: FormState,
  photos: readonly Pick<Photo, 'id' | 'fieldKey'>[],
): Answers {
  const values = omitPhotoAnswers(state.values);
  for (const { field, answerKey } of listVisibleQuestions(form, state)) {
    const photoIds = photos.filter(({ fieldKey }) => fieldKey === answerKey).map(({ id }) => id);
    if (field.kind === 'photo' && photoIds.length > 0) {
      values[answerKey] = photoIds;
    }
  }
  return values;
}

/** The answers to visible questions that pass validation, in form order. */
export function pickValidAnswers(form: FormDefinition, state: FormState): Answers {
  const entries = listVisibleQuestions(form, state).flatMap((question) => {
    const answer = state.values[question.answerKey];
    const isValid = isAnswered(answer) && validateAnswer(question, answer) === null;
    return isValid ? [[question.answerKey, answer] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** A start for another candidate: no photos, and no height that counts as measured there. */
export function copyAnswers(form: FormDefinition, source: FormState): DraftState {
  return {
    values: omitPhotoAnswers(pickValidAnswers(form, source)),
    repeatCounts: source.repeatCounts,
    heightMethods: {},
  };
}

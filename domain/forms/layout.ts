import { groupBy } from '@/domain/group-by';
import type {
  FieldCondition,
  FormField,
  FormSection,
  FormTemplate,
} from '@/domain/records/form-template';
import type { Answer, SurveyResponse } from '@/domain/records/survey-response';

export type FormDefinition = Pick<FormTemplate, 'sections' | 'fields'>;
export type FormState = Pick<SurveyResponse, 'values' | 'repeatCounts'>;

/** A field as it is asked: in one instance of its section, with its conditions evaluated. */
export type Question = {
  readonly field: FormField;
  readonly answerKey: string;
  readonly isRequired: boolean;
};

export type SectionInstance = {
  /** Null for the fields that name no section. */
  readonly section: FormSection | null;
  readonly instanceIndex: number;
  readonly questions: readonly Question[];
};

export function getAnswerKey(fieldKey: string, instanceIndex: number): string {
  return instanceIndex === 0 ? fieldKey : `${fieldKey}__${instanceIndex + 1}`;
}

export function getInstanceCount(section: FormSection | null, state: FormState): number {
  return section?.repeatLabel ? (state.repeatCounts[section.key] ?? 1) : 1;
}

/** By field key, so that a condition in a repeating section reads its own instance. */
type VisibleAnswers = Map<string, Answer | undefined>;

function isMet(condition: FieldCondition, visibleAnswers: VisibleAnswers): boolean {
  return condition.anyOf.some((expected) => expected === visibleAnswers.get(condition.key));
}

/** Also adds the answers of `fields` to `visibleAnswers`. */
function listQuestions(
  fields: readonly FormField[],
  instanceIndex: number,
  state: FormState,
  visibleAnswers: VisibleAnswers,
): Question[] {
  const questions: Question[] = [];
  for (const field of fields) {
    const { key, showWhen, required, requiredWhen } = field;
    const answerKey = getAnswerKey(key, instanceIndex);
    const isVisible = !showWhen || isMet(showWhen, visibleAnswers);
    visibleAnswers.set(key, isVisible ? state.values[answerKey] : undefined);
    if (isVisible) {
      const isRequired = required || (!!requiredWhen && isMet(requiredWhen, visibleAnswers));
      questions.push({ field, answerKey, isRequired });
    }
  }
  return questions;
}

/**
 * The sections and questions that the answers so far make visible, in order.
 * A hidden question keeps its stored answer, but satisfies no condition.
 */
export function listSectionInstances(form: FormDefinition, state: FormState): SectionInstance[] {
  const visibleAnswers: VisibleAnswers = new Map();
  const fieldsBySection = groupBy(form.fields, ({ section }) => section);
  const instances: SectionInstance[] = [];
  for (const section of [null, ...form.sections]) {
    if (section?.showWhen && !isMet(section.showWhen, visibleAnswers)) {
      continue;
    }
    const fields = fieldsBySection.get(section?.key) ?? [];
    for (let index = 0; index < getInstanceCount(section, state); index += 1) {
      const questions = listQuestions(fields, index, state, visibleAnswers);
      instances.push({ section, instanceIndex: index, questions });
    }
  }
  return instances.filter((instance) => instance.questions.length > 0);
}

export function listVisibleQuestions(form: FormDefinition, state: FormState): Question[] {
  const questionLists = listSectionInstances(form, state).map((instance) => instance.questions);
  // Over ten times faster than `flat`.
  return ([] as Question[]).concat(...questionLists);
}

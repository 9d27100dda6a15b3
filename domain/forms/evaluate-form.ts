import { listCbrsWarnings, type CbrsWarning } from '@/domain/cbrs/warnings';
import {
  listSectionInstances,
  type FormDefinition,
  type FormState,
  type Question,
} from '@/domain/forms/layout';
import { isAnswered, validateAnswers } from '@/domain/forms/validate-answers';
import { listShortfalls, type Shortfall } from '@/domain/make-ready/check-clearances';
import type { ClearanceOverrides } from '@/domain/make-ready/clearances';
import type { Problem } from '@/domain/problems';
import type { FormSection } from '@/domain/records/form-template';

/** A visible section, with the questions of each of its instances. */
export type FormPage = {
  /** The section's key, or '' for the fields that name no section. */
  readonly key: string;
  readonly section: FormSection | null;
  readonly instances: readonly (readonly Question[])[];
};

export type Progress = {
  readonly requiredCount: number;
  /** The required questions that have a valid answer. */
  readonly completedCount: number;
  readonly problemCount: number;
  readonly hasAnswers: boolean;
  /** Whether a question has a CBRS warning or a clearance shortfall. */
  readonly hasWarnings: boolean;
};

export type FormEvaluation = {
  readonly pages: readonly FormPage[];
  readonly progress: Progress;
  /** In the order of `pages`. */
  readonly pageProgress: readonly Progress[];
  readonly problems: readonly Problem[];
  readonly cbrsWarnings: readonly CbrsWarning[];
  readonly shortfalls: readonly Shortfall[];
};

function listPages(form: FormDefinition, state: FormState): FormPage[] {
  const allInstances = listSectionInstances(form, state);
  return [...new Set(allInstances.map(({ section }) => section))].map((section) => ({
    key: section?.key ?? '',
    section,
    instances: allInstances
      .filter((instance) => instance.section === section)
      .map(({ questions }) => questions),
  }));
}

/** Everything that the form derives from its answers. `state` must include the photo answers. */
export function evaluateForm(
  form: FormDefinition,
  state: FormState,
  clearanceOverrides: ClearanceOverrides,
): FormEvaluation {
  const pages = listPages(form, state);
  const problems = validateAnswers(form, state);
  const problemKeys = new Set(problems.map(({ field }) => field));
  const cbrsWarnings = listCbrsWarnings(form, state);
  const shortfalls = listShortfalls(form, state, clearanceOverrides);
  const warningKeys = new Set([...cbrsWarnings, ...shortfalls].map(({ field }) => field));

  function measureProgress(questions: readonly Question[]): Progress {
    const required = questions.filter(({ isRequired }) => isRequired);
    return {
      requiredCount: required.length,
      completedCount: required.filter(({ answerKey }) => !problemKeys.has(answerKey)).length,
      problemCount: questions.filter(({ answerKey }) => problemKeys.has(answerKey)).length,
      hasAnswers: questions.some(({ answerKey }) => isAnswered(state.values[answerKey])),
      hasWarnings: questions.some(({ answerKey }) => warningKeys.has(answerKey)),
    };
  }

  return {
    pages,
    progress: measureProgress(pages.flatMap(({ instances }) => instances.flat())),
    pageProgress: pages.map(({ instances }) => measureProgress(instances.flat())),
    problems,
    cbrsWarnings,
    shortfalls,
  };
}

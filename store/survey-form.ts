import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { addPhotoAnswers, setAnswer, type DraftState } from '@/domain/forms/draft-state';
import { evaluateForm, type FormEvaluation } from '@/domain/forms/evaluate-form';
import type { FormDefinition } from '@/domain/forms/layout';
import type { ClearanceOverrides } from '@/domain/make-ready/clearances';
import type { HeightMethod } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import type { Answer } from '@/domain/records/survey-response';

type FormInputs = {
  readonly draft: DraftState;
  readonly photos: readonly Photo[];
  readonly clearanceOverrides: ClearanceOverrides;
};

export type SurveyFormState = FormInputs & {
  readonly evaluation: FormEvaluation;
  readonly pageKey: string;
  /** Set by a refused submission. Until then, an unanswered question shows no error. */
  readonly showsAllErrors: boolean;
  /** The question to scroll to. Each request is a new object. */
  readonly scrollRequest: { readonly answerKey: string } | null;
};

export function selectPageIndex({ evaluation, pageKey }: SurveyFormState): number {
  const index = evaluation.pages.findIndex(({ key }) => key === pageKey);
  return Math.max(index, 0);
}

/** The state of one open form. */
export class SurveyForm {
  readonly state: StoreApi<SurveyFormState>;

  constructor(
    readonly template: FormDefinition,
    draft: DraftState,
  ) {
    const inputs = { draft, photos: [], clearanceOverrides: {} };
    this.state = createStore<SurveyFormState>(() => ({
      ...inputs,
      evaluation: this.evaluateInputs(inputs),
      pageKey: '',
      showsAllErrors: false,
      scrollRequest: null,
    }));
  }

  setInputs(changes: Partial<FormInputs>): void {
    this.state.setState((state) => ({
      ...changes,
      // Unchanged parts keep their identity, so the components that select them do not render.
      evaluation: replaceEqualDeep(state.evaluation, this.evaluateInputs({ ...state, ...changes })),
    }));
  }

  updateDraft(update: (draft: DraftState) => DraftState): void {
    this.setInputs({ draft: update(this.state.getState().draft) });
  }

  setAnswer(answerKey: string, answer: Answer, heightMethod?: HeightMethod): void {
    this.updateDraft((draft) => setAnswer(draft, answerKey, answer, heightMethod));
  }

  openPage(pageIndex: number): void {
    const page = this.state.getState().evaluation.pages[pageIndex];
    if (page) {
      this.state.setState({ pageKey: page.key, scrollRequest: null });
    }
  }

  showQuestion(answerKey: string): void {
    const page = this.state
      .getState()
      .evaluation.pages.find(({ instances }) =>
        instances.flat().some((question) => question.answerKey === answerKey),
      );
    if (page) {
      this.state.setState({ pageKey: page.key, scrollRequest: { answerKey } });
    }
  }

  /** Marks every problem and moves to the first. Returns how many there are. */
  showProblems(): number {
    const { problems } = this.state.getState().evaluation;
    const firstKey = problems[0]?.field;
    if (firstKey) {
      this.state.setState({ showsAllErrors: true });
      this.showQuestion(firstKey);
    }
    return problems.length;
  }

  private evaluateInputs({ draft, photos, clearanceOverrides }: FormInputs): FormEvaluation {
    const values = addPhotoAnswers(this.template, draft, photos);
    return evaluateForm(this.template, { ...draft, values }, clearanceOverrides);
  }
}

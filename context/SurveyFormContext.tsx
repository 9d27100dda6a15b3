import { createContext } from 'react';
import type { FormSection } from '@/domain/records/form-template';
import type { SurveyForm } from '@/store/survey-form';

export type SurveyFormScope = {
  readonly form: SurveyForm;
  /** Null in a template's preview, where nothing is saved. */
  readonly subject: {
    readonly surveyId: string;
    readonly siteId: string;
    readonly candidateId: string;
  } | null;
  readonly deleteInstance: (section: FormSection, instanceIndex: number) => Promise<void>;
};

export const SurveyFormContext = createContext<SurveyFormScope | null>(null);

import { use } from 'react';
import { SurveyFormContext, type SurveyFormScope } from '@/context/SurveyFormContext';

export function useFormScope(): SurveyFormScope {
  const scope = use(SurveyFormContext);
  if (!scope) {
    throw new Error('useFormScope was called outside SurveyFormContext.');
  }
  return scope;
}

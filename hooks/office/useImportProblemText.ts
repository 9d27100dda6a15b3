import { useTranslation } from 'react-i18next';
import type { ImportProblem } from '@/domain/imports/problems';

export function useImportProblemText(): (problem: ImportProblem) => string {
  const { t } = useTranslation('importProblems');
  // Outside `replace`, i18next would read the longitude `lng` as its language option.
  return ({ code, params }) => t(code, { replace: params });
}

import { useTranslation } from 'react-i18next';
import type { Candidate } from '@/domain/records/candidate';

export function useCandidateName(): (candidate: Pick<Candidate, 'kind' | 'label'>) => string {
  const { t } = useTranslation(['sites', 'labels']);
  return ({ kind, label }) =>
    kind === 'primary' ? t('labels:candidateKind.primary') : t('alternateName', { label });
}

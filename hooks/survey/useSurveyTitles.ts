import { useTranslation } from 'react-i18next';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import type { SurveyContext } from '@/services/queries/surveys';

export function useSurveyTitles({ template, site, candidate }: SurveyContext): {
  readonly title: string;
  readonly subtitle: string;
} {
  const { t } = useTranslation('labels');
  const getCandidateName = useCandidateName();
  return {
    title: t(`jobType.${template.type}`),
    subtitle: `${getCandidateName(candidate)} · ${site.name}`,
  };
}

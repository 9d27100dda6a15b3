import { useTranslation } from 'react-i18next';
import type { JobListItem } from '@/services/queries/jobs';

type RowText = { readonly title: string; readonly subtitle: string };

export function useJobRowText(): (item: JobListItem) => RowText {
  const { t } = useTranslation(['jobs', 'labels']);
  return ({ job, siteName, siteCode, assigneeName }) => ({
    title: siteName ?? t('siteNotSynced'),
    subtitle: [siteCode, t(`labels:jobType.${job.type}`), assigneeName].filter(Boolean).join(' · '),
  });
}

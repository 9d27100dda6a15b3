import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/Status/ProgressBar';
import { AppText } from '@/components/Text/AppText';
import type { AuditEntry } from '@/domain/assets/job-work';

export function AuditProgress({
  entries,
}: {
  readonly entries: readonly AuditEntry[];
}): ReactElement | null {
  const { t } = useTranslation('assets');
  if (entries.length === 0) {
    return null;
  }
  const checkedCount = entries.filter(({ result }) => result !== null).length;
  const label = t('audit.progress', { checked: checkedCount, total: entries.length });
  return (
    <>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar
        label={label}
        fraction={checkedCount / entries.length}
        fill={checkedCount === entries.length ? 'green' : 'blue'}
      />
    </>
  );
}

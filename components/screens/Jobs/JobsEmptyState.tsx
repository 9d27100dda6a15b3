import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { NoSitesState } from '@/components/Site/NoSitesState';
import { EmptyState } from '@/components/State/EmptyState';
import { countActiveFilters, NO_JOB_FILTERS } from '@/domain/jobs/job-view';
import { isOfficeRole } from '@/domain/records/user';
import { useSiteCount } from '@/hooks/sites/useSiteCount';
import { useSession } from '@/hooks/useSession';
import type { JobViewProps } from '@/components/screens/Jobs/job-view-props';

type JobsEmptyStateProps = JobViewProps & {
  /** Of the user's jobs in any view. */
  readonly jobCount: number;
};

export function JobsEmptyState({ jobCount, view, onChange }: JobsEmptyStateProps): ReactElement {
  const { t } = useTranslation('jobs');
  const isOffice = isOfficeRole(useSession().user.role);
  const siteCount = useSiteCount();

  if (isOffice && siteCount === 0) {
    return <NoSitesState />;
  }
  if (jobCount === 0) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title={t('empty.all.title')}
        message={t(isOffice ? 'empty.officeMessage' : 'empty.all.message')}
      />
    );
  }
  const hasSearch = view.search.trim() !== '';
  const hasFilters = countActiveFilters(view) > 0;
  if (!hasSearch && !hasFilters) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t(`empty.${view.group}.title`)}
        message={t(`empty.${view.group}.message`)}
      />
    );
  }
  return (
    <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')}>
      {(hasFilters || view.group !== 'all') && (
        <Button
          variant="secondary"
          label={t(hasSearch ? 'noMatch.searchAll' : 'filters.clear')}
          onPress={() =>
            onChange({ ...view, ...NO_JOB_FILTERS, group: hasSearch ? 'all' : view.group })
          }
        />
      )}
    </EmptyState>
  );
}

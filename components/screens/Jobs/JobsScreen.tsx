import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobRow } from '@/components/Job/JobRow';
import { Screen } from '@/components/Layout/Screen';
import { RowList } from '@/components/List/RowList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { JOB_LIST_ENTITIES, listJobs } from '@/services/queries/jobs';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, loadMore } = usePagedQuery({
    key: ['jobList'],
    entities: JOB_LIST_ENTITIES,
    query: (db, limit) => listJobs(db, {}, limit),
  });
  return (
    <Screen isTab title={t('tabs.jobs')}>
      <RowList
        data={query.data}
        renderItem={({ item }) => <JobRow item={item} />}
        onEndReached={loadMore}
      />
    </Screen>
  );
}

import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { JobRow } from '@/components/Job/JobRow';
import { Screen } from '@/components/Layout/Screen';
import { QueryList } from '@/components/List/QueryList';
import type { HeaderProps } from '@/components/Menu/StackHeader';
import { jobListParamsSchema, type JobListParams } from '@/components/screens/Office/job-list-link';
import { EmptyState } from '@/components/State/EmptyState';
import { OPEN_JOB_STATUSES, type Job } from '@/domain/records/job';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { JOB_LIST_ENTITIES, listJobs, type JobFilter } from '@/services/queries/jobs';
import { getRecordRoute } from '@/utils/get-record-route';

type ListDefinition = HeaderProps & { readonly filter: JobFilter; readonly reassignPath?: string };

function useListDefinition(params: JobListParams): ListDefinition {
  const { t } = useTranslation(['office', 'labels']);
  const { formatCalendarDate } = useDateFormat();
  const today = useToday();
  const assignee = useRecord('user', params.list === 'assignee' ? params.assigneeId : null).data;

  switch (params.list) {
    case 'overdue':
      return {
        title: t('overdue.title'),
        filter: { overdueOn: today },
        reassignPath: '/office/reassign?overdue=true',
      };
    case 'status':
      return {
        title: t(`labels:jobStatus.${params.status}`),
        filter: { statuses: [params.status] },
      };
    case 'assignee':
      return {
        title: t('load.openJobs'),
        subtitle: assignee?.name,
        filter: { statuses: OPEN_JOB_STATUSES, assigneeId: params.assigneeId },
        reassignPath: `/office/reassign?assigneeId=${params.assigneeId}`,
      };
    case 'approvals':
      return {
        title: t('labels:jobStatus.approved'),
        subtitle: t('approvals.weekOf', { date: formatCalendarDate(params.start) }),
        filter: { statuses: ['approved'], reviewedBetween: params },
      };
  }
}

function openJob(job: Job): void {
  const isOpen = OPEN_JOB_STATUSES.includes(job.status);
  router.navigate(
    isOpen ? getRecordRoute({ entity: 'job', record: job }) : `/office/review/${job.id}`,
  );
}

function FilteredJobs({ params }: { readonly params: JobListParams }): ReactElement {
  const { t } = useTranslation('office');
  const { filter, reassignPath, ...header } = useListDefinition(params);
  const { query, loadMore } = usePagedQuery({
    key: ['officeJobs', filter],
    entities: JOB_LIST_ENTITIES,
    query: (db, limit) => listJobs(db, filter, limit),
  });
  const footer = !!reassignPath && !!query.data?.length && (
    <Button
      icon="swap-horizontal"
      label={t('reassign.title')}
      onPress={() => router.navigate(reassignPath)}
    />
  );

  return (
    <Screen {...header} footer={footer}>
      <QueryList
        query={query}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <JobRow item={item} onPress={() => openJob(item.job)} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            title={t('noJobs.title')}
            message={t('noJobs.message')}
          />
        }
      />
    </Screen>
  );
}

export function FilteredJobsScreen(): ReactElement {
  const params = jobListParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <FilteredJobs params={params} /> : <Redirect href="/office" />;
}

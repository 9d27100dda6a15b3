import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { RowList } from '@/components/List/RowList';
import { QueryView } from '@/components/State/QueryView';
import { DEFAULT_JOB_VIEW } from '@/domain/jobs/job-view';
import { isOfficeRole } from '@/domain/records/user';
import { useJobCounts } from '@/hooks/jobs/useJobCounts';
import { useJobList } from '@/hooks/jobs/useJobList';
import { useSiteCount } from '@/hooks/sites/useSiteCount';
import { useSession } from '@/hooks/useSession';
import { FirstSyncBanner } from '@/components/State/FirstSyncBanner';
import { JobCountCards } from '@/components/screens/Jobs/JobCountCards';
import { JobListControls } from '@/components/screens/Jobs/JobListControls';
import { JobListRow } from '@/components/screens/Jobs/JobListRow';
import { JobsEmptyState } from '@/components/screens/Jobs/JobsEmptyState';
import { SyncBadge } from '@/components/screens/Jobs/SyncBadge';
import { WithdrawnJobsSection } from '@/components/screens/Jobs/WithdrawnJobsSection';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const isOffice = isOfficeRole(useSession().user.role);
  const [view, setView] = useState(DEFAULT_JOB_VIEW);
  const { query, loadMore } = useJobList(view);
  const counts = useJobCounts();
  const hasSites = Boolean(useSiteCount());
  const items = query.data ?? [];
  const hasJobs = items.length > 0 || Boolean(counts?.all) || view !== DEFAULT_JOB_VIEW;

  const footer = isOffice && (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="stats-chart-outline"
        label={t('office')}
        onPress={() => router.navigate('/office')}
      />
      {hasSites && (
        <Button
          icon="add"
          label={t('newJob')}
          onPress={() => router.navigate('/office/job-editor')}
        />
      )}
    </ButtonRow>
  );

  // The controls scroll away with the list, which needs the room on a small phone.
  const header = (
    <ListControls>
      <FirstSyncBanner />
      {hasJobs && counts && <JobCountCards counts={counts} view={view} onChange={setView} />}
      {hasJobs && <JobListControls view={view} onChange={setView} />}
    </ListControls>
  );

  return (
    <Screen isTab title={t('common:tabs.jobs')} actions={<SyncBadge />} footer={footer}>
      <RowList
        data={items}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item, index }) => (
          <JobListRow
            item={item}
            isFirstOfStatus={items[index - 1]?.job.status !== item.job.status}
          />
        )}
        onEndReached={loadMore}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={query}>
            {() =>
              counts && <JobsEmptyState jobCount={counts.all} view={view} onChange={setView} />
            }
          </QueryView>
        }
        ListFooterComponent={<WithdrawnJobsSection />}
      />
    </Screen>
  );
}

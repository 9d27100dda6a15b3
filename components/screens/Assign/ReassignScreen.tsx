import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DueDateMark } from '@/components/Job/DueDateMark';
import { ListControls } from '@/components/List/ListControls';
import { ListRow } from '@/components/List/ListRow';
import { QueryList } from '@/components/List/QueryList';
import { SearchField } from '@/components/List/SearchField';
import { ReassignForm } from '@/components/screens/Assign/ReassignForm';
import { SelectionBar } from '@/components/screens/Assign/SelectionBar';
import { SelectionScreen } from '@/components/screens/Assign/SelectionScreen';
import { EmptyState } from '@/components/State/EmptyState';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { OPEN_JOB_STATUSES } from '@/domain/records/job';
import { useJobRowText } from '@/hooks/office/useJobRowText';
import { useSelection } from '@/hooks/office/useSelection';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { JOB_LIST_ENTITIES, listJobIds, listJobs } from '@/services/queries/jobs';

export function ReassignScreen(): ReactElement {
  const { t } = useTranslation('office');
  const { assigneeId, overdue } = useLocalSearchParams<{ assigneeId?: string; overdue?: 'true' }>();
  const assignee = useRecord('user', assigneeId).data;
  const today = useToday();
  const getRowText = useJobRowText();
  const selection = useSelection();
  const { selectedIds, setSelected } = selection;
  const [search, setSearch] = useState('');

  const filter = { statuses: OPEN_JOB_STATUSES, assigneeId, overdueOn: overdue && today, search };
  const { query, loadMore } = usePagedQuery({
    key: ['reassignableJobs', filter],
    entities: JOB_LIST_ENTITIES,
    query: (db, limit) => listJobs(db, filter, limit),
  });
  const matchingIds = useLocalQuery({
    key: ['jobIds', filter],
    entities: JOB_LIST_ENTITIES,
    query: (db) => listJobIds(db, filter),
  }).data;

  return (
    <SelectionScreen
      title={t('reassign.title')}
      subtitle={overdue ? t('overdue.title') : assignee?.name}
      selectedCount={selectedIds.size}
      form={<ReassignForm selection={selection} />}
    >
      <ListControls>
        <SearchField label={t('reassign.search')} value={search} onChange={setSearch} />
        <SelectionBar selection={selection} matchingIds={matchingIds} />
      </ListControls>
      <QueryList
        query={query}
        extraData={selectedIds}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => (
          <ListRow
            {...getRowText(item)}
            isChecked={selectedIds.has(item.job.id)}
            onPress={() => setSelected([item.job.id], !selectedIds.has(item.job.id))}
          >
            <JobStatusPill status={item.job.status} />
            <DueDateMark job={item.job} />
          </ListRow>
        )}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            title={t('reassign.emptyTitle')}
            message={t('reassign.emptyMessage')}
          />
        }
      />
    </SelectionScreen>
  );
}

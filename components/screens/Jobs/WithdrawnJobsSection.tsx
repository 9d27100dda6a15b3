import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/Card/Divider';
import { JobRow } from '@/components/Job/JobRow';
import { ListHeading } from '@/components/List/ListHeading';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { JOB_LIST_ENTITIES, listWithdrawnJobsWithDrafts } from '@/services/queries/jobs';
import { useIsFocused } from 'expo-router';

const MAX_ROW_COUNT = 50;

/** Keeps the user's drafts reachable after the office has cancelled or reassigned their jobs. */
export function WithdrawnJobsSection(): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { user } = useSession();
  const { data: items = [] } = useLocalQuery({
    key: ['withdrawnJobs'],
    entities: [...JOB_LIST_ENTITIES, 'surveyResponse'],
    query: (db) => listWithdrawnJobsWithDrafts(db, user.id, MAX_ROW_COUNT),
    // Otherwise every autosave of an open survey would run the query again.
    enabled: useIsFocused(),
  });
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <ListHeading title={t('withdrawnJobs')} />
      {items.map((item, index) => (
        <Fragment key={item.job.id}>
          {index > 0 && <Divider />}
          <JobRow item={item} />
        </Fragment>
      ))}
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { DueDateMark } from '@/components/Job/DueDateMark';
import { ListRow } from '@/components/List/ListRow';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import type { JobListItem } from '@/services/queries/jobs';

export function OtherJobsSection({
  items,
}: {
  readonly items: readonly JobListItem[];
}): ReactElement | null {
  const { t } = useTranslation(['sites', 'labels']);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('otherJobs')}>
      <RowGroup>
        {items.map(({ job, assigneeName }) => (
          <ListRow
            key={job.id}
            title={t(`labels:jobType.${job.type}`)}
            subtitle={assigneeName}
            onPress={() => router.setParams({ jobId: job.id })}
          >
            <JobStatusPill status={job.status} />
            <DueDateMark job={job} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

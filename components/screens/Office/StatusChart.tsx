import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card/Section';
import { BarChart } from '@/components/screens/Office/BarChart';
import { openJobList } from '@/components/screens/Office/job-list-link';
import { QueryView } from '@/components/State/QueryView';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import { JOB_STATUSES } from '@/domain/records/job';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countJobsByStatus } from '@/services/queries/overview';

export function StatusChart(): ReactElement {
  const { t } = useTranslation(['office', 'labels']);
  const query = useLocalQuery({
    key: ['jobCountsByStatus'],
    entities: ['job'],
    query: countJobsByStatus,
  });
  return (
    <Section title={t('jobsByStatus')}>
      <QueryView query={query}>
        {(counts) => (
          <BarChart
            bars={JOB_STATUSES.map((status) => ({
              key: status,
              label: t(`labels:jobStatus.${status}`),
              count: counts[status] ?? 0,
              fill: JOB_STATUS_APPEARANCES[status].fill,
              onPress: () => openJobList({ list: 'status', status }),
            }))}
          />
        )}
      </QueryView>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card/Section';
import { BarChart } from '@/components/screens/Office/BarChart';
import { openJobList } from '@/components/screens/Office/job-list-link';
import { QueryView } from '@/components/State/QueryView';
import { Banner } from '@/components/Status/Banner';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { listAssigneeLoads } from '@/services/queries/overview';

export function LoadChart(): ReactElement {
  const { t } = useTranslation('office');
  const today = useToday();
  const query = useLocalQuery({
    key: ['assigneeLoads', today],
    entities: ['job', 'user'],
    query: (db) => listAssigneeLoads(db, today),
  });
  return (
    <Section title={t('load.title')}>
      <QueryView query={query}>
        {(loads) =>
          loads.length === 0 ? (
            <Banner tone="info" title={t('load.emptyTitle')} message={t('load.emptyMessage')} />
          ) : (
            <BarChart
              bars={loads.map(({ assigneeId, name, openCount, overdueCount }) => ({
                key: assigneeId,
                label: name,
                count: openCount,
                fill: 'blue',
                warning: overdueCount > 0 ? t('load.overdue', { count: overdueCount }) : null,
                onPress: () => openJobList({ list: 'assignee', assigneeId }),
              }))}
            />
          )
        }
      </QueryView>
    </Section>
  );
}

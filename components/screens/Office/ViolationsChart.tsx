import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card/Section';
import { BarChart } from '@/components/screens/Office/BarChart';
import { QueryView } from '@/components/State/QueryView';
import { SEVERITY_APPEARANCES } from '@/constants/appearances';
import { SEVERITIES } from '@/domain/records/violation';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countOpenViolations } from '@/services/queries/overview';

export function ViolationsChart(): ReactElement {
  const { t } = useTranslation(['office', 'labels']);
  const query = useLocalQuery({
    key: ['openViolationCounts'],
    entities: ['violation'],
    query: countOpenViolations,
  });
  return (
    <Section title={t('violations.title')}>
      <QueryView query={query}>
        {(counts) => (
          <BarChart
            bars={[...SEVERITIES].reverse().map((severity) => ({
              key: severity,
              label: t(`labels:severity.${severity}`),
              count: counts[severity] ?? 0,
              fill: SEVERITY_APPEARANCES[severity].fill,
              onPress: () => router.navigate(`/office/violations?severity=${severity}`),
            }))}
          />
        )}
      </QueryView>
    </Section>
  );
}

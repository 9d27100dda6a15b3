import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { ListHeading } from '@/components/List/ListHeading';
import { QueryList } from '@/components/List/QueryList';
import { SegmentedControl } from '@/components/List/SegmentedControl';
import { EmptyState } from '@/components/State/EmptyState';
import { ViolationRow } from '@/components/Violation/ViolationRow';
import { SEVERITIES } from '@/domain/records/violation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listOpenViolations } from '@/services/queries/overview';

export function OpenViolationsScreen(): ReactElement {
  const { t } = useTranslation(['office', 'labels', 'jobs']);
  const params = useLocalSearchParams();
  const severity = SEVERITIES.find((value) => value === params.severity) ?? 'high';
  const { query, loadMore } = usePagedQuery({
    key: ['openViolations', severity],
    entities: ['violation', 'site'],
    query: (db, limit) => listOpenViolations(db, severity, limit),
  });
  const segments = SEVERITIES.map((value) => ({ value, label: t(`labels:severity.${value}`) }));

  return (
    <Screen title={t('violations.title')}>
      <ListControls>
        <SegmentedControl
          segments={segments.reverse()}
          value={severity}
          onChange={(value) => router.setParams({ severity: value })}
        />
      </ListControls>
      <QueryList
        query={query}
        keyExtractor={({ violation }) => violation.id}
        renderItem={({ item: { violation, siteName }, index }) => (
          <>
            {query.data?.[index - 1]?.violation.siteId !== violation.siteId && (
              <ListHeading title={siteName ?? t('jobs:siteNotSynced')} />
            )}
            <ViolationRow violation={violation} />
          </>
        )}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('violations.emptyTitle')}
            message={t('violations.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

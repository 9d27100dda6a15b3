import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/State/EmptyState';
import { LoadingState } from '@/components/State/LoadingState';

export type QueryViewProps<Data> = {
  readonly query: UseQueryResult<Data | null>;
  readonly children: (data: Data) => ReactNode;
};

/** Renders a query's data, or its loading or error state. Null data is a record that is missing. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === null) {
    return (
      <EmptyState
        icon="help-outline"
        title={t('missingRecord.title')}
        message={t('missingRecord.message')}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
      >
        <Button label={t('retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}

import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Layout/Screen';
import { EmptyState } from '@/components/State/EmptyState';
import { LoadingState } from '@/components/State/LoadingState';
import type { Notification } from '@/domain/records/notification';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findNotificationRoute } from '@/services/queries/notifications';

/** A push can arrive before its record. This screen syncs, and gives way to the record's own. */
export function NotificationScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { kind, refId } = useLocalSearchParams<Pick<Notification, 'kind' | 'refId'>>();
  const { sync } = useSession();
  const { mutate: requestSync, data: syncOutcome } = useMutation({
    mutationFn: () => sync.requestSync(),
  });
  const { data: route, isFetching } = useLocalQuery({
    key: ['notificationRoute', kind, refId],
    entities: ['job', 'site'],
    query: (db) => findNotificationRoute(db, { kind, refId }),
  });
  useEffect(() => requestSync(), [requestSync]);

  if (route) {
    return <Redirect href={route} />;
  }
  return (
    <Screen title={t('inbox.title')}>
      {!syncOutcome || isFetching ? (
        <LoadingState message={t('inbox.syncing')} />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('common:missingRecord.title')}
          message={
            syncOutcome === 'completed'
              ? t('common:missingRecord.message')
              : t(`common:syncOutcome.${syncOutcome}`)
          }
        >
          <Button label={t('common:retry')} onPress={() => requestSync()} />
        </EmptyState>
      )}
    </Screen>
  );
}

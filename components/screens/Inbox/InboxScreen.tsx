import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Layout/Screen';
import { QueryList } from '@/components/List/QueryList';
import { InboxRow } from '@/components/screens/Inbox/InboxRow';
import { EmptyState } from '@/components/State/EmptyState';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSession } from '@/hooks/useSession';
import { markAllRead } from '@/services/notifications/mark-read';
import { listInboxItems } from '@/services/queries/notifications';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const { store } = useSession();
  const unreadCount = useUnreadCount();
  const { query, loadMore } = usePagedQuery({
    key: ['inbox'],
    entities: ['notification', 'job', 'site', 'user'],
    query: listInboxItems,
  });
  const footer = unreadCount > 0 && (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t('inbox.markAllRead')}
      onPress={() => markAllRead(store)}
    />
  );
  return (
    <Screen title={t('inbox.title')} footer={footer}>
      <QueryList
        query={query}
        keyExtractor={({ notification }) => notification.id}
        renderItem={({ item }) => <InboxRow item={item} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

export function InboxButton({ isFloating }: { readonly isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('inbox', { count })}
      variant={isFloating ? 'floating' : 'plain'}
      badgeCount={count}
      onPress={() => router.navigate('/inbox')}
    />
  );
}

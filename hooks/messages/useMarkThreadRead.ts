import { useEffect, useState } from 'react';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { markThreadRead } from '@/services/notifications/mark-read';

/** Marks a site's messages as read while its thread is focused and the app is in the foreground. */
export function useMarkThreadRead(siteId: string, isFocused: boolean): void {
  const { store } = useSession();
  const { system } = useDevice();
  const unreadCount = useUnreadMessageCount(siteId);
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => system.watchForeground(setIsForeground), [system]);
  useEffect(() => {
    if (isFocused && isForeground && unreadCount > 0) {
      markThreadRead(store, siteId).catch(console.error);
    }
  }, [isFocused, isForeground, siteId, store, unreadCount]);
}

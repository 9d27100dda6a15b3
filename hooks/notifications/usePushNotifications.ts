import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { idSchema } from '@/domain/records/fields';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { markNotificationRead } from '@/services/notifications/mark-read';
import { startPushRegistration } from '@/services/notifications/push-registration';

const singlePushSchema = z.object({
  notificationId: idSchema,
  kind: z.enum(['assignment', 'message', 'review']),
  refId: idSchema,
  count: z.literal(1).optional(),
});

/** Registers the push token, and opens the record of a tapped push. Mount it once a session. */
export function usePushNotifications(): void {
  const { t, i18n } = useTranslation('messages');
  const { push } = useDevice();
  const { api, store, sync } = useSession();
  const channelName = t('pushChannel');
  const { language } = i18n;

  useEffect(
    () => startPushRegistration({ api, store, sync }, push, { channelName, language }),
    [api, store, sync, push, channelName, language],
  );

  useEffect(
    () =>
      push.watchTapped((pushData) => {
        const syncRun = sync.requestSync();
        const { data } = singlePushSchema.safeParse(pushData);
        if (!data) {
          router.navigate('/inbox');
          return;
        }
        const { notificationId, kind, refId } = data;
        router.push({ pathname: '/notification', params: { kind, refId } });
        syncRun.then(() => markNotificationRead(store, notificationId)).catch(console.error);
      }),
    [push, store, sync],
  );
}

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPermission } from '@/services/device/native/permission';
import type { PushData, PushService } from '@/services/device/push';

/** Also the `defaultChannel` of app.config.ts and the `channelId` of the server's messages. */
const ANDROID_CHANNEL_ID = 'default';

const permission = createPermission(
  Notifications.getPermissionsAsync,
  Notifications.requestPermissionsAsync,
);

function getPushData(notification: Notifications.Notification): PushData {
  return notification.request.content.data ?? {};
}

export function createNativePush(projectId: string | undefined): PushService {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestToken(channelName) {
      if (!projectId) return null;
      // Android shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if ((await permission.request()) !== 'granted') return null;
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    },
    watchReceived(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(getPushData(notification)),
      );
      return () => subscription.remove();
    },
    watchTapped(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would take this tap for the one that started the app.
        Notifications.clearLastNotificationResponse();
        listener(getPushData(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

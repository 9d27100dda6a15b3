import type { Unsubscribe } from '@/services/device/subscription';

/** The `data` of a push message. The server sends `{notificationId, kind, refId, count}`. */
export type PushData = Readonly<Record<string, unknown>>;

export type PushService = {
  /**
   * Asks for permission and returns the push token, or null if permission is denied or the build
   * has no push project. Rejects while offline. `channelName` appears in Android's settings.
   */
  requestToken(channelName: string): Promise<string | null>;
  watchReceived(listener: (data: PushData) => void): Unsubscribe;
  /** Also reports, once, the tap that started the app. */
  watchTapped(listener: (data: PushData) => void): Unsubscribe;
};

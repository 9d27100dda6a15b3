import { z } from 'zod';
import { parseReply } from '@/services/api/parse-reply';
import type { PushService } from '@/services/device/push';
import type { Unsubscribe } from '@/services/device/subscription';
import type { Session } from '@/services/session/session';

type RegistrationSession = Pick<Session, 'api' | 'store' | 'sync'>;

type RegistrationOptions = {
  readonly channelName: string;
  /** The server writes this phone's pushes in this language. */
  readonly language: string;
};

const acceptedReplySchema = z.object({ results: z.tuple([z.object({ status: z.literal('ok') })]) });

/**
 * Bypasses the outbox: a token is not the user's unsynced work, and the server must receive an
 * unchanged token too, to tie it to this sign-in.
 */
async function sendToken(
  { api, store }: RegistrationSession,
  pushToken: string,
  language: string,
): Promise<void> {
  const item = {
    entity: 'user',
    entityId: store.getUser().id,
    op: 'update',
    payload: { pushToken },
    updatedAt: store.getNow(),
  };
  const headers = { 'Accept-Language': language };
  parseReply(acceptedReplySchema, await api.post('/sync/push', { items: [item] }, { headers }));
}

/** Registers the phone's push token in the background. A failure is retried after the next sync. */
export function startPushRegistration(
  session: RegistrationSession,
  push: Pick<PushService, 'requestToken'>,
  { channelName, language }: RegistrationOptions,
): Unsubscribe {
  let isDue = true;

  async function registerIfDue(): Promise<void> {
    if (!isDue) {
      return;
    }
    isDue = false;
    try {
      const pushToken = await push.requestToken(channelName);
      if (pushToken !== null) {
        await sendToken(session, pushToken, language);
      }
    } catch {
      isDue = true;
    }
  }

  void registerIfDue();
  return session.sync.status.subscribe(({ lastSyncAt }, previous) => {
    if (lastSyncAt !== previous.lastSyncAt) {
      void registerIfDue();
    }
  });
}

import { buildUpdate } from '@/domain/sync/write';
import { readCredentials } from '@/services/session/credentials';
import { listAttentionEntries } from '@/services/sync/queue/attention-entries';
import { REQUEST_FAULT_NAMES } from '@/test/simulation/faulty-network';
import { chooseSerial } from '@/test/simulation/operations/assets';
import type { StepContext, Weighted } from '@/test/simulation/step-context';

const DAY_MS = 24 * 60 * 60_000;

export type Action = (context: StepContext) => Promise<unknown>;

function readEntries({ session }: StepContext) {
  return session.store.database.runReads(listAttentionEntries);
}

/** What a user does besides saving. */
export const USER_ACTIONS: Weighted<Action> = {
  sync: [0.2, ({ session }) => session.sync.requestSync()],
  syncInBackground: [0.5, async ({ session }) => void session.sync.requestSync()],
  resend: [
    1,
    async (context) => {
      const { store, queue } = context.session;
      const { id, failedItem } = context.chooseValue(await readEntries(context));
      if (failedItem.result.reason === 'duplicate_serial' && failedItem.record) {
        await store.save([
          buildUpdate(failedItem.entity, failedItem.record, { serial: chooseSerial(context) }),
        ]);
      }
      await queue.resend(id);
    },
  ],
  discard: [
    1,
    async (context) => {
      const { id } = context.chooseValue(await readEntries(context));
      // Both are queued at once, so the entry is read exactly as it is discarded.
      const [entries] = await Promise.all([
        readEntries(context),
        context.session.queue.discard(id),
      ]);
      context.ledger.discardedWrites.push(
        ...(entries.find((entry) => entry.id === id)?.items ?? []),
      );
    },
  ],
  merge: [
    2,
    async (context) => {
      const duplicates = (await readEntries(context)).filter((entry) => entry.existingAsset);
      const { id, failedItem, existingAsset } = context.chooseValue(duplicates);
      await context.session.queue.mergeDuplicateAsset(id);
      context.ledger.merges.set(failedItem.entityId, {
        existingId: existingAsset.id,
        savedWriteCount: context.ledger.savedWrites.length,
      });
    },
  ],
  deleteQueuedMessage: [
    1,
    async (context) => {
      const { ledger, session } = context;
      const { id, photoId } = await context.chooseRecord('message');
      if (await session.queue.deleteQueuedMessage(id)) {
        ledger.discardedWrites.push(
          ...ledger.savedWrites.filter(({ entityId }) => entityId === id || entityId === photoId),
        );
      }
    },
  ],
  clearSyncedFiles: [1, ({ session }) => session.photos.clearSyncedFiles()],
};

function countAsFault(name: string, action: Action): Action {
  return (context) => {
    context.ledger.faultNames.push(name);
    return action(context);
  };
}

/** A request fault or a crash is counted when it occurs, not when it is planned. */
export const FAULT_ACTIONS: Weighted<Action> = {
  failRequest: [
    4.5,
    async (context) => {
      context.phone.network.planFault(
        context.chooseValue(REQUEST_FAULT_NAMES),
        context.chooseValue([0, 0, 1, 1, 1, 2, 3]),
      );
      await context.session.sync.requestSync();
    },
  ],
  crash: [
    0.6,
    async (context) =>
      context.phone.crashes.crashAfter(context.chooseIndex(context.chooseValue([12, 80]))),
  ],
  crashDuringSync: [
    0.4,
    async (context) => {
      context.phone.crashes.crashAfter(context.chooseIndex(150));
      await context.phone.sync();
    },
  ],
  goOffline: [0.6, countAsFault('offline', async ({ phone }) => phone.device.setOnline(false))],
  goOnline: [4, async ({ phone }) => phone.device.setOnline(true)],
  setClock: [
    0.8,
    countAsFault('wrongClock', async (context) =>
      context.phone.device.setClockError((context.chooseIndex(21) - 10) * DAY_MS),
    ),
  ],
  expireAccessToken: [
    0.6,
    countAsFault('expiredAccessToken', async ({ phone }) => {
      const { accessToken } = await readCredentials(phone.device.services.secureStore);
      await phone.network.expireToken(accessToken);
    }),
  ],
  expireSession: [
    0.1,
    countAsFault('expiredSession', ({ cluster, user }) =>
      cluster.environment.queryRows('update sessions set expires_at = now() where user_id = $1', [
        user.id,
      ]),
    ),
  ],
  signOut: [
    0.2,
    countAsFault('signOut', (context) =>
      context.phone.switchUser(context.chooseValue(context.phone.emails)),
    ),
  ],
};

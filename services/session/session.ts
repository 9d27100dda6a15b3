import type { AxiosInstance } from 'axios';
import type { User } from '@/domain/records/user';
import { createAuthenticatedClient, type SignOutReason } from '@/services/api/authenticated-client';
import type { LocalDatabase } from '@/services/database/local-database';
import { findRecord, putSerializedRecords } from '@/services/database/records';
import type { DeviceServices } from '@/services/device/device-services';
import { PhotoLibrary } from '@/services/photos/photo-library';
import { writeCredentials, type Credentials } from '@/services/session/credentials';
import { openUserDatabase } from '@/services/session/user-storage';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { CorrectedClock } from '@/services/sync/corrected-clock';
import { SyncEngine } from '@/services/sync/engine/sync-engine';
import { startSyncTriggers } from '@/services/sync/engine/sync-triggers';
import { LocalStore } from '@/services/sync/local-store';
import { restoreOverlay } from '@/services/sync/outbox/overlay';
import { QueueActions } from '@/services/sync/queue/queue-actions';

export type SessionDevice = Pick<
  DeviceServices,
  'database' | 'files' | 'images' | 'network' | 'push' | 'random' | 'secureStore' | 'system'
>;

/** The services of the signed-in user. */
export type Session = {
  readonly store: LocalStore;
  readonly sync: SyncEngine;
  readonly queue: QueueActions;
  readonly photos: PhotoLibrary;
  readonly api: AxiosInstance;
  /** A new access token, for a transfer that does not go through `api`. */
  readonly requestAccessToken: () => Promise<string>;
  /** Aborts all requests and stops sync. The database stays open. */
  stop(): Promise<void>;
};

type SessionOptions = {
  readonly device: SessionDevice;
  readonly credentials: Credentials;
  /** The user of a login response. Without it, the stored record is used. */
  readonly loginUser?: User;
  readonly onRefused: (reason: SignOutReason) => void;
};

async function startSession(database: LocalDatabase, options: SessionOptions): Promise<Session> {
  const { device, credentials, loginUser, onRefused } = options;
  const { userId } = credentials;
  const { generation, lastSyncAt, clock: clockState } = await readCheckpoint(database.db);
  if (loginUser) {
    await database.runTransaction(async (transaction) => {
      await putSerializedRecords(transaction, 'user', JSON.stringify([loginUser]), generation);
      await restoreOverlay(transaction, 'user', [loginUser.id]);
    });
    await writeCredentials(device.secureStore, credentials);
  }
  const user = await findRecord(database.db, 'user', userId);
  if (!user) {
    throw new Error(`The database of user ${userId} has no record of that user.`);
  }

  const abortController = new AbortController();
  const { signal } = abortController;
  const { api, requestAccessToken } = createAuthenticatedClient({
    device,
    signal,
    tokens: credentials,
    saveTokens: (tokens) => writeCredentials(device.secureStore, { ...tokens, userId }),
    onRefused,
  });
  const clock = new CorrectedClock(() => device.system.getTimeMs(), clockState);
  const store = new LocalStore(database, clock, () => device.random.createId(), user);
  const photos = new PhotoLibrary(store, api, device);
  // Full storage must not keep the user out. The next start repeats the cleanup.
  await photos.removeAbandonedFiles().catch(() => undefined);
  const sync = new SyncEngine({ store, api, photos, device, signal, lastSyncAt });
  await sync.refreshCounts();
  const stopTriggers = startSyncTriggers(sync, store, device);

  async function stop(): Promise<void> {
    stopTriggers();
    abortController.abort();
    await sync.stop();
  }
  return { store, sync, queue: new QueueActions(store), photos, api, requestAccessToken, stop };
}

export async function openSession(options: SessionOptions): Promise<Session> {
  const database = await openUserDatabase(options.device, options.credentials.userId);
  try {
    return await startSession(database, options);
  } catch (error) {
    await database.closeAfter(async () => undefined);
    throw error;
  }
}

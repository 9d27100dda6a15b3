import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '@/services/device/device-services';
import type { PhotoLibrary } from '@/services/photos/photo-library';
import { uploadReadyFiles } from '@/services/photos/upload-files';
import { updateCheckpoint } from '@/services/sync/checkpoint';
import { RetryingTask } from '@/services/sync/engine/retrying-task';
import {
  classifyError,
  countFailedAttempt,
  notifySyncFailure,
} from '@/services/sync/engine/sync-failure';
import { syncRecords } from '@/services/sync/engine/sync-records';
import type { LocalStore } from '@/services/sync/local-store';
import { countQueue } from '@/services/sync/queue/queue-state';
import type { SyncError, SyncOutcome, SyncStatus } from '@/services/sync/sync-status';

type SyncEngineOptions = {
  readonly store: LocalStore;
  readonly api: AxiosInstance;
  readonly photos: PhotoLibrary;
  readonly device: Pick<DeviceServices, 'files' | 'network'>;
  /** Aborted when the session ends. */
  readonly signal: AbortSignal;
  readonly lastSyncAt: string | null;
};

type SyncTask = RetryingTask<SyncOutcome>;

/** Syncs records and uploads photo files as two separate tasks, so that files never delay records. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  private readonly recordTask: SyncTask = new RetryingTask(() =>
    this.runAttempt(this.recordTask, () => this.transferRecords()),
  );
  private readonly uploadTask: SyncTask = new RetryingTask(() =>
    this.runAttempt(this.uploadTask, () => this.transferFiles()),
  );
  private activeAttemptCount = 0;

  constructor(private readonly options: SyncEngineOptions) {
    this.status = createStore<SyncStatus>(() => ({
      isOnline: true,
      isSyncing: false,
      pendingCount: 0,
      attentionCount: 0,
      lastSyncAt: options.lastSyncAt,
      hasCompletedFirstSync: options.lastSyncAt !== null,
      pulledRecordCount: 0,
      lastError: null,
    }));
  }

  /** Syncs the records, and never rejects. Photo uploads continue after it resolves. */
  async requestSync(): Promise<SyncOutcome> {
    if (!this.status.getState().isOnline) {
      await this.probeServer();
    }
    return this.recordTask.requestRun();
  }

  /** Resolves when no run is active or waiting. A scheduled retry does not count. */
  async waitUntilIdle(): Promise<void> {
    do {
      await this.recordTask.waitUntilIdle();
      await this.uploadTask.waitUntilIdle();
    } while (this.activeAttemptCount > 0);
  }

  /** Call after aborting `signal`. */
  async stop(): Promise<void> {
    await this.waitUntilIdle();
    this.recordTask.cancelRetry();
    this.uploadTask.cancelRetry();
  }

  /** Never rejects. */
  async refreshCounts(): Promise<void> {
    try {
      this.status.setState(await this.options.store.database.runReads(countQueue));
    } catch {
      this.status.setState({ lastError: 'storage' });
    }
  }

  private async transferRecords(): Promise<void> {
    const { store, api, photos } = this.options;
    await syncRecords({
      store,
      api,
      onRecordsPulled: (recordCount) =>
        this.status.setState(({ pulledRecordCount }) => ({
          pulledRecordCount: pulledRecordCount + recordCount,
        })),
    });
    const lastSyncAt = store.getNow();
    await store.database.runTransaction(({ db }) =>
      updateCheckpoint(db, {
        lastSyncAt,
        clock: store.clock.getState(),
        ...(this.uploadTask.hasFailed() ? {} : { hasNotifiedFailure: false }),
      }),
    );
    this.status.setState({ lastSyncAt, hasCompletedFirstSync: true, pulledRecordCount: 0 });
    await photos.removeUnusedFiles();
    void this.uploadTask.requestRun();
  }

  private async transferFiles(): Promise<void> {
    const { store, api, device } = this.options;
    const { uploadedCount, errors } = await uploadReadyFiles(store, api, device.files);
    if (uploadedCount > 0) {
      // Fetches the `remoteUrl` of each uploaded photo.
      void this.recordTask.requestRun();
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private canReachServer(): boolean {
    return this.status.getState().isOnline && !this.options.signal.aborted;
  }

  private async probeServer(): Promise<void> {
    // A probe that cannot run leaves the known state unchanged.
    await this.options.device.network.refreshReachability().catch(() => undefined);
  }

  private async runAttempt(task: SyncTask, transfer: () => Promise<void>): Promise<SyncOutcome> {
    if (!this.canReachServer()) {
      return 'offline';
    }
    this.activeAttemptCount += 1;
    this.status.setState({ isSyncing: true });
    try {
      await transfer();
      task.recordSuccess();
      if (!this.recordTask.hasFailed() && !this.uploadTask.hasFailed()) {
        this.status.setState({ lastError: null });
      }
      return 'completed';
    } catch (error) {
      return await this.handleFailure(task, classifyError(error));
    } finally {
      await this.refreshCounts();
      this.activeAttemptCount -= 1;
      this.status.setState({ isSyncing: this.activeAttemptCount > 0 });
    }
  }

  private async handleFailure(task: SyncTask, error: SyncError): Promise<SyncOutcome> {
    const { store } = this.options;
    if (error === 'unreachable' && this.canReachServer()) {
      await this.probeServer();
    }
    if (!this.canReachServer()) {
      return 'offline';
    }
    this.status.setState({ lastError: error });
    const willRetry = task.recordFailure();
    try {
      await store.database.runTransaction(async (transaction) => {
        if (task === this.recordTask) {
          await countFailedAttempt(transaction, error);
        }
        if (!willRetry) {
          await notifySyncFailure(transaction, store);
        }
      });
    } catch {
      this.status.setState({ lastError: 'storage' });
    }
    return error;
  }
}

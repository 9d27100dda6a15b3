import type { QueueCounts } from '@/services/sync/queue/queue-state';

/** No valid reply, an error status, or a failure of the phone's database or files. */
export type SyncError = 'unreachable' | 'server' | 'storage';

/** How a run ended. */
export type SyncOutcome = 'completed' | 'offline' | SyncError;

export type SyncStatus = QueueCounts & {
  readonly isOnline: boolean;
  /** Records or photo files are being transferred. */
  readonly isSyncing: boolean;
  /** The end of the last complete run. */
  readonly lastSyncAt: string | null;
  readonly hasCompletedFirstSync: boolean;
  /** The records pulled since the last complete run. */
  readonly pulledRecordCount: number;
  readonly lastError: SyncError | null;
};

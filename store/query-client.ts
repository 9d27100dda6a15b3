import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { ChangeTopic } from '@/services/database/local-database';
import type { Unsubscribe } from '@/services/device/subscription';
import type { Session } from '@/services/session/session';
import type { SyncStatus } from '@/services/sync/sync-status';

/** While a large pull is running, queries are refetched at this interval instead of on every page. */
const BULK_REFETCH_INTERVAL_MS = 1000;
const BULK_PULL_RECORD_COUNT = 1000;

/** A query is refetched when a transaction changes one of its `topics`. */
export type LocalQueryMeta = { readonly topics: readonly ChangeTopic[] };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function isBulkPull({ isSyncing, pulledRecordCount }: SyncStatus): boolean {
  return isSyncing && pulledRecordCount >= BULK_PULL_RECORD_COUNT;
}

function matchQueries(changedTopics: ReadonlySet<ChangeTopic>): QueryFilters {
  return {
    predicate: ({ meta }) =>
      (meta as LocalQueryMeta | undefined)?.topics.some((topic) => changedTopics.has(topic)) ??
      false,
  };
}

/** Keeps the queries of `queryClient` current with the database of `session`. */
export function connectQueryClient(
  queryClient: QueryClient,
  { store, sync }: Session,
): Unsubscribe {
  const bulkTopics = new Set<ChangeTopic>();
  let bulkTimer: ReturnType<typeof setTimeout> | undefined;

  function restartQueries(topics: ReadonlySet<ChangeTopic>): void {
    // Invalidation alone would reuse a first fetch that read the database before the change.
    void queryClient.cancelQueries(matchQueries(topics));
    void queryClient.invalidateQueries(matchQueries(topics));
  }

  async function refetchDuringBulkPull(): Promise<void> {
    // A fetch that waits behind the pull's transactions would never finish if it were restarted.
    await queryClient.invalidateQueries(matchQueries(bulkTopics), { cancelRefetch: false });
    // The pull yields to queries, so the next interval starts only once these have finished.
    bulkTimer = undefined;
  }

  const unwatchChanges = store.database.watchChanges((topics) => {
    if (isBulkPull(sync.status.getState()) && !topics.has('queuedItem')) {
      topics.forEach((topic) => bulkTopics.add(topic));
      bulkTimer ??= setTimeout(refetchDuringBulkPull, BULK_REFETCH_INTERVAL_MS);
    } else {
      restartQueries(topics);
    }
  });
  const unwatchStatus = sync.status.subscribe((status) => {
    if (bulkTopics.size > 0 && !isBulkPull(status)) {
      restartQueries(bulkTopics);
      bulkTopics.clear();
    }
  });

  return () => {
    unwatchChanges();
    unwatchStatus();
    clearTimeout(bulkTimer);
    queryClient.clear();
  };
}

import { QueryClient, type Query } from '@tanstack/react-query';
import type { ChangeTopic } from '@/services/database/local-database';
import type { Unsubscribe } from '@/services/device/subscription';
import type { Session } from '@/services/session/session';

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

/** Keeps the queries of `queryClient` current with the database of `session`. */
export function connectQueryClient(
  queryClient: QueryClient,
  { store, sync }: Session,
): Unsubscribe {
  let changedTopics = new Set<ChangeTopic>();
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchChangedQueries(): void {
    const topics = changedTopics;
    changedTopics = new Set();
    clearTimeout(refetchTimer);
    refetchTimer = undefined;
    const predicate = ({ meta }: Query): boolean =>
      (meta as LocalQueryMeta | undefined)?.topics.some((topic) => topics.has(topic)) ?? false;
    // Invalidation alone would reuse a first fetch that read the database before the change.
    void queryClient.cancelQueries({ predicate });
    void queryClient.invalidateQueries({ predicate });
  }

  const unwatchChanges = store.database.watchChanges((topics) => {
    topics.forEach((topic) => changedTopics.add(topic));
    const { isSyncing, pulledRecordCount } = sync.status.getState();
    if (isSyncing && pulledRecordCount >= BULK_PULL_RECORD_COUNT && !topics.has('queuedItem')) {
      refetchTimer ??= setTimeout(refetchChangedQueries, BULK_REFETCH_INTERVAL_MS);
    } else {
      refetchChangedQueries();
    }
  });
  const unwatchStatus = sync.status.subscribe(({ pulledRecordCount }) => {
    if (pulledRecordCount === 0 && refetchTimer !== undefined) {
      refetchChangedQueries();
    }
  });

  return () => {
    unwatchChanges();
    unwatchStatus();
    clearTimeout(refetchTimer);
    queryClient.clear();
  };
}

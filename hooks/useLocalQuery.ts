import {
  keepPreviousData,
  useQuery,
  type FetchQueryOptions,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/hooks/useSession';
import type { ChangeTopic, Db } from '@/services/database/local-database';
import type { LocalQueryMeta } from '@/store/query-client';

export type LocalQuery<Data> = {
  /** Must include every value that `query` uses. */
  readonly key: QueryKey;
  /** The query is refetched when any of these changes. */
  readonly entities: readonly ChangeTopic[];
  /** Must not resolve to undefined. */
  readonly query: (db: Db, context: QueryFunctionContext) => PromiseLike<Data>;
};

type LocalQueryOptions<Data> = LocalQuery<Data> & {
  readonly enabled?: boolean;
  /** Keeps showing the previous key's data while the new key loads. */
  readonly keepPrevious?: boolean;
};

export function buildFetchOptions<Data>(
  db: Db,
  { key, entities, query }: LocalQuery<Data>,
): FetchQueryOptions<Data> {
  return {
    queryKey: key,
    queryFn: async (context): Promise<Data> => query(db, context),
    meta: { topics: entities } satisfies LocalQueryMeta,
    staleTime: Infinity,
  };
}

export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useSession();
  return useQuery({
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    ...buildFetchOptions(store.db, options),
  });
}

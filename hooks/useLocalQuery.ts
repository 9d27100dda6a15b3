import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/hooks/useSession';
import type { ChangeTopic, Db } from '@/services/database/local-database';
import type { LocalQueryMeta } from '@/store/query-client';

type LocalQueryOptions<Data> = {
  /** Must include every value that `query` uses. */
  readonly key: QueryKey;
  /** The query is refetched when any of these changes. */
  readonly entities: readonly ChangeTopic[];
  /** Must not resolve to undefined. */
  readonly query: (db: Db) => PromiseLike<Data>;
  readonly enabled?: boolean;
  /** Keeps showing the previous key's data while the new key loads. */
  readonly keepPrevious?: boolean;
};

export function useLocalQuery<Data>({
  key,
  entities,
  query,
  enabled,
  keepPrevious,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useSession();
  return useQuery({
    queryKey: key,
    queryFn: async (): Promise<Data> => query(store.db),
    meta: { topics: entities } satisfies LocalQueryMeta,
    staleTime: Infinity,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

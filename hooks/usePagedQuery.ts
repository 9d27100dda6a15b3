import { hashKey, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ChangeTopic, Db } from '@/services/database/local-database';
import { useLocalQuery } from '@/hooks/useLocalQuery';

const PAGE_SIZE = 50;

type PagedQueryOptions<Row> = {
  readonly key: QueryKey;
  readonly entities: readonly ChangeTopic[];
  readonly query: (db: Db, limit: number) => PromiseLike<Row[]>;
};

type PagedQuery<Row> = {
  readonly query: UseQueryResult<Row[]>;
  /** For a list's `onEndReached`. */
  readonly loadMore: () => void;
};

/** A local query whose limit grows a page at a time, and starts again when `key` changes. */
export function usePagedQuery<Row>({
  key,
  entities,
  query,
}: PagedQueryOptions<Row>): PagedQuery<Row> {
  const keyHash = hashKey(key);
  const [paging, setPaging] = useState({ keyHash, limit: PAGE_SIZE });
  const limit = paging.keyHash === keyHash ? paging.limit : PAGE_SIZE;
  const result = useLocalQuery({
    key: [...key, limit],
    entities,
    query: (db) => query(db, limit),
    keepPrevious: true,
  });

  function loadMore(): void {
    if (!result.isPlaceholderData && result.data?.length === limit) {
      setPaging({ keyHash, limit: limit + PAGE_SIZE });
    }
  }

  return { query: result, loadMore };
}

import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findLocalValue, putLocalValue } from '@/services/database/local-values';

type LocalValue<Value> = [
  value: Value,
  setValue: (value: Value | null) => Promise<void>,
  isLoaded: boolean,
];

/** A JSON value in the user's encrypted database that never syncs. Setting null removes it. */
export function useLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  const { store } = useSession();
  const queryClient = useQueryClient();
  const { data, isPending } = useLocalQuery({
    key: ['localValue', key],
    entities: [],
    query: (db) => findLocalValue<Value>(db, key),
  });
  const setValue = useCallback(
    (value: Value | null): Promise<void> => {
      const queryKey = ['localValue', key];
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, value);
      return putLocalValue(store.db, key, value);
    },
    [key, queryClient, store],
  );
  return [data ?? defaultValue, setValue, !isPending];
}

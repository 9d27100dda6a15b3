import type { HistoryEntry } from '@/domain/records/history';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useSession } from '@/hooks/useSession';
import { listConflicts } from '@/services/queries/history';

type Conflicts = {
  readonly conflicts: readonly HistoryEntry[];
  readonly dismissConflict: (entry: HistoryEntry) => Promise<void>;
};

/** The user's changes that lost a conflict, until the user has decided on each. */
export function useConflicts(): Conflicts {
  const { user } = useSession();
  const [dismissedIds, setDismissedIds, isLoaded] = useLocalValue<readonly string[]>(
    'dismissedConflictIds',
    [],
  );
  const { data = [] } = useLocalQuery({
    key: ['conflicts'],
    entities: ['history'],
    query: (db) => listConflicts(db, user.id),
  });
  return {
    conflicts: isLoaded ? data.filter(({ id }) => !dismissedIds.includes(id)) : [],
    dismissConflict: ({ id }) => setDismissedIds([...dismissedIds, id]),
  };
}

import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import type { SyncStatus } from '@/services/sync/sync-status';

/** With `select`, the component renders again only when the selected value changes. */
export function useSyncStatus<Selection = SyncStatus>(
  select: (status: SyncStatus) => Selection = (status) => status as Selection,
): Selection {
  return useStore(useSession().sync.status, select);
}
